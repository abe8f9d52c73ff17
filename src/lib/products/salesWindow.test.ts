import { summarizeSales } from './salesWindow';

const createDay = (date: string, unitCount: number) => ({
  date,
  unit_count: unitCount,
  revenue_amount: 0,
  refund_amount: 0,
  profit_amount: 0,
  covered_revenue_amount: 0,
  estimated_fee_amount: 0,
});

const series = {
  currency: 'USD',
  start_date: '2026-07-01',
  end_date: '2026-07-11',
  days: [createDay('2026-07-01', 5), createDay('2026-07-08', 2), createDay('2026-07-10', 1)],
};

const history = [
  { start: '2026-07-01', end: '2026-07-11', gaps: [{ start: '2026-07-06', end: '2026-07-08' }] },
];

test('days between uploads are unknown', () => {
  const { buckets } = summarizeSales(series, history, 5, 1);
  expect(buckets.map((bucket) => bucket.isKnown)).toEqual([false, false, true, true, true]);
});

test('days without sales are zero', () => {
  const { buckets } = summarizeSales(series, history, 3, 1);
  expect(buckets.map((bucket) => bucket.unit_count)).toEqual([2, 0, 1]);
});

test('weekly buckets end with the series and start no earlier than its history', () => {
  const { buckets } = summarizeSales(series, history, 364, 7);
  expect(buckets.map(({ range, unit_count: unitCount }) => [range.start, unitCount])).toEqual([
    ['2026-07-01', 5],
    ['2026-07-04', 3],
  ]);
});
