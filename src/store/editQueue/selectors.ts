import { createSelector } from '@reduxjs/toolkit';

import { selectSync } from '../accountSync';
import type { RootState } from '../rootReducer';
import { selectAllEdits } from './editQueueSlice';
import type { QueuedEdit } from './types';

export function selectUserId(state: RootState): string | undefined {
  return selectSync(state)?.account.user_id;
}

/** The signed-in user's edits in all organizations, oldest first. */
export const selectUserEdits = createSelector(selectAllEdits, selectUserId, (edits, userId) =>
  edits.filter((edit) => edit.userId === userId),
);

export function selectNextEdit(state: RootState): QueuedEdit | undefined {
  return selectUserEdits(state).find(({ status }) => status !== 'rejected');
}

/** The edit that blocks the queue until the user confirms or discards it. */
export function selectStaleEdit(state: RootState): QueuedEdit | undefined {
  const edit = selectNextEdit(state);
  return edit?.isStale ? edit : undefined;
}

/** The edits that the screens show ahead of the server. */
export const selectPendingEdits = createSelector(
  selectUserEdits,
  (state: RootState) => state.session.organizationId,
  (edits, organizationId) =>
    edits.filter((edit) => edit.status === 'pending' && edit.organizationId === organizationId),
);

export function selectUnsentEditCount(state: RootState): number {
  return selectAllEdits(state).filter(({ status }) => status !== 'rejected').length;
}
