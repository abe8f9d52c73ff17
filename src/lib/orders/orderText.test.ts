import { explainMissingProfit } from './orderText';

test('an order with fees needs only its cost', () => {
  expect(explainMissingProfit('cost_missing', [{ fee_amount: 600 }])).not.toMatch(/fees/);
});

test('an uploaded order needs its cost and its fees', () => {
  expect(explainMissingProfit('cost_missing', [{ fee_amount: null }])).toMatch(/paid.*fees/);
});
