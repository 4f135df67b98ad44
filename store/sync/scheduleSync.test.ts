import { createPin, createSignedInStore } from '../../dev/collectionFixtures';
import { createMemoryServices } from '../../dev/createMemoryServices';
import { commitEdits } from '../collection/commitEdits';
import { setIsOnline } from '../connectivity';
import type { AppStore } from '../rootReducer';
import { AccountSync } from './AccountSync';
import { scheduleSync } from './scheduleSync';

const pin = createPin();
const prefetch = jest.fn<Promise<boolean>, [string[]]>();
let sync: jest.SpyInstance<Promise<boolean>>;
let reportActivity: (isForeground: boolean) => void;
let store: AppStore;
let stopSync: () => void;

beforeEach(async () => {
  jest.useFakeTimers();
  sync = jest.spyOn(AccountSync.prototype, 'sync').mockResolvedValue(true);
  prefetch.mockReset().mockResolvedValue(false);
  const services = createMemoryServices({
    imageCache: { prefetch },
    appActivity: {
      subscribe(listener) {
        reportActivity = listener;
        return () => {};
      },
    },
  });
  store = createSignedInStore([pin], services);
  stopSync = scheduleSync(store, services);
  await jest.advanceTimersByTimeAsync(0);
  sync.mockClear();
});

afterEach(() => {
  stopSync();
  jest.restoreAllMocks();
  jest.useRealTimers();
});

const addCopy = () =>
  store.dispatch(commitEdits([{ type: 'changeQuantity', pinId: pin.id, condition: 'new', delta: 1 }]));

test('a burst of edits shares one sync', async () => {
  for (let index = 0; index < 10; index++) addCopy();
  await jest.advanceTimersByTimeAsync(1_000);
  expect(sync).toHaveBeenCalledTimes(1);
});

test('a failure is retried with a growing delay', async () => {
  sync.mockResolvedValue(false);
  addCopy();
  await jest.advanceTimersByTimeAsync(15_000);
  expect(sync).toHaveBeenCalledTimes(4);
});

test('reconnecting syncs at once', async () => {
  store.dispatch(setIsOnline(false));
  await jest.advanceTimersByTimeAsync(0);
  sync.mockClear();
  store.dispatch(setIsOnline(true));
  await jest.advanceTimersByTimeAsync(0);
  expect(sync).toHaveBeenCalledTimes(1);
});

test('leaving the app syncs without waiting for a timer', () => {
  addCopy();
  reportActivity(false);
  expect(sync).toHaveBeenCalledTimes(1);
});

test('nothing is polled in the background', async () => {
  reportActivity(false);
  await jest.advanceTimersByTimeAsync(180_000);
  expect(sync).toHaveBeenCalledTimes(1);
});

test('both thumbnails of a missing pin are fetched', () => {
  expect(prefetch).toHaveBeenCalledWith([
    `http://127.0.0.1${pin.thumbnailUrl}`,
    `http://127.0.0.1${pin.greyscaleThumbnailUrl}`,
  ]);
});

test('thumbnails are fetched again until they are stored', async () => {
  prefetch.mockResolvedValue(true);
  await jest.advanceTimersByTimeAsync(180_000);
  expect(prefetch).toHaveBeenCalledTimes(2);
});
