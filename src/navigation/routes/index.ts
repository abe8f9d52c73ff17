import type { RouteDefinition } from '../routeDefinition';
import { accountRoutes, type AccountParamList } from './account';
import { adsRoutes, type AdsParamList } from './ads';
import { analyticsRoutes, type AnalyticsParamList } from './analytics';
import { billingRoutes, type BillingParamList } from './billing';
import { costsRoutes, type CostsParamList } from './costs';
import { dashboardRoutes, type DashboardParamList } from './dashboard';
import { feedbackRoutes, type FeedbackParamList } from './feedback';
import { importsRoutes, type ImportsParamList } from './imports';
import { inventoryRoutes, type InventoryParamList } from './inventory';
import { moreRoutes, type MoreParamList } from './more';
import { notificationsRoutes, type NotificationsParamList } from './notifications';
import { ordersRoutes, type OrdersParamList } from './orders';
import { productsRoutes, type ProductsParamList } from './products';
import { profitAndLossRoutes, type ProfitAndLossParamList } from './profitAndLoss';
import { purchasePlansRoutes, type PurchasePlansParamList } from './purchasePlans';
import { repricerRoutes, type RepricerParamList } from './repricer';
import { scoutRoutes, type ScoutParamList } from './scout';
import { storesRoutes, type StoresParamList } from './stores';
import { suppliersRoutes, type SuppliersParamList } from './suppliers';

/** The parameters of every screen that needs an account. */
export type AppParamList = MoreParamList &
  DashboardParamList &
  OrdersParamList &
  StoresParamList &
  ImportsParamList &
  InventoryParamList &
  ProductsParamList &
  CostsParamList &
  SuppliersParamList &
  PurchasePlansParamList &
  AnalyticsParamList &
  ProfitAndLossParamList &
  RepricerParamList &
  ScoutParamList &
  AdsParamList &
  FeedbackParamList &
  NotificationsParamList &
  AccountParamList &
  BillingParamList;

export type RouteName = keyof AppParamList;

export const routes: Record<RouteName, RouteDefinition> = {
  ...dashboardRoutes,
  ...ordersRoutes,
  ...storesRoutes,
  ...importsRoutes,
  ...inventoryRoutes,
  ...productsRoutes,
  ...costsRoutes,
  ...suppliersRoutes,
  ...purchasePlansRoutes,
  ...analyticsRoutes,
  ...profitAndLossRoutes,
  ...repricerRoutes,
  ...scoutRoutes,
  ...adsRoutes,
  ...feedbackRoutes,
  ...notificationsRoutes,
  ...accountRoutes,
  ...billingRoutes,
  ...moreRoutes,
};

export const routeNames = Object.keys(routes) as RouteName[];
