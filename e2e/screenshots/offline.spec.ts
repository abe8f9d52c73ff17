import type { Page } from '@playwright/test';

import type { FeedbackCampaignList } from '@/lib/api/generated';

import { callApi, createAccount, expect, test } from '../support/fixtures';
import { changeUrl } from '../support/routeUrls';

function pressButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).filter({ visible: true }).last().click();
}

async function editCost(page: Page, amount: string) {
  await page.getByRole('button', { name: 'Edit cost' }).first().click();
  await page.getByLabel('Unit cost', { exact: true }).fill(amount);
  await pressButton(page, 'Save');
}

test('offline edits', async ({ app, page }) => {
  const account = await createAccount({ scenario: 'small' });
  await app.signIn(account);
  await app.open(`products/${Object.values(account.product_ids)[0]}?tab=costs`);
  await page.getByText('Cost history').first().waitFor();
  await expect
    .poll(() => page.evaluate(() => Object.keys(localStorage).join()))
    .toContain('/purchase-plans');

  await app.disconnectApi();
  await editCost(page, '7.25');
  await app.capture('offline-pending-cost', 'Pending');
  await pressButton(page, 'Review');
  await app.capture('offline-changes', 'Your changes');

  await app.open('dashboard');
  await app.capture('offline-dashboard', 'Update pending');
  await changeUrl(page, 'account');
  await page.getByText('Sign out', { exact: true }).click();
  await app.capture('offline-sign-out', /Signing out discards it/);

  await app.restoreRequests();
  await app.failRequests(/^\/products\/\d+$/, 403, 'role_required');
  await app.open('products');
  await page.getByText('BLK-100').filter({ visible: true }).first().waitFor();
  await app.capture('offline-rejected', 'A change wasn’t saved');
  await app.expectNoAccessibilityViolations();
});

test('offline edits that conflict', async ({ app, page }) => {
  const account = await createAccount({ scenario: 'small' });
  const { token } = account;
  const productPath = `products/${Object.values(account.product_ids)[0]}`;
  const { items } = await callApi<FeedbackCampaignList>('GET', '/feedback-campaigns', account);
  const campaignId = items[0]?.id;
  await app.signIn(account);
  await app.open(`feedback/editor?campaignId=${campaignId}`);
  await page
    .getByLabel('Message', { exact: true })
    .fill('Thank you for choosing {product_name}. We would love to hear how you like it.');
  await app.disconnectApi();
  await pressButton(page, 'Save campaign');
  await page.getByText('1 change waiting to be sent').filter({ visible: true }).waitFor();
  const body = 'Hello {buyer_first_name}, how is your order? A short review helps our small shop.';
  await callApi('PUT', `/feedback-campaigns/${campaignId}`, { token, body: { body } });

  await app.restoreRequests();
  await app.open(`${productPath}?tab=costs`);
  await page.getByText('Cost history').first().waitFor();
  await app.disconnectApi();
  await editCost(page, '7.25');
  await page.getByText('Pending', { exact: true }).filter({ visible: true }).first().waitFor();
  const costs = [{ currency: 'USD', unit_cost: 910, effective_date: null }];
  await callApi('PUT', `/${productPath}`, { token, body: { costs } });

  await app.restoreRequests();
  await app.open(`${productPath}?tab=costs`);
  await page.getByText('Cost history').first().waitFor();
  await app.capture('offline-conflict', '2 changes need your decision');
  await pressButton(page, 'Review');
  await app.capture('offline-conflict-review', 'Keep newer');
  await app.expectNoAccessibilityViolations();
  await pressButton(page, /^Keep mine: Edit campaign/);
  await app.capture('offline-conflict-review-cost', '$9.10');
  await pressButton(page, /^Keep newer: Set the cost/);
  await expect(page.getByText(/your decision|waiting to be sent/)).toHaveCount(0);
  await app.capture('offline-conflict-resolved', '$9.10');
});
