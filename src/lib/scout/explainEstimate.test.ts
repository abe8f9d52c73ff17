import { explainEstimate } from './explainEstimate';
import { type CompleteEstimate, estimateProfit } from './profitEstimate';

test('the rows lead from the price to the profit and the highest cost', () => {
  const inputs = {
    price: 2400,
    fee: 700,
    taxBasisPoints: 2000,
    shippingCost: 0,
    unitCost: 800,
    targetReturnPercent: 30,
  };

  const rows = explainEstimate(inputs, estimateProfit(inputs) as CompleteEstimate, 'GBP');

  expect(rows.map(({ label, value }) => `${label} ${value}`)).toEqual([
    'Selling price £24.00',
    'VAT −£4.00',
    'Amazon fees −£7.00',
    'Left before your cost £13.00',
    'Your cost −£8.00',
    'Profit £5.00',
    'Return 63%',
    'Pay at most £10.00',
  ]);
});
