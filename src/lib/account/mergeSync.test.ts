import type { SyncResponse, Totals } from '@/lib/api/generated';

import { mergeSync } from './mergeSync';

function createTotals(date: string, revenueAmount: number, channel = 'FBA'): Totals {
  return { date, channel, marketplace_id: 'US', revenue_amount: revenueAmount } as Totals;
}

function createResponse(isIncremental: boolean, dailyTotals: Totals[]): SyncResponse {
  return { is_incremental: isIncremental, daily_totals: dailyTotals } as SyncResponse;
}

const previous = createResponse(false, [
  createTotals('2026-07-02', 100),
  createTotals('2026-07-02', 50, 'FBM'),
]);

test('an incremental response replaces changed rows and inserts new ones in date order', () => {
  const response = createResponse(true, [
    createTotals('2026-07-01', 7),
    createTotals('2026-07-02', 120),
  ]);

  expect(mergeSync(previous, response).daily_totals).toEqual([
    createTotals('2026-07-01', 7),
    createTotals('2026-07-02', 120),
    createTotals('2026-07-02', 50, 'FBM'),
  ]);
});

test('an incremental response without changes keeps the same array', () => {
  expect(mergeSync(previous, createResponse(true, [])).daily_totals).toBe(previous.daily_totals);
});

test('a complete response discards the previous rows', () => {
  expect(mergeSync(previous, createResponse(false, [])).daily_totals).toEqual([]);
});
