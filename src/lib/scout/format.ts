import type { ScoutProductSummary } from '@/lib/api/generated';
import { formatMoney } from '@/lib/money/format';
import { i18n } from '@/locales';

/** Amazon returns at most this many offers. */
const MAX_OFFER_COUNT = 20;

export function formatPrice({ price, currency }: ScoutProductSummary): string {
  return price === null ? i18n.t('scout:result.noOffers') : formatMoney(price, currency);
}

export function formatOfferCount(count: number): string {
  if (count === 0) return i18n.t('scout:result.noOffers');
  return count >= MAX_OFFER_COUNT
    ? i18n.t('scout:result.manyOffers', { count })
    : i18n.t('scout:result.offers', { count });
}
