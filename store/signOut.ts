// Ends the session on this device at once, and asks the server to revoke its token.
import type { AppThunk } from './rootReducer';
import { endSession, selectToken } from './session';

export function signOut(): AppThunk {
  return (dispatch, getState, { services }) => {
    const headers = { Authorization: `Bearer ${selectToken(getState())}` };
    dispatch(endSession());
    // Not through the API client, which aborts its requests when the session ends. Offline, the token is only forgotten.
    fetch(`${services.apiUrl}/auth/sessions/current`, { method: 'DELETE', headers }).catch(() => {});
  };
}
