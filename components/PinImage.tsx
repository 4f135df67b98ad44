// A pin's picture in a square: cut-out art floats with a margin, and an opaque photograph fills the square.
import { View, type ViewProps } from 'tamagui';
import type { Pin, PinPreview } from '../api/generated';
import { MediaImage } from './MediaImage';
import { PinPlaceholder } from './PinPlaceholder';

export type PinPicture = Omit<PinPreview, 'id'> & Partial<Pick<Pin, 'greyscaleThumbnailUrl'>>;

interface PinImageProps extends ViewProps {
  pin: PinPicture;
  /** Greys the pin out, as one that the collector lacks. */
  isMissing?: boolean;
  /** Drops the tile behind the pin, for a board or an overlapping stack. A photograph becomes a small print. */
  isBare?: boolean;
}

/** Fills its parent's width unless `width` is given. */
export function PinImage({ pin, isMissing = false, isBare = false, children, ...viewProps }: PinImageProps) {
  const url = isMissing ? pin.greyscaleThumbnailUrl : pin.thumbnailUrl;
  const isPrint = isBare && pin.isImageOpaque;
  const cutOutInset = isBare ? '3%' : '11%';
  const photographInset = isBare ? '8%' : 0;
  const inset = pin.isImageOpaque ? photographInset : cutOutInset;
  return (
    <View
      aspectRatio={1}
      position="relative"
      overflow="hidden"
      borderRadius={isBare ? 0 : '$tile'}
      backgroundColor={isBare ? 'transparent' : '$surfaceMuted'}
      {...viewProps}
    >
      <View
        aria-hidden
        position="absolute"
        top={inset}
        right={inset}
        bottom={inset}
        left={inset}
        opacity={isMissing ? 0.55 : 1}
        {...(isPrint && {
          overflow: 'hidden',
          borderRadius: '$small',
          borderWidth: 2,
          borderColor: '$onScrim',
        })}
      >
        {url ? (
          <MediaImage url={url} contentFit={pin.isImageOpaque ? 'cover' : 'contain'} />
        ) : (
          <PinPlaceholder name={pin.name} isMissing={isMissing} />
        )}
      </View>
      {children}
    </View>
  );
}
