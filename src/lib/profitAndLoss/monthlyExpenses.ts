import { sum } from 'd3-array';

import type { ExpenseDetail } from '@/lib/api/generated';
import { getMonthStart, type IsoDate } from '@/lib/dates/calendar';

type Expense = Pick<ExpenseDetail, 'amount' | 'is_monthly' | 'first_date' | 'last_date'>;

/** The total of the monthly expenses that apply in the month of `date`. */
export function sumMonthlyExpenses(expenses: readonly Expense[], date: IsoDate): number {
  const monthStart = getMonthStart(date);
  const isCurrent = ({ is_monthly: isMonthly, first_date: first, last_date: last }: Expense) =>
    isMonthly && getMonthStart(first) <= monthStart && (last === null || monthStart <= last);
  return sum(expenses.filter(isCurrent), ({ amount }) => amount);
}
