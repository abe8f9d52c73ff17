import type { ProfitStatement } from '@/lib/api/generated';
import { addDays, addMonths, getMonthStart, type IsoDate } from '@/lib/dates/calendar';
import { formatDate, formatDateRange } from '@/lib/dates/format';
import { formatKnownMoney } from '@/lib/orders/orderText';
import { i18n } from '@/locales';

/** Names a month, and says so when the statement covers only a part of it. */
export function formatMonth(statement: ProfitStatement, today: IsoDate): string {
  const { start_date: start, end_date: end } = statement;
  if (start !== getMonthStart(start)) return formatDateRange({ start, end }, today);
  const month = formatDate(start, 'month');
  const isRunning = end === addDays(today, 1) && end !== addMonths(start, 1);
  return isRunning ? i18n.t('profitAndLoss:monthToDate', { month }) : month;
}

export function formatNetProfit(statement: ProfitStatement, currency: string): string {
  return formatKnownMoney(statement.net_profit_amount, currency, statement.is_estimated);
}

export function isStatementIncomplete(statement: ProfitStatement): boolean {
  return statement.covered_revenue_amount < statement.revenue_amount;
}
