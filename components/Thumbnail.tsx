// A collector's photo as the small square that leads a row.
import { View } from 'tamagui';
import { MediaImage } from './MediaImage';

export function Thumbnail({ url }: { url: string }) {
  return (
    <View
      aria-hidden
      width="$thumbnail"
      height="$thumbnail"
      overflow="hidden"
      borderRadius="$field"
      backgroundColor="$surfaceMuted"
    >
      <MediaImage url={url} />
    </View>
  );
}
