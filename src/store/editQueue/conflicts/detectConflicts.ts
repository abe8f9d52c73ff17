import type { ApiRequest } from '@/lib/api/transport';
import { i18n } from '@/locales';

import type { AppStore } from '../../createStore';
import { sendDirectRequest } from '../../sessionThunks';
import { createEditContext } from '../applyEdits';
import { createRequest } from '../createRequest';
import { editsUpdated } from '../editQueueSlice';
import { isEditRemoved } from '../editStorage';
import { isRetryableError } from '../isRetryableError';
import { selectUnsentEdits } from '../selectors';
import type { FieldConflict, FieldValue, QueuedEdit } from '../types';
import { findConflictCheck } from './conflictChecks';
import type { EditedField } from './types';

/** From this age, an edit without known values for a field needs a decision to change that field. */
const MAX_UNVERIFIED_AGE_MS = 24 * 60 * 60 * 1000;

/** By query id: the JSON of each page of the response. A refused query has no pages. */
type ServerResponses = Map<string, string[]>;

function listQueries({ endpointName, editArguments, organizationId }: QueuedEdit) {
  const queries = findConflictCheck(endpointName)?.listQueries(editArguments) ?? [];
  return queries.map(([name, queryArguments]) => {
    const request = createRequest(name, queryArguments);
    return { name, request, id: JSON.stringify([organizationId, request]) };
  });
}

/** Resolves to the JSON of each page, or to null if a request has to be retried. */
async function fetchPages(request: ApiRequest, organizationId: number, store: AppStore) {
  const pages: string[] = [];
  let cursor: string | null | undefined;
  do {
    const pageRequest = { ...request, params: { ...request.params, cursor } };
    const { data, error } = await store.dispatch(sendDirectRequest(pageRequest, organizationId));
    if (error) return isRetryableError(error) ? null : [];
    pages.push(JSON.stringify(data));
    cursor = (data as { next_cursor?: string | null }).next_cursor;
  } while (cursor);
  return pages;
}

function formatFieldValue(field: EditedField, value: FieldValue | undefined): string {
  if (value === undefined) return i18n.t('offline:conflict.deleted');
  return value === null ? i18n.t('offline:conflict.notSet') : field.formatValue(value);
}

function findConflict(edit: QueuedEdit, field: EditedField): FieldConflict | undefined {
  const { key, value, editedValue } = field;
  // Without the record there is nothing to overwrite, and the server's rejection says so.
  if (value === undefined || value === editedValue) return undefined;
  const knownValues = edit.knownValues?.[key];
  const isOld = Date.now() - edit.createdAt > MAX_UNVERIFIED_AGE_MS;
  if (knownValues ? knownValues.includes(value) : !isOld) return undefined;
  return {
    key,
    label: field.getLabel(),
    editedText: formatFieldValue(field, editedValue),
    serverText: formatFieldValue(field, value),
    serverValue: value,
    isServerValueNewer: knownValues !== undefined,
  };
}

/** Compares each edit with the server's state after the earlier edits that have no conflict. */
function findConflicts(edits: QueuedEdit[], responses: ServerResponses, store: AppStore) {
  const conflictsByEditId = new Map<string, FieldConflict[]>();
  const sendableEdits: QueuedEdit[] = [];
  const overwrittenKeys = new Set<string>();
  for (const edit of edits) {
    const queries = listQueries(edit);
    const listResponses = (endpointName: string) =>
      queries
        .filter(({ name }) => name === endpointName)
        .flatMap(({ id }) => responses.get(id) ?? [])
        .map((json) => JSON.parse(json));
    const context = createEditContext({ store, cache: { listResponses } }, [...sendableEdits]);
    const fields =
      findConflictCheck(edit.endpointName)?.listFields(edit.editArguments, context) ?? [];
    const conflicts = fields
      .filter(({ key }) => !overwrittenKeys.has(key))
      .flatMap((field) => findConflict(edit, field) ?? []);
    if (conflicts.length > 0) conflictsByEditId.set(edit.id, conflicts);
    else {
      sendableEdits.push(edit);
      fields.forEach(({ key }) => overwrittenKeys.add(key));
    }
  }
  return conflictsByEditId;
}

/**
 * Sets the `conflicts` of `edits` from the server's current values. All are checked before any is
 * sent, so the side effects of one are never mistaken for another user's change. Resolves to
 * false if a request failed and the check has to be repeated.
 */
export async function detectConflicts(edits: QueuedEdit[], store: AppStore): Promise<boolean> {
  const responses: ServerResponses = new Map();
  const storedIds = new Set<string>();
  for (const edit of edits) {
    // Another browser tab has sent or discarded it.
    if (await isEditRemoved(edit.id)) continue;
    storedIds.add(edit.id);
    for (const { id, request } of listQueries(edit)) {
      if (responses.has(id)) continue;
      const pages = await fetchPages(request, edit.organizationId, store);
      if (!pages) return false;
      responses.set(id, pages);
    }
  }

  // The user may have resolved or discarded an edit during the requests.
  const currentEdits = selectUnsentEdits(store.getState()).filter(({ id }) => storedIds.has(id));
  const conflicts = findConflicts(currentEdits, responses, store);
  store.dispatch(
    editsUpdated(edits.map(({ id }) => ({ id, changes: { conflicts: conflicts.get(id) } }))),
  );
  return true;
}
