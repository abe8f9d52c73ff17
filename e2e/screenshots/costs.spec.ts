import type { Page } from '@playwright/test';

import { createAccount, test } from '../support/fixtures';

const PRODUCTS = [
  { sku: 'BTL-750-BLU', title: 'Steel bottle, 750 ml', price: 2499, daily_unit_count: 3 },
  { sku: 'CND-CEDAR', title: 'Cedar candle', price: 1800, daily_unit_count: 2 },
  { sku: 'TOTE-NAT', title: 'Canvas tote, natural', price: 1450, daily_unit_count: 1 },
  { sku: 'MUG-SET-4', title: 'Stoneware mug set', daily_unit_count: 4, unit_cost: 820 },
];
const COST_FILE = `Cost list, January
MSKU;COGS;Supplier;Lead time
BTL-750-BLU;5,50;Ningbo Steelworks;21
MUG-SET-4;8,95;-;
CND-CEDAR;3,10;;
CND-CEDAR;3,40;;
TOTE-NAT;ask Sam;;
TOTE-BLK;2,20;;
`;

async function chooseFile(page: Page, content: string) {
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: /^Choose (a|another) file/ }).click();
  await (
    await chooser
  ).setFiles({ name: 'costs.csv', mimeType: 'text/csv', buffer: Buffer.from(content) });
}

test.beforeEach(async ({ app }) => {
  await app.signIn(await createAccount({ seller: { products: PRODUCTS } }));
});

test('cost keypad', async ({ app, page }) => {
  const saveCost = () => page.getByRole('button', { name: 'Save and next' }).click();
  await app.open('costs/missing');
  await page.getByLabel('Unit cost').fill('5.50');
  await app.capture('costs-keypad', 'Steel bottle');
  await app.expectNoAccessibilityViolations();

  await app.failRequests(/^\/products/, 403, 'role_required');
  await saveCost();
  await page.getByLabel('Unit cost').fill('310');
  await app.capture('costs-keypad-failed', '1 cost wasn’t saved');
  await app.restoreRequests();
  await page.getByRole('button', { name: 'Try again' }).click();

  await saveCost();
  await page.getByRole('button', { name: 'Skip', exact: true }).click();
  await app.capture('costs-keypad-done', '2 costs saved');
});

test('cost import', async ({ app, page }) => {
  await app.open('costs/import');
  await app.capture('costs-import', 'All your costs at once');

  await chooseFile(page, 'Artikel;EK\nMUG-SET-4;8,95\n');
  await app.capture('costs-import-unmapped', 'Which column is which?');
  await page.getByRole('button', { name: 'Match columns' }).click();
  await page.getByRole('button', { name: 'Preview changes' }).click();
  await app.capture('costs-import-mapping', 'Choose a column.');
  await page.getByRole('button', { name: 'Close', exact: true }).last().click();

  await chooseFile(page, 'SKU,Cost\nMUG-SET-4,8,95\n');
  await app.capture('costs-import-rejected', 'We can’t import this file');

  await chooseFile(page, COST_FILE);
  await app.capture('costs-import-preview', '2 products will change');
  await page.mouse.move(0, 0);
  await app.expectNoAccessibilityViolations();
  await page.getByRole('tab', { name: /Skipped/ }).click();
  await page.getByText(/^Row 7/).scrollIntoViewIfNeeded();
  await app.capture('costs-import-errors');

  await page.getByRole('button', { name: 'Update 2 products' }).click();
  await app.capture('costs-import-applied', 'Recent imports');
  await page.getByLabel('Undo costs.csv').click();
  await app.capture('costs-import-undo', 'Undo this import?');
});
