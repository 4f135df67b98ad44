// Who is using the app: nobody yet, a guest, or a signed-in collector.
import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import { generatedApi, type CurrentUser } from '../api/generated';

export interface SessionState {
  token: string | null;
  /** Null until the server has said whom `token` belongs to. */
  user: CurrentUser | null;
  isGuest: boolean;
  /** True after a 401, so that Sign-in can say why it is shown. */
  hasExpired: boolean;
  /** Rises with each sign-out or 401, which closes every open screen. */
  endedSessionCount: number;
}

export const signedOutSession: SessionState = {
  token: null,
  user: null,
  isGuest: false,
  hasExpired: false,
  endedSessionCount: 0,
};

const { getCurrentUser, saveProfile } = generatedApi.endpoints;

export const sessionSlice = createSlice({
  name: 'session',
  initialState: signedOutSession,
  reducers: {
    startSession(state, { payload }: PayloadAction<{ token: string; user: CurrentUser }>) {
      state.token = payload.token;
      state.user = payload.user;
      state.hasExpired = false;
    },
    browseAsGuest(state) {
      state.isGuest = true;
      state.hasExpired = false;
    },
    endSession: (state) => ({ ...signedOutSession, endedSessionCount: state.endedSessionCount + 1 }),
    expireSession: (state) => ({
      ...signedOutSession,
      hasExpired: true,
      endedSessionCount: state.endedSessionCount + 1,
    }),
  },
  extraReducers: (builder) => {
    builder.addMatcher(
      isAnyOf(getCurrentUser.matchFulfilled, saveProfile.matchFulfilled),
      (state, { payload }) => {
        if (state.token) state.user = payload;
      },
    );
  },
  selectors: {
    selectSession: (state) => state,
    selectToken: (state) => state.token,
    selectCurrentUser: (state) => state.user,
    selectProfile: (state) => state.user?.profile ?? null,
    /** The id of the signed-in collector, once their profile is set up. */
    selectAccountId: (state) => (state.user?.profile ? state.user.id : null),
  },
});

export const { startSession, browseAsGuest, endSession, expireSession } = sessionSlice.actions;
export const { selectSession, selectToken, selectCurrentUser, selectProfile, selectAccountId } =
  sessionSlice.selectors;
