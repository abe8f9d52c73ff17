import type { ProductPage, SyncResponse } from '../../src/lib/api/generated';
import { addDays } from '../../src/lib/dates/calendar';
import { clickButton, findText } from '../support/actions';
import { callApi, createAccount, expect, test } from '../support/fixtures';
import { getVerticalOffset } from '../support/rowOrder';

test('product list, sales, costs and the form', async ({ app, page }) => {
  const account = await createAccount({ scenario: 'small' });
  const { items } = await callApi<ProductPage>('GET', '/products', { token: account.token });
  const product = items.find((item) => item.supplier_id && item.costs[0]?.unit_cost);
  if (!product) throw new Error('the small scenario has no product with a supplier and a cost');
  await app.signIn(account);
  await app.open('products');
  await app.capture('products-list', product.sku);
  await app.expectNoAccessibilityViolations();

  await page.getByPlaceholder('Search title').fill('no such product');
  await app.capture('products-no-results', 'Clear');
  await page.getByPlaceholder('Search title').fill(product.sku);
  await findText(page, product.title).click();
  await page.getByRole('button', { name: 'Edit cost' }).first().click();
  await page.getByLabel(/^Unit cost/).fill('7,25');
  await app.capture('products-cost-sheet', 'Correct all history');
  await page.getByRole('button', { name: 'Clear cost' }).click();
  await app.capture('products-cost-clear', 'Clear this cost?');
  await page.getByRole('button', { name: 'Cancel' }).click();
  await page.getByRole('button', { name: 'Save' }).click();
  await app.capture('products-costs', /^Before /);
  await app.expectNoAccessibilityViolations();

  await page.getByRole('tab', { name: 'Sales' }).click();
  await app.capture('products-sales', 'Sold, by day');
  await page
    .getByRole('button', { name: /Profit.*\d/s })
    .first()
    .click();
  await app.capture('products-sales-explanation', 'Fees, product costs and refunds');
  await page.getByRole('button', { name: 'Close' }).last().click();
  await clickButton(page, '52 weeks');
  await app.capture('products-sales-year', 'Sold, by week');

  await page.getByRole('button', { name: 'Edit product' }).click();
  await app.capture('products-form', 'Case size');
  await app.expectNoAccessibilityViolations();
  await page
    .getByLabel(/^Unit cost/)
    .first()
    .fill('five');
  await page.getByLabel('Production days').fill('-3');
  await page.getByRole('button', { name: 'Save' }).click();
  await app.capture('products-form-invalid', 'Enter 0 or more.');
});

test('a viewer, with a long title, no cost and no sales', async ({ app, page }) => {
  const title = 'Extra large double-walled insulated stainless steel bottle '.repeat(3);
  const products = [{ sku: 'BTL-XL-STAINLESS-2000-MIDNIGHT', title, price: 123_456_789 }];
  const account = await createAccount({ role: 'viewer', seller: { products } });
  await app.signIn(account);
  await app.open(`products/${Object.values(account.product_ids)[0]}?tab=costs`);
  await app.capture('products-costs-viewer', 'Cost missing');

  await app.stallRequests(/\/sales$/);
  await page.getByRole('tab', { name: 'Sales' }).click();
  await app.capture('products-sales-loading');
  await app.restoreRequests();
  await page.reload();
  await app.capture('products-sales-empty', 'No sales in the last year');

  await app.failRequests(/^\/products/);
  await page.reload();
  await app.capture('products-error', 'Try again');
});

test('sales with days missing between uploads', async ({ app }) => {
  const lines = [{ sku: 'MUG', quantity: 3 }];
  const orders = [1, 2, 4, 20, 22, 25].map((dayCount) => ({ days_ago: dayCount, lines }));
  const products = [{ sku: 'MUG', title: 'Stoneware mug' }];
  const account = await createAccount({ seller: { products, orders } });
  await app.signIn(account);
  await app.transformResponses<SyncResponse>('/sync', (sync) => ({
    ...sync,
    marketplaces: sync.marketplaces.map(({ today, ...marketplace }) => ({
      ...marketplace,
      today,
      history_gaps: [{ start_date: addDays(today, -18), end_date: addDays(today, -6) }],
    })),
  }));
  await app.open(`products/${account.product_ids.MUG}?tab=sales`);
  await app.capture('products-sales-gap', /are missing/);
});

test('the wide table sorts by cost', async ({ app, page }, { project }) => {
  test.skip(project.name !== 'desktop', 'only wide windows have a table');
  const products = [
    { sku: 'A', title: 'Apron', unit_cost: 100 },
    { sku: 'B', title: 'Bowl', unit_cost: 900 },
  ];
  await app.signIn(await createAccount({ seller: { products } }));
  await app.open('products');
  await expect.poll(() => getVerticalOffset(page, 'Apron', 'Bowl')).toBeGreaterThan(0);

  await clickButton(page, 'Sort by Unit cost');

  await expect.poll(() => getVerticalOffset(page, 'Apron', 'Bowl')).toBeLessThan(0);
});
