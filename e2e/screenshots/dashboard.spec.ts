import type { SyncResponse } from '../../src/lib/api/generated';
import { addDays } from '../../src/lib/dates/calendar';
import { createAccount, test } from '../support/fixtures';

test('the Dashboard with its ranges and sheets', async ({ app, page }) => {
  await app.signIn();
  await app.open('dashboard');
  await app.capture('dashboard', 'Margin');
  await app.expectNoAccessibilityViolations();

  await page.getByTestId('profit-USD').click();
  await app.capture('dashboard-explanation', 'Product costs');
  await page.getByRole('button', { name: 'Show on the chart' }).click();
  await page.getByRole('tab', { name: 'Today' }).click();
  await app.capture('dashboard-today');

  await page.getByRole('tab', { name: 'Custom' }).click();
  await app.capture('dashboard-custom-range', 'Last month');
  await page.getByRole('button', { name: 'Last month' }).click();
  await page.getByRole('button', { name: 'Change the comparison' }).click();
  await app.capture('dashboard-comparison', 'Same period last year');
  await page.getByRole('radio', { name: 'Same period last year' }).click();

  await page.getByRole('button', { name: 'Choose a marketplace' }).click();
  await page.getByRole('radio', { name: 'All marketplaces' }).click();
  await app.capture('dashboard-all-marketplaces', 'Canada');
});

test('the Dashboard without a store', async ({ app }) => {
  await app.signIn(await createAccount());
  await app.open('dashboard');
  await app.capture('dashboard-no-store', 'No store connected');
});

test('the Dashboard with very large amounts', async ({ app }) => {
  await app.signIn(await createAccount({ scenario: 'extreme' }));
  await app.open('dashboard');
  await app.capture('dashboard-extreme', 'Margin');
});

test('the Dashboard of a store fed by uploads', async ({ app, page }) => {
  await app.signIn(await createAccount({ scenario: 'small', tier: 'none' }));
  const withoutFees = { profit_amount: 0, covered_revenue_amount: 0, known_fee_revenue_amount: 0 };
  await app.transformResponses<SyncResponse>('/sync', (body) => {
    const serverDate = body.server_time.slice(0, 10);
    const gap = { start_date: addDays(serverDate, -20), end_date: addDays(serverDate, -15) };
    return {
      ...body,
      stores: body.stores.map((store) => ({ ...store, status: 'uploaded' })),
      marketplaces: body.marketplaces.map((entry) => ({ ...entry, history_gaps: [gap] })),
      daily_totals: body.daily_totals
        .filter(({ date }) => date < gap.start_date || date >= gap.end_date)
        .map((row) => ({ ...row, ...withoutFees })),
    };
  });
  await app.open('dashboard');
  await app.capture('dashboard-uploaded', 'Not in uploads');

  await page.getByRole('tab', { name: '30 days' }).click();
  await page.getByText(/are missing/).scrollIntoViewIfNeeded();
  await app.capture('dashboard-history-gap');
});

test('the Dashboard of a revoked store', async ({ app }) => {
  await app.signIn(await createAccount({ scenario: 'revoked' }));
  await app.open('dashboard');
  await app.capture('dashboard-revoked', 'Margin');
});
