import { createAccount, expect, test } from '../support/fixtures';
import { changeUrl } from '../support/routeUrls';

const TWO_DAYS_MS = 2 * 24 * 60 * 60 * 1000;

test('offline edits', async ({ app, page }) => {
  const account = await createAccount({ scenario: 'small' });
  const pressButton = (name: string) =>
    page.getByRole('button', { name, exact: true }).filter({ visible: true }).last().click();
  await app.signIn(account);
  await app.open(`products/${Object.values(account.product_ids)[0]}?tab=costs`);
  await page.getByText('Cost history').first().waitFor();
  await expect
    .poll(() => page.evaluate(() => Object.keys(localStorage).join()))
    .toContain('/purchase-plans');

  await app.disconnectApi();
  await page.getByRole('button', { name: 'Edit cost' }).first().click();
  await page.getByLabel('Unit cost', { exact: true }).fill('7.25');
  await pressButton('Save');
  await app.capture('offline-pending-cost', 'Pending');
  await pressButton('Review');
  await app.capture('offline-changes', 'Your changes');

  await app.open('dashboard');
  await app.capture('offline-dashboard', 'Update pending');
  await changeUrl(page, 'account');
  await page.getByText('Sign out', { exact: true }).click();
  await app.capture('offline-sign-out', /Signing out discards it/);

  await app.restoreRequests();
  await app.failRequests(/^\/products\/\d+$/, 403, 'role_required');
  await page.clock.setSystemTime(Date.now() + TWO_DAYS_MS);
  await app.open('products');
  await page.getByText('BLK-100').filter({ visible: true }).first().waitFor();
  await app.capture('offline-stale', 'needs your go-ahead');
  await pressButton('Review');
  await app.capture('offline-stale-changes', 'Send changes');
  await pressButton('Send changes');
  await page.getByText('BLK-100').filter({ visible: true }).first().waitFor();
  await app.capture('offline-rejected', 'A change wasn’t saved');
  await app.expectNoAccessibilityViolations();
});
