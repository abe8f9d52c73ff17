import { computeChange, computePointChange } from './change';

test('a change from a positive base is a percentage', () => {
  expect(computeChange(150, 100)).toEqual({ kind: 'percent', value: 0.5 });
});

test.each([
  [0, 150],
  [-50, 200],
])('a change from a base of %i is an amount', (previous, expected) => {
  expect(computeChange(150, previous)).toEqual({ kind: 'amount', value: expected });
});

test('a change of a ratio is a difference in points', () => {
  expect(computePointChange(0.5, 0.25)).toEqual({ kind: 'points', value: 0.25 });
});

test('an unknown value has no change', () => {
  expect([computeChange(null, 100), computePointChange(0.3, null)]).toEqual([null, null]);
});
