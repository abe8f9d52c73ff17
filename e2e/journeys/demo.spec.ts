import { getApiUrl } from '../../test/support/devApi';
import { expect, test } from '../support/fixtures';

test('a visitor tries and reloads the demo without a request to the API, then signs up', async ({
  app,
  page,
}) => {
  const apiRequests: string[] = [];
  page.on('request', (request) => {
    if (request.url().startsWith(getApiUrl())) apiRequests.push(request.url());
  });
  await app.open();

  await page.getByRole('button', { name: 'Try demo' }).click();
  await page.getByRole('tab', { name: 'Inventory' }).click();
  await page.getByText('FBA · BTL-750').click();
  await expect(page.getByRole('tab', { name: 'Pricing' })).toBeVisible();
  await page.reload();
  await expect(page.getByRole('tab', { name: 'Pricing' })).toBeVisible();
  await page.getByText('Sign up').filter({ visible: true }).last().click();

  await expect(page.getByRole('button', { name: 'Sign in / Create account' })).toBeVisible();
  await expect(page).toHaveURL(/\/app\/welcome$/);
  expect(await page.evaluate(() => Object.keys(sessionStorage))).toEqual([]);
  expect(apiRequests).toEqual([]);
  expect(await page.evaluate(() => Object.keys(localStorage))).toEqual([]);
});
