// The app's real store against a real server, without a browser: restarts, accounts, rejections and clocks.
import { randomUUID } from 'node:crypto';
import { LIMITS } from '../../api/generatedLimits';
import { createPin } from '../../dev/collectionFixtures';
import { createBoard, DEFAULT_BOARD_FIELDS } from '../../store/collection/boardActions';
import { commitEdits, commitPlan } from '../../store/collection/commitEdits';
import { planAddCopies, planSetWish } from '../../store/collection/pinPlans';
import { selectBoards, selectPinStatus } from '../../store/collection/selectors';
import { selectSetProgress } from '../../store/collection/setProgress';
import type { Pin, WishPriority } from '../../store/collection/types';
import { endSession } from '../../store/session';
import { runAfterFirstPull } from '../../store/sync/connectCollection';
import { selectRejections } from '../../store/sync/syncSlice';
import { createUniqueHandle, type ApiClient } from '../support/apiClient';
import { pullCollection } from '../support/collection';
import { expect, test } from '../support/fixtures';
import { Device } from './Device';

let handle: string;
let client: ApiClient;
let device: Device;
let pin: Pin;

test.beforeEach(async ({ api }) => {
  handle = createUniqueHandle();
  client = await api.signIn(handle);
  pin = await api.findPin('Sprinkle Donut');
  device = await Device.create(client);
  await device.sync();
});

const addCopy = () =>
  commitPlan((data) => planAddCopies(data, { pinId: pin.id, condition: 'new', quantity: 1 }), [pin]);
const setWish = (priority: WishPriority | null) =>
  commitPlan((data) => planSetWish(data, pin.id, priority), [pin]);
const getStatus = ({ store }: Device) => selectPinStatus(store.getState(), pin.id);

async function syncNewDevice(): Promise<Device> {
  const newDevice = await Device.create(client);
  await newDevice.sync();
  return newDevice;
}

test('ten taps while requests are in flight raise the quantity by ten on every device', async () => {
  const syncs: Promise<boolean>[] = [];
  for (let tapCount = 0; tapCount < 10; tapCount++) {
    device.store.dispatch(addCopy());
    syncs.push(device.sync());
    await new Promise(setImmediate);
    expect(getStatus(device).ownedQuantity).toBe(tapCount + 1);
  }
  await Promise.all(syncs);
  expect([getStatus(device).ownedQuantity, getStatus(await syncNewDevice()).ownedQuantity]).toEqual([10, 10]);
});

test('a lost response never counts an addition twice', async () => {
  device.store.dispatch(addCopy());
  const seenQuantities = new Set<number>();
  device.store.subscribe(() => seenQuantities.add(getStatus(device).ownedQuantity));
  await device.sync('dropResponse');
  await device.sync();
  expect([...seenQuantities]).toEqual([1]);
});

test('a wish deleted and a board created offline persist through a restart and a reconnect', async () => {
  device.store.dispatch(setWish('grail'));
  await device.sync();
  device.store.dispatch(setWish(null));
  device.store.dispatch(createBoard({ ...DEFAULT_BOARD_FIELDS, name: 'Offline' }));
  await device.sync('dropRequest');
  device.restart();
  await device.sync();
  expect(await pullCollection(client)).toMatchObject({
    entries: [{ wish: null }],
    boards: [{ name: 'Offline' }],
  });
});

test('the rest of an owned pin’s set is available after an offline restart', async () => {
  device.store.dispatch(addCopy());
  await device.sync();
  device.restart();
  expect(selectSetProgress(device.store.getState(), pin.set?.id ?? '')?.missingPins).toHaveLength(9);
});

test('a queue longer than one request is sent whole', async () => {
  const editCount = LIMITS.pushMutationCount + 20;
  for (let index = 0; index < editCount; index++) device.store.dispatch(addCopy());
  await device.sync();
  expect(getStatus(await syncNewDevice()).ownedQuantity).toBe(editCount);
});

test.describe('after a 401 with queued edits', () => {
  test.beforeEach(async () => {
    device.store.dispatch(addCopy());
    await client.send('DELETE', '/auth/sessions/current');
    await device.sync();
  });

  test('another account neither sees nor replays them', async ({ api }) => {
    const otherClient = await api.signIn(createUniqueHandle());
    await device.signIn(otherClient);
    expect(getStatus(device).ownedQuantity).toBe(0);
    await device.sync();
    expect((await pullCollection(otherClient)).entries).toEqual([]);
  });

  test('the same account replays them at its next sign-in', async ({ api }) => {
    client = await api.signIn(handle);
    await device.signIn(client);
    await device.sync();
    expect(getStatus(await syncNewDevice()).ownedQuantity).toBe(1);
  });
});

test('a response that arrives after sign-out is neither shown nor stored', async () => {
  device.store.dispatch(addCopy());
  const sync = device.sync();
  await new Promise(setImmediate);
  device.store.dispatch(endSession());
  await sync;
  expect(getStatus(device).ownedQuantity).toBe(0);
  expect(device.services.storage.getAllKeys().filter((key) => key.startsWith('accounts/'))).toEqual([]);
});

test('a rejected edit is rolled back and explained, and the next edit is kept', async () => {
  const unknownPin = createPin({ name: 'Withdrawn pin' });
  device.store.dispatch(commitPlan((data) => planSetWish(data, unknownPin.id, 'high'), [unknownPin]));
  device.store.dispatch(addCopy());
  await device.sync();
  expect(selectRejections(device.store.getState())).toEqual([
    { code: 'pin_not_found', subjectName: 'Withdrawn pin' },
  ]);
  expect(selectPinStatus(device.store.getState(), unknownPin.id).wishPriority).toBeNull();
  expect(getStatus(await syncNewDevice()).ownedQuantity).toBe(1);
});

test('an edit that the server cannot parse does not block the queue', async () => {
  const fields = { ...DEFAULT_BOARD_FIELDS, name: 'NUL \0' };
  device.store.dispatch(commitEdits([{ type: 'createBoard', boardId: randomUUID(), fields }]));
  device.store.dispatch(addCopy());
  await device.sync();
  expect(selectRejections(device.store.getState())).toMatchObject([{ code: 'invalid_edit' }]);
  expect(selectBoards(device.store.getState())).toEqual([]);
  expect(getStatus(await syncNewDevice()).ownedQuantity).toBe(1);
});

test('an action that follows a sign-in waits until the existing wishlist is known', async () => {
  device.store.dispatch(setWish('grail'));
  await device.sync();
  const newDevice = await Device.create(client);
  const seenPriorities: (WishPriority | null)[] = [];
  await newDevice.store.dispatch(
    runAfterFirstPull(() => seenPriorities.push(getStatus(newDevice).wishPriority)),
  );
  expect(seenPriorities).toEqual(['grail']);
});
