// Keeps each account's drafts and unacknowledged messages across restarts. Signing out erases them.
import type { KeyValueStorage } from '../../services/types';
import type { AppStore } from '../rootReducer';
import { selectAccountId, selectSession } from '../session';
import { defineStoredValue } from '../storedValue';
import { watchState } from '../watchState';
import { openMessages, selectDrafts, selectOutbox, type UnsentMessages } from './messagesSlice';

const getStorageKey = (accountId: string) => `messages:${accountId}`;
const defineRecord = (accountId: string) => defineStoredValue<UnsentMessages>(getStorageKey(accountId), 1);

export function persistMessages(store: AppStore, storage: KeyValueStorage): void {
  function openAccount(accountId: string | null, previousAccountId: string | null): void {
    if (previousAccountId && !selectSession(store.getState()).hasExpired)
      storage.remove(getStorageKey(previousAccountId));
    store.dispatch(openMessages(accountId ? defineRecord(accountId).read(storage) : undefined));
  }

  function saveUnsentMessages(): void {
    const state = store.getState();
    const accountId = selectAccountId(state);
    if (accountId)
      defineRecord(accountId).write(storage, { drafts: selectDrafts(state), outbox: selectOutbox(state) });
  }

  openAccount(selectAccountId(store.getState()), null);
  watchState(store, selectAccountId, openAccount);
  watchState(store, selectDrafts, saveUnsentMessages);
  watchState(store, selectOutbox, saveUnsentMessages);
}
