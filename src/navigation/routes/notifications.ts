import type { RouteDefinitions } from '../routeDefinition';

export type NotificationsParamList = Record<never, never>;

export const notificationsRoutes: RouteDefinitions<NotificationsParamList> = {};
