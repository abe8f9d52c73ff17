import type { RouteDefinitions } from '../routeDefinition';

export type CostsParamList = Record<never, never>;

export const costsRoutes: RouteDefinitions<CostsParamList> = {};
