import { clickButton } from '../support/actions';
import { createAccount, expect, test } from '../support/fixtures';

const ORDER_COUNT = 70;

test('scrolling the order list loads the older pages', async ({ app, page }) => {
  const orders = Array.from({ length: ORDER_COUNT }, (_, index) => ({
    days_ago: index + 1,
    lines: [{ sku: index === ORDER_COUNT - 1 ? 'OLDEST' : 'RECENT' }],
  }));
  const products = [
    { sku: 'OLDEST', title: 'Oldest product' },
    { sku: 'RECENT', title: 'Recent product' },
  ];
  await app.signIn(await createAccount({ seller: { products, orders } }));
  await app.open('orders');
  await page.getByText('Recent product').first().hover();

  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(page.getByText('Oldest product')).toBeInViewport({ timeout: 500 });
  }).toPass({ timeout: 60_000 });
});

test('a wide window sorts the orders by total', async ({ app, page }) => {
  const orders = [1000, 3000, 2000].map((price, index) => ({
    days_ago: index + 1,
    lines: [{ sku: 'MUG', unit_price: price }],
  }));
  await page.setViewportSize({ width: 1440, height: 900 });
  await app.signIn(await createAccount({ seller: { products: [{ sku: 'MUG' }], orders } }));
  await app.open('orders');

  await clickButton(page, 'Sort by Total');

  await expect(page.getByTestId('item-row')).toHaveText([/\$30\.00/, /\$20\.00/, /\$10\.00/]);
});
