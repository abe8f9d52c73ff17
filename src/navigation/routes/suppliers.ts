import type { RouteDefinitions } from '../routeDefinition';

export type SuppliersParamList = Record<never, never>;

export const suppliersRoutes: RouteDefinitions<SuppliersParamList> = {};
