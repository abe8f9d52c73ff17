import type { OrderPage } from '../../src/lib/api/generated';
import { createAccount, test } from '../support/fixtures';

const SELLER = {
  products: [
    { sku: 'BTL-750-BLU', title: 'Steel bottle, 750 ml', unit_cost: 500 },
    { sku: 'TRAY-BMB', title: 'Bamboo desk tray', price: 1895 },
    { sku: 'MUG-SET', title: 'Stoneware mug set', price: 3299, unit_cost: 1100 },
  ],
  orders: [
    {
      id: '112-4830291-5520411',
      days_ago: 1,
      lines: [{ sku: 'BTL-750-BLU', quantity: 2, fee_amount: 600 }],
    },
    {
      id: '111-7720563-0193458',
      days_ago: 1,
      status: 'UNSHIPPED',
      lines: [{ sku: 'TRAY-BMB', quantity: 3 }],
    },
    {
      id: '114-0917342-8841026',
      days_ago: 20,
      lines: [
        {
          sku: 'MUG-SET',
          fee_amount: 700,
          refund_amount: 3299,
          refund_reason: 'DAMAGED_BY_CARRIER',
        },
      ],
    },
    { id: '113-2265018-7734902', days_ago: 2, status: 'CANCELLED', lines: [{ sku: 'MUG-SET' }] },
  ],
};

test('the order list with filters and search', async ({ app, page }, { project }) => {
  await app.signIn();
  await app.open('orders');
  await app.capture('orders', /^\d{3}-\d{7}-\d{7}$/);
  await app.expectNoAccessibilityViolations();

  await page.getByRole('button', { name: 'Filters' }).click();
  await app.capture('orders-filters', 'Any date');
  await page.getByRole('button', { name: 'Done' }).click();

  if (project.name === 'desktop') {
    await page.getByRole('button', { name: 'Sort by Total' }).first().click();
    await app.capture('orders-by-total', /, \d{4}, \d+:\d\d/);
    await app.failRequests('/orders', 422, 'too_many_orders_to_sort');
    await page.getByRole('button', { name: 'Sort by Total' }).click();
    await app.capture('orders-sort-limit', 'Too many orders to sort by total');
    await app.restoreRequests();
    await page.getByRole('button', { name: 'Sort by time', exact: true }).click();
  }

  if (project.name !== 'desktop') await page.getByRole('button', { name: 'Search' }).click();
  await page.getByRole('searchbox').fill('no such product');
  await app.capture('orders-no-results', 'No results');
});

test('the order list while loading, after an error and when empty', async ({ app, page }) => {
  await app.signIn();
  await app.stallRequests('/orders');
  await app.open('orders');
  await app.capture('orders-loading', 'Unshipped');

  await app.failRequests('/orders');
  await page.getByRole('tab', { name: 'Pending' }).click();
  await app.capture('orders-error', 'Try again');

  await app.transformResponses<OrderPage>('/orders', () => ({ items: [], next_cursor: null }));
  await app.open('orders');
  await app.capture('orders-empty', 'No orders yet');
});

test('order details', async ({ app, page }) => {
  await app.signIn(await createAccount({ seller: SELLER }));
  await app.open('orders');

  for (const [index, name] of [
    'order',
    'order-cost-missing',
    'order-refunded',
    'order-canceled',
  ].entries()) {
    await page.getByText(SELLER.orders[index]?.id ?? '').click();
    await app.capture(name, 'Fulfilled by');
    await app.expectNoAccessibilityViolations();
    await page.getByRole('button', { name: 'Back', exact: true }).click();
  }
});

test('orders with long titles and very large amounts', async ({ app, page }) => {
  await app.signIn(await createAccount({ scenario: 'extreme' }));
  await app.open('orders');
  await app.capture('orders-extreme', /^\d{3}-\d{7}-\d{7}$/);
  await page
    .getByText(/^Extra-large/)
    .first()
    .click();
  await app.capture('order-extreme', 'Fulfilled by');
});
