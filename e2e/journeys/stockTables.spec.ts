import { clickButton, openTab } from '../support/actions';
import { createAccount, expect, test } from '../support/fixtures';

test.use({ viewport: { width: 1440, height: 900 } });

test('a wide window sorts the timeline, lost sales and restock tables', async ({ app, page }) => {
  const rows = page.getByTestId('item-row').filter({ visible: true });
  const soldOut = { available_quantity: 0, production_days: 10, lead_days: 6 };
  const products = [
    { sku: 'MUG', title: 'Mug', daily_unit_count: 3, ...soldOut },
    { sku: 'CUP', title: 'Cup', daily_unit_count: 1, ...soldOut },
  ];
  await app.signIn(await createAccount({ seller: { products } }));
  await app.open('inventory?tab=forecast');
  await expect(rows).toHaveText([/Mug/, /Cup/]);
  await clickButton(page, 'Sort by Product');
  await expect(rows).toHaveText([/Cup/, /Mug/]);

  await openTab(page, 'Lost sales');
  await expect(rows).toHaveText([/Mug.*Since/s, /Cup.*Since/s]);
  await clickButton(page, 'Sort by Product');
  await expect(rows).toHaveText([/Cup/, /Mug/]);

  await app.open('restock');
  await expect(rows).toHaveText([/Mug/, /Cup/]);
  await clickButton(page, 'Sort by Product');
  await expect(rows).toHaveText([/Cup/, /Mug/]);
});
