import type { RouteDefinitions } from '../routeDefinition';

export type BillingParamList = Record<never, never>;

export const billingRoutes: RouteDefinitions<BillingParamList> = {};
