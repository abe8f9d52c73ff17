import { randomUUID } from 'node:crypto';

import { test } from '../support/fixtures';

test('welcome and sign-in', async ({ app, page }) => {
  await app.open();
  await app.capture('auth-welcome', 'No payment card needed');

  const signInButton = page.getByRole('button', { name: 'Sign in / Create account' });
  await app.disconnectApi();
  await signInButton.click();
  await app.capture('auth-welcome-unreachable', 'We can’t reach Tallyport');

  await app.restoreRequests();
  await signInButton.click();
  await app.capture('auth-email', 'What’s your email?');

  await app.disconnectApi();
  await page.getByLabel('Email').fill(`${randomUUID().slice(0, 8)}@example.com`);
  await page.getByRole('button', { name: 'Send code' }).click();
  await app.capture('auth-email-unreachable', 'We can’t reach Tallyport');

  await app.restoreRequests();
  await page.getByRole('button', { name: 'Try again' }).click();
  await app.capture('auth-code', 'Check your email');

  await page.getByLabel('Six-digit code').fill('000000');
  await app.capture('auth-code-invalid', 'Code invalid or expired');
});
