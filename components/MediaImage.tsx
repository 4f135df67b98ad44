// An image from the server or the device that fills its parent, fades in and is cached on disk.
import { Image, type ImageProps } from 'expo-image';
import { DURATION_MS } from '../constants/theme';
import { useServices } from '../hooks/useServices';
import { resolveMediaUrl } from '../utils/mediaUrl';

interface MediaImageProps extends Omit<ImageProps, 'source'> {
  /** A media path from the API, or a local URI. */
  url: string;
}

export function MediaImage({ url, style, ...imageProps }: MediaImageProps) {
  const { apiUrl } = useServices();
  return (
    <Image
      source={{ uri: resolveMediaUrl(apiUrl, url) }}
      recyclingKey={url}
      cachePolicy="memory-disk"
      transition={DURATION_MS.imageFade}
      style={[{ width: '100%', height: '100%' }, style]}
      {...imageProps}
    />
  );
}
