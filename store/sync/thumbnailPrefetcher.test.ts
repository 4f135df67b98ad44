import { createPin, createSetPins, createSignedInStore } from '../../dev/collectionFixtures';
import { createMemoryServices } from '../../dev/createMemoryServices';
import { commitEdits } from '../collection/commitEdits';
import type { Pin } from '../collection/types';
import { endSession } from '../session';
import { createThumbnailPrefetcher } from './thumbnailPrefetcher';

function createPrefetcher(pins: Pin[]) {
  const prefetch = jest.fn<Promise<boolean>, [string[]]>().mockResolvedValue(true);
  const services = createMemoryServices({ imageCache: { prefetch } });
  const store = createSignedInStore(pins, services);
  return { store, prefetch, prefetchThumbnails: createThumbnailPrefetcher(store, services) };
}

test('a pin that leaves the collection gets its greyscale thumbnail', async () => {
  const pin = createPin();
  const { store, prefetch, prefetchThumbnails } = createPrefetcher([pin]);
  for (const delta of [1, -1]) {
    store.dispatch(commitEdits([{ type: 'changeQuantity', pinId: pin.id, condition: 'new', delta }]));
    await prefetchThumbnails();
  }
  expect(prefetch).toHaveBeenLastCalledWith([`http://127.0.0.1${pin.greyscaleThumbnailUrl}`]);
});

test('signing out stops the downloads', async () => {
  const { store, prefetch, prefetchThumbnails } = createPrefetcher(createSetPins(100));
  const run = prefetchThumbnails();
  store.dispatch(endSession());
  await run;
  expect(prefetch).toHaveBeenCalledTimes(1);
});
