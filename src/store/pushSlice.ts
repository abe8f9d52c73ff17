import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { PushPermission } from '@/services/push/types';

export const pushSlice = createSlice({
  name: 'push',
  initialState: { permission: null as PushPermission | null },
  reducers: {
    pushPermissionChanged: (state, { payload }: PayloadAction<PushPermission>) => {
      state.permission = payload;
    },
  },
  selectors: { selectPushPermission: (state) => state.permission },
});

export const { pushPermissionChanged } = pushSlice.actions;
export const { selectPushPermission } = pushSlice.selectors;
