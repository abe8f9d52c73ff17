import type { Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';

import { createAccount, expect, test } from '../support/fixtures';

async function signInWithCode(page: Page, email: string) {
  await page.getByRole('button', { name: 'Sign in / Create account' }).click();
  await page.getByLabel('Email').fill(email);
  await page.keyboard.press('Enter');
  await page.getByLabel('Six-digit code').fill('123456');
}

test('a new account goes from Welcome to Connect Store', async ({ app, page }) => {
  await app.open();
  await expect(page).toHaveTitle('Welcome · Tallyport');
  await app.expectNoAccessibilityViolations();

  await signInWithCode(page, `${randomUUID()}@example.com`);

  await expect(page).toHaveTitle(/Connect/);
});

test('a link opened while signed out continues after the sign-in, and survives a reload', async ({
  app,
  page,
}) => {
  const { email } = await createAccount({ seller: { products: [{ sku: 'A' }] } });
  await app.open('more');

  await signInWithCode(page, email);
  await expect(page).toHaveURL('/app/more');
  await page.reload();

  await expect(page.getByText(email)).toBeVisible();
  await app.expectNoAccessibilityViolations();
});

test('the sidebar changes the URL, and the browser’s Back returns', async ({ app, page }) => {
  await page.setViewportSize({ width: 1440, height: 900 });
  await app.signIn(await createAccount());
  await app.open();
  await expect(page).toHaveURL('/app/dashboard');
  const ordersLink = page.getByRole('navigation').getByRole('button', { name: 'Orders' });

  await ordersLink.click();
  await expect(page).toHaveURL('/app/orders');
  await expect(ordersLink).toHaveAttribute('aria-current', 'page');
  await page.goBack();

  await expect(page).toHaveTitle('Dashboard · Tallyport');
});
