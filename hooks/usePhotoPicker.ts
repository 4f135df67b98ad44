// Gets photos from the gallery or the system camera as resized JPEGs, and explains a refusal or an unreadable file.
import type { Photo } from '../services/types';
import { useServices } from './useServices';
import { useToast } from './useToast';

export type PhotoSource = 'gallery' | 'camera';

/** Enough for a zoomed listing photo and for the matcher, and about 400 KB to upload. */
export const PHOTO_MAX_DIMENSION = 1600;

export function usePhotoPicker(): (source: PhotoSource, maxCount?: number) => Promise<Photo[]> {
  const { photos, systemSettings } = useServices();
  const { showToast } = useToast();

  return async (source, maxCount = 1) => {
    try {
      const uris = await (source === 'camera'
        ? photos.takeWithSystemCamera()
        : photos.pickFromGallery(maxCount));
      if (uris !== 'denied') {
        // One at a time, because each decoded original takes tens of megabytes.
        const converted: Photo[] = [];
        for (const uri of uris)
          converted.push(await photos.convertToJpeg(uri, { maxDimension: PHOTO_MAX_DIMENSION }));
        return converted;
      }
      const action = { label: 'Settings', onPress: () => void systemSettings.open() };
      showToast({ message: 'Camera access is off for Lanyard.', isError: true, action });
    } catch {
      showToast({ message: 'That photo couldn’t be opened. Try another one.', isError: true });
    }
    return [];
  };
}
