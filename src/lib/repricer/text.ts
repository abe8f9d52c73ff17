import type {
  PriceChangeEntry,
  PriceLimit,
  PriceTarget,
  RepricerListing,
  StrategySummary,
} from '@/lib/api/generated';
import { UNKNOWN_VALUE } from '@/lib/format/numbers';
import { formatMoney } from '@/lib/money/format';
import { i18n } from '@/locales';

const t = i18n.getFixedT(null, 'repricer');

export function formatPrice(amount: number | null, currency: string): string {
  return amount === null ? UNKNOWN_VALUE : formatMoney(amount, currency);
}

export function formatLimits({ min_price, max_price, currency }: RepricerListing): string {
  if (min_price === null && max_price === null) return t('listings.noLimits');
  return t('listings.range', {
    min: formatPrice(min_price, currency),
    max: formatPrice(max_price, currency),
  });
}

/** Distinguishes a SKU's listings where a list covers several marketplaces. */
export function findCountryCode(
  listing: RepricerListing,
  marketplaces: readonly { id: string; country_code: string }[],
): string | undefined {
  if (marketplaces.length < 2) return undefined;
  return marketplaces.find(({ id }) => id === listing.marketplace_id)?.country_code;
}

export function formatPriceChange({ old_price, new_price, currency }: PriceChangeEntry): string {
  const from = formatPrice(old_price, currency);
  if (new_price === null) return from;
  return t('log.change', { from, to: formatMoney(new_price, currency) });
}

export function describeRule({ type, beat_by, currency }: StrategySummary): string {
  return currency
    ? t('strategy.beatSummary', { amount: formatMoney(beat_by, currency) })
    : t(`strategy.types.${type}`);
}

export function describeStrategy(strategy: StrategySummary): string {
  const rule = describeRule(strategy);
  return strategy.excludes_fbm ? `${rule} · ${t('strategy.fbaOnly')}` : rule;
}

export function appendClamp(text: string, limit: PriceLimit | null): string {
  return limit ? t(`preview.clamped.${limit}`, { text }) : text;
}

/** The arithmetic from the competitor's landed price to the price before clamping. */
export function describeTarget(target: Omit<PriceTarget, 'new_price'>, currency: string): string {
  const text = t(`reason.${target.strategy_type}`, {
    amount: formatMoney(target.competitor_amount, currency),
    beatBy: formatMoney(target.beat_by, currency),
  });
  if (target.own_shipping_amount === 0) return text;
  return t('reason.shipping', { text, amount: formatMoney(target.own_shipping_amount, currency) });
}

export function describeReason(change: PriceChangeEntry): string {
  const { amazon_message: message, failure, strategy_type, competitor_amount } = change;
  if (message) return t('reason.amazonMessage', { message });
  if (failure || strategy_type === null || competitor_amount === null) {
    return t(`reason.failures.${failure ?? 'read_failed'}`);
  }
  const text = describeTarget({ ...change, strategy_type, competitor_amount }, change.currency);
  return appendClamp(text, change.clamped_to);
}

export function describeProfit(profit: number | null | undefined, currency: string) {
  if (profit === null || profit === undefined) return undefined;
  const amount = formatMoney(Math.abs(profit), currency, { isEstimate: true });
  return t(profit < 0 ? 'panel.loss' : 'panel.profit', { amount });
}
