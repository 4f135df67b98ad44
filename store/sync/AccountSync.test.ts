import type { PullResult } from '../../api/generated';
import { createPin, createSignedInStore } from '../../dev/collectionFixtures';
import { createMemoryServices } from '../../dev/createMemoryServices';
import { clockMeasured } from '../collection/collectionReducer';
import { commitEdits } from '../collection/commitEdits';
import { selectPendingEditCount } from '../collection/selectors';
import { syncCollection } from './connectCollection';

const HOUR_MS = 3_600_000;
const EMPTY_PULL: PullResult = {
  isReset: false,
  changes: { entries: [], boards: [], deletedBoardIds: [] },
  pins: [],
  cursor: '2',
  hasMore: false,
  serverTime: 0,
};

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a 400 from a proxy does not discard an edit', async () => {
  const pin = createPin();
  const store = createSignedInStore([pin]);
  store.dispatch(clockMeasured({ serverTime: 0, deviceTime: 0 }));
  store.dispatch(commitEdits([{ type: 'setWish', pinId: pin.id, priority: 'high' }]));
  globalThis.fetch = async () => new Response('{"message":"Bad Request"}', { status: 400 });
  await store.dispatch(syncCollection());
  expect(selectPendingEditCount(store.getState())).toBe(1);
});

test('a response that waited while the app was suspended shifts the clock by at most the request timeout', async () => {
  let deviceTime = 0;
  const store = createSignedInStore([], createMemoryServices({ now: () => deviceTime }));
  store.dispatch(clockMeasured({ serverTime: 0, deviceTime }));
  globalThis.fetch = async () => {
    deviceTime += HOUR_MS;
    return new Response(JSON.stringify(EMPTY_PULL));
  };
  await store.dispatch(syncCollection());
  expect(store.getState().collection.position.clockOffsetMs).toBe(-15_000);
});
