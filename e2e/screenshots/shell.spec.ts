import { createAccount, test } from '../support/fixtures';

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

test('revoked store and marketplace picker', async ({ app, page }) => {
  await app.signIn(await createAccount({ scenario: 'revoked' }));
  await app.open('orders');
  await page.getByRole('button', { name: 'Choose a marketplace' }).click();
  await app.capture('shell-marketplaces', 'All marketplaces');
  await page.getByText('All marketplaces').click();
  await app.capture('shell-revoked', 'Reconnect');
});
