import type { ProfitStatement } from '@/lib/api/generated';
import { addDays, addMonths, getMonthStart, type IsoDate } from '@/lib/dates/calendar';
import { formatDate, formatDateRange } from '@/lib/dates/format';
import { formatKnownMoney } from '@/lib/money/format';
import { i18n } from '@/locales';

import { getStatementAmount, isStatementUnknown, type StatementMetric } from './statementFigures';

const t = i18n.getFixedT(null, 'profitAndLoss');

/** Names a month, and says so when the statement covers only a part of it. */
export function formatMonth(statement: ProfitStatement, today: IsoDate): string {
  const { start_date: start, end_date: end } = statement;
  const month = formatDate(start, 'month');
  const isFromFirstDay = start === getMonthStart(start);
  if (isFromFirstDay && end === addMonths(start, 1)) return month;
  if (isFromFirstDay && end === addDays(today, 1)) return t('monthToDate', { month });
  return formatDateRange({ start, end }, today);
}

export function formatMonthRange({ start_date: start, end_date: end }: ProfitStatement): string {
  const [first, last] = [formatDate(start, 'month'), formatDate(addDays(end, -1), 'month')];
  return first === last ? first : t('monthRange', { first, last });
}

export function formatStatementAmount(
  statement: ProfitStatement,
  metric: StatementMetric,
  currency: string,
): string {
  const isEstimate = metric === 'netProfit' && statement.is_estimated;
  return formatKnownMoney(getStatementAmount(statement, metric), currency, isEstimate);
}

export function formatUnknownDays(statement: ProfitStatement): string | undefined {
  const count = statement.unknown_day_count;
  if (!count) return undefined;
  return isStatementUnknown(statement) ? t('noHistory') : t('unknownDays', { count });
}
