import type { StockStatus } from '@/lib/inventory/filters';
import { i18n } from '@/locales';

import type { RouteDefinitions } from '../routeDefinition';

export const INVENTORY_TABS = ['stock', 'forecast', 'lost', 'value'] as const;

export type InventoryParamList = {
  Inventory: { tab?: (typeof INVENTORY_TABS)[number]; status?: StockStatus } | undefined;
};

export const inventoryRoutes: RouteDefinitions<InventoryParamList> = {
  Inventory: {
    path: 'inventory',
    getTitle: () => i18n.t('inventory:title'),
    load: () => import('@/screens/inventory/InventoryScreen'),
    requires: { tier: 'starter', store: 'any' },
    icon: 'cube',
    tabIndex: 2,
    menu: { group: 'stock', index: 0 },
  },
};
