import type { Page } from '@playwright/test';

import { createAccount } from '../../test/support/devApi';
import { test } from '../support/fixtures';

const SELLER = {
  products: [
    {
      sku: 'BTL-750-BLU',
      title: 'Steel bottle, 750 ml',
      category: 'Kitchen',
      available_quantity: 30,
      daily_unit_count: 3,
      unit_cost: 500,
      production_days: 10,
      lead_days: 6,
    },
    { sku: 'TOTE-NAT', title: 'Canvas tote', available_quantity: 12, daily_unit_count: 2 },
    { sku: 'CARD-OLD', title: 'Greeting card', available_quantity: 400 },
  ],
};

async function openTab(page: Page, name: string) {
  await page.getByRole('tab', { name, exact: true }).last().click();
}

async function pressButton(page: Page, name: string | RegExp) {
  await page.getByRole('button', { name }).first().click();
}

async function scrollTo(page: Page, text: string) {
  await page.getByText(text).first().scrollIntoViewIfNeeded();
}

test('inventory views', async ({ app, page }) => {
  await app.signIn();
  await app.open('inventory');
  await app.capture('inventory-stock', 'Order now');
  await app.expectNoAccessibilityViolations();

  await pressButton(page, 'Filters');
  await app.capture('inventory-filters', 'All brands');
  await pressButton(page, 'Overstock');
  await pressButton(page, 'Done');
  await app.capture('inventory-stock-filtered', 'Overstock');
  await pressButton(page, /^Remove filter/);

  await openTab(page, 'Forecast');
  await app.capture('inventory-forecast', 'Running out in the next 60 days');
  await openTab(page, 'Lost sales');
  await app.capture('inventory-lost-sales', 'Revenue lost to stock-outs');
  await pressButton(page, '12 months');
  await app.capture('inventory-lost-sales-year', 'Revenue lost to stock-outs');
  await openTab(page, 'Value');
  await app.capture('inventory-value', 'Stock value at cost');
  await openTab(page, 'Location');
  await app.capture('inventory-value-locations', 'Your warehouse');
});

test('forecast of a SKU in the sample store', async ({ app, page }) => {
  await app.signIn();
  await app.open('inventory?status=order_now');
  await pressButton(page, /Out of stock/);
  await app.capture('forecast-out-of-stock', 'Behind the figures');

  await pressButton(page, 'Back');
  await pressButton(page, /FB[AM] · (?!.*Out of stock)/s);
  await app.capture('forecast-at-risk', 'Behind the figures');
  await app.expectNoAccessibilityViolations();
  await pressButton(page, 'Increase sales rate');
  await app.capture('forecast-what-if', 'Shown at 125%');
  await scrollTo(page, 'Stock last counted');
  await app.capture('forecast-basis', 'Stock last counted');
});

test('forecast states', async ({ app, page }) => {
  await app.signIn(await createAccount({ seller: SELLER }));
  await app.open('inventory');
  await app.capture('inventory-stock-no-lead-time', 'no lead time');
  for (const [title, name] of [
    ['Steel bottle', 'forecast-steady'],
    ['Canvas tote', 'forecast-no-lead-time'],
    ['Greeting card', 'forecast-no-sales'],
  ] as const) {
    await pressButton(page, title);
    await app.capture(name, 'Behind the figures');
    await pressButton(page, 'Back');
  }

  const searchField = page.getByPlaceholder('Title, SKU, ASIN or brand');
  if (!(await searchField.isVisible())) await pressButton(page, 'Search');
  await searchField.fill('teapot');
  await page.getByText('Steel bottle').waitFor({ state: 'hidden' });
  await app.capture('inventory-stock-no-results', 'Clear');
});

test('extreme values', async ({ app, page }) => {
  await app.signIn(await createAccount({ scenario: 'extreme' }));
  await app.open('inventory');
  await app.capture('inventory-stock-extreme', 'at risk');
  await pressButton(page, /FB[AM]/);
  await app.capture('forecast-extreme', 'Behind the figures');
});

test('empty inventory', async ({ app, page }) => {
  await app.signIn(await createAccount({ seller: { products: [] } }));
  await app.open('inventory');
  await app.capture('inventory-stock-empty', 'No stock to show yet');
});

test('views with nothing to report', async ({ app, page }) => {
  const products = [{ sku: 'CARD-OLD', title: 'Greeting card', available_quantity: 0 }];
  await app.signIn(await createAccount({ seller: { products } }));
  await app.open('inventory?tab=forecast');
  await app.capture('inventory-forecast-empty', 'Nothing runs out');
  await openTab(page, 'Lost sales');
  await app.capture('inventory-lost-sales-empty', 'No sales lost');
  await openTab(page, 'Value');
  await app.capture('inventory-value-empty', 'No stock to value');
});

test('loading and failed inventory', async ({ app, page }) => {
  await app.signIn();
  await app.stallRequests('/inventory');
  await app.open('inventory');
  await app.capture('inventory-stock-loading', 'Lost sales');

  await app.restoreRequests();
  await app.failRequests('/inventory/lost-sales');
  await openTab(page, 'Lost sales');
  await app.capture('inventory-lost-sales-error', 'Try again');
});

test('locked inventory', async ({ app }) => {
  await app.signIn('free@tallyport.test');
  await app.open('inventory');
  await app.capture('inventory-locked', 'Starter');
});
