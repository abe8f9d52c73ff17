import type { RouteDefinitions } from '../routeDefinition';

export type ProfitAndLossParamList = Record<never, never>;

export const profitAndLossRoutes: RouteDefinitions<ProfitAndLossParamList> = {};
