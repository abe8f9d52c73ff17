import { readFile } from 'node:fs/promises';

import type { ConnectStoreResponse, StoreListResponse } from '@/lib/api/generated';

import { callApi, getApiUrl } from '../../test/support/devApi';
import { clickButton, findText } from '../support/actions';
import { createAccount, expect, test } from '../support/fixtures';

test('the owner downloads all data', async ({ app, page }) => {
  await app.signIn(await createAccount());
  await app.open('account');
  const download = page.waitForEvent('download');

  await clickButton(page, /Export all data/);

  expect(await readFile(await (await download).path(), 'latin1')).toMatch(/^PK/);
});

test('a renewal that starts in Seller Central reconnects the store', async ({ app, page }) => {
  const account = await createAccount({ seller: { products: [{ sku: 'A' }] } });
  await callApi('POST', `/dev/organizations/${account.organization_id}/revoke`);
  const fetchStore = async () =>
    (await callApi<StoreListResponse>('GET', '/stores', account)).stores[0]!;
  // Fake Amazon's consent page stands in for the address at which Amazon resumes the renewal.
  const { authorization_url: consentUrl } = await callApi<ConnectStoreResponse>(
    'POST',
    '/stores/connect',
    {
      ...account,
      body: { region: 'na', return_url: 'tallyport://connect-store' },
    },
  );
  const callbackUrl = new URL(consentUrl);
  for (const name of ['state', 'redirect_uri']) callbackUrl.searchParams.delete(name);
  const login = await page.request.get(`${getApiUrl()}/stores/login`, {
    params: { amazon_callback_uri: callbackUrl.href, amazon_state: 'renewal' },
    maxRedirects: 0,
  });
  await app.signIn(account);

  await app.open(`connect-store${new URL(login.headers().location!).search}`);
  await expect(findText(page, 'Amazon sent you here')).toBeVisible();
  await clickButton(page, 'Continue to Amazon');
  await expect(page).toHaveURL(
    /amazon_state=renewal.*redirect_uri|redirect_uri.*amazon_state=renewal/,
  );
  await page.getByLabel((await fetchStore()).seller_id!).check();
  await clickButton(page, 'Authorize');

  await expect.poll(async () => (await fetchStore()).status).toBe('active');
});
