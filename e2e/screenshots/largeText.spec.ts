import { INVENTORY_TABS } from '@/navigation/routes/inventory';

import { clickButton } from '../support/actions';
import { createSession, test } from '../support/fixtures';
import { emulateFontScale } from '../support/fontScale';
import { fetchRouteParams } from '../support/routeParams';
import { buildPath, changeUrl, expectScreen, stableRouteNames } from '../support/routeUrls';

test.beforeEach(({ page }) => emulateFontScale(page, 2));

test('every route', async ({ app, page }) => {
  test.setTimeout(900_000);
  const owner = await createSession('owner@tallyport.test');
  const paramsByRoute = await fetchRouteParams(owner);
  await app.signIn(owner);
  await app.open('more');
  await expectScreen(page, 'More');

  const tabsByRoute: Partial<Record<string, readonly string[]>> = {
    Analytics: ['product', 'customer', 'refunds'],
    Inventory: INVENTORY_TABS,
    Product: ['sales', 'forecast', 'costs', 'pricing'],
    Repricer: ['skus', 'strategies', 'log'],
  };
  for (const name of stableRouteNames) {
    for (const tab of tabsByRoute[name] ?? [undefined]) {
      await changeUrl(page, buildPath(name, { ...paramsByRoute[name], ...(tab && { tab }) }));
      await expectScreen(page, name);
      await app.capture(tab ? `${name}-${tab}` : name);
    }
  }
});

test('sign-in', async ({ app, page }) => {
  await page.setViewportSize({ width: 390, height: 844 });
  await app.open();
  await app.capture('Welcome', 'Try demo');
  await clickButton(page, 'Sign in / Create account');
  await page.getByLabel('Email').fill('owner@tallyport.test');
  await app.capture('SignInEmail');
  await page.keyboard.press('Enter');
  await page.getByLabel('Six-digit code').waitFor();
  await app.capture('SignInCode');
});
