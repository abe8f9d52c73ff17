import type { PaidTier } from '@/lib/api/generated';
import { i18n } from '@/locales';

import type { RouteDefinitions } from '../routeDefinition';

const PAID_TIERS: PaidTier[] = ['starter', 'all_inclusive'];

export type BillingParamList = {
  /** With `requiredTier`, the screen closes once the organization has that tier. */
  Subscription: { requiredTier?: PaidTier } | undefined;
};

export const billingRoutes: RouteDefinitions<BillingParamList> = {
  Subscription: {
    path: 'subscription',
    menuPath: 'account',
    parse: { requiredTier: (text) => PAID_TIERS.find((tier) => tier === text) },
    getTitle: () => i18n.t('billing:title'),
    load: () => import('@/screens/billing/SubscriptionScreen'),
    requires: { role: 'owner' },
  },
};
