// Stores the thumbnails of cached pins on disk, so that the collection has its pictures offline.
import type { Services } from '../../services/types';
import { resolveMediaUrl } from '../../utils/mediaUrl';
import { listValues } from '../../utils/shardedMap';
import { selectPinStatus } from '../collection/selectors';
import type { AppStore, RootState } from '../rootReducer';

const BATCH_SIZE = 24;

/** Colour thumbnails come first; a pin that is not owned also needs its greyscale one. */
function listThumbnailPaths(state: RootState): string[] {
  const pins = listValues(state.collection.pins);
  const missingPins = pins.filter((pin) => selectPinStatus(state, pin.id).ownedQuantity === 0);
  return [
    ...pins.map((pin) => pin.thumbnailUrl),
    ...missingPins.map((pin) => pin.greyscaleThumbnailUrl),
  ].filter((path) => path !== null);
}

/** The returned function fetches what is not stored yet. A batch that fails is tried again on the next call. */
export function createThumbnailPrefetcher(store: AppStore, services: Services): () => Promise<void> {
  const storedPaths = new Set<string>();
  let completedPins: RootState['collection']['pins'] | undefined;
  let isRunning = false;

  return async () => {
    const state = store.getState();
    if (isRunning || state.collection.pins === completedPins) return;
    isRunning = true;
    try {
      const paths = listThumbnailPaths(state).filter((path) => !storedPaths.has(path));
      for (let start = 0; start < paths.length && !store.getState().sync.hasFailed; start += BATCH_SIZE) {
        const batch = paths.slice(start, start + BATCH_SIZE);
        const isStored = await services.imageCache.prefetch(
          batch.map((path) => resolveMediaUrl(services.apiUrl, path)),
        );
        if (isStored) batch.forEach((path) => storedPaths.add(path));
      }
      if (paths.every((path) => storedPaths.has(path))) completedPins = state.collection.pins;
    } finally {
      isRunning = false;
    }
  };
}
