import { applyKey, DELETE_KEY } from './keypad';

test.each([
  ['5.50', 'USD', '5.50'],
  ['.5', 'USD', '0.5'],
  ['007', 'USD', '7'],
  ['1.2.345', 'USD', '1.23'],
  ['5.5', 'JPY', '55'],
])('the keys %s in %s give %s', (keys, currency, expected) => {
  expect([...keys].reduce((text, key) => applyKey(text, key, currency), '')).toBe(expected);
});

test('delete removes the last character', () => {
  expect(applyKey('5.', DELETE_KEY, 'USD')).toBe('5');
});
