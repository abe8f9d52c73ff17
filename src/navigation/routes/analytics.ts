import type { ProfitChangePart, RankingDimension } from '@/lib/api/generated';
import { i18n } from '@/locales';

import type { RouteDefinitions } from '../routeDefinition';

export type AnalyticsParamList = {
  Analytics: { tab?: RankingDimension | 'refunds'; currency?: string; preset?: '30d' } | undefined;
  /** Without `rowKey`, the products that have no brand or supplier. */
  AnalyticsProducts: { dimension: 'brand' | 'supplier'; rowKey?: string; currency?: string };
  /** Without `rowKey`, the orders that have no known buyer. */
  AnalyticsOrders: { dimension: 'product' | 'customer'; rowKey?: string; currency?: string };
  ProfitChange: { currency?: string; part?: ProfitChangePart } | undefined;
  Attention: { currency?: string; tab?: 'open' | 'snoozed' } | undefined;
};

const requires = { tier: 'starter', store: 'any' } as const;

export const analyticsRoutes: RouteDefinitions<AnalyticsParamList> = {
  Analytics: {
    path: 'analytics',
    getTitle: () => i18n.t('analytics:title'),
    load: () => import('@/screens/analytics/AnalyticsScreen'),
    requires,
    icon: 'bar-chart',
    menu: { group: 'sales', index: 2 },
  },
  AnalyticsProducts: {
    path: 'analytics/:dimension/products',
    getTitle: () => i18n.t('analytics:title'),
    load: () => import('@/screens/analytics/AnalyticsProductsScreen'),
    requires,
  },
  AnalyticsOrders: {
    path: 'analytics/:dimension/orders',
    getTitle: () => i18n.t('analytics:title'),
    load: () => import('@/screens/analytics/AnalyticsOrdersScreen'),
    requires,
  },
  ProfitChange: {
    path: 'dashboard/profit-change',
    getTitle: () => i18n.t('analytics:change.title'),
    load: () => import('@/screens/analytics/ProfitChangeScreen'),
    requires,
  },
  Attention: {
    path: 'dashboard/attention',
    getTitle: () => i18n.t('analytics:attention.title'),
    load: () => import('@/screens/attention/AttentionScreen'),
    requires,
  },
};
