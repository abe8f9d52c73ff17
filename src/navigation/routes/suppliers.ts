import { i18n } from '@/locales';

import type { RouteDefinitions } from '../routeDefinition';

export type SuppliersParamList = {
  Suppliers: undefined;
  Supplier: { supplierId: string };
  SupplierProducts: { supplierId: string };
};

const requires = { tier: 'starter', store: 'any' } as const;

export const suppliersRoutes: RouteDefinitions<SuppliersParamList> = {
  Suppliers: {
    path: 'suppliers',
    getTitle: () => i18n.t('suppliers:title'),
    load: () => import('@/screens/suppliers/SuppliersScreen'),
    requires,
    icon: 'business',
    menu: { group: 'stock', index: 2 },
  },
  Supplier: {
    path: 'suppliers/:supplierId',
    getTitle: () => i18n.t('products:form.supplier'),
    load: () => import('@/screens/suppliers/SupplierScreen'),
    requires,
  },
  SupplierProducts: {
    path: 'suppliers/:supplierId/products',
    getTitle: () => i18n.t('suppliers:link.title'),
    load: () => import('@/screens/suppliers/SupplierProductsScreen'),
    requires,
  },
};
