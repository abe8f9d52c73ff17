import { invalidateServerData } from '@/lib/api/baseApi';

import type { AppThunk } from '../../rootReducer';
import { createRequest } from '../createRequest';
import { editsRemoved, editsUpdated } from '../editQueueSlice';
import { findEditDefinition } from '../queueableEndpoints';
import { selectUnsentEdits } from '../selectors';
import type { FieldConflict, QueuedEdit } from '../types';
import { findConflictCheck } from './conflictChecks';

export type Resolution = 'keepEditedValues' | 'keepServerValues';

function allowOverwriting(edit: QueuedEdit, conflicts: FieldConflict[]): Partial<QueuedEdit> {
  const knownValues = { ...edit.knownValues };
  for (const { key, serverValue } of conflicts) {
    knownValues[key] = [...(knownValues[key] ?? []), serverValue];
  }
  return { knownValues };
}

/** Returns null if the edit has no other field. */
function omitFields(edit: QueuedEdit, conflicts: FieldConflict[]): Partial<QueuedEdit> | null {
  const { endpointName } = edit;
  const keys = conflicts.map(({ key }) => key);
  const editArguments = findConflictCheck(endpointName)?.omitFields(edit.editArguments, keys);
  const definition = findEditDefinition(endpointName);
  if (!editArguments || !definition) return null;
  return {
    editArguments,
    request: createRequest(endpointName, editArguments),
    recordKeys: definition.listRecordKeys(editArguments),
    derivedFigures: definition.listDerivedFigures?.(editArguments) ?? [],
  };
}

/** Resolves the conflicts on the fields `keys` in every edit. The edits' other fields are kept. */
export function resolveConflicts(keys: string[], resolution: Resolution): AppThunk {
  return (dispatch, getState) => {
    const resolveEdit = resolution === 'keepEditedValues' ? allowOverwriting : omitFields;
    const resolvedKeys = new Set(keys);
    const emptyEditIds: string[] = [];
    const updates = selectUnsentEdits(getState()).flatMap((edit) => {
      const { id, conflicts = [] } = edit;
      const resolvedConflicts = conflicts.filter(({ key }) => resolvedKeys.has(key));
      const otherConflicts = conflicts.filter(({ key }) => !resolvedKeys.has(key));
      if (resolvedConflicts.length === 0) return [];
      const changes = resolveEdit(edit, resolvedConflicts);
      if (!changes) {
        emptyEditIds.push(id);
        return [];
      }
      const remainingConflicts = otherConflicts.length > 0 ? otherConflicts : undefined;
      return { id, changes: { ...changes, conflicts: remainingConflicts } };
    });
    dispatch(editsUpdated(updates));
    dispatch(editsRemoved(emptyEditIds));
    dispatch(invalidateServerData());
  };
}
