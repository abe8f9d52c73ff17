import { i18n } from '@/locales';

import type { RouteDefinitions } from '../routeDefinition';

export type CostsParamList = {
  MissingCosts: { currency?: string } | undefined;
  CostImport: undefined;
};

const requires = { tier: 'starter', store: 'any' } as const;

export const costsRoutes: RouteDefinitions<CostsParamList> = {
  MissingCosts: {
    path: 'costs/missing',
    getTitle: () => i18n.t('costs:keypad.title'),
    load: () => import('@/screens/costs/MissingCostsScreen'),
    menuPath: 'products',
    requires,
  },
  CostImport: {
    path: 'costs/import',
    getTitle: () => i18n.t('costs:import.title'),
    load: () => import('@/screens/costs/CostImportScreen'),
    menuPath: 'products',
    requires,
  },
};
