import type { RouteDefinitions } from '../routeDefinition';

export type ScoutParamList = Record<never, never>;

export const scoutRoutes: RouteDefinitions<ScoutParamList> = {};
