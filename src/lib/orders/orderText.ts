import type { OrderLineDetail, OrderSummary } from '@/lib/api/generated';
import { formatDate, formatMinuteOfDay } from '@/lib/dates/format';
import { appendZoneName } from '@/lib/dates/zoneName';
import { formatInteger } from '@/lib/format/numbers';
import { formatKnownMoney, formatMoney } from '@/lib/money/format';
import { i18n } from '@/locales';

export function formatOrderTotal(order: OrderSummary): string {
  return formatKnownMoney(order.total_amount, order.currency, order.is_total_estimated);
}

/** `timeZone` is that of the order's marketplace. */
export function formatPurchaseTime(order: OrderSummary, timeZone: string | undefined): string {
  return appendZoneName(formatMinuteOfDay(order.purchase_minute), order.purchased_at, timeZone);
}

export function formatPurchaseDateTime(order: OrderSummary, timeZone: string | undefined): string {
  return `${formatDate(order.purchase_date, 'medium')}, ${formatPurchaseTime(order, timeZone)}`;
}

export function formatOtherLines(lineCount: number): string {
  return i18n.t('orders:otherLines', { count: lineCount - 1 });
}

export function formatOrderTitle({ title, line_count: lineCount }: OrderSummary): string {
  const knownTitle = title || i18n.t('orders:untitled');
  return lineCount > 1 ? `${knownTitle} ${formatOtherLines(lineCount)}` : knownTitle;
}

export function formatItemCount(count: number): string {
  return i18n.t('orders:itemCount', { count, formattedCount: formatInteger(count) });
}

export function formatOrderFacts(order: OrderSummary, timeZone: string | undefined): string {
  return [
    formatPurchaseTime(order, timeZone),
    order.unit_count > 0 && formatItemCount(order.unit_count),
    order.channel,
  ]
    .filter(Boolean)
    .join(' · ');
}

/** The order's profit, or the reason why it has none. */
export function describeOrderProfit(order: OrderSummary, { isAmountOnly = false } = {}) {
  const { profit_status: status, profit_amount: amount } = order;
  if (status !== 'known' || amount === null) {
    return {
      text: i18n.t(`orders:profitStatus.${status}`),
      color: status === 'cost_missing' ? 'warning' : 'secondary',
    } as const;
  }
  const isLoss = amount < 0;
  const format = (value: number) =>
    formatMoney(value, order.currency, { isEstimate: order.is_profit_estimated });
  const text = isAmountOnly
    ? format(amount)
    : i18n.t(isLoss ? 'orders:lossAmount' : 'orders:profitAmount', {
        amount: format(Math.abs(amount)),
      });
  return { text, color: isLoss ? 'negative' : 'positive' } as const;
}

export function isLineCounted({ profit_status: status }: OrderLineDetail): boolean {
  return status !== 'canceled' && status !== 'multi_channel';
}

export function formatLineFees(line: OrderLineDetail, currency: string): string {
  if (line.fee_amount === null) return i18n.t('orders:line.notKnown');
  return formatMoney(-line.fee_amount, currency, { isEstimate: line.is_fee_estimated });
}

export function formatLineCost({ cost_amount: cost }: OrderLineDetail, currency: string): string {
  return cost === null ? i18n.t('orders:profitStatus.cost_missing') : formatMoney(-cost, currency);
}

export function describeLineProfit(line: OrderLineDetail, currency: string) {
  const { profit_amount: profit, profit_status: status } = line;
  if (!isLineCounted(line))
    return { text: i18n.t(`orders:profitStatus.${status}`), tone: 'neutral' } as const;
  const text = formatKnownMoney(profit, currency, line.is_fee_estimated || line.is_price_estimated);
  if (profit === null) return { text, tone: 'neutral' } as const;
  return { text, tone: profit < 0 ? 'negative' : 'positive' } as const;
}

/** Why an order has no profit. A cost alone does not give one while the fees are unknown too. */
export function explainMissingProfit(
  status: OrderSummary['profit_status'],
  lines: readonly Pick<OrderLineDetail, 'fee_amount'>[],
): string {
  const lacksBoth = status === 'cost_missing' && lines.every((line) => line.fee_amount === null);
  return i18n.t(`orders:profitReason.${lacksBoth ? 'cost_and_fees_missing' : status}`);
}

/** Amazon's return reason code in plain words. Seller-fulfilled codes have a `CR-` prefix. */
export function describeRefundReason(code: string | null): string {
  if (code === null) return i18n.t('orders:refundReasons.unknown');
  return i18n.t(`refundReasons.${code.replace(/^CR-/, '').replace(/\W/g, '_')}`, {
    ns: 'orders',
    defaultValue: i18n.t('orders:refundReasons.other'),
  });
}
