import type { ProfitStatement } from '@/lib/api/generated';

import { getMonthChange, getStatementAmount, listRevenueUses } from './statementFigures';

const JUNE: ProfitStatement = {
  start_date: '2026-06-01',
  end_date: '2026-07-01',
  order_lines: [
    { name: 'revenue', amount: 1000 },
    { name: 'referral_fees', amount: -150 },
    { name: 'product_costs', amount: -400 },
  ],
  account_lines: [{ name: 'storage_fees', amount: -150 }],
  revenue_amount: 1000,
  covered_revenue_amount: 1000,
  costed_revenue_amount: 1000,
  profit_amount: 450,
  net_profit_amount: 300,
  is_estimated: false,
  unknown_day_count: 0,
};
const MAY = { ...JUNE, start_date: '2026-05-01', end_date: '2026-06-01', net_profit_amount: 200 };

test('revenue is unknown in a month without order history', () => {
  const month = { ...JUNE, revenue_amount: 0, unknown_day_count: 30 };

  expect(getStatementAmount(month, 'revenue')).toBeNull();
});

test('a whole month is compared with the month before', () => {
  expect(getMonthChange(JUNE, MAY, 'netProfit')).toEqual({ kind: 'percent', value: 0.5 });
});

test.each([{ end_date: '2026-06-20' }, { unknown_day_count: 1 }])(
  'a month with %j is not compared',
  (fields) => {
    expect(getMonthChange({ ...JUNE, ...fields }, MAY, 'netProfit')).toBeNull();
  },
);

test('revenue divides into net profit and groups of spending', () => {
  expect(listRevenueUses(JUNE)).toEqual([
    { use: 'netProfit', share: 0.3 },
    { use: 'costs', share: 0.4 },
    { use: 'fees', share: 0.3 },
  ]);
});

test('a loss has no division of revenue', () => {
  expect(listRevenueUses({ ...JUNE, net_profit_amount: -1 })).toEqual([]);
});
