import { greatest } from 'd3-array';

import type { ProfitChangeFigures, ProfitChangePart } from '@/lib/api/generated';
import { formatMoney } from '@/lib/money/format';
import { formatMetricValue } from '@/lib/sales/metrics';
import { i18n } from '@/locales';

export function getProfitDifference(figures: ProfitChangeFigures): number {
  return figures.profit_amount - figures.previous_profit_amount;
}

export function getPartAmount({ parts }: ProfitChangeFigures, part: ProfitChangePart): number {
  return parts.find((entry) => entry.part === part)?.amount ?? 0;
}

/** Cost coverage is an exception, so it is listed only when it has an amount. */
export function listShownParts({ parts }: ProfitChangeFigures) {
  return parts.filter(({ part, amount }) => part !== 'coverage' || amount !== 0);
}

export function formatSignedMoney(amount: number, currency: string): string {
  return formatMoney(amount, currency, { isSigned: true });
}

export function formatChangeTitle(figures: ProfitChangeFigures, currency: string): string {
  const difference = getProfitDifference(figures);
  if (difference === 0) return i18n.t('analytics:change.unchanged');
  return i18n.t(difference > 0 ? 'analytics:change.rose' : 'analytics:change.fell', {
    amount: formatMetricValue('profit', Math.abs(difference), currency, 'rounded'),
  });
}

/** Names the largest part that moved profit in the direction of the whole change. */
export function formatMainCause(figures: ProfitChangeFigures): string | undefined {
  const direction = Math.sign(getProfitDifference(figures));
  const mainPart = greatest(figures.parts, ({ amount }) => amount * direction);
  if (!mainPart || direction === 0) return undefined;
  // More units of a product that sells at a loss lower the profit.
  const isGain =
    mainPart.part === 'units' ? figures.unit_count > figures.previous_unit_count : direction > 0;
  return i18n.t(`analytics:change.causes.${mainPart.part}.${isGain ? 'gain' : 'loss'}`);
}
