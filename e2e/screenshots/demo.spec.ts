import type { Page } from '@playwright/test';

import type { AppPage } from '../support/AppPage';
import { expect, test } from '../support/fixtures';

/** The capture's name, its path, and the texts to press there before the capture. */
const SCREENS: [name: string, path: string, ...pressedTexts: (string | RegExp)[]][] = [
  ['dashboard-today', 'dashboard', 'Today'],
  ['dashboard-30-days', 'dashboard', '30 days'],
  ['attention', 'dashboard/attention'],
  ['profit-change', 'dashboard/profit-change'],
  ['orders', 'orders'],
  ['order', 'orders', /^\d{3}-\d{7}-\d{7}$/],
  ['inventory', 'inventory'],
  ['inventory-forecast', 'inventory?tab=forecast'],
  ['inventory-lost-sales', 'inventory?tab=lost'],
  ['inventory-value', 'inventory?tab=value'],
  ['products', 'products'],
  ['product-forecast', 'products', 'Steel bottle, 750 ml', 'Forecast'],
  ['product-sales', 'products', 'Steel bottle, 750 ml', 'Sales'],
  ['product-costs', 'products', 'Steel bottle, 750 ml', 'Costs'],
  ['product-pricing', 'products', 'Cedar candle', 'Pricing'],
  ['missing-costs', 'costs/missing'],
  ['cost-import', 'costs/import'],
  ['restock', 'restock'],
  ['purchase-plans', 'purchase-plans'],
  ['suppliers', 'suppliers'],
  ['analytics', 'analytics'],
  ['analytics-customers', 'analytics?tab=customer'],
  ['analytics-refunds', 'analytics?tab=refunds'],
  ['profit-and-loss', 'profit-and-loss'],
  ['expenses', 'profit-and-loss/expenses'],
  ['repricer', 'repricer'],
  ['repricer-log', 'repricer?tab=log'],
  ['ads', 'ads'],
  ['ads-campaign', 'ads', 'Steel bottles'],
  ['ads-wasted-spend', 'ads/no-sales'],
  ['feedback', 'feedback'],
  ['feedback-campaign', 'feedback', 'One week after delivery'],
  ['scout', 'scout'],
  ['scout-product', 'scout', 'Marble run, 80 pieces'],
  ['favourites', 'favourites'],
  ['notifications', 'notifications'],
  ['account', 'account'],
  ['team', 'account/team'],
  ['stores', 'stores'],
  ['subscription', 'subscription'],
  ['more', 'more'],
];

async function openDemo(app: AppPage, page: Page) {
  await app.disconnectApi();
  await app.open();
  await app.capture('demo-welcome', 'Try demo');
  await page.getByRole('button', { name: 'Try demo' }).click();
  await app.capture('demo-dashboard', 'Top products');
}

/** Navigates through the browser's history, which is much quicker than a page load. */
async function openPath(page: Page, path: string) {
  await page.evaluate((url) => {
    history.pushState(null, '', url);
    dispatchEvent(new PopStateEvent('popstate'));
  }, `/app/${path}`);
}

test('demo screens', async ({ app, page }) => {
  test.slow();
  await openDemo(app, page);
  for (const [name, path, ...pressedTexts] of SCREENS) {
    await openPath(page, path);
    for (const text of pressedTexts) {
      await page
        .getByRole('main')
        .getByText(text, { exact: true })
        .filter({ visible: true })
        .first()
        .click();
    }
    await expect(page.getByLabel('Loading').filter({ visible: true })).toHaveCount(0);
    await app.capture(`demo-${name}`, 'Sign up');
  }
});
