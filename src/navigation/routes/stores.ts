import type { Region } from '@/lib/api/generated';
import { i18n } from '@/locales';

import type { RouteDefinitions } from '../routeDefinition';

type ConnectStoreParams = {
  region?: Region;
  marketplaceId?: string;
  /** The return link carries `code` after an approval, else `error`. */
  code?: string;
  error?: string;
  /** These two arrive when the seller starts a renewal in Seller Central. */
  amazon_callback_uri?: string;
  amazon_state?: string;
};

export type StoresParamList = {
  ConnectStore: ConnectStoreParams | undefined;
  FirstSync: { storeId: number };
  Stores: undefined;
};

export const storesRoutes: RouteDefinitions<StoresParamList> = {
  ConnectStore: {
    path: 'connect-store',
    menuPath: 'stores',
    getTitle: () => i18n.t('stores:connect.title'),
    load: () => import('@/screens/stores/ConnectStoreScreen'),
    requires: { role: 'owner' },
  },
  FirstSync: {
    path: 'stores/:storeId/first-sync',
    parse: { storeId: Number },
    getTitle: () => i18n.t('stores:firstSync.title'),
    load: () => import('@/screens/stores/FirstSyncScreen'),
  },
  Stores: {
    path: 'stores',
    getTitle: () => i18n.t('stores:title'),
    load: () => import('@/screens/stores/StoresScreen'),
    requires: { store: 'any' },
    icon: 'storefront',
    menu: { group: 'settings', index: 2 },
  },
};
