import { clickButton } from '../support/actions';
import { createAccount, test } from '../support/fixtures';
import { changeUrl } from '../support/routeUrls';

test('one group for each currency under all marketplaces', async ({ app, page }) => {
  await app.signIn(await createAccount({ scenario: 'small' }));
  await app.open('dashboard/profit-change');
  await clickButton(page, 'Choose a marketplace');
  await page.getByRole('radio', { name: 'All marketplaces' }).click();
  await app.capture('currencies-profit-change', /^Why profit .*CA\$/);
  await clickButton(page, /^CAD$/);
  await app.capture('currencies-profit-change-cad', /^Why profit .*CA\$/);

  await app.open('profit-and-loss/expenses');
  await clickButton(page, 'Add an expense');
  await page.getByLabel('Name').fill('Customs broker');
  await clickButton(page, /^Marketplace/);
  await page.getByRole('radio', { name: /^Canada/ }).click();
  await page.getByLabel('Amount').fill('120');
  await app.capture('currencies-expense-form');
  await clickButton(page, 'Save expense');
  await app.capture('currencies-expenses', 'Monthly · CAD');

  await changeUrl(page, 'inventory?tab=lost');
  await app.capture('currencies-lost-sales', 'Revenue lost to stock-outs · CAD');
  await changeUrl(page, 'inventory?tab=value');
  await app.capture('currencies-stock-value', 'Stock value at cost');
  await changeUrl(page, 'restock');
  await app.capture('currencies-restock', /^CAD$/);
  await changeUrl(page, 'ads/no-sales');
  await app.capture('currencies-ads-no-sales', /^CAD$/);
});
