import type { Entitlement, SubscriptionSummary } from '@/lib/api/generated';
import { formatInstantDate } from '@/lib/dates/formatInstantDate';
import { i18n } from '@/locales';

export function hasPaymentProblem({ state }: SubscriptionSummary): boolean {
  return state === 'grace_period' || state === 'on_hold';
}

/** One sentence on where the current tier comes from and how long it lasts. */
export function describeEntitlement({ tier, granted_tier, subscription }: Entitlement): string {
  const isSubscribed = subscription?.state === 'active' || subscription?.state === 'grace_period';
  const isFromSubscription = isSubscribed && subscription.tier === tier;
  if (granted_tier !== 'none' && !isFromSubscription) return i18n.t('billing:status.granted');
  if (!subscription) return i18n.t('billing:status.free');

  const { state, auto_renews, expires_at, app_store } = subscription;
  return i18n.t(`billing:status.${state === 'active' && !auto_renews ? 'ending' : state}`, {
    date: expires_at ? formatInstantDate(expires_at) : '',
    store: i18n.t(`billing:stores.${app_store}`),
  });
}
