import { i18n } from '@/locales';

import { createAccount, test } from '../support/fixtures';
import { changeUrl } from '../support/routeUrls';

test('more', async ({ app }) => {
  const account = await createAccount({ tier: 'starter' });
  await app.signIn(account);
  await app.open('more');
  await app.capture('more', account.email);
});

test('first sync failed', async ({ app }) => {
  await app.signIn(await createAccount());
  await app.failRequests('/sync');
  await app.open();
  await app.capture('shell-sync-error', 'This didn’t load');
});

test('no store', async ({ app }) => {
  await app.signIn(await createAccount({ tier: 'none' }));
  await app.open('orders');
  await app.capture('shell-no-store', 'Connect a seller account to see data.');
});

test('loading', async ({ app, page }) => {
  await app.signIn();
  await app.stallRequests('/sync');
  await app.open();
  await page.getByLabel('Loading').first().waitFor();
  await app.capture('shell-loading');
});

test('missing record and refused role', async ({ app, page }) => {
  await app.signIn('viewer@tallyport.test');
  await app.open('orders/999999999');
  await app.capture('shell-not-found', 'We can’t find this');
  await changeUrl(page, 'subscription');
  await app.capture('shell-role', i18n.t('states:role.owner.title'));
});

test('revoked store and marketplace picker', async ({ app, page }) => {
  await app.signIn(await createAccount({ scenario: 'revoked' }));
  await app.open('orders');
  await page.getByRole('button', { name: 'Choose a marketplace' }).click();
  await app.capture('shell-marketplaces', 'All marketplaces');
  await page.getByText('All marketplaces').click();
  await app.capture('shell-revoked', 'Reconnect');
});
