import type { SyncResponse, Totals } from '@/lib/api/generated';

function getTotalsKey({ date, marketplace_id, channel }: Totals): string {
  return `${date} ${marketplace_id} ${channel}`;
}

function mergeDailyTotals(previousRows: Totals[], changedRows: Totals[]): Totals[] {
  if (changedRows.length === 0) return previousRows;
  const rowsByKey = new Map(
    [...previousRows, ...changedRows].map((row) => [getTotalsKey(row), row]),
  );
  return [...rowsByKey]
    .sort(([leftKey], [rightKey]) => (leftKey < rightKey ? -1 : 1))
    .map(([, row]) => row);
}

/** The complete state after `response`, with its daily totals in date order. */
export function mergeSync(
  previous: SyncResponse | undefined,
  response: SyncResponse,
): SyncResponse {
  if (!previous || !response.is_incremental) return response;
  return {
    ...response,
    is_incremental: false,
    daily_totals: mergeDailyTotals(previous.daily_totals, response.daily_totals),
  };
}
