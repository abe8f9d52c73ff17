import type { KeyValueRowProps } from '@/components/common/KeyValueRow';
import { divideOrNull, formatInteger, formatPercent, UNKNOWN_VALUE } from '@/lib/format/numbers';
import { formatMoney } from '@/lib/money/format';
import { i18n } from '@/locales';

import type { SalesTotals } from './salesWindow';

export type SalesMetric = 'revenue' | 'profit' | 'margin' | 'refunds';

type SalesFigure = { value: string; rows: KeyValueRowProps[] };

const t = i18n.getFixedT(null, ['products', 'dashboard']);

/** The value of each of a SKU's sales tiles, and the arithmetic behind it. */
export function buildSalesFigures(
  totals: SalesTotals,
  currency: string,
  isUploadOnly: boolean,
): Record<SalesMetric, SalesFigure> {
  const { revenue_amount: revenue, covered_revenue_amount: coveredRevenue } = totals;
  const { profit_amount: profit, refund_amount: refunds, unit_count: unitCount } = totals;
  const createMoneyRow = (label: string, amount: number) => ({
    label,
    value: formatMoney(amount, currency),
  });
  const unknownFigure = { value: UNKNOWN_VALUE, rows: [] };
  const profitText = formatMoney(profit, currency, {
    isEstimate: totals.estimated_fee_amount !== 0,
  });
  const profitRow = { label: t('dashboard:metrics.profit'), value: profitText };
  const revenueLabel = t(
    coveredRevenue < revenue ? 'dashboard:explanation.coveredRevenue' : 'dashboard:metrics.revenue',
  );

  const profitRows = [
    createMoneyRow(revenueLabel, coveredRevenue),
    createMoneyRow(t('sales.deductions'), profit - coveredRevenue),
    { ...profitRow, isTotal: true },
  ];
  const marginRows = [
    profitRow,
    createMoneyRow(t('dashboard:explanation.dividedBy', { label: revenueLabel }), coveredRevenue),
  ];
  const revenueRows = [
    { label: t('dashboard:metrics.units'), value: formatInteger(unitCount) },
    ...(unitCount > 0
      ? [createMoneyRow(t('sales.unitRevenue'), Math.round(revenue / unitCount))]
      : []),
  ];
  const refundShare = formatPercent(divideOrNull(refunds, revenue));
  const isCovered = coveredRevenue > 0;
  return {
    revenue: { value: formatMoney(revenue, currency), rows: revenueRows },
    profit: isCovered ? { value: profitText, rows: profitRows } : unknownFigure,
    margin: isCovered
      ? { value: formatPercent(profit / coveredRevenue), rows: marginRows }
      : unknownFigure,
    // Uploaded reports carry no refunds.
    refunds: isUploadOnly
      ? unknownFigure
      : {
          value: formatMoney(refunds, currency),
          rows: [{ label: t('dashboard:explanation.refundShare'), value: refundShare }],
        },
  };
}
