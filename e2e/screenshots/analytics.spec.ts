import type { SyncResponse } from '../../src/lib/api/generated';
import { clickButton, findText, openTab } from '../support/actions';
import { createAccount, test } from '../support/fixtures';

test('the rankings and their details', async ({ app, page }) => {
  await app.signIn();
  await app.open('analytics');
  await openTab(page, '30 days');
  await app.capture('analytics-products', /bottle/i);
  await app.expectNoAccessibilityViolations();
  await page.getByRole('searchbox').fill('bottle');
  await findText(page, /^Costs cover/).waitFor({ state: 'hidden' });
  await app.capture('analytics-search', /bottle/i);
  await openTab(page, 'Suppliers');
  await app.capture('analytics-suppliers', 'Vermont Homeworks');
  await openTab(page, 'Customers');
  await app.capture('analytics-customers', 'Repeat rate');
  await findText(page, 'Repeat rate').click();
  await app.capture('analytics-customers-explanation', 'Ordered more than once');
  await page.getByRole('button', { name: 'Close' }).last().click();
  await findText(page, 'Unknown').click();
  await findText(page, /^Units$/).waitFor();
  await app.capture('analytics-unknown-customer', /^\d{3}-\d{7}/);
  await page.getByRole('button', { name: 'Back', exact: true }).last().click();
  await openTab(page, 'Refunds');
  await app.capture('analytics-refunds', 'Reasons');
  await findText(page, /^\d+ of \d+/).click();
  await app.capture('analytics-refund-detail', 'Units refunded');
  await page.getByRole('button', { name: 'Close' }).last().click();
  await openTab(page, 'Brands');
  await app.capture('analytics-brands', 'Northpeak');
  await findText(page, 'Northpeak').click();
  await app.capture('analytics-brand', 'Revenue by day');
  await findText(page, /bottle/i).click();
  await app.capture('analytics-product', /^\d{3}-\d{7}/);
});

test('Analytics while loading, failed and empty', async ({ app, page }) => {
  await app.signIn();
  await app.stallRequests('/analytics/rankings');
  await app.failRequests('/analytics/refunds');
  await app.open('analytics');
  await app.capture('analytics-loading', 'Revenue');
  await page.getByRole('tab', { name: 'Refunds' }).click();
  await app.capture('analytics-error', 'Try again');
  await app.restoreRequests();
  await app.transformResponses<object>('/analytics/refunds', (body) => ({ ...body, items: [] }));
  await page.getByRole('button', { name: 'Try again' }).click();
  await app.capture('analytics-empty', 'No refunds');
});

test('the Dashboard cards and the screens behind them', async ({ app, page }) => {
  await app.signIn();
  await app.open('dashboard');
  await app.capture('insights-dashboard', /^Net profit .*\d/);
  await findText(page, /^Net profit/).click();
  await app.capture('insights-net-profit', 'Referral fees');
  await page.getByRole('button', { name: 'Close' }).last().click();
  await findText(page, 'Amazon fees').scrollIntoViewIfNeeded();
  await app.capture('insights-cards', 'Top products');
  await findText(page, 'By SKU').click();
  await app.capture('insights-profit-change', 'Profit before');
  await findText(page, 'Prices').click();
  await app.capture('insights-profit-change-part', 'Prices by SKU');
  await page.getByRole('button', { name: 'Back', exact: true }).last().click();
  await findText(page, /^See all \d/).click();
  await app.capture('insights-attention', /· order \d/);
  await app.expectNoAccessibilityViolations();
  await findText(page, /· order \d/).click();
  await app.capture('insights-attention-item', 'Units missed');
});

test('the Dashboard without a plan', async ({ app, page }) => {
  await app.signIn('free@tallyport.test');
  await app.open('dashboard');
  await findText(page, 'See plans').scrollIntoViewIfNeeded();
  await app.capture('insights-upgrade');
});

test('Analytics with long titles and very large amounts', async ({ app }) => {
  await app.signIn(await createAccount({ scenario: 'extreme' }));
  await app.open('analytics');
  await app.capture('analytics-extreme', /^(Margin|[\d,]+ units?)/);
});

test('all marketplaces, an explained total and a snoozed item', async ({ app, page }) => {
  await app.signIn(await createAccount({ scenario: 'small' }));
  await app.open('analytics');
  await clickButton(page, /^Profit.*\d/s);
  await app.capture('analytics-explanation', 'Amazon fees');
  await page.getByRole('button', { name: 'Close' }).last().click();
  await clickButton(page, 'Choose a marketplace');
  await page.getByRole('radio', { name: 'All marketplaces' }).click();
  await app.capture('analytics-all-marketplaces', 'Canada · CAD');
  await openTab(page, 'Refunds');
  await openTab(page, '30 days');
  await app.capture('analytics-all-refunds', 'Canada · CAD');
  await app.expectNoAccessibilityViolations();

  await app.open('profit-and-loss');
  await app.capture('profit-and-loss-all-marketplaces', /^Net profit \d+%/);

  await app.open('dashboard/attention');
  await app.capture('insights-attention-all-marketplaces', /· order \d/);
  await findText(page, /· order \d/).click();
  await clickButton(page, '7 days');
  await openTab(page, 'Snoozed');
  await app.capture('insights-attention-snoozed', /Snoozed until/);
});

test('a store whose history is too short for a comparison', async ({ app }) => {
  await app.signIn();
  await app.transformResponses<SyncResponse>('/sync', (body) => ({
    ...body,
    marketplaces: body.marketplaces.map((entry) => ({ ...entry, history_start_date: entry.today })),
  }));
  await app.open('dashboard/profit-change');
  await app.capture('insights-profit-change-unavailable', 'Nothing to compare yet');
});
