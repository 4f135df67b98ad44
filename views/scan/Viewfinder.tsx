// The live camera with its framing guide and controls. Where the live view cannot start, the shutter opens the system camera.
import { useIsFocused } from '@react-navigation/native';
import { CameraView } from 'expo-camera';
import { useRef, useState } from 'react';
import { View as NativeView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Theme, XStack, YStack } from 'tamagui';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { MAX_COMPACT_FONT_SCALE, SPACE } from '../../constants/theme';
import type { PhotoSource } from '../../hooks/usePhotoPicker';
import { useServices } from '../../hooks/useServices';
import { useToast, useToastOffset } from '../../hooks/useToast';
import { playImpactHaptic } from '../../services/haptics';
import type { Photo } from '../../services/types';
import { getGuideCrop, getGuideSize } from '../../utils/framingGuide';
import { CameraControls } from './CameraControls';
import { FramingGuide } from './FramingGuide';
import { SCAN_MAX_DIMENSION } from './useScanRequest';

interface ViewfinderProps {
  isOnline: boolean;
  /** True while results lie over the view. The camera keeps running, so the next scan starts at once. */
  isCovered: boolean;
  onPhoto: (photo: Photo) => void;
  onPickPhoto: (source: PhotoSource) => void;
  onOpenRecentScans: () => void;
}

const HINTS = {
  ready: { title: 'Fit one pin inside the frame', caption: 'Scans are free and unlimited' },
  offline: { title: 'You’re offline', caption: 'Scanning needs a connection' },
  unavailable: { title: 'The live view couldn’t start', caption: 'The shutter opens your phone’s camera' },
};

export function Viewfinder({
  isOnline,
  isCovered,
  onPhoto,
  onPickPhoto,
  onOpenRecentScans,
}: ViewfinderProps) {
  const { photos } = useServices();
  const { showToast } = useToast();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const onControlsLayout = useToastOffset();
  const cameraRef = useRef<CameraView>(null);
  const [viewSize, setViewSize] = useState({ width: 0, height: 0 });
  const [cameraState, setCameraState] = useState<'starting' | 'ready' | 'capturing' | 'unavailable'>(
    'starting',
  );
  const [isTorchOn, setIsTorchOn] = useState(false);
  // The camera is released while another screen is in front, and starts again on return.
  if (!isFocused && cameraState !== 'starting') setCameraState('starting');
  const onlineHint = cameraState === 'unavailable' ? HINTS.unavailable : HINTS.ready;

  async function capturePhoto() {
    if (cameraState === 'unavailable' || !cameraRef.current) return onPickPhoto('camera');
    playImpactHaptic();
    setCameraState('capturing');
    try {
      const picture = await cameraRef.current.takePictureAsync({ shutterSound: false });
      onPhoto(
        await photos.convertToJpeg(picture.uri, {
          maxDimension: SCAN_MAX_DIMENSION,
          crop: getGuideCrop(viewSize, picture),
        }),
      );
    } catch {
      showToast({ message: 'The photo couldn’t be taken. Try again.', isError: true });
    }
    setCameraState('ready');
  }

  return (
    <Theme name="dark">
      {/* In a collapsable view, a change of aria-hidden reparents the camera, which ends its preview on iOS. */}
      <NativeView collapsable={false} aria-hidden={isCovered} style={{ flex: 1 }}>
        <YStack
          flex={1}
          position="relative"
          justifyContent="space-between"
          backgroundColor="$background"
          onLayout={({ nativeEvent }) => setViewSize(nativeEvent.layout)}
        >
          {isFocused && (
            <CameraView
              ref={cameraRef}
              style={StyleSheet.absoluteFill}
              enableTorch={isTorchOn && !isCovered}
              onCameraReady={() => setCameraState('ready')}
              onMountError={() => setCameraState('unavailable')}
            />
          )}
          <FramingGuide size={getGuideSize(viewSize)} {...(isOnline ? onlineHint : HINTS.offline)} />
          <XStack
            position="relative"
            alignItems="center"
            justifyContent="space-between"
            paddingHorizontal="$lg"
            paddingTop={insets.top + SPACE.sm}
          >
            <Text
              role="heading"
              variant="title"
              color="$onScrim"
              maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
            >
              Scan
            </Text>
            <IconButton
              role="switch"
              label="Torch"
              icon={isTorchOn ? 'flash' : 'flash-outline'}
              variant={isTorchOn ? 'primary' : 'overlay'}
              isSelected={isTorchOn}
              disabled={cameraState === 'unavailable'}
              onPress={() => setIsTorchOn(!isTorchOn)}
            />
          </XStack>
          <YStack position="relative" onLayout={onControlsLayout}>
            {!isCovered && (
              <CameraControls
                isOnline={isOnline}
                canCapture={cameraState === 'ready' || cameraState === 'unavailable'}
                onCapture={() => void capturePhoto()}
                onPickFromGallery={() => onPickPhoto('gallery')}
                onOpenRecentScans={onOpenRecentScans}
              />
            )}
          </YStack>
        </YStack>
      </NativeView>
    </Theme>
  );
}
