import { i18n } from '@/locales';

import type { RouteDefinitions } from '../routeDefinition';

export type ProductsParamList = {
  Products: undefined;
  Product: {
    productId: number;
    tab?: 'forecast' | 'sales' | 'costs' | 'pricing';
    pool?: string;
    marketplaceId?: string;
  };
  ProductEdit: { productId: number };
};

const requires = { tier: 'starter', store: 'any' } as const;

export const productsRoutes: RouteDefinitions<ProductsParamList> = {
  Products: {
    path: 'products',
    getTitle: () => i18n.t('products:title'),
    load: () => import('@/screens/products/ProductsScreen'),
    requires,
    icon: 'albums',
    menu: { group: 'stock', index: 1 },
  },
  Product: {
    path: 'products/:productId',
    parse: { productId: Number },
    getTitle: () => i18n.t('products:detailTitle'),
    load: () => import('@/screens/products/ProductScreen'),
    requires,
  },
  ProductEdit: {
    path: 'products/:productId/edit',
    parse: { productId: Number },
    getTitle: () => i18n.t('products:form.title'),
    load: () => import('@/screens/products/ProductEditScreen'),
    requires,
  },
};
