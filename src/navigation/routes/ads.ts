import type { RouteDefinitions } from '../routeDefinition';

export type AdsParamList = Record<never, never>;

export const adsRoutes: RouteDefinitions<AdsParamList> = {};
