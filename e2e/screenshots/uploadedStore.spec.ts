import type { Page } from '@playwright/test';

import { addDays, addMonths, getMonthStart } from '../../src/lib/dates/calendar';
import { getApiUrl } from '../../test/support/devApi';
import { clickButton, openTab } from '../support/actions';
import { callApi, createAccount, expect, test } from '../support/fixtures';

const HEADER =
  'amazon-order-id\tpurchase-date\torder-status\tfulfillment-channel\tsales-channel\tsku\tproduct-name\tquantity\titem-price';
const TITLES = ['Stoneware mug set', 'Cedar candle', 'Wool throw blanket', 'Pour-over kettle'];

/** An All Orders report with one order on each day of the month that starts on `monthStart`. */
function buildMonthReport(monthStart: string): string {
  const rows = [HEADER];
  for (let date = monthStart; date < addMonths(monthStart, 1); date = addDays(date, 1)) {
    const index = rows.length % TITLES.length;
    const quantity = 1 + (rows.length % 3);
    const orderId = `111-0000000-${date.replaceAll('-', '').slice(1)}`;
    const sale = [`SKU-${index}`, TITLES[index], quantity, quantity * (18 + index * 7)];
    rows.push(
      [orderId, `${date}T20:00:00Z`, 'Shipped', 'Amazon', 'Amazon.com', ...sale].join('\t'),
    );
  }
  return rows.join('\n');
}

async function uploadReport(page: Page, token: string, content: string): Promise<void> {
  const response = await page.request.post(`${getApiUrl()}/imports/reports`, {
    headers: { Authorization: `Bearer ${token}` },
    multipart: {
      file: { name: 'orders.txt', mimeType: 'text/plain', buffer: Buffer.from(content) },
    },
  });
  const { id } = (await response.json()) as { id: string };
  await expect
    .poll(() => callApi('GET', `/imports/${id}`, { token }))
    .toMatchObject({ status: 'succeeded' });
}

test('a store fed by uploads, with a month missing between them', async ({ app, page }) => {
  const account = await createAccount({ tier: 'starter' });
  const monthStart = getMonthStart(new Date().toISOString());
  for (const monthCount of [5, 3, 2]) {
    await uploadReport(page, account.token, buildMonthReport(addMonths(monthStart, -monthCount)));
  }
  await app.signIn(account);

  await app.open('analytics');
  await app.capture('analytics-uploaded', 'Cedar candle');
  await openTab(page, 'Customers');
  await app.capture('analytics-uploaded-customers', /name no buyers/);
  await openTab(page, 'Refunds');
  await app.capture('analytics-uploaded-refunds', 'Uploads have no refunds');

  await app.open('dashboard');
  await openTab(page, 'Today');
  await app.capture('dashboard-outside-history', 'Your order history doesn’t cover this period.');
  await clickButton(page, /^Show /);
  await expect(page.getByLabel(/^Revenue chart/)).toBeVisible();

  await app.open('profit-and-loss');
  await app.capture('profit-and-loss-uploaded', /^Revenue, /);

  await app.open('stores');
  await app.capture('stores-uploaded', 'Missing days');
});
