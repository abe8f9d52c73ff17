import type { RouteDefinitions } from '../routeDefinition';

export type InventoryParamList = Record<never, never>;

export const inventoryRoutes: RouteDefinitions<InventoryParamList> = {};
