// The shape of the app's state, and the types derived from it.
import { combineSlices, type ThunkAction, type ThunkDispatch, type UnknownAction } from '@reduxjs/toolkit';
import { baseApi, type ThunkExtra } from '../api/baseApi';
import { collectionReducer } from './collection/collectionReducer';
import { connectivitySlice } from './connectivity';
import { messagesSlice } from './messages/messagesSlice';
import { preferencesSlice } from './preferences';
import { sessionSlice } from './session';
import { syncSlice } from './sync/syncSlice';

export const rootReducer = combineSlices(
  baseApi,
  sessionSlice,
  preferencesSlice,
  connectivitySlice,
  syncSlice,
  messagesSlice,
  { collection: collectionReducer },
);

export type RootState = ReturnType<typeof rootReducer>;
export type AppDispatch = ThunkDispatch<RootState, ThunkExtra, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<Result, RootState, ThunkExtra, UnknownAction>;

export interface AppStore {
  getState: () => RootState;
  dispatch: AppDispatch;
  subscribe: (listener: () => void) => () => void;
}
