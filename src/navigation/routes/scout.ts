import { i18n } from '@/locales';

import type { RouteDefinitions } from '../routeDefinition';

export type ScoutParamList = {
  Scout: undefined;
  ScoutProduct: { scoutProductId: number };
  Favourites: undefined;
};

export const scoutRoutes: RouteDefinitions<ScoutParamList> = {
  Scout: {
    path: 'scout',
    getTitle: () => i18n.t('scout:title'),
    load: () => import('@/screens/scout/ScoutScreen'),
    requires: { store: 'amazon' },
    icon: 'barcode',
    tabIndex: 3,
    menu: { group: 'stock', index: 3 },
  },
  ScoutProduct: {
    path: 'scout/products/:scoutProductId',
    parse: { scoutProductId: Number },
    getTitle: () => i18n.t('scout:result.title'),
    load: () => import('@/screens/scout/ScoutProductScreen'),
    requires: { store: 'any' },
  },
  Favourites: {
    path: 'favourites',
    getTitle: () => i18n.t('scout:favourites.title'),
    load: () => import('@/screens/scout/FavouritesScreen'),
    requires: { store: 'any' },
    icon: 'star',
    menu: { group: 'stock', index: 4 },
  },
};
