import { i18n } from '@/locales';

import type { RouteDefinitions } from '../routeDefinition';

export type DashboardParamList = { Dashboard: undefined };

export const dashboardRoutes: RouteDefinitions<DashboardParamList> = {
  Dashboard: {
    path: 'dashboard',
    getTitle: () => i18n.t('dashboard:title'),
    load: () => import('@/screens/dashboard/DashboardScreen'),
    icon: 'grid',
    tabIndex: 0,
    menu: { group: 'sales', index: 0 },
  },
};
