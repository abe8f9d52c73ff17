import type { AdRow } from '@/lib/api/generated';

import { clickButton, findText, openTab } from '../support/actions';
import { test } from '../support/fixtures';

const LONG_TITLE = 'Extra-large double-walled steel bottle, '.repeat(5);
const LONG_EMAIL = 'accounts.payable.and.bookkeeping@consolidated-household-goods.example.com';
const LARGE_AMOUNT = 123_456_789;
const LARGE_AMOUNT_TEXT = '$1,234,567.89';
const LARGE_COUNT = 1_234_567;

/** Returns a transform that replaces, at any depth, each non-null field that `values` names. */
function overrideFields(values: Record<string, string | number>) {
  return (body: unknown): unknown =>
    JSON.parse(JSON.stringify(body), (key, value) =>
      value === null ? null : (values[key] ?? value),
    );
}

test('ads with extreme content', async ({ app, page }) => {
  await app.signIn();
  const figures = {
    spend_amount: LARGE_AMOUNT,
    sales_amount: LARGE_AMOUNT,
    click_count: LARGE_COUNT,
  };
  await app.transformResponses('/ads/summary', overrideFields(figures));
  await app.transformResponses<{ items: AdRow[] }>('/ads/rows', (body) => ({
    ...body,
    // A search term's name is part of its row's key, so each stays unique.
    items: body.items.map((row) => ({
      ...row,
      ...figures,
      name: LONG_TITLE + row.name,
      campaign_name: LONG_TITLE,
    })),
  }));
  await app.open('ads');
  await openTab(page, '30 days');
  await app.capture('ads-extreme', LARGE_AMOUNT_TEXT);
  await findText(page, 'Spent with no sales').scrollIntoViewIfNeeded();
  await findText(page, LONG_TITLE).scrollIntoViewIfNeeded();
  await app.capture('ads-extreme-campaigns');
  await findText(page, 'Spent with no sales').click();
  await app.capture('ads-extreme-no-sales', LONG_TITLE);
});

test('feedback with extreme content', async ({ app, page }) => {
  await app.signIn();
  await app.transformResponses(
    /^\/feedback-campaigns/,
    overrideFields({
      name: LONG_TITLE,
      title: LONG_TITLE,
      sent: LARGE_COUNT,
      skipped: LARGE_COUNT,
      failed: LARGE_COUNT,
      queued: LARGE_COUNT,
    }),
  );
  await app.open('feedback');
  await app.capture('feedback-extreme', LONG_TITLE);
  await clickButton(page, /Sent$/);
  await app.capture('feedback-extreme-campaign', /went/);
});

test('Scout and Favourites with extreme content', async ({ app, page }) => {
  await app.signIn();
  await app.transformResponses(
    /^\/scout\/(items|products)/,
    overrideFields({
      title: LONG_TITLE,
      price: LARGE_AMOUNT,
      starred_price: LARGE_AMOUNT - 1_000_000,
      unit_cost: 100,
    }),
  );
  await app.open('scout');
  await app.capture('scout-extreme', LONG_TITLE);
  await page.getByLabel('Favourites', { exact: true }).first().click();
  await app.capture('scout-extreme-favourites', /Starred at/);
  await clickButton(page, /^Extra-large/);
  await app.capture('scout-extreme-product', 'Your cost');
  await findText(page, 'View on Amazon').scrollIntoViewIfNeeded();
  await app.capture('scout-extreme-price-history');
});

test('team with extreme content', async ({ app, page }) => {
  await app.signIn();
  await app.transformResponses('/team', overrideFields({ email: LONG_EMAIL }));
  await app.open('account/team');
  await app.capture('team-extreme', 'Viewer');
  await clickButton(page, /Viewer/);
  await app.capture('team-extreme-member', 'Remove from team');
});
