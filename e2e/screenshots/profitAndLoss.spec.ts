import type { ProfitAndLoss } from '@/lib/api/generated';

import { test } from '../support/fixtures';

test('the statement and the expenses', async ({ app, page }) => {
  await app.signIn();
  await app.open('profit-and-loss');
  await app.capture('profit-and-loss', 'Referral fees');
  await app.expectNoAccessibilityViolations();

  await page.getByRole('button', { name: 'All months' }).click();
  await app.capture('profit-and-loss-months', /so far$/);
  await page.getByRole('radio').nth(2).click();
  await page.getByText('Expenses', { exact: true }).scrollIntoViewIfNeeded();
  await app.capture('profit-and-loss-statement');

  await page.getByText('Expenses', { exact: true }).click();
  await app.capture('profit-and-loss-expenses', 'Prep center');
  await page.getByText('Prep center').click();
  await app.capture('profit-and-loss-expense-form', 'Last month');
});

test('the statement with a fee in another currency', async ({ app, page }) => {
  await app.signIn();
  await app.transformResponses<ProfitAndLoss>('/profit-and-loss', (report) => ({
    ...report,
    total: {
      ...report.total,
      other_currency_lines: [{ name: 'subscription_fees', currency: 'MXN', amount: -60000 }],
    },
  }));
  await app.open('profit-and-loss');
  await page.getByText('In MXN, so not part of net profit').first().scrollIntoViewIfNeeded();
  await app.capture('profit-and-loss-other-currency');
});

test('the expenses of a viewer, when there are none', async ({ app }) => {
  await app.signIn('viewer@tallyport.test');
  await app.transformResponses('/expenses', () => ({ items: [] }));
  await app.open('profit-and-loss/expenses');
  await app.capture('profit-and-loss-expenses-empty', 'No expenses yet');
});

test('the statement while loading and failed', async ({ app, page }) => {
  await app.signIn();
  await app.stallRequests('/profit-and-loss');
  await app.open('profit-and-loss');
  await app.capture('profit-and-loss-loading', '12 months');

  await app.restoreRequests();
  await app.failRequests('/profit-and-loss');
  await page
    .getByRole('tab', { name: /^\d{4}$/ })
    .first()
    .click();
  await app.capture('profit-and-loss-error', 'Try again');
});
