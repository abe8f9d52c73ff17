import type { SyncResponse } from '@/lib/api/generated';

/** The snapshot is almost entirely ASCII, so this is below Android's limit of 2 MB an entry. */
export const MAX_SNAPSHOT_CHARACTER_COUNT = 1_500_000;

const TABLE_NAMES = ['daily_totals', 'partial_day_totals', 'hourly_totals'] as const;
const RETAINED_FRACTION_PER_STEP = 0.85;

type Row = Record<string, string | number>;

/** Rows without repeated keys. A cell of a text column is an index into `texts`. */
interface PackedTable {
  columns: { name: string; isText: boolean }[];
  texts: string[];
  rows: number[][];
}

function packTable(rows: Row[]): PackedTable {
  const columns = Object.entries(rows[0] ?? {}).map(([name, value]) => ({
    name,
    isText: typeof value === 'string',
  }));
  const textIndexes = new Map<string, number>();
  const packCell = (value: string | number = 0) => {
    if (typeof value === 'number') return value;
    if (!textIndexes.has(value)) textIndexes.set(value, textIndexes.size);
    return textIndexes.get(value) ?? 0;
  };
  const packedRows = rows.map((row) => columns.map(({ name }) => packCell(row[name])));
  return { columns, texts: [...textIndexes.keys()], rows: packedRows };
}

function unpackTable({ columns, texts, rows }: PackedTable): object[] {
  return rows.map((cells) => {
    const row: Partial<Row> = {};
    columns.forEach(({ name, isText }, index) => {
      row[name] = isText ? texts[cells[index] ?? 0] : cells[index];
    });
    return row;
  });
}

/** Starts the history at `startDate`. Version 0 makes the next sync return every day again. */
function truncateHistory(sync: SyncResponse, startDate: string): SyncResponse {
  return {
    ...sync,
    version: 0,
    daily_totals: sync.daily_totals.filter(({ date }) => date >= startDate),
    marketplaces: sync.marketplaces.map((marketplace) =>
      marketplace.history_start_date && marketplace.history_start_date < startDate
        ? { ...marketplace, history_start_date: startDate }
        : marketplace,
    ),
  };
}

/** The JSON to store. It omits the oldest days where the history exceeds the size limit. */
export function encodeSyncSnapshot(sync: SyncResponse): string {
  const tables = Object.fromEntries(TABLE_NAMES.map((name) => [name, packTable(sync[name])]));
  const json = JSON.stringify({ ...sync, ...tables });
  if (json.length <= MAX_SNAPSHOT_CHARACTER_COUNT) return json;

  const dates = [...new Set(sync.daily_totals.map(({ date }) => date))].sort();
  const fraction = (MAX_SNAPSHOT_CHARACTER_COUNT / json.length) * RETAINED_FRACTION_PER_STEP;
  const startDate = dates[Math.ceil(dates.length * (1 - fraction))];
  return startDate ? encodeSyncSnapshot(truncateHistory(sync, startDate)) : json;
}

export function decodeSyncSnapshot(json: string): SyncResponse {
  const snapshot = JSON.parse(json);
  for (const name of TABLE_NAMES) snapshot[name] = unpackTable(snapshot[name]);
  return snapshot;
}
