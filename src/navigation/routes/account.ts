import { i18n } from '@/locales';

import type { RouteDefinitions } from '../routeDefinition';

export type AccountParamList = { Account: undefined; Team: undefined; DeleteAccount: undefined };

export const accountRoutes: RouteDefinitions<AccountParamList> = {
  Account: {
    path: 'account',
    getTitle: () => i18n.t('account:title'),
    load: () => import('@/screens/account/AccountScreen'),
    icon: 'person-circle',
    menu: { group: 'settings', index: 1 },
  },
  Team: {
    path: 'account/team',
    getTitle: () => i18n.t('account:team.title'),
    load: () => import('@/screens/account/TeamScreen'),
    requires: { role: 'owner' },
  },
  DeleteAccount: {
    path: 'account/delete',
    getTitle: () => i18n.t('account:deletion.title'),
    load: () => import('@/screens/account/DeleteAccountScreen'),
  },
};
