// Opens the signed-in account's collection, closes it when the account changes, and offers the sync thunk.
import type { Services } from '../../services/types';
import { selectIsCollectionLoaded } from '../collection/selectors';
import type { AppStore, AppThunk } from '../rootReducer';
import { selectAccountId } from '../session';
import { watchState } from '../watchState';
import { AccountSync } from './AccountSync';

/** Returns the function that syncs the open account. */
export function connectCollection(store: AppStore, services: Services): () => Promise<boolean> {
  let accountSync: AccountSync | undefined;

  function openAccount(accountId: string | null): void {
    accountSync?.close();
    accountSync = accountId === null ? undefined : new AccountSync(store, services, accountId);
  }

  watchState(store, selectAccountId, openAccount);
  openAccount(selectAccountId(store.getState()));
  return async () => accountSync?.sync() ?? false;
}

/** Pushes the queue and pulls changes now. Resolves to whether both succeeded. */
export function syncCollection(): AppThunk<Promise<boolean>> {
  return (_dispatch, _getState, extra) => extra.syncCollection();
}

/** Runs `action` at once, or, just after a sign-in, when the first sync has shown what the collector already has. */
export function runAfterFirstPull(action: () => void): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const { accountId } = getState().collection;
    if (!selectIsCollectionLoaded(getState())) await dispatch(syncCollection());
    if (getState().collection.accountId === accountId) action();
  };
}
