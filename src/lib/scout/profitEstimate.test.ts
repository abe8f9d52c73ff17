import { type EstimateInputs, estimateProfit } from './profitEstimate';

const INPUTS: EstimateInputs = {
  price: 3499,
  fee: 957,
  taxBasisPoints: 0,
  shippingCost: 0,
  unitCost: 1400,
  targetReturnPercent: 30,
};

test('profit, return and the highest cost follow from price and fees', () => {
  expect(estimateProfit(INPUTS)).toMatchObject({
    maxCost: 1955,
    outcome: { profit: 1142, returnRatio: 1142 / 1400 },
  });
});

test('VAT is deducted from a price that includes it', () => {
  const inputs = { ...INPUTS, price: 2400, fee: 700, taxBasisPoints: 2000, unitCost: 800 };
  expect(estimateProfit(inputs)).toMatchObject({ outcome: { profit: 500 } });
});

test.each([
  [0, 'meetsTarget'],
  [1955, 'meetsTarget'],
  [1956, 'belowTarget'],
  [2542, 'belowTarget'],
  [2543, 'loss'],
])('a cost of %i has the verdict %s', (unitCost, verdict) => {
  expect(estimateProfit({ ...INPUTS, unitCost })).toMatchObject({ outcome: { verdict } });
});

test('there is no highest cost when deductions exceed the price', () => {
  expect(estimateProfit({ ...INPUTS, shippingCost: 3000 })).toMatchObject({ maxCost: null });
});

test.each([
  ['price', 'price'],
  ['fee', 'fee'],
  ['taxBasisPoints', 'taxRate'],
  ['shippingCost', 'shippingCost'],
])('an unknown %s gives no estimate', (name, missingInput) => {
  expect(estimateProfit({ ...INPUTS, [name]: null })).toEqual({ missingInput });
});
