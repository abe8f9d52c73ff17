import { i18n } from '@/locales';

import type { RouteDefinitions } from '../routeDefinition';

export type MoreParamList = { More: undefined };

export const moreRoutes: RouteDefinitions<MoreParamList> = {
  More: {
    path: 'more',
    getTitle: () => i18n.t('navigation:more'),
    load: () => import('@/screens/more/MoreScreen'),
    icon: 'menu',
    tabIndex: 4,
  },
};
