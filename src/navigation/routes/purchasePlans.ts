import { i18n } from '@/locales';

import type { RouteDefinitions } from '../routeDefinition';

export type PurchasePlansParamList = {
  Restock: { supplierId?: string } | undefined;
  PurchasePlans: undefined;
  PurchasePlan: { planId: string };
};

const requires = { tier: 'starter', store: 'any' } as const;

export const purchasePlansRoutes: RouteDefinitions<PurchasePlansParamList> = {
  Restock: {
    path: 'restock',
    getTitle: () => i18n.t('purchasePlans:restock.title'),
    load: () => import('@/screens/purchasePlans/RestockScreen'),
    menuPath: 'purchase-plans',
    requires,
  },
  PurchasePlans: {
    path: 'purchase-plans',
    getTitle: () => i18n.t('purchasePlans:title'),
    load: () => import('@/screens/purchasePlans/PurchasePlansScreen'),
    requires,
    icon: 'clipboard',
    menu: { group: 'stock', index: 2 },
  },
  PurchasePlan: {
    path: 'purchase-plans/:planId',
    getTitle: () => i18n.t('purchasePlans:planTitle'),
    load: () => import('@/screens/purchasePlans/PurchasePlanScreen'),
    requires,
  },
};
