// The outcome of the latest sync, and the rejected edits that the collector has not been told about yet.
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { RejectionCode as ServerRejectionCode } from '../../api/generated';
import { collectionClosed } from '../collection/collectionReducer';

export type RejectionCode = ServerRejectionCode | 'invalid_edit';

export interface Rejection {
  code: RejectionCode;
  /** The name of the pin or board that the edit changed, if it is known. */
  subjectName: string | null;
}

export interface SyncState {
  /** True while the latest attempt failed, timed out or found the device offline. */
  hasFailed: boolean;
  rejections: Rejection[];
}

const initialState: SyncState = { hasFailed: false, rejections: [] };

export const syncSlice = createSlice({
  name: 'sync',
  initialState,
  reducers: {
    syncFinished(state, { payload }: PayloadAction<{ hasFailed: boolean }>) {
      state.hasFailed = payload.hasFailed;
    },
    editRejected(state, { payload }: PayloadAction<Rejection>) {
      state.rejections.push(payload);
    },
    rejectionsDismissed(state) {
      state.rejections = [];
    },
  },
  extraReducers: (builder) => {
    builder.addCase(collectionClosed, () => initialState);
  },
  selectors: {
    selectHasSyncFailed: (state) => state.hasFailed,
    selectRejections: (state) => state.rejections,
  },
});

export const { syncFinished, editRejected, rejectionsDismissed } = syncSlice.actions;
export const { selectHasSyncFailed, selectRejections } = syncSlice.selectors;
