import type { RouteDefinitions } from '../routeDefinition';

export type ImportsParamList = Record<never, never>;

export const importsRoutes: RouteDefinitions<ImportsParamList> = {};
