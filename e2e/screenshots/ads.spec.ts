import { clickButton } from '../support/actions';
import type { Page } from '@playwright/test';

import type { AdConnectionList, AdConnectionState } from '@/lib/api/generated';

import { createAccount, test } from '../support/fixtures';

function findText(page: Page, text: string | RegExp) {
  return page.getByText(text, { exact: true }).filter({ visible: true }).first();
}

function selectTab(page: Page, name: string) {
  return page.getByRole('tab', { name }).filter({ visible: true }).first().click();
}

async function scrollToList(page: Page) {
  await page.mouse.move(page.viewportSize()!.width / 2, 500);
  await page.mouse.wheel(0, 700);
}

function overrideConnection(changes: Partial<AdConnectionState>) {
  return (body: AdConnectionList) => ({
    ...body,
    connections: body.connections.map((connection) => ({ ...connection, ...changes })),
  });
}

test('campaigns, keywords and search terms', async ({ app, page }) => {
  await app.signIn();
  await app.open('ads');
  await selectTab(page, '30 days');
  await app.capture('ads-overview', 'Steel bottles');
  await app.expectNoAccessibilityViolations();
  await clickButton(page, /TACoS/);
  await app.capture('ads-explanation', 'All your store’s sales');
  await clickButton(page, 'Close');
  await scrollToList(page);
  await app.capture('ads-campaigns', 'Discovery');
  await findText(page, 'Steel bottles').click();
  await selectTab(page, 'ACoS');
  await app.capture('ads-campaign', 'insulated bottle');
  await scrollToList(page);
  await app.capture('ads-keywords');
  await findText(page, 'insulated bottle').click();
  await findText(page, 'insulated bottle with straw').scrollIntoViewIfNeeded();
  await app.capture('ads-search-terms');
  await page.goBack();
  await page.goBack();
  await findText(page, 'Discovery').click();
  await findText(page, 'gooseneck kettle').scrollIntoViewIfNeeded();
  await app.capture('ads-automatic-campaign');
  await page.goBack();
  await findText(page, 'Spent with no sales').click();
  await app.capture('ads-no-sales', 'thick yoga mat');
  await findText(page, 'thick yoga mat').click();
  await app.capture('ads-no-sales-term', 'Copy search term');
});

test('an ended authorization and disconnecting', async ({ app, page }) => {
  await app.signIn();
  await app.transformResponses('/ads/connections', overrideConnection({ status: 'revoked' }));
  await app.open('ads');
  await selectTab(page, 'Today');
  await app.capture('ads-revoked', 'Campaigns');
  await page.getByRole('button', { name: 'Ads connection' }).click();
  await app.capture('ads-connection', 'Access ended');
  await page.getByRole('button', { name: 'Disconnect' }).click();
  await app.capture('ads-disconnect', 'Disconnect ads?');
});

test('connecting a store without campaigns', async ({ app, page }) => {
  const account = await createAccount({
    seller: { name: 'No Campaigns', products: [{ sku: 'A' }] },
  });
  await app.signIn(account);
  await app.open('ads?error=no_ad_profiles');
  await app.capture('ads-connect', 'See what your ads earn');
  await app.transformResponses('/ads/connections', overrideConnection({ last_sync_at: null }));
  await page.getByRole('button', { name: 'Connect ads' }).click();
  await page.getByLabel('No Campaigns').first().check();
  await page.getByRole('button', { name: 'Authorize' }).click();
  await app.capture('ads-importing', 'Importing your ads');
  await app.restoreRequests();
  await app.open('ads');
  await app.capture('ads-empty', 'No ad activity');
  await app.open('ads/no-sales');
  await app.capture('ads-no-sales-empty', 'Nothing wasted');
});

test('loading and failure', async ({ app, page }) => {
  await app.signIn();
  await app.stallRequests('/ads/summary');
  await app.open('ads');
  await app.capture('ads-loading', '30 days');
  await app.restoreRequests();
  await app.failRequests('/ads/summary');
  await selectTab(page, 'Today');
  await app.capture('ads-error', 'Try again');
});

test('all marketplaces, an unreported period, no profile and a pending confirmation', async ({
  app,
  page,
}) => {
  await app.signIn();
  await app.open('ads');
  await page.getByRole('button', { name: /marketplace/i }).click();
  await findText(page, /^All marketplaces/).click();
  await app.capture('ads-all-marketplaces', 'Ad sales');
  await clickButton(page, 'Campaigns, USD');
  await app.transformResponses<object>('/ads/summary', (body) => ({ ...body, period: null }));
  await selectTab(page, 'Today');
  await app.capture('ads-unreported', 'No ad reports for these days');

  await app.transformResponses('/ads/connections', overrideConnection({ marketplace_ids: [] }));
  await app.open('ads?currency=USD');
  await app.capture('ads-no-profile', 'No ads in this marketplace');
  await app.stallRequests(/^\/ads\/.*confirm/);
  await app.open('ads?code=pending');
  await app.capture('ads-confirming', 'Connecting your ads…');
});
