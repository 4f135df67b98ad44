// Picks photos and prepares them for upload. Every photo leaves the phone as a resized JPEG, also a HEIC original.
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchCameraAsync, launchImageLibraryAsync, requestCameraPermissionsAsync } from 'expo-image-picker';
import type { Photos } from './types';

const JPEG_QUALITY = 0.85;

export const photos: Photos = {
  async pickFromGallery(maxCount) {
    const result = await launchImageLibraryAsync({
      mediaTypes: 'images',
      allowsMultipleSelection: maxCount > 1,
      selectionLimit: maxCount,
    });
    return result.assets?.slice(0, maxCount).map((asset) => asset.uri) ?? [];
  },

  async takeWithSystemCamera() {
    const { granted } = await requestCameraPermissionsAsync();
    if (!granted) return 'denied';
    const result = await launchCameraAsync({ mediaTypes: 'images' });
    return result.assets?.map((asset) => asset.uri) ?? [];
  },

  async convertToJpeg(uri, { maxDimension, crop }) {
    const context = ImageManipulator.manipulate(uri);
    if (crop) context.crop(crop);
    // The size is read from the rendered image, because only that has the EXIF orientation applied.
    const original = await context.renderAsync();
    const { width, height } = original;
    if (Math.max(width, height) > maxDimension) {
      context.resize(width > height ? { width: maxDimension } : { height: maxDimension });
    }
    const resized = await context.renderAsync();
    const photo = await resized.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    // The bitmaps take tens of megabytes, and would otherwise stay until the next garbage collection.
    for (const nativeObject of [context, original, resized]) nativeObject.release();
    return photo;
  },
};
