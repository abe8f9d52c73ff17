import type { RouteDefinitions } from '../routeDefinition';

export type AccountParamList = Record<never, never>;

export const accountRoutes: RouteDefinitions<AccountParamList> = {};
