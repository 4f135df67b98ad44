import { createPin, createSetPins, createSignedInStore, receivePull } from '../../dev/collectionFixtures';
import { createMemoryServices, createMemoryStorage } from '../../dev/createMemoryServices';
import { createStore } from '../createStore';
import { EMPTY_COLLECTION } from './collectionReducer';
import { readCollection, writeSnapshot } from './collectionStorage';
import { commitEdits } from './commitEdits';
import { selectCachedPin, selectPinStatus } from './selectors';
import type { CollectionEdit } from './types';

const pin = createPin();
const addition: CollectionEdit = { type: 'changeQuantity', pinId: pin.id, condition: 'new', delta: 2 };

/** Storage as the first release wrote it. Every later release must still read this queue. */
const VERSION_1_VALUES = {
  'accounts/account/queue/v1/mutation': `{"sequence":1,"isClockCorrected":true,"mutation":{"id":"mutation","editedAt":5,"edit":{"type":"deleteBoard","boardId":"board-0a"}}}`,
  'accounts/account/snapshot/v1/position':
    '{"cursor":"3.7.token","isComplete":true,"clockOffsetMs":0,"serverTime":4}',
  'accounts/account/snapshot/v1/boards/0a':
    '{"board-0a":{"id":"board-0a","name":"Castles","isPublic":false,"background":"cork","createdAt":1,"pinIds":[]}}',
};

function createStorageWith(values: Record<string, string>) {
  const storage = createMemoryStorage();
  for (const [key, value] of Object.entries(values)) storage.set(key, value);
  return storage;
}

test('an edit and its pin survive a restart that follows at once', () => {
  const services = createMemoryServices();
  createSignedInStore([], services).dispatch(commitEdits([addition], [pin]));
  const state = createStore(services).getState();
  expect([selectPinStatus(state, pin.id).ownedQuantity, selectCachedPin(state, pin.id)]).toEqual([2, pin]);
});

test('an edit writes one key', () => {
  const services = createMemoryServices();
  const store = createSignedInStore(createSetPins(50), services);
  const setValue = jest.spyOn(services.storage, 'set');
  store.dispatch(commitEdits([addition], [pin]));
  expect(setValue).toHaveBeenCalledTimes(1);
});

test('a snapshot rewrites only the changed shard and the position', () => {
  const store = createSignedInStore(createSetPins(50));
  const saved = store.getState().collection;
  receivePull(store, [pin]);
  const storage = createMemoryStorage();
  writeSnapshot(storage, 'account', saved, store.getState().collection);
  expect(storage.getAllKeys()).toHaveLength(2);
});

test('reads version 1', () => {
  expect(readCollection(createStorageWith(VERSION_1_VALUES), 'account')).toMatchObject({
    position: { cursor: '3.7.token' },
    confirmed: { boards: { '0a': { 'board-0a': { name: 'Castles' } } } },
    queue: [{ mutation: { edit: { type: 'deleteBoard' } } }],
  });
});

test('a damaged snapshot is discarded and the queue is kept', () => {
  const storage = createStorageWith({
    ...VERSION_1_VALUES,
    'accounts/account/snapshot/v1/boards/0a': '{"board',
  });
  expect(readCollection(storage, 'account')).toEqual({
    ...EMPTY_COLLECTION,
    queue: [expect.objectContaining({ sequence: 1 })],
  });
});

test('a snapshot of another version is removed', () => {
  const storage = createStorageWith({ 'accounts/account/snapshot/v0/position': '{}' });
  readCollection(storage, 'account');
  expect(storage.getAllKeys()).toEqual([]);
});
