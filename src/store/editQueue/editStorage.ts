import {
  isRecordAbsent,
  readRecords,
  removeRecord,
  writeRecord,
} from '../persistence/recordStorage';
import type { QueuedEdit } from './types';

// One record an edit: a corrupt record loses only itself, and browser tabs never overwrite each other.
const KEY_PREFIX = 'edit/';
const FORMAT_VERSION = '1';

/** Resolves to false when the device cannot store the edit. */
export function writeEdit(edit: QueuedEdit): Promise<boolean> {
  // After a restart, no form waits for the response.
  const status = edit.status === 'awaited' ? 'pending' : edit.status;
  return writeRecord(KEY_PREFIX + edit.id, FORMAT_VERSION, JSON.stringify({ ...edit, status }));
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

export function removeEdit(editId: string): Promise<void> {
  return removeRecord(KEY_PREFIX + editId);
}
