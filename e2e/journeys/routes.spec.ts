import { clickButton } from '../support/actions';
import { createSession, expect, test } from '../support/fixtures';
import { fetchRouteParams, type ParamsByRoute } from '../support/routeParams';
import { buildPath, changeUrl, expectScreen, stableRouteNames } from '../support/routeUrls';

let owner: { token: string };
let paramsByRoute: ParamsByRoute;

test.beforeAll(async () => {
  owner = await createSession('owner@tallyport.test');
  paramsByRoute = await fetchRouteParams(owner);
});

test.beforeEach(({ app }) => app.signIn(owner));

const LAYOUTS = [
  { title: 'on a phone in light', width: 390, colorScheme: 'light' },
  { title: 'on a desktop in dark', width: 1440, colorScheme: 'dark' },
] as const;

for (const { title, width, colorScheme } of LAYOUTS) {
  test(`every route opens by URL ${title}, with its title and no accessibility violation`, async ({
    app,
    page,
  }) => {
    test.slow();
    await page.setViewportSize({ width, height: 900 });
    await page.emulateMedia({ colorScheme });
    await app.open('more');
    await expectScreen(page, 'More');

    for (const name of stableRouteNames) {
      await test.step(name, async () => {
        await changeUrl(page, buildPath(name, paramsByRoute[name]));
        await expectScreen(page, name);
        expect.soft(await app.listAccessibilityViolations(), name).toEqual([]);
      });
    }
  });
}

test('the first sync of a store that has finished it continues to the Dashboard', async ({
  app,
  page,
}) => {
  await app.open(buildPath('FirstSync', paramsByRoute.FirstSync));

  await expectScreen(page, 'Dashboard');
});

test('a detail screen survives a reload, and the browser’s Back returns to its list', async ({
  app,
  page,
}) => {
  await app.open('orders');
  await page.getByTestId('item-row').filter({ visible: true }).first().click();
  await expectScreen(page, 'Order');

  await page.reload();
  await expectScreen(page, 'Order');
  await page.goBack();

  await expectScreen(page, 'Orders');
});

for (const name of ['Product', 'Team'] as const) {
  test(`Back from a link to ${name} leads to the Dashboard`, async ({ app, page }) => {
    await app.open(buildPath(name, paramsByRoute[name]));
    await expectScreen(page, name);

    await clickButton(page, 'Back');

    await expectScreen(page, 'Dashboard');
  });
}
