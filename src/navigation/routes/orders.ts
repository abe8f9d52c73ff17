import type { RouteDefinitions } from '../routeDefinition';

export type OrdersParamList = Record<never, never>;

export const ordersRoutes: RouteDefinitions<OrdersParamList> = {};
