// Everything that the device stores for an account is under one key prefix, which signing out erases.
import type { KeyValueStorage } from '../services/types';
import type { AppStore } from './rootReducer';
import { selectAccountId, selectSession } from './session';
import { watchState } from './watchState';

export function getAccountPrefix(accountId: string | null): string {
  return `accounts/${accountId}/`;
}

export function listKeys(storage: KeyValueStorage, prefix: string): string[] {
  return storage.getAllKeys().filter((key) => key.startsWith(prefix));
}

/** An expired session keeps its queue and drafts for the account's next sign-in. */
export function eraseStorageOnSignOut(store: AppStore, storage: KeyValueStorage): void {
  watchState(store, selectAccountId, (accountId, previousAccountId) => {
    if (accountId !== null || selectSession(store.getState()).hasExpired) return;
    for (const key of listKeys(storage, getAccountPrefix(previousAccountId))) storage.remove(key);
  });
}
