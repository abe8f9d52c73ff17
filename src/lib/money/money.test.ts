import { formatCompactMoney, formatMoney, formatMoneyInput } from './format';
import { parseMoney } from './parse';

test.each([
  [123456789, 'USD', {}, '$1,234,567.89'],
  [-600, 'GBP', {}, '−£6.00'],
  [1500, 'JPY', {}, '¥1,500'],
  [61249, 'USD', { isWhole: true, isSigned: true }, '+$612'],
  [-20, 'USD', { isWhole: true }, '$0'],
  [3299, 'CAD', { isEstimate: true }, '≈ CA$32.99'],
])('formatMoney(%i, %s, %j) is %s', (amount, currency, options, expected) => {
  expect(formatMoney(amount, currency, options)).toBe(expected);
});

test.each([
  [250_000, 'USD', '$2.5k'],
  [99_999_900, 'USD', '$1M'],
  [-4000, 'EUR', '−€40'],
  [1250, 'USD', '$12.50'],
  [2500, 'JPY', '¥2.5k'],
])('formatCompactMoney(%i, %s) is %s', (amount, currency, expected) => {
  expect(formatCompactMoney(amount, currency)).toBe(expected);
});

test.each([
  ['5,50', 550],
  ['5.50', 550],
  [' $5.5 ', 550],
  ['.99', 99],
  ['0', 0],
  ['19.99', 1999],
  ['1,234.56', 123456],
  ['1.234,56', 123456],
  ['1 234,56', 123456],
  ['-3', -300],
])('parseMoney reads %j as %i', (text, expected) => {
  expect(parseMoney(text, 'USD')).toBe(expected);
});

test.each(['', '.', 'abc', '1e3', '1.2.3', '1,250', '0.125', '5.5555', '€5', '9'.repeat(20)])(
  'parseMoney rejects %j',
  (text) => {
    expect(parseMoney(text, 'USD')).toBeNull();
  },
);

test('yen have grouping but no decimals', () => {
  expect([parseMoney('1,250', 'JPY'), parseMoney('12.5', 'JPY')]).toEqual([1250, null]);
});

test.each(['USD', 'JPY'])(
  'the field text of a %s amount parses back to that amount',
  (currency) => {
    const amounts = Array.from({ length: 500 }, (_, index) => index ** 3);

    expect(
      amounts.map((amount) => parseMoney(formatMoneyInput(amount, currency), currency)),
    ).toEqual(amounts);
  },
);
