import {
  isRecordAbsent,
  readRecords,
  removeRecord,
  replaceRecord,
  writeRecord,
} from '../persistence/recordStorage';
import type { QueuedEdit } from './types';

// One record an edit: a corrupt record loses only itself, and browser tabs never overwrite each other.
const KEY_PREFIX = 'edit/';
const FORMAT_VERSION = '1';

/** After a restart, no form waits for the response, and conflicts are detected again. */
function encodeEdit(edit: QueuedEdit): string {
  const status = edit.status === 'awaited' ? 'pending' : edit.status;
  return JSON.stringify({ ...edit, status, conflicts: undefined });
}

/** Resolves to false when the device cannot store the edit. */
export function writeEdit(edit: QueuedEdit): Promise<boolean> {
  return writeRecord(KEY_PREFIX + edit.id, FORMAT_VERSION, encodeEdit(edit));
}

export async function readEdits(excludedIds: ReadonlySet<string>): Promise<QueuedEdit[]> {
  const isIncluded = (key: string) => !excludedIds.has(key.slice(KEY_PREFIX.length));
  return (await readRecords(KEY_PREFIX, FORMAT_VERSION, isIncluded)).map((json) =>
    JSON.parse(json),
  );
}

export function isEditRemoved(editId: string): Promise<boolean> {
  return isRecordAbsent(KEY_PREFIX + editId);
}

/** Removes or rewrites the records of the `previousEdits` that `edits` lacks or has changed. */
export function updateStoredEdits(previousEdits: QueuedEdit[], edits: QueuedEdit[]): void {
  const editsById = new Map(edits.map((edit) => [edit.id, edit]));
  for (const previousEdit of previousEdits) {
    const key = KEY_PREFIX + previousEdit.id;
    const edit = editsById.get(previousEdit.id);
    if (!edit) void removeRecord(key);
    else if (edit !== previousEdit && encodeEdit(edit) !== encodeEdit(previousEdit)) {
      void replaceRecord(key, FORMAT_VERSION, encodeEdit(edit));
    }
  }
}
