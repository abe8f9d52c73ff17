import type { Page } from '@playwright/test';

import { createAccount, test } from '../support/fixtures';

/** Changes the permission while the app is in the background, as the system's settings do. */
async function setPermission(page: Page, permission: string) {
  for (const visibility of ['hidden', 'visible']) {
    await page.evaluate(
      ([value, visibilityState]) => {
        Object.assign(Reflect.get(globalThis, 'fakePush'), { permission: value });
        Object.defineProperty(document, 'visibilityState', {
          value: visibilityState,
          configurable: true,
        });
        document.dispatchEvent(new Event('visibilitychange'));
      },
      [permission, visibility],
    );
  }
}

test('notifications', async ({ app, page }) => {
  const seller = { products: [{ sku: 'MUG', title: 'Stoneware Mug', daily_unit_count: 2 }] };
  await app.signIn(await createAccount({ seller }));
  await app.open('notifications');
  await page.getByRole('switch', { name: 'Feedback failures' }).click();
  await app.capture('notifications', 'New orders');
  await app.expectNoAccessibilityViolations();

  await setPermission(page, 'denied');
  await app.capture('notifications-denied', 'Open settings');
  await setPermission(page, 'unsupported');
  await app.capture('notifications-browser', /arrive in the Tallyport phone app/);
  await setPermission(page, 'undetermined');
  await app.capture('notifications-undetermined', 'Turn on notifications');

  await app.open('orders');
  await page.getByText('Stoneware Mug').first().waitFor();
  await setPermission(page, 'undetermined');
  await app.capture('notifications-invitation', 'Not now');
});
