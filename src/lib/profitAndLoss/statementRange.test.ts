import { getStatementRange, listStatementYears } from './statementRange';

const TODAY = '2026-07-15';
const HISTORY = [{ start: '2025-03-10', end: '2026-07-16' }];

test.each([
  [null, { start: '2025-08-01', end: '2026-07-16' }],
  [2026, { start: '2026-01-01', end: '2026-07-16' }],
  [2025, { start: '2025-03-10', end: '2026-01-01' }],
])('the range of year %s stays within the history', (year, expectedRange) => {
  expect(getStatementRange(year, HISTORY, TODAY)).toEqual(expectedRange);
});

test('the years are those that the history reaches', () => {
  expect(listStatementYears(HISTORY, TODAY)).toEqual([2026, 2025]);
  expect(listStatementYears([], TODAY)).toEqual([2026]);
});

test('the last 12 months end with a history that ends before today', () => {
  const history = [{ start: '2023-01-01', end: '2024-03-10' }];

  expect(getStatementRange(null, history, TODAY)).toEqual({
    start: '2023-04-01',
    end: '2024-03-10',
  });
  expect(listStatementYears(history, TODAY)).toEqual([2024, 2023]);
});
