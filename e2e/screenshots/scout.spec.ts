import { clickButton } from '../support/actions';
import type { AppPage } from '../support/AppPage';
import type { Locator, Page } from '@playwright/test';

import { createFakeCameraOptions } from '../support/fakeCamera';
import { createAccount, expect, test } from '../support/fixtures';

test.use({ launchOptions: createFakeCameraOptions() });

async function lookUpCode(page: Page, code: string) {
  const input = page.getByLabel('Barcode or ASIN');
  const keypadButton = page.getByRole('button', { name: 'Type a code' });
  if (await keypadButton.isVisible()) await keypadButton.click();
  await input.fill(code);
  await input.press('Enter');
}

async function swipeRow(app: AppPage, page: Page, row: Locator) {
  const bounds = await row.boundingBox();
  if (!bounds) throw new Error('The favourite row has no bounding box');
  await page.mouse.move(bounds.x + 220, bounds.y + 20);
  await page.mouse.down();
  await page.mouse.move(bounds.x + 70, bounds.y + 20, { steps: 10 });
  await app.capture('scout-favourites-swipe');
  await page.mouse.up();
}

test('camera, results and favourites', async ({ app, page, context }, testInfo) => {
  const isTable = testInfo.project.name === 'desktop';
  await context.grantPermissions(['camera']);
  await app.signIn(await createAccount({ scenario: 'small' }));
  await app.open('scout');
  await app.capture('scout-result-without-cost', 'for a 30% return');
  await lookUpCode(page, '4006381333931');
  await app.capture('scout-result', 'Marble run, 80 pieces');
  await page.getByLabel('Your cost').fill('24');
  await app.capture('scout-result-below-target', 'Below your target');
  await page.getByRole('tab', { name: 'I ship' }).click();
  await app.capture('scout-result-without-postage', 'Add your postage');
  await page.getByLabel('Your postage').fill('7,50');
  await app.capture('scout-result-loss', 'Loses money');
  await clickButton(page, /Loses money/);
  await app.capture('scout-explanation', 'Left before your cost');
  await clickButton(page, 'Close');
  await page.getByText('View on Amazon').scrollIntoViewIfNeeded();
  await app.capture('scout-price-history');
  const closeButton = page.getByRole('button', { name: 'Scan next' });
  if (await closeButton.isVisible()) await closeButton.click();
  await app.capture('scout-camera', 'Recent scans');

  await page.getByLabel('Favourites', { exact: true }).first().click();
  await app.capture('scout-favourites', /Starred at/);
  const row = page.getByRole('button', { name: /Digital kitchen scale.*(Starred at|offer)/ });
  if (isTable) await clickButton(page, 'Remove Digital kitchen scale');
  else await swipeRow(app, page, row);
  await app.capture('scout-favourites-undo', 'Removed from Favourites');
  await expect(row).toHaveCount(0);
  await page.getByText('Undo').click();
  await app.capture('scout-favourites-restored', '3 products');
  await page.getByRole('button', { name: /Marble run.*(Starred at|offer)/ }).click();
  await app.capture('scout-product', 'Check price now');
});

test('manual entry and its failures', async ({ app, page }) => {
  const product = { sku: 'MUG-1', title: 'Stoneware mug set', asin: 'B0MUG00001', price: 2400 };
  const seller = {
    marketplace_id: 'A1F83G8C2ARO7P',
    products: [{ ...product, available_quantity: 84, daily_unit_count: 2 }],
  };
  await app.signIn(await createAccount({ tier: 'none', seller }));
  await app.open('scout');
  await app.capture('scout-first-use', 'No scans yet');
  await page.getByRole('button', { name: 'Turn on camera' }).click();
  await app.capture('scout-camera-denied', 'Camera access is off');
  await page.getByLabel('Favourites', { exact: true }).first().click();
  await app.capture('scout-favourites-empty', 'No favourites yet');
  await page.getByRole('button', { name: 'Scan a product' }).click();

  await lookUpCode(page, '612345000785');
  await app.capture('scout-invalid-code', 'That code has a typo');
  await lookUpCode(page, '96385074');
  await app.capture('scout-not-found', 'No marketplace product found');
  await lookUpCode(page, '07123450');
  await app.capture('scout-picker', '2 products share this code');
  await lookUpCode(page, '012345678905');
  await app.capture('scout-no-offers', 'Nobody sells this new');
  await app.transformResponses<{ product: object }>(/^\/scout\/products/, (body) => ({
    ...body,
    product: { ...body.product, fba_fee: null },
  }));
  await lookUpCode(page, 'B0SCOUT005');
  await app.capture('scout-unknown-fees', 'Fees unknown');
  await app.restoreRequests();
  await lookUpCode(page, product.asin);
  await app.capture('scout-vat-and-own-stock', 'You already sell this');
  await page.getByLabel('Change VAT rate').click();
  await app.capture('scout-buying-rules', 'Your buying rules');
  await page.getByRole('button', { name: 'Close' }).last().click();

  await app.failRequests('/scout/lookup', 429, 'scout_throttled');
  await lookUpCode(page, 'B0SCOUT001');
  await app.capture('scout-throttled', 'Amazon asked us to slow down');
  await app.failRequests('/scout/lookup', 402, 'scan_limit_reached');
  await lookUpCode(page, 'B0SCOUT004');
  await app.capture('scout-limit', 'You’ve used today’s scans');
  await app.stallRequests('/scout/lookup');
  await lookUpCode(page, 'B0SCOUT001');
  await app.capture('scout-loading');
});
