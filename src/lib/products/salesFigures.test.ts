import { buildSalesFigures } from './salesFigures';

const TOTALS = {
  unit_count: 2,
  revenue_amount: 4000,
  refund_amount: 0,
  profit_amount: 0,
  covered_revenue_amount: 0,
  estimated_fee_amount: 0,
};

test.each([
  [false, '$0.00'],
  [true, '—'],
])('with isUploadOnly %s, no refunds read as %s', (isUploadOnly, expected) => {
  expect(buildSalesFigures(TOTALS, 'USD', isUploadOnly).refunds.value).toBe(expected);
});
