import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export const connectivitySlice = createSlice({
  name: 'connectivity',
  initialState: { isDeviceOnline: true },
  reducers: {
    connectivityChanged: (state, { payload }: PayloadAction<boolean>) => {
      state.isDeviceOnline = payload;
    },
  },
  selectors: { selectIsDeviceOnline: (state) => state.isDeviceOnline },
});

export const { connectivityChanged } = connectivitySlice.actions;
export const { selectIsDeviceOnline } = connectivitySlice.selectors;
