import type { Tone } from '@/constants/colors';
import type { CurrencyAmount, StockRow } from '@/lib/api/generated';
import { formatDecimal, formatInteger } from '@/lib/format/numbers';
import { formatMoney } from '@/lib/money/format';
import { i18n } from '@/locales';

/** The fields that name a SKU in a pool, which the rows of all inventory lists have. */
export type StockIdentity = Pick<
  StockRow,
  'product_id' | 'pool' | 'channel' | 'pool_code' | 'sku' | 'title' | 'category' | 'image_url'
>;

export const INFINITE_DAYS = '∞';

// Smaller amounts keep their decimals, so that a small loss never reads as zero.
const MIN_WHOLE_AMOUNT = 1000;

/** The interpolation values of a plural text: the number, and its formatted form. */
export function getCountValues(count: number) {
  return { count, value: formatInteger(count) };
}

export function formatCount(unit: 'days' | 'units' | 'skus', count: number): string {
  return i18n.t(`inventory:${unit}`, getCountValues(count));
}

export function formatDailyUnits(dailyUnits: number): string {
  return formatDecimal(dailyUnits, dailyUnits > 0 && dailyUnits < 1 ? 2 : 1);
}

/** Keeps a second decimal, so that the rate visibly multiplies to the quantity beside it. */
export function formatPreciseDailyUnits(dailyUnits: number): string {
  return formatDecimal(dailyUnits, Math.round(dailyUnits * 100) % 10 === 0 ? 1 : 2);
}

export function formatRoundedAmount({ amount, currency }: CurrencyAmount, isEstimate = false) {
  return formatMoney(amount, currency, {
    isWhole: amount === 0 || amount >= MIN_WHOLE_AMOUNT,
    isEstimate,
  });
}

/** Lists one amount per currency, because currencies are never summed. */
export function formatAmounts(amounts: readonly CurrencyAmount[], isEstimate = false): string {
  return amounts
    .map((entry, index) => formatRoundedAmount(entry, isEstimate && index === 0))
    .join(' + ');
}

export function formatPool({ channel, pool_code }: StockIdentity): string {
  return [i18n.t(`common:channels.${channel}`), pool_code].filter(Boolean).join(' ');
}

export function formatDaysLeft(row: StockRow): string {
  if (row.available === 0) return i18n.t('inventory:outOfStock');
  return row.days_left === null
    ? i18n.t('inventory:infiniteDays')
    : formatCount('days', row.days_left);
}

const URGENCY_TONES: Record<StockRow['urgency'], Tone> = {
  order_now: 'negative',
  order_soon: 'warning',
  enough: 'positive',
  overstock: 'violet',
  discontinued: 'neutral',
};

/** A SKU whose inbound units cover its restock quantity can still run out before they arrive. */
export function getStockTone(row: StockRow): Tone {
  if (row.days_left === null) return 'neutral';
  if (row.is_at_risk) return 'negative';
  return URGENCY_TONES[row.urgency];
}

export function getStockKey({ product_id, pool }: StockIdentity): string {
  return `${product_id}:${pool}`;
}

/** Whether the row is at risk, yet has nothing to order because of its inbound units. */
export function isRelyingOnInbound(row: StockRow): boolean {
  return row.is_at_risk && row.restock_quantity === 0 && row.inbound > 0;
}
