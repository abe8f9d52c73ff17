import type { RouteDefinitions } from '../routeDefinition';

export type AnalyticsParamList = Record<never, never>;

export const analyticsRoutes: RouteDefinitions<AnalyticsParamList> = {};
