import { i18n } from '@/locales';

import type { RouteDefinitions } from '../routeDefinition';

export type NotificationsParamList = { Notifications: undefined };

export const notificationsRoutes: RouteDefinitions<NotificationsParamList> = {
  Notifications: {
    path: 'notifications',
    getTitle: () => i18n.t('notifications:title'),
    load: () => import('@/screens/notifications/NotificationsScreen'),
    icon: 'notifications',
    menu: { group: 'settings', index: 0 },
  },
};
