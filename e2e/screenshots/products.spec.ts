import type { ProductPage } from '../../src/lib/api/generated';
import { findText } from '../support/actions';
import { callApi, createAccount, test } from '../support/fixtures';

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
  await page.getByRole('tab', { name: '52 weeks' }).click();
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
