import { createAccount, expect, test } from '../support/fixtures';

test('a new seller signs in, connects a store and reads a forecast', async ({ app, page }) => {
  const { email } = await createAccount({ tier: 'starter' });
  await app.open();

  await page.getByRole('button', { name: 'Sign in / Create account' }).click();
  await page.getByLabel('Email').fill(email);
  await page.getByRole('button', { name: 'Send code' }).click();
  await page.getByLabel('Six-digit code').fill('123456');

  await page.getByRole('button', { name: 'Continue to Amazon' }).click();
  const firstSyncNavigation = page.waitForURL(/first-sync/);
  await page.getByRole('button', { name: 'Authorize' }).click();
  await firstSyncNavigation;
  await expect(page).toHaveURL(/\/app\/dashboard/, { timeout: 120_000 });
  await expect(page.getByText('Units', { exact: true })).toBeVisible();

  await page.getByRole('tab', { name: 'Inventory' }).click();
  await page
    .getByText(/available · /)
    .first()
    .click();

  await expect(page).toHaveURL(/\/app\/products\/\d+/);
  await expect(page.getByText(/^Why order \d/)).toBeVisible();
});
