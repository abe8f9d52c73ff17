import type { Page } from '@playwright/test';

import { callApi } from '../../test/support/devApi';
import { createAccount, test } from '../support/fixtures';

const seller = { products: [{ sku: 'A' }] };

async function purchaseStarter(page: Page, behavior: 'cancelled' | 'delayed') {
  await page.evaluate(
    `Object.assign(fakeBilling, { behavior: '${behavior}', delayedRefreshCount: Infinity })`,
  );
  await page.getByRole('button', { name: 'Get Starter' }).click();
}

test('locked feature', async ({ app, page }) => {
  await app.signIn(await createAccount({ tier: 'none', seller }));
  await app.open('products');
  await app.capture('billing-locked', 'Get Starter');
  await app.expectNoAccessibilityViolations();
  await purchaseStarter(page, 'cancelled');
  await app.capture('billing-cancelled', 'Purchase canceled');
  await purchaseStarter(page, 'delayed');
  await app.capture('billing-waiting', 'Waiting for the store');
  await page.getByRole('button', { name: 'Enter order number' }).click();
  await page.getByRole('textbox', { name: 'Order number' }).fill('MT99999999');
  await page.getByRole('button', { name: 'Restore', exact: true }).click();
  await app.capture('billing-restore', 'We found no Tallyport subscription');
});

test('purchase that the store never confirms', async ({ app, page }) => {
  await app.signIn(await createAccount({ tier: 'none' }));
  await page.clock.install();
  await app.open('subscription');
  await app.capture('billing-free', 'Get Starter');
  await purchaseStarter(page, 'delayed');
  while (!(await page.getByText('No confirmation yet').isVisible())) {
    await page.clock.fastForward(2_000);
  }
  await app.capture('billing-unconfirmed');
});

test('locked feature of a staff member', async ({ app }) => {
  await app.signIn(await createAccount({ tier: 'none', role: 'viewer', seller }));
  await app.open('products');
  await app.capture('billing-locked-staff', 'Ask the owner to upgrade');
});

const SUBSCRIPTIONS = [
  ['active', { tier: 'all_inclusive' }, 'Renews on'],
  ['ending', { tier: 'starter', auto_renews: false }, 'You keep it until'],
  ['grace-period', { tier: 'starter', state: 'grace_period' }, 'Your last payment failed'],
  ['expired', { tier: 'starter', state: 'expired' }, 'Your subscription has ended'],
] as const;

for (const [name, body, expectedText] of SUBSCRIPTIONS) {
  test(`${name} subscription`, async ({ app, page }) => {
    const account = await createAccount({ tier: 'none' });
    await callApi('POST', '/dev/billing/purchase', { ...account, body });
    await app.signIn(account);
    await app.open('subscription');
    await app.capture(`billing-${name}`, expectedText);
    if (name !== 'active') return;
    await page.getByText('Privacy policy').scrollIntoViewIfNeeded();
    await app.capture('billing-manage');
  });
}

test('plans that fail to load', async ({ app, page }) => {
  await app.signIn(await createAccount({ tier: 'starter' }));
  await app.failRequests('/billing/plans');
  await app.open('subscription');
  await app.capture('billing-error', 'This didn’t load');
  await app.stallRequests('/billing/plans');
  await page.getByRole('button', { name: 'Try again' }).click();
  await app.capture('billing-loading');
});
