import type { Region } from '@/lib/api/generated';

import type { RouteDefinitions } from '../routeDefinition';

export type StoresParamList = { ConnectStore: { region?: Region } | undefined };

export const storesRoutes: RouteDefinitions<StoresParamList> = {};
