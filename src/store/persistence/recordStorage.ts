import AsyncStorage from '@react-native-async-storage/async-storage';

let lastOperation: Promise<unknown> = Promise.resolve();

/** Serializes storage operations, so that an erasure is never overtaken by an earlier write. */
function runInOrder<Result>(operation: () => Promise<Result>): Promise<Result> {
  const result = lastOperation.then(operation);
  lastOperation = result.catch(() => {});
  return result;
}

/** The 32-bit FNV-1a hash of the UTF-16 code units of `text`. */
export function computeChecksum(text: string): string {
  let hash = 0x811c9dc5;
  for (let index = 0; index < text.length; index += 1) {
    hash = Math.imul(hash ^ text.charCodeAt(index), 0x01000193);
  }
  return (hash >>> 0).toString(16);
}

function encodeRecord(scope: string, json: string): string {
  return `${scope} ${computeChecksum(json)}\n${json}`;
}

async function listKeys(prefix: string): Promise<string[]> {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
}

async function readValidJson(key: string, scope: string): Promise<string | null> {
  const text = await AsyncStorage.getItem(key);
  if (text === null) return null;
  const json = text.slice(text.indexOf('\n') + 1);
  if (text === encodeRecord(scope, json)) return json;
  await AsyncStorage.removeItem(key);
  return null;
}

/** Resolves to false when the storage is full or unavailable. */
export function writeRecord(key: string, scope: string, json: string): Promise<boolean> {
  return runInOrder(() => AsyncStorage.setItem(key, encodeRecord(scope, json))).then(
    () => true,
    () => false,
  );
}

/** Writes the record only if it exists, so that another browser tab's removal is not undone. */
export function replaceRecord(key: string, scope: string, json: string): Promise<void> {
  return runInOrder(async () => {
    if ((await AsyncStorage.getItem(key)) === null) return;
    await AsyncStorage.setItem(key, encodeRecord(scope, json));
  }).catch(() => {});
}

/** Resolves to the record's JSON. A record with another scope or a wrong checksum is removed. */
export function readRecord(key: string, scope: string): Promise<string | null> {
  return runInOrder(() => readValidJson(key, scope)).catch(() => null);
}

/** Resolves to true only when the storage confirms it. A failed read proves nothing. */
export function isRecordAbsent(key: string): Promise<boolean> {
  return runInOrder(() => AsyncStorage.getItem(key)).then(
    (text) => text === null,
    () => false,
  );
}

/** Resolves to the JSON of each valid record whose key starts with `prefix` and is included. */
export async function readRecords(
  prefix: string,
  scope: string,
  isIncluded: (key: string) => boolean = () => true,
): Promise<string[]> {
  const keys = await runInOrder(() => listKeys(prefix)).catch(() => []);
  const records = await Promise.all(keys.filter(isIncluded).map((key) => readRecord(key, scope)));
  return records.filter((json) => json !== null);
}

export function removeRecord(key: string): Promise<void> {
  return runInOrder(() => AsyncStorage.removeItem(key)).catch(() => {});
}

export function removeRecords(prefix: string): Promise<void> {
  return runInOrder(async () => AsyncStorage.multiRemove(await listKeys(prefix))).catch(() => {});
}
