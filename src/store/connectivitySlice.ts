import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { signedIn } from './sessionSlice';

export const connectivitySlice = createSlice({
  name: 'connectivity',
  initialState: { isDeviceOnline: true, isServerReachable: true },
  reducers: {
    connectivityChanged: (state, { payload }: PayloadAction<boolean>) => {
      state.isDeviceOnline = payload;
      // The previous network's failure does not apply to this one.
      state.isServerReachable = true;
    },
    serverReachabilityChanged: (state, { payload }: PayloadAction<boolean>) => {
      state.isServerReachable = payload;
    },
  },
  extraReducers: (builder) => {
    builder.addCase(signedIn, (state) => {
      state.isServerReachable = true;
    });
  },
  selectors: {
    selectIsDeviceOnline: (state) => state.isDeviceOnline,
    selectIsOnline: (state) => state.isDeviceOnline && state.isServerReachable,
  },
});

export const { connectivityChanged, serverReachabilityChanged } = connectivitySlice.actions;
export const { selectIsDeviceOnline, selectIsOnline } = connectivitySlice.selectors;
