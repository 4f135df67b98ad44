// Stores images in expo-image's disk cache, where the tiles look for them.
import { Image } from 'expo-image';
import type { ImageCache } from './types';

export const imageCache: ImageCache = { prefetch: (urls) => Image.prefetch(urls, 'disk') };
