// Restores and saves the session and the preferences. The token goes to secure storage only.
import type { Services } from '../services/types';
import { defaultPreferences, selectPreferences, type PreferencesState } from './preferences';
import type { AppStore } from './rootReducer';
import { selectSession, selectToken, signedOutSession, type SessionState } from './session';
import { defineStoredValue } from './storedValue';
import { watchState } from './watchState';

const storedSession = defineStoredValue<Pick<SessionState, 'user' | 'isGuest'>>('session', 1);
const storedPreferences = defineStoredValue<Partial<PreferencesState>>('preferences', 1);

/** Deleting the token is asynchronous, so an app that closed just after a sign-out may still have it. */
function readSessionToken({ tokenStorage, revocationQueue }: Services): string | null {
  const token = tokenStorage.readToken();
  return token !== null && revocationQueue.readTokens().includes(token) ? null : token;
}

export function readDeviceState(services: Services) {
  const { storage } = services;
  const token = readSessionToken(services);
  const { user, isGuest } = storedSession.read(storage) ?? signedOutSession;
  return {
    // With a token the app is never a guest's, so an interrupted profile setup resumes.
    session: token ? { ...signedOutSession, token, user } : { ...signedOutSession, isGuest },
    preferences: { ...defaultPreferences, ...storedPreferences.read(storage) },
  };
}

export function persistDeviceState(store: AppStore, { storage, tokenStorage }: Services): void {
  watchState(store, selectToken, (token) => void tokenStorage.writeToken(token));
  watchState(store, selectSession, ({ user, isGuest }) => storedSession.write(storage, { user, isGuest }));
  watchState(store, selectPreferences, (preferences) => storedPreferences.write(storage, preferences));
}
