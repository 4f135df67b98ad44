// Whether the device can reach the server.
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export const connectivitySlice = createSlice({
  name: 'connectivity',
  initialState: { isOnline: true },
  reducers: {
    setIsOnline(state, { payload }: PayloadAction<boolean>) {
      state.isOnline = payload;
    },
  },
  selectors: { selectIsOnline: (state) => state.isOnline },
});

export const { setIsOnline } = connectivitySlice.actions;
export const { selectIsOnline } = connectivitySlice.selectors;
