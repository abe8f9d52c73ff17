import { createFakeCameraOptions } from '../support/fakeCamera';
import { createAccount, expect, test } from '../support/fixtures';

test.use({ launchOptions: createFakeCameraOptions(), permissions: ['camera'] });

test('a barcode in view is looked up once, with no request to another host', async ({
  app,
  page,
}) => {
  const urls: URL[] = [];
  page.on('request', (request) => urls.push(new URL(request.url())));
  await app.signIn(await createAccount({ tier: 'none', seller: { products: [{ sku: 'A' }] } }));
  await app.open('scout');

  await expect(page.getByText('Insulated lunch bag')).toBeVisible();
  await page.getByLabel('Your cost').fill('10');
  await expect(page.getByText('Worth buying')).toBeVisible();
  await expect(page.getByText('4 scans left today')).toBeVisible();
  await app.expectNoAccessibilityViolations();

  await page.getByRole('button', { name: 'Scan next' }).click();
  await expect(page.getByText('Recent scans')).toBeVisible();
  expect(urls.filter(({ pathname }) => pathname === '/scout/lookup')).toHaveLength(1);
  expect(urls.filter(({ hostname }) => !['', 'localhost', '127.0.0.1'].includes(hostname))).toEqual(
    [],
  );

  await page.getByRole('tab', { name: 'Orders' }).click();
  await expect(page.locator('video')).toHaveCount(0);
});
