import account from './account.json';
import ads from './ads.json';
import analytics from './analytics.json';
import auth from './auth.json';
import billing from './billing.json';
import common from './common.json';
import costs from './costs.json';
import dashboard from './dashboard.json';
import demo from './demo.json';
import errors from './errors.json';
import feedback from './feedback.json';
import imports from './imports.json';
import inventory from './inventory.json';
import navigation from './navigation.json';
import notifications from './notifications.json';
import offline from './offline.json';
import orders from './orders.json';
import products from './products.json';
import profitAndLoss from './profitAndLoss.json';
import purchasePlans from './purchasePlans.json';
import repricer from './repricer.json';
import scout from './scout.json';
import states from './states.json';
import stores from './stores.json';
import suppliers from './suppliers.json';

/** The English texts, one namespace a domain. */
export const en = {
  account,
  ads,
  analytics,
  auth,
  billing,
  common,
  costs,
  dashboard,
  demo,
  errors,
  feedback,
  imports,
  inventory,
  navigation,
  notifications,
  offline,
  orders,
  products,
  profitAndLoss,
  purchasePlans,
  repricer,
  scout,
  states,
  stores,
  suppliers,
};
