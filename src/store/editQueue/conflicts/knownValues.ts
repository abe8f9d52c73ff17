import type { AppStore } from '../../createStore';
import { createEditContext } from '../applyEdits';
import { listLoadedQueries } from '../loadedQueries';
import { selectUnsentEdits } from '../selectors';
import type { EditContext, FieldValue, QueuedEdit } from '../types';
import { findConflictCheck } from './conflictChecks';

function createLoadedContext(store: AppStore): EditContext {
  const queries = listLoadedQueries(store.getState());
  const listResponses = (endpointName: string) =>
    queries
      .filter(({ sourceEndpointName }) => sourceEndpointName === endpointName)
      .flatMap(({ data, getResponses }) => getResponses(data));
  // The loaded responses already show the pending edits.
  return createEditContext({ store, cache: { listResponses } }, []);
}

/**
 * Returns the `knownValues` of a new edit. For each field, these are the value on screen, the value
 * entered, and those of earlier unsent edits, which may yet be sent, rejected or discarded.
 */
export function collectKnownValues(
  { endpointName, editArguments }: Pick<QueuedEdit, 'endpointName' | 'editArguments'>,
  store: AppStore,
  storedContext: EditContext,
): QueuedEdit['knownValues'] {
  const check = findConflictCheck(endpointName);
  if (!check) return undefined;
  const earlierEdits = selectUnsentEdits(store.getState());
  const fields = [createLoadedContext(store), storedContext].flatMap((context) =>
    check.listFields(editArguments, context),
  );
  const knownValues: Record<string, FieldValue[]> = {};
  // A field that the loaded responses lack is read from the stored ones, if these have it.
  fields.sort(
    (left, right) => Number(left.value === undefined) - Number(right.value === undefined),
  );
  for (const { key, value, editedValue } of fields) {
    const earlierValues = earlierEdits.flatMap((edit) => edit.knownValues?.[key] ?? []);
    if (knownValues[key] || (value === undefined && earlierValues.length === 0)) continue;
    const values = [...earlierValues, value, editedValue].filter((entry) => entry !== undefined);
    knownValues[key] = [...new Set(values)];
  }
  return knownValues;
}
