import { createEntityAdapter, createSlice } from '@reduxjs/toolkit';

import { signedOut } from '../sessionSlice';
import type { QueuedEdit } from './types';

const adapter = createEntityAdapter<QueuedEdit>({
  sortComparer: (left, right) => left.createdAt - right.createdAt,
});

/** Unlike the cache, the queue outlives an expired session and a change of organization. */
export const editQueueSlice = createSlice({
  name: 'editQueue',
  initialState: adapter.getInitialState(),
  reducers: {
    editsAdded: adapter.addMany,
    editUpdated: adapter.updateOne,
    editsUpdated: adapter.updateMany,
    editsRemoved: adapter.removeMany,
  },
  extraReducers: (builder) => {
    builder.addCase(signedOut, () => adapter.getInitialState());
  },
  selectors: { selectAllEdits: adapter.getSelectors().selectAll },
});

export const { editsAdded, editUpdated, editsUpdated, editsRemoved } = editQueueSlice.actions;
export const { selectAllEdits } = editQueueSlice.selectors;
