import AsyncStorage from '@react-native-async-storage/async-storage';

import type { SyncResponse } from '@/lib/api/generated';
import { addDays } from '@/lib/dates/calendar';

import { readRecord, writeRecord } from './recordStorage';
import { MAX_TOTAL_CHARACTER_COUNT, ResponseCache } from './ResponseCache';
import {
  decodeSyncSnapshot,
  encodeSyncSnapshot,
  MAX_SNAPSHOT_CHARACTER_COUNT,
} from './syncSnapshot';

const FIRST_DATE = '2025-01-01';
const DATES = Array.from({ length: 730 }, (_, index) => addDays(FIRST_DATE, index));
const AMOUNTS = Object.fromEntries(
  Array.from({ length: 15 }, (_, index) => [`amount_${index}`, 123_456]),
);

/** Two years of both channels, with six digits in every figure. */
function createSync(marketplaceCount: number): SyncResponse {
  const ids = Array.from({ length: marketplaceCount }, (_, index) => `MARKETPLACE${index}`);
  const rows = DATES.flatMap((date) =>
    ids.flatMap((id) =>
      ['FBA', 'FBM'].map((channel) => ({ date, marketplace_id: id, channel, ...AMOUNTS })),
    ),
  );
  return {
    version: 9,
    marketplaces: ids.map((id) => ({ id, history_start_date: FIRST_DATE })),
    daily_totals: rows,
    partial_day_totals: [],
    hourly_totals: rows.slice(0, 2),
  } as unknown as SyncResponse;
}

test('two years of eight marketplaces are stored whole', () => {
  const sync = createSync(8);

  const decodedSync = decodeSyncSnapshot(encodeSyncSnapshot(sync));

  expect(JSON.stringify(decodedSync) === JSON.stringify(sync)).toBe(true);
});

test('a larger history loses its oldest days, says so, and asks for a complete sync', () => {
  const json = encodeSyncSnapshot(createSync(22));
  const { version, marketplaces, daily_totals: rows } = decodeSyncSnapshot(json);

  expect(json.length).toBeLessThanOrEqual(MAX_SNAPSHOT_CHARACTER_COUNT);
  expect(rows.at(-1)?.date).toBe(DATES.at(-1));
  expect(rows.length / 44).toBeGreaterThan(180);
  expect(marketplaces[0]?.history_start_date).toBe(rows[0]?.date);
  expect(version).toBe(0);
});

test('the response cache evicts its oldest entries, also from the device', async () => {
  const cache = new ResponseCache();
  const response = 'x'.repeat(MAX_TOTAL_CHARACTER_COUNT / 4 - 2);
  for (const key of ['a', 'b', 'c', 'd', 'e']) cache.setResponse('scope', key, 'list', response);

  const restoredCache = new ResponseCache();
  await restoredCache.load('scope');

  expect(restoredCache.listKeys('list')).toEqual(['b', 'c', 'd', 'e']);
});

test('a record of another scope is not read', async () => {
  await writeRecord('key', 'first', '1');

  expect(await readRecord('key', 'second')).toBeNull();
});

test('a record that was altered into other valid JSON is not read', async () => {
  await writeRecord('key', 'scope', '{"amount":100}');
  const text = (await AsyncStorage.getItem('key')) ?? '';
  await AsyncStorage.setItem('key', text.replace(':100', ':900'));

  expect(await readRecord('key', 'scope')).toBeNull();
});
