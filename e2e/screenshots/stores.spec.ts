import type { StoreListResponse, StoreResponse } from '../../src/lib/api/generated';
import { createAccount, test } from '../support/fixtures';

const DAY_MS = 24 * 60 * 60 * 1000;
const BACKFILL = {
  completed_count: 9,
  total_count: 25,
  has_recent_orders: true,
  is_complete: false,
};

test('connect store', async ({ app, page }) => {
  await app.signIn(await createAccount());
  await app.open('connect-store');
  await app.capture('stores-connect', 'Where do you sell?');
  await app.expectNoAccessibilityViolations();

  await page.getByRole('button', { name: 'Continue to Amazon' }).click();
  await page.getByRole('button', { name: 'Cancel' }).click();
  await app.capture('stores-connect-denied', 'Access wasn’t approved');

  await page.getByRole('radio', { name: /Europe/ }).click();
  await page.getByRole('button', { name: /United Kingdom/ }).click();
  await app.capture('stores-connect-country', 'amazon.de');

  await app.open('connect-store?code=used');
  await app.capture('stores-connect-expired', 'We couldn’t finish connecting');

  await app.transformResponses<StoreListResponse>('/stores', (body) => ({
    ...body,
    can_connect: false,
  }));
  await page.getByRole('button', { name: 'Start again' }).click();
  await page.reload();
  await app.capture('stores-connect-uploads-only', 'Start with your reports');
});

test('first sync and stores', async ({ app, page }) => {
  const account = await createAccount({ scenario: 'small' });
  let variants: Partial<StoreResponse>[] = [{}];
  await app.signIn(account);
  await app.transformResponses<StoreResponse>(/^\/stores\/\d+$/, (store) => ({
    ...store,
    backfill: { ...BACKFILL, completed_count: 0, has_recent_orders: false },
  }));
  await app.transformResponses<StoreListResponse>('/stores', (body) => ({
    ...body,
    stores: body.stores.flatMap((store) => variants.map((variant) => ({ ...store, ...variant }))),
  }));

  await app.open(`stores/${account.store_id}/first-sync`);
  await app.capture('stores-first-sync', 'Amazon is preparing your latest orders');

  await app.open('stores');
  await app.capture('stores-connected', 'Renew access by');
  await app.expectNoAccessibilityViolations();

  await page.getByText('Disconnect', { exact: true }).click();
  await app.capture('stores-disconnect', 'Keep its data');
  await page.getByRole('button', { name: 'Cancel' }).click();

  variants = [
    { backfill: BACKFILL },
    { id: 0, name: null, region: 'eu', status: 'uploaded', source: 'upload', seller_id: null },
  ];
  await app.capture('stores-importing', 'Importing order history');

  variants = [{ reauthorization_due_at: new Date(Date.now() + 12 * DAY_MS).toISOString() }];
  await app.capture('stores-renewal', 'Renew soon');

  variants = [
    { status: 'revoked' },
    { id: 0, name: null, region: 'fe', status: 'error', error_code: 'access_denied' },
  ];
  await app.capture('stores-revoked', 'Access ended');
});
