import { combineSlices, type ThunkAction, type UnknownAction } from '@reduxjs/toolkit';

import { baseApi } from '@/lib/api/baseApi';

import { connectivitySlice } from './connectivitySlice';
import type { StoreDependencies } from './dependencies';
import { editQueueSlice } from './editQueue/editQueueSlice';
import { preferencesSlice } from './preferencesSlice';
import { pushSlice } from './pushSlice';
import { salesFiltersSlice } from './salesFiltersSlice';
import { sessionSlice } from './sessionSlice';

export const rootReducer = combineSlices(
  baseApi,
  sessionSlice,
  preferencesSlice,
  salesFiltersSlice,
  connectivitySlice,
  editQueueSlice,
  pushSlice,
);

export type RootState = ReturnType<typeof rootReducer>;
export type AppThunk<Result = void> = ThunkAction<
  Result,
  RootState,
  StoreDependencies,
  UnknownAction
>;
