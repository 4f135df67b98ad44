// Revokes the tokens of signed-out sessions: at sign-out, start-up, reconnect and return to the app, and after a failure.
import { REQUEST_TIMEOUT_MS } from '../api/baseApi';
import type { Services, Unsubscribe } from '../services/types';
import { selectIsOnline } from './connectivity';
import type { AppStore } from './rootReducer';
import { selectToken } from './session';
import { watchState } from './watchState';

const RETRY_DELAY_MS = 60_000;

/** Resolves to whether the server no longer accepts `token`. The API client would send the current session's token. */
async function revokeToken(apiUrl: string, token: string): Promise<boolean> {
  try {
    const { ok, status } = await fetch(`${apiUrl}/auth/sessions/current`, {
      method: 'DELETE',
      headers: { Authorization: `Bearer ${token}` },
      signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    });
    return ok || status === 401;
  } catch {
    return false;
  }
}

export function scheduleRevocation(store: AppStore, services: Services): Unsubscribe {
  const { apiUrl, revocationQueue, appActivity } = services;
  let timer: ReturnType<typeof setTimeout> | undefined;

  async function revokeQueuedToken(token: string): Promise<void> {
    if (!(await revokeToken(apiUrl, token))) return;
    revocationQueue.writeTokens(revocationQueue.readTokens().filter((other) => other !== token));
  }

  function revokeQueuedTokens(): void {
    clearTimeout(timer);
    const tokens = revocationQueue.readTokens();
    for (const token of tokens) void revokeQueuedToken(token);
    if (tokens.length > 0) timer = setTimeout(revokeQueuedTokens, RETRY_DELAY_MS);
  }

  const subscriptions = [
    watchState(store, selectToken, revokeQueuedTokens),
    watchState(store, selectIsOnline, (isOnline) => isOnline && revokeQueuedTokens()),
    appActivity.subscribe((isForeground) => isForeground && revokeQueuedTokens()),
  ];
  revokeQueuedTokens();

  return () => {
    clearTimeout(timer);
    for (const unsubscribe of subscriptions) unsubscribe();
  };
}
