import type { RouteDefinitions } from '../routeDefinition';

export type DashboardParamList = Record<never, never>;

export const dashboardRoutes: RouteDefinitions<DashboardParamList> = {};
