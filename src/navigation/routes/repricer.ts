import { i18n } from '@/locales';

import type { RouteDefinitions } from '../routeDefinition';

export type RepricerParamList = {
  Repricer: { tab?: 'skus' | 'strategies' | 'log'; result?: string } | undefined;
};

export const REPRICER_REQUIREMENTS = { tier: 'starter', store: 'amazon' } as const;

export const repricerRoutes: RouteDefinitions<RepricerParamList> = {
  Repricer: {
    path: 'repricer',
    getTitle: () => i18n.t('repricer:title'),
    load: () => import('@/screens/repricer/RepricerScreen'),
    requires: REPRICER_REQUIREMENTS,
    icon: 'pricetags',
    menu: { group: 'growth', index: 0 },
  },
};
