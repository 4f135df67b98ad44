// Ends the session on this device at once, and queues its token for scheduleRevocation.
import type { AppThunk } from './rootReducer';
import { endSession, selectToken } from './session';

export function signOut(): AppThunk {
  return (dispatch, getState, { services: { revocationQueue } }) => {
    const token = selectToken(getState());
    if (token !== null) revocationQueue.writeTokens([...revocationQueue.readTokens(), token]);
    dispatch(endSession());
  };
}
