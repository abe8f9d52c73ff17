import { sumMonthlyExpenses } from './monthlyExpenses';

const EXPENSE = { amount: 100, is_monthly: true, first_date: '2026-07-20', last_date: null };

test.each([
  [{}, 100],
  [{ last_date: '2026-07-01', first_date: '2026-01-01' }, 100],
  [{ last_date: '2026-06-30', first_date: '2026-01-01' }, 0],
  [{ first_date: '2026-08-01' }, 0],
  [{ is_monthly: false }, 0],
])('an expense with %j adds %i in July', (fields, expectedAmount) => {
  expect(sumMonthlyExpenses([{ ...EXPENSE, ...fields }], '2026-07-15')).toBe(expectedAmount);
});
