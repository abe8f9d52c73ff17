import type { OrderParams } from '@/lib/orders/orderFilters';
import { i18n } from '@/locales';

import type { RouteDefinitions } from '../routeDefinition';

export type OrdersParamList = {
  Orders: OrderParams | undefined;
  Order: { orderId: number };
};

export const ordersRoutes: RouteDefinitions<OrdersParamList> = {
  Orders: {
    path: 'orders',
    parse: { productId: Number },
    getTitle: () => i18n.t('orders:title'),
    load: () => import('@/screens/orders/OrdersScreen'),
    requires: { store: 'any' },
    icon: 'receipt',
    tabIndex: 1,
    menu: { group: 'sales', index: 1 },
  },
  Order: {
    path: 'orders/:orderId',
    parse: { orderId: Number },
    getTitle: () => i18n.t('orders:detail.title'),
    load: () => import('@/screens/orders/OrderScreen'),
    requires: { store: 'any' },
  },
};
