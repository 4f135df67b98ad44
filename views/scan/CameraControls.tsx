// The bottom of the camera view: gallery, shutter and recent scans.
import { View, XStack } from 'tamagui';
import { IconButton } from '../../components/IconButton';
import { Touchable } from '../../components/Touchable';

interface CameraControlsProps {
  isOnline: boolean;
  canCapture: boolean;
  onCapture: () => void;
  onPickFromGallery: () => void;
  onOpenRecentScans: () => void;
}

const SHUTTER_SIZE = 78;

export function CameraControls({
  isOnline,
  canCapture,
  onCapture,
  onPickFromGallery,
  onOpenRecentScans,
}: CameraControlsProps) {
  return (
    <XStack alignItems="center" justifyContent="space-evenly" paddingBottom="$xl">
      <IconButton
        icon="images-outline"
        label="Choose from gallery"
        variant="overlay"
        disabled={!isOnline}
        onPress={onPickFromGallery}
      />
      <Touchable
        label="Take photo"
        disabled={!isOnline || !canCapture}
        onPress={onCapture}
        width={SHUTTER_SIZE}
        height={SHUTTER_SIZE}
        padding="$xs"
        borderRadius="$pill"
        borderWidth={4}
        borderColor="$onScrim"
      >
        <View flex={1} borderRadius="$pill" backgroundColor="$onScrim" />
      </Touchable>
      <IconButton icon="time-outline" label="Recent scans" variant="overlay" onPress={onOpenRecentScans} />
    </XStack>
  );
}
