import type { RouteDefinitions } from '../routeDefinition';

export type ProductsParamList = Record<never, never>;

export const productsRoutes: RouteDefinitions<ProductsParamList> = {};
