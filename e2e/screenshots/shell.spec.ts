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
