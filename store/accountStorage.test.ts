import { createSignedInStore } from '../dev/collectionFixtures';
import { createMemoryServices } from '../dev/createMemoryServices';
import { getAccountPrefix, listKeys } from './accountStorage';
import { endSession, expireSession, selectAccountId } from './session';

function createStoreWithDraft() {
  const services = createMemoryServices();
  const store = createSignedInStore([], services);
  const prefix = getAccountPrefix(selectAccountId(store.getState()));
  services.storage.set(`${prefix}draft`, 'text');
  return { store, storage: services.storage, prefix };
}

test("signing out erases the account's keys", () => {
  const { store, storage, prefix } = createStoreWithDraft();
  store.dispatch(endSession());
  expect(listKeys(storage, prefix)).toEqual([]);
});

test("an expired session keeps the account's keys", () => {
  const { store, storage, prefix } = createStoreWithDraft();
  store.dispatch(expireSession());
  expect(storage.getString(`${prefix}draft`)).toBe('text');
});
