// Stores the thumbnails of cached pins on disk, so that the collection has its pictures offline.
import type { Services } from '../../services/types';
import { resolveMediaUrl } from '../../utils/mediaUrl';
import { createIncrementalSelector, type PinRecord } from '../collection/incrementalSelector';
import type { AppStore } from '../rootReducer';
import { selectHasSyncFailed } from './syncSlice';

const BATCH_SIZE = 24;

/** Colour thumbnails come first; a pin that is not owned also needs its greyscale one. */
function listThumbnailPaths(records: PinRecord[]): string[] {
  return [
    ...records.map(({ pin }) => pin.thumbnailUrl),
    ...records.map(({ pin, ownedQuantity }) => (ownedQuantity === 0 ? pin.greyscaleThumbnailUrl : null)),
  ].filter((path) => path !== null);
}

/** The returned function fetches what is not stored yet. A batch that fails is tried again on the next call. */
export function createThumbnailPrefetcher(store: AppStore, services: Services): () => Promise<void> {
  const storedPaths = new Set<string>();
  const pendingRecords = new Map<string, PinRecord>();
  const collectChangedPins = createIncrementalSelector((changes) => {
    for (const { pinId, after } of changes) {
      if (after) pendingRecords.set(pinId, after);
      else pendingRecords.delete(pinId);
    }
  });
  let isRunning = false;

  async function prefetchPendingThumbnails(): Promise<void> {
    const { accountId } = store.getState().collection;
    collectChangedPins(store.getState());
    const paths = listThumbnailPaths([...pendingRecords.values()]).filter((path) => !storedPaths.has(path));
    for (let start = 0; start < paths.length; start += BATCH_SIZE) {
      const state = store.getState();
      if (selectHasSyncFailed(state) || state.collection.accountId !== accountId) return;
      const batch = paths.slice(start, start + BATCH_SIZE);
      const isStored = await services.imageCache.prefetch(
        batch.map((path) => resolveMediaUrl(services.apiUrl, path)),
      );
      if (isStored) batch.forEach((path) => storedPaths.add(path));
    }
    if (paths.every((path) => storedPaths.has(path))) pendingRecords.clear();
  }

  return async () => {
    if (isRunning) return;
    isRunning = true;
    try {
      await prefetchPendingThumbnails();
    } finally {
      isRunning = false;
    }
  };
}
