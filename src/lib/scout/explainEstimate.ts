import type { KeyValueRowProps } from '@/components/common/KeyValueRow';
import { formatDecimal, formatPercent } from '@/lib/format/numbers';
import { formatMoney } from '@/lib/money/format';
import { i18n } from '@/locales';

import { calculateIncludedTax, type CompleteEstimate, type EstimateInputs } from './profitEstimate';

const t = i18n.getFixedT(null, 'scout');

/** The arithmetic from the selling price to the profit and the highest cost. */
export function explainEstimate(
  { price, fee, taxBasisPoints, shippingCost, unitCost, targetReturnPercent }: EstimateInputs,
  { proceeds, maxCost, outcome }: CompleteEstimate,
  currency: string,
): KeyValueRowProps[] {
  const createRow = (label: string, amount: number) => ({
    label,
    value: formatMoney(amount, currency),
  });
  const createDeduction = (label: string, amount: number | null) =>
    amount ? [createRow(label, -amount)] : [];

  const rows: KeyValueRowProps[] = [
    createRow(t('explanation.price'), price ?? 0),
    ...createDeduction(t('explanation.tax'), calculateIncludedTax(price ?? 0, taxBasisPoints ?? 0)),
    ...createDeduction(t('explanation.fees'), fee),
    ...createDeduction(t('result.shippingCost'), shippingCost),
    { ...createRow(t('explanation.proceeds'), proceeds), isTotal: true },
  ];
  if (outcome) {
    rows.push(
      ...createDeduction(t('result.cost'), unitCost),
      { ...createRow(t('explanation.profit'), outcome.profit), isTotal: true },
      {
        label: t('explanation.return'),
        detail: t('explanation.returnDetail'),
        value: formatPercent(outcome.returnRatio, 0),
      },
    );
  }
  if (maxCost !== null) {
    const detail = t('explanation.maxCostDetail', {
      proceeds: formatMoney(proceeds, currency),
      divisor: formatDecimal(1 + targetReturnPercent / 100, 2),
      percent: targetReturnPercent,
    });
    rows.push({ ...createRow(t('explanation.maxCost'), maxCost), detail });
  }
  return rows;
}
