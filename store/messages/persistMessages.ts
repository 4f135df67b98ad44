// Keeps each account's drafts and unacknowledged messages across restarts.
import type { KeyValueStorage } from '../../services/types';
import { getAccountPrefix } from '../accountStorage';
import type { AppStore } from '../rootReducer';
import { selectAccountId } from '../session';
import { defineStoredValue } from '../storedValue';
import { watchState } from '../watchState';
import { openMessages, selectDrafts, selectOutbox, type UnsentMessages } from './messagesSlice';

const defineRecord = (accountId: string) =>
  defineStoredValue<UnsentMessages>(`${getAccountPrefix(accountId)}messages`, 1);

export function persistMessages(store: AppStore, storage: KeyValueStorage): void {
  function openAccount(accountId: string | null): void {
    store.dispatch(openMessages(accountId ? defineRecord(accountId).read(storage) : undefined));
  }

  function saveUnsentMessages(): void {
    const state = store.getState();
    const accountId = selectAccountId(state);
    if (accountId)
      defineRecord(accountId).write(storage, { drafts: selectDrafts(state), outbox: selectOutbox(state) });
  }

  openAccount(selectAccountId(store.getState()));
  watchState(store, selectAccountId, openAccount);
  watchState(store, selectDrafts, saveUnsentMessages);
  watchState(store, selectOutbox, saveUnsentMessages);
}
