import type { ApiRequest } from '@/lib/api/transport';

import { CACHE_KEY_PREFIX } from './cacheScope';
import { readRecords, removeRecord, writeRecord } from './recordStorage';

const KEY_PREFIX = `${CACHE_KEY_PREFIX}response/`;

// With the sync snapshot, these limits stay below Android's 2 MB an entry and 6 MB in all.
export const MAX_TOTAL_CHARACTER_COUNT = 900_000;
const MAX_ENTRY_CHARACTER_COUNT = 300_000;
const MAX_ENTRY_COUNT = 200;

interface Entry {
  key: string;
  endpointName: string;
  json: string;
  receivedAt: number;
}

/** Null for requests that are not worth storing: previews, searches and later pages. */
export function getResponseKey({ url, method, params = {} }: ApiRequest): string | null {
  if ((method ?? 'GET') !== 'GET' || params.cursor || params.search) return null;
  const values = Object.entries(params).filter(([, value]) => (value ?? '') !== '');
  return url + JSON.stringify(values);
}

/** The server's latest response to each request, in memory and on the device, oldest first. */
export class ResponseCache {
  private entries = new Map<string, Entry>();

  async load(scope: string): Promise<void> {
    const entries = (await readRecords(KEY_PREFIX, scope)).map((json) => JSON.parse(json) as Entry);
    entries.sort((left, right) => left.receivedAt - right.receivedAt);
    this.entries = new Map(entries.map((entry) => [entry.key, entry]));
  }

  clearMemory(): void {
    this.entries.clear();
  }

  /** Returns a copy, which the caller may mutate. */
  getResponse(key: string): unknown {
    const entry = this.entries.get(key);
    return entry && JSON.parse(entry.json);
  }

  listKeys(endpointName: string): string[] {
    return [...this.entries.values()]
      .filter((entry) => entry.endpointName === endpointName)
      .map(({ key }) => key);
  }

  /** Returns copies, which the caller may mutate. */
  listResponses(endpointName: string): unknown[] {
    return this.listKeys(endpointName).map((key) => this.getResponse(key));
  }

  setResponse(scope: string, key: string, endpointName: string, response: unknown): void {
    const json = JSON.stringify(response ?? null);
    if (json.length > MAX_ENTRY_CHARACTER_COUNT) return this.removeResponse(key);
    const isUnchanged = this.entries.get(key)?.json === json;
    const entry = { key, endpointName, json, receivedAt: Date.now() };
    this.entries.delete(key);
    this.entries.set(key, entry);
    if (isUnchanged) return;
    this.evictOldestEntries();
    void writeRecord(KEY_PREFIX + key, scope, JSON.stringify(entry));
  }

  removeResponse(key: string): void {
    if (this.entries.delete(key)) void removeRecord(KEY_PREFIX + key);
  }

  private evictOldestEntries(): void {
    const entries = [...this.entries.values()];
    let characterCount = entries.reduce((total, { json }) => total + json.length, 0);
    for (const { key, json } of entries) {
      const isWithinLimits =
        characterCount <= MAX_TOTAL_CHARACTER_COUNT && this.entries.size <= MAX_ENTRY_COUNT;
      if (isWithinLimits) return;
      this.removeResponse(key);
      characterCount -= json.length;
    }
  }
}
