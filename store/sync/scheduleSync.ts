// Decides when to sync: after an edit, on sign-in, reconnect and return to the app, periodically, and after a failure.
import type { Services, Unsubscribe } from '../../services/types';
import { selectPendingEditCount } from '../collection/selectors';
import { selectIsOnline } from '../connectivity';
import type { AppStore, RootState } from '../rootReducer';
import { watchState } from '../watchState';
import { syncCollection } from './connectCollection';
import { createThumbnailPrefetcher } from './thumbnailPrefetcher';

/** Lets a burst of taps share one request. */
const EDIT_DELAY_MS = 300;
const POLL_INTERVAL_MS = 60_000;
const FIRST_RETRY_DELAY_MS = 2_000;

const selectOpenAccountId = (state: RootState) => state.collection.accountId;

export function scheduleSync(store: AppStore, services: Services): Unsubscribe {
  const prefetchThumbnails = createThumbnailPrefetcher(store, services);
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;
  let isForeground = true;
  let isStopped = false;

  function scheduleRun(delayMs: number): void {
    clearTimeout(timer);
    timer = isStopped ? undefined : setTimeout(() => void runSync(), delayMs);
  }

  async function runSync(): Promise<void> {
    clearTimeout(timer);
    timer = undefined;
    if (selectOpenAccountId(store.getState()) === null) return;
    const isSynced = await store.dispatch(syncCollection());
    failureCount = isSynced ? 0 : failureCount + 1;
    if (isSynced) void prefetchThumbnails();

    const retryDelayMs = Math.min(POLL_INTERVAL_MS, FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1));
    if (timer === undefined && isForeground) scheduleRun(isSynced ? POLL_INTERVAL_MS : retryDelayMs);
  }

  const subscriptions = [
    watchState(store, selectOpenAccountId, () => scheduleRun(0)),
    watchState(store, selectIsOnline, () => scheduleRun(0)),
    watchState(store, selectPendingEditCount, (count, previousCount) => {
      if (count > previousCount) scheduleRun(EDIT_DELAY_MS);
    }),
    // Leaving the app also syncs, so that the last edits reach the collector's other devices.
    services.appActivity.subscribe((isAppForeground) => {
      isForeground = isAppForeground;
      // Android runs no timers in the background.
      void runSync();
    }),
  ];
  scheduleRun(0);

  return () => {
    isStopped = true;
    clearTimeout(timer);
    for (const unsubscribe of subscriptions) unsubscribe();
  };
}
