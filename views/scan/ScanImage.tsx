// A scan's photo: the local file, or the server's copy, which needs its owner's token and is never stored on disk.
import { Image, type ImageProps } from 'expo-image';
import { StyleSheet } from 'react-native';
import { useServices } from '../../hooks/useServices';
import { useAppSelector } from '../../store/hooks';
import { selectToken } from '../../store/session';
import { resolveMediaUrl } from '../../utils/mediaUrl';

export function ScanImage({ url, ...imageProps }: Omit<ImageProps, 'source'> & { url: string }) {
  const { apiUrl } = useServices();
  const token = useAppSelector(selectToken);
  const uri = resolveMediaUrl(apiUrl, url);
  const headers = uri === url ? undefined : { Authorization: `Bearer ${token}` };
  return (
    <Image
      source={{ uri, headers }}
      cachePolicy="memory"
      recyclingKey={url}
      style={StyleSheet.absoluteFill}
      {...imageProps}
    />
  );
}
