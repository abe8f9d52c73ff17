import type { RouteDefinitions } from '../routeDefinition';

export type RepricerParamList = Record<never, never>;

export const repricerRoutes: RouteDefinitions<RepricerParamList> = {};
