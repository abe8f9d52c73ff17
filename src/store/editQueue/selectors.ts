import { createSelector } from '@reduxjs/toolkit';

import { selectSync } from '../accountSync';
import type { RootState } from '../rootReducer';
import { selectAllEdits } from './editQueueSlice';
import type { FieldConflict, QueuedEdit } from './types';

export function selectUserId(state: RootState): string | undefined {
  return selectSync(state)?.account.user_id;
}

/** The signed-in user's edits in all organizations, oldest first. */
export const selectUserEdits = createSelector(selectAllEdits, selectUserId, (edits, userId) =>
  edits.filter((edit) => edit.userId === userId),
);

export const selectUnsentEdits = createSelector(selectUserEdits, (edits) =>
  edits.filter(({ status }) => status !== 'rejected'),
);

export function selectNextEdit(state: RootState): QueuedEdit | undefined {
  return selectUnsentEdits(state)[0];
}

/** The decisions that the user has to make. A field edited twice is listed with its last edit. */
export const selectConflictingEdits = createSelector(selectUnsentEdits, (edits) => {
  const lastConflicts = new Map<string, FieldConflict>(
    edits.flatMap(({ conflicts = [] }) =>
      conflicts.map((conflict) => [conflict.key, conflict] as const),
    ),
  );
  return edits.flatMap((edit) => {
    const conflicts = edit.conflicts?.filter(
      (conflict) => lastConflicts.get(conflict.key) === conflict,
    );
    return conflicts?.length ? { edit, conflicts } : [];
  });
});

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
