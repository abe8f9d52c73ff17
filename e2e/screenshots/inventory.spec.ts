import type { ProductForecast } from '../../src/lib/api/generated';
import { addDays } from '../../src/lib/dates/calendar';
import { clickButton, findText, openTab } from '../support/actions';
import { callApi, createAccount, test } from '../support/fixtures';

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

test('inventory views', async ({ app, page }) => {
  await app.signIn();
  await app.open('inventory');
  await app.capture('inventory-stock', 'Order now');
  await app.expectNoAccessibilityViolations();

  await clickButton(page, 'Filters');
  await app.capture('inventory-filters', 'All brands');
  await clickButton(page, 'Overstock');
  await clickButton(page, 'Done');
  await app.capture('inventory-stock-filtered', 'Overstock');
  await clickButton(page, /^Remove filter/);

  await openTab(page, 'Forecast');
  await app.capture('inventory-forecast', 'Running out in the next 60 days');
  await openTab(page, 'Lost sales');
  await app.capture('inventory-lost-sales', 'Revenue lost to stock-outs');
  await clickButton(page, /Since /);
  await app.capture('inventory-lost-sales-explanation', 'Units not sold');
  await clickButton(page, 'Close');
  await clickButton(page, '12 months');
  await app.capture('inventory-lost-sales-year', 'Revenue lost to stock-outs');
  await openTab(page, 'Value');
  await app.capture('inventory-value', 'Stock value at cost');
  await openTab(page, 'Location');
  await app.capture('inventory-value-locations', 'Your warehouse');
});

test('forecast of a SKU in the sample store', async ({ app, page }) => {
  await app.signIn();
  await app.open('inventory?status=order_now');
  await clickButton(page, /Out of stock/);
  await app.capture('forecast-out-of-stock', 'Behind the figures');

  await clickButton(page, /^Back$/);
  await clickButton(page, /FB[AM] · (?!.*Out of stock)/s);
  await app.capture('forecast-at-risk', 'Behind the figures');
  await app.expectNoAccessibilityViolations();
  await clickButton(page, 'Increase sales rate');
  await app.capture('forecast-what-if', 'Shown at 125%');
  await findText(page, 'Stock last counted').scrollIntoViewIfNeeded();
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
    await clickButton(page, title);
    await app.capture(name, 'Behind the figures');
    await clickButton(page, /^Back$/);
  }

  await findText(page, /^Show$/).click();
  await app.capture('inventory-stock-bulk-lead-time', 'Set many at once');
  await clickButton(page, /^Remove filter/);

  const searchField = page.getByPlaceholder('Title, SKU, ASIN or brand');
  if (!(await searchField.isVisible())) await clickButton(page, 'Search');
  await searchField.fill('teapot');
  await page.getByText('Steel bottle').waitFor({ state: 'hidden' });
  await app.capture('inventory-stock-no-results', 'Clear');
});

test('extreme values', async ({ app, page }) => {
  await app.signIn(await createAccount({ scenario: 'extreme' }));
  await app.open('inventory');
  await app.capture('inventory-stock-extreme', 'at risk');
  await openTab(page, 'Forecast');
  await app.capture('inventory-forecast-extreme', 'Running out');
  await openTab(page, 'Value');
  await app.capture('inventory-value-extreme', 'Stock value at cost');
  await openTab(page, 'Stock');
  await clickButton(page, /Pan 12/);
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

  await app.failRequests('/inventory/timeline');
  await openTab(page, 'Forecast');
  await app.capture('inventory-forecast-error', 'Try again');
  await app.stallRequests('/inventory/value');
  await openTab(page, 'Value');
  await app.capture('inventory-value-loading');
});

test('locked inventory', async ({ app }) => {
  await app.signIn('free@tallyport.test');
  await app.open('inventory');
  await app.capture('inventory-locked', 'Starter');
});

test('arrivals and a discontinued SKU', async ({ app, page }) => {
  const products = SELLER.products.map((product) => ({ ...product, inbound_quantity: 40 }));
  const { token, product_ids: productIds } = await createAccount({ seller: { products } });
  const body = { is_discontinued: true };
  await callApi('PUT', `/products/${productIds['TOTE-NAT']}`, { token, body });
  await app.signIn({ token });
  await app.open('inventory');
  await findText(page, 'Discontinued').scrollIntoViewIfNeeded();
  await app.capture('inventory-stock-discontinued');
  await clickButton(page, 'Canvas tote');
  await app.capture('forecast-discontinued', 'nothing to order');
  await clickButton(page, /^Back$/);
  await clickButton(page, 'Steel bottle');
  await app.capture('forecast-arrivals', 'On its way');
});

test('a viewer’s forecast: loading, failed and with stale orders', async ({ app, page }) => {
  const forecastPath = /\/forecast$/;
  const account = await createAccount({ role: 'viewer', seller: SELLER });
  await app.signIn(account);
  await app.stallRequests(forecastPath);
  await app.open(`products/${account.product_ids['TOTE-NAT']}?tab=forecast`);
  await app.capture('forecast-loading', 'Canvas tote');

  await app.restoreRequests();
  await app.failRequests(forecastPath);
  await page.reload();
  await app.capture('forecast-error', 'Try again');

  await app.restoreRequests();
  await app.transformResponses<ProductForecast>(forecastPath, ({ pools }) => ({
    pools: pools.map((pool) => ({
      ...pool,
      basis: { ...pool.basis, is_stale: true, last_date: addDays(pool.basis.last_date, -9) },
    })),
  }));
  await clickButton(page, 'Try again');
  await app.capture('forecast-viewer-stale', 'Your orders end on');
});
