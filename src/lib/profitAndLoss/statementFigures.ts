import { rollup, sum } from 'd3-array';

import type { ProfitStatement, StatementLineName } from '@/lib/api/generated';
import { addMonths, countDays, getMonthStart } from '@/lib/dates/calendar';
import { type Change, computeChange } from '@/lib/format/change';
import { divideOrNull } from '@/lib/format/numbers';

export type StatementMetric = 'netProfit' | 'revenue';

const SPENDING_GROUPS = ['costs', 'fees', 'ads', 'refunds', 'expenses', 'uncovered'] as const;
export type RevenueUse = 'netProfit' | (typeof SPENDING_GROUPS)[number];

const LINE_GROUPS: Record<StatementLineName, RevenueUse | null> = {
  revenue: null,
  refunds: 'refunds',
  referral_fees: 'fees',
  fulfillment_fees: 'fees',
  other_order_fees: 'fees',
  estimated_fees: 'fees',
  product_costs: 'costs',
  uncovered_sales: 'uncovered',
  advertising: 'ads',
  storage_fees: 'fees',
  subscription_fees: 'fees',
  other_account_fees: 'fees',
  reimbursements: 'fees',
  returned_stock: 'costs',
  expenses: 'expenses',
};

/** Whether the order history covers none of the statement's days. */
export function isStatementUnknown(statement: ProfitStatement): boolean {
  return statement.unknown_day_count === countDays(statement.start_date, statement.end_date);
}

export function isStatementIncomplete(statement: ProfitStatement): boolean {
  return statement.covered_revenue_amount < statement.revenue_amount;
}

export function getStatementAmount(statement: ProfitStatement, metric: StatementMetric) {
  if (isStatementUnknown(statement)) return null;
  return metric === 'revenue' ? statement.revenue_amount : statement.net_profit_amount;
}

/** Net profit as a share of all revenue. */
export function getNetMargin({ net_profit_amount: netProfit, revenue_amount }: ProfitStatement) {
  return netProfit === null ? null : divideOrNull(netProfit, revenue_amount);
}

function isWholeMonth({ start_date: start, end_date: end, unknown_day_count }: ProfitStatement) {
  return start === getMonthStart(start) && end === addMonths(start, 1) && !unknown_day_count;
}

/** The change from `previous` to `month`. Null unless both are whole months without unknown days. */
export function getMonthChange(
  month: ProfitStatement,
  previous: ProfitStatement | undefined,
  metric: StatementMetric,
): Change | null {
  if (!previous || !isWholeMonth(month) || !isWholeMonth(previous)) return null;
  return computeChange(getStatementAmount(month, metric), getStatementAmount(previous, metric));
}

/** How revenue divides into net profit and spending. Empty for a loss, which has no such division. */
export function listRevenueUses(statement: ProfitStatement): { use: RevenueUse; share: number }[] {
  const { net_profit_amount: netProfit, revenue_amount: revenue } = statement;
  if (netProfit === null || netProfit < 0 || revenue <= 0) return [];
  const amounts = rollup(
    [...statement.order_lines, ...statement.account_lines],
    (lines) => -sum(lines, ({ amount }) => amount),
    ({ name }) => LINE_GROUPS[name],
  );
  return [
    { use: 'netProfit' as const, share: netProfit / revenue },
    ...SPENDING_GROUPS.map((use) => ({ use, share: (amounts.get(use) ?? 0) / revenue })),
  ].filter(({ share }) => share > 0);
}

/** Net profit leads, unless it is unknown, as for a store without fees or costs. */
export function getLeadingMetric(total: ProfitStatement): StatementMetric {
  return total.net_profit_amount === null ? 'revenue' : 'netProfit';
}
