import type { TFunction } from 'i18next';

import type { KeyValueRowProps } from '@/components/common/KeyValueRow';
import { formatDateRange } from '@/lib/dates/format';
import { divideOrNull, formatDecimal, formatPercent } from '@/lib/format/numbers';
import { formatMoney } from '@/lib/money/format';

import {
  formatMetricValue,
  getMetricValue,
  getPartialCoverage,
  isMetricEstimated,
  type Metric,
} from './metrics';
import type { SalesReport } from './salesReport';
import type { Sums } from './totals';

type Translate = TFunction<'dashboard'>;

function listArithmeticRows(
  metric: Metric,
  sums: Sums,
  currency: string,
  t: Translate,
): KeyValueRowProps[] {
  const createMoneyRow = (label: string, amount: number, isTotal = false) => ({
    label,
    value: formatMoney(amount, currency),
    isTotal,
  });
  const revenueLabel =
    sums.covered_revenue_amount === sums.revenue_amount
      ? t('metrics.revenue')
      : t('explanation.coveredRevenue');
  const createAverageRows = (label: string, amount: number, count: number) =>
    count > 0 ? [createMoneyRow(label, Math.round(amount / count))] : [];

  switch (metric) {
    case 'profit':
      return [
        createMoneyRow(revenueLabel, sums.covered_revenue_amount),
        createMoneyRow(t('explanation.fees'), -sums.covered_fee_amount),
        createMoneyRow(t('explanation.costs'), -sums.cost_amount),
        createMoneyRow(t('metrics.refunds'), -sums.covered_refund_amount),
        createMoneyRow(t('metrics.profit'), sums.profit_amount, true),
      ];
    case 'margin':
      return [
        createMoneyRow(t('metrics.profit'), sums.profit_amount),
        createMoneyRow(
          t('explanation.dividedBy', { label: revenueLabel }),
          sums.covered_revenue_amount,
        ),
      ];
    case 'revenue':
      return [
        createMoneyRow(t('metrics.sales'), sums.sales_amount),
        createMoneyRow(t('explanation.adjustments'), sums.revenue_amount - sums.sales_amount),
        createMoneyRow(t('metrics.revenue'), sums.revenue_amount, true),
      ];
    case 'sales':
      return createAverageRows(t('explanation.averagePrice'), sums.sales_amount, sums.unit_count);
    case 'orders':
      return createAverageRows(
        t('explanation.averageOrder'),
        sums.revenue_amount,
        sums.order_count,
      );
    case 'units':
      return sums.order_count > 0
        ? [
            {
              label: t('explanation.unitsPerOrder'),
              value: formatDecimal(sums.unit_count / sums.order_count, 2),
            },
          ]
        : [];
    case 'refunds':
      return [
        {
          label: t('explanation.refundShare'),
          value: formatPercent(divideOrNull(sums.refund_amount, sums.revenue_amount)),
        },
      ];
  }
}

function listNotes(metric: Metric, report: SalesReport, t: Translate): string[] {
  const { sums } = report.current;
  const needsFees = metric === 'profit' || metric === 'margin';
  if (!sums) return [t('history.unknown')];
  if (report.isUploadOnly && (needsFees || metric === 'refunds')) return [t('notices.uploadOnly')];

  const notes: string[] = [];
  for (const kind of needsFees ? (['costs', 'fees'] as const) : []) {
    const coverage = getPartialCoverage(sums, kind);
    if (coverage !== null)
      notes.push(t(`explanation.coverage.${kind}`, { share: formatPercent(coverage, 0) }));
  }
  if (needsFees && sums.estimated_fee_amount !== 0) {
    notes.push(
      t('explanation.estimatedFees', {
        amount: formatMoney(sums.estimated_fee_amount, report.currency),
      }),
    );
  }
  if (isMetricEstimated(metric, sums) && sums.estimated_price_line_count > 0) {
    notes.push(t('explanation.estimatedPrices', { count: sums.estimated_price_line_count }));
  }
  return notes;
}

/** The arithmetic behind a Dashboard figure, with the seller's own numbers, and its limits. */
export function explainMetric(metric: Metric, report: SalesReport, t: Translate) {
  const { current, comparison, currency } = report;
  const isKnown = getMetricValue(metric, current.sums, report) !== null;
  const rows = isKnown && current.sums ? listArithmeticRows(metric, current.sums, currency, t) : [];
  if (isKnown && comparison) {
    rows.push({
      label: t('explanation.comparison', {
        range: formatDateRange(comparison.range, current.range.start),
      }),
      value: formatMetricValue(metric, getMetricValue(metric, comparison.sums, report), currency),
    });
  }
  return { rows, note: listNotes(metric, report, t).join(' ') || undefined };
}
