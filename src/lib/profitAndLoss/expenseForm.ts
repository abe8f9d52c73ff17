import { range as listIntegers } from 'd3-array';
import { z } from 'zod/v3';

import type { ExpenseDetail } from '@/lib/api/generated';
import { addMonths, getMonthStart, type IsoDate } from '@/lib/dates/calendar';
import { formatDate } from '@/lib/dates/format';
import { createMoneySchema, createTextSchema } from '@/lib/forms/schemas';
import { formatMoneyInput } from '@/lib/money/format';
import { i18n } from '@/locales';

const PAST_MONTH_COUNT = 36;

export function createExpenseSchema(currency: string) {
  return z
    .object({
      name: createTextSchema({ maxLength: 120 }),
      amount: createMoneySchema(currency, { min: 1 }),
      marketplace_id: z.string(),
      is_monthly: z.boolean(),
      date: z.string().date(i18n.t('common:validation.required')),
      firstMonth: z.string(),
      lastMonth: z.string().nullable(),
    })
    .refine(
      (values) => !values.is_monthly || !values.lastMonth || values.firstMonth <= values.lastMonth,
      () => ({
        path: ['lastMonth'],
        message: i18n.t('profitAndLoss:errorCodes.expense_ends_before_start'),
      }),
    )
    .transform(({ date, firstMonth, lastMonth, ...values }) => ({
      ...values,
      first_date: values.is_monthly ? firstMonth : date,
      last_date: values.is_monthly ? lastMonth : null,
    }));
}

export function getExpenseDefaults(
  expense: ExpenseDetail | undefined,
  marketplaceId: string,
  today: IsoDate,
) {
  const date = expense?.first_date ?? today;
  return {
    name: expense?.name ?? '',
    amount: expense ? formatMoneyInput(expense.amount, expense.currency) : '',
    marketplace_id: expense?.marketplace_id ?? marketplaceId,
    is_monthly: expense?.is_monthly ?? true,
    date,
    firstMonth: getMonthStart(date),
    lastMonth: expense?.last_date ? getMonthStart(expense.last_date) : null,
  };
}

/** The months from the next one back, newest first, plus any of `storedMonths` outside them. */
export function listMonthOptions(today: IsoDate, storedMonths: (IsoDate | null)[]) {
  const recentMonths = listIntegers(1, -PAST_MONTH_COUNT, -1).map((offset) =>
    addMonths(getMonthStart(today), offset),
  );
  return [...new Set([...recentMonths, ...storedMonths.filter((month) => month !== null)])]
    .sort()
    .reverse()
    .map((value) => ({ value, label: formatDate(value, 'month') }));
}
