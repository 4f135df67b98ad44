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
    let image = await context.renderAsync();
    if (Math.max(image.width, image.height) > maxDimension) {
      image = await context
        .resize(image.width > image.height ? { width: maxDimension } : { height: maxDimension })
        .renderAsync();
    }
    return image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  },
};
