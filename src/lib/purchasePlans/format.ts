import type { PlanLine, PlanSummary } from '@/lib/api/generated';
import { formatDate } from '@/lib/dates/format';
import { formatInteger } from '@/lib/format/numbers';
import { formatCount, getCountValues } from '@/lib/inventory/format';
import { formatMoney } from '@/lib/money/format';
import { i18n } from '@/locales';

type LineQuantity = Pick<PlanLine, 'quantity' | 'case_size'>;

export function formatSupplierName({ supplier_name }: Pick<PlanSummary, 'supplier_name'>): string {
  return supplier_name ?? i18n.t('purchasePlans:noSupplier');
}

export function roundUpToCases(quantity: number, caseSize: number | null): number {
  const unitCount = caseSize ?? 1;
  return Math.ceil(quantity / unitCount) * unitCount;
}

/** Returns null unless `quantity` is a whole number of cases with several units each. */
export function formatCases({ quantity, case_size }: LineQuantity): string | null {
  if (case_size === null || case_size === 1 || quantity % case_size !== 0) return null;
  const size = formatInteger(case_size);
  return i18n.t('purchasePlans:cases', { ...getCountValues(quantity / case_size), size });
}

export function formatCost(unitCost: number | null, quantity: number, currency: string): string {
  return unitCost === null
    ? i18n.t('purchasePlans:costMissing')
    : formatMoney(unitCost * quantity, currency);
}

/** An unknown total is never shown as zero, and a partial one ends with a plus sign. */
export function formatTotal(
  { total_amount, missing_cost_count }: Pick<PlanSummary, 'total_amount' | 'missing_cost_count'>,
  currency: string,
): string {
  if (missing_cost_count === 0) return formatMoney(total_amount, currency);
  return total_amount === 0
    ? i18n.t('purchasePlans:costMissing')
    : `${formatMoney(total_amount, currency)}+`;
}

/** A SKU that is ordered for several stock pools has one line for each. */
export function formatLineCount(lineCount: number): string {
  return i18n.t('purchasePlans:lines', getCountValues(lineCount));
}

export function formatContents(plan: PlanSummary): string {
  return `${formatLineCount(plan.line_count)} · ${formatCount('units', plan.unit_count)}`;
}

/** The date that matters most in the plan's status. */
export function getListedDate(plan: PlanSummary) {
  if (plan.received_on) return { kind: 'received', date: plan.received_on } as const;
  if (!plan.ordered_on) return { kind: 'created', date: plan.created_on } as const;
  return plan.expected_arrival_date && isPlanOpen(plan)
    ? ({ kind: 'expected', date: plan.expected_arrival_date } as const)
    : ({ kind: 'ordered', date: plan.ordered_on } as const);
}

export function formatPlanDate(plan: PlanSummary): string {
  const { kind, date } = getListedDate(plan);
  return i18n.t(`purchasePlans:dates.${kind}`, {
    date: formatDate(date, isPlanOpen(plan) ? 'short' : 'medium'),
  });
}

export function isPlanOpen({ status }: PlanSummary): boolean {
  return status !== 'received' && status !== 'canceled';
}
