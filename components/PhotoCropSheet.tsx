// Lets the collector move and zoom a photo inside a square or round frame, and returns the framed part as a JPEG.
import { useRef, useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { CropZoom, type CropZoomRefType } from 'react-native-zoom-toolkit';
import { View } from 'tamagui';
import { RADIUS, SPACE } from '../constants/theme';
import { useServices } from '../hooks/useServices';
import type { Photo } from '../services/types';
import { Button } from './Button';
import { IconButton } from './IconButton';
import { MediaImage } from './MediaImage';
import { Notice } from './Notice';
import { Sheet } from './Sheet';
import { SheetHeader } from './SheetContent';

interface PhotoCropProps {
  title: string;
  confirmLabel: string;
  shape: 'circle' | 'square';
  /** The longest side of the result, in pixels. */
  maxDimension: number;
  onCrop: (photo: Photo) => void;
  onClose: () => void;
}

const MAX_SCALE = 6;
const ZOOM_STEP = 1.4;
/** Wide enough that the frame's border shades everything outside the frame. */
const SHADE_WIDTH = 600;

function PhotoCrop({
  photo,
  title,
  confirmLabel,
  shape,
  maxDimension,
  onCrop,
  onClose,
}: PhotoCropProps & { photo: Photo }) {
  const { photos } = useServices();
  const window = useWindowDimensions();
  const cropperRef = useRef<CropZoomRefType>(null);
  const [status, setStatus] = useState<'idle' | 'cropping' | 'failed'>('idle');
  const frameSize = Math.min(window.width - 2 * SPACE.xxl, window.height * 0.42);

  function zoomBy(factor: number) {
    const state = cropperRef.current?.getState();
    if (!state) return;
    const scale = Math.min(MAX_SCALE, Math.max(1, state.scale * factor));
    cropperRef.current?.setTransformState({ ...state, scale });
  }

  async function cropPhoto() {
    setStatus('cropping');
    try {
      onCrop(await photos.convertToJpeg(photo.uri, { maxDimension, crop: cropperRef.current?.crop().crop }));
      onClose();
    } catch {
      setStatus('failed');
    }
  }

  const renderFrame = () => (
    <View style={StyleSheet.absoluteFill} alignItems="center" justifyContent="center" pointerEvents="none">
      <View
        width={frameSize + 2 * SHADE_WIDTH}
        height={frameSize + 2 * SHADE_WIDTH}
        borderWidth={SHADE_WIDTH}
        borderColor="$scrim"
        borderRadius={SHADE_WIDTH + (shape === 'circle' ? frameSize / 2 : RADIUS.card)}
      />
    </View>
  );

  return (
    <>
      <SheetHeader
        title={title}
        subtitle="Drag to move, pinch to zoom."
        trailing={
          <>
            <IconButton icon="remove" label="Zoom out" onPress={() => zoomBy(1 / ZOOM_STEP)} />
            <IconButton icon="add" label="Zoom in" onPress={() => zoomBy(ZOOM_STEP)} />
          </>
        }
      />
      <View
        height={frameSize + 2 * SPACE.xxl}
        overflow="hidden"
        position="relative"
        backgroundColor="$surfaceMuted"
      >
        <CropZoom
          ref={cropperRef}
          cropSize={{ width: frameSize, height: frameSize }}
          resolution={{ width: photo.width, height: photo.height }}
          maxScale={MAX_SCALE}
          OverlayComponent={renderFrame}
        >
          <MediaImage url={photo.uri} />
        </CropZoom>
      </View>
      <View gap="$sm" padding="$lg" paddingBottom="$md">
        {status === 'failed' && <Notice tone="danger" message="That photo couldn’t be cropped. Try again." />}
        <Button label={confirmLabel} isLoading={status === 'cropping'} onPress={() => void cropPhoto()} />
      </View>
    </>
  );
}

/** Open while there is a `photo`. */
export function PhotoCropSheet({ photo, ...cropProps }: PhotoCropProps & { photo: Photo | null }) {
  return (
    <Sheet isOpen={photo !== null} onClose={cropProps.onClose}>
      {photo && <PhotoCrop photo={photo} {...cropProps} />}
    </Sheet>
  );
}
