import type { Page } from '@playwright/test';

import { i18n } from '@/locales';
import { routeNames, routes, type RouteName } from '@/navigation/routes';

import { clickButton } from '../support/actions';
import { createSession, expect, test } from '../support/fixtures';
import { fetchRouteParams } from '../support/routeParams';

const FAILURE_TITLES = (['crash', 'error', 'notFound', 'offline'] as const).map((state) =>
  i18n.t(`states:${state}.title`),
);

let owner: { token: string };
let paramsByRoute: Partial<Record<RouteName, object>>;

test.beforeAll(async () => {
  owner = await createSession('owner@tallyport.test');
  paramsByRoute = await fetchRouteParams(owner);
});

test.beforeEach(({ app }) => app.signIn(owner));

function buildPath(name: RouteName): string {
  const query = new URLSearchParams({ ...paramsByRoute[name] });
  const path = routes[name].path.replace(/:(\w+)/g, (_, parameterName: string) => {
    const value = query.get(parameterName);
    query.delete(parameterName);
    return String(value);
  });
  return query.size > 0 ? `${path}?${query}` : path;
}

/** Changes the URL as the browser's history does, because a page load takes seconds. */
function changeUrl(page: Page, name: RouteName): Promise<void> {
  return page.evaluate(
    (url) => {
      history.pushState(null, '', url);
      dispatchEvent(new PopStateEvent('popstate'));
    },
    `/app/${buildPath(name)}`,
  );
}

async function expectScreen(page: Page, name: RouteName): Promise<void> {
  await expect(page).toHaveTitle(`${routes[name].getTitle()} · Tallyport`);
  await expect(page.locator('[aria-busy=true]').filter({ visible: true })).toHaveCount(0);
  expect(await page.getByText(new RegExp(FAILURE_TITLES.join('|'))).allInnerTexts()).toEqual([]);
}

test('every route opens by URL, with its title and no accessibility violation', async ({
  app,
  page,
}) => {
  test.slow();
  await app.open('more');
  await expectScreen(page, 'More');

  for (const name of routeNames.filter((routeName) => routeName !== 'FirstSync')) {
    await test.step(name, async () => {
      await changeUrl(page, name);
      await expectScreen(page, name);
      expect.soft(await app.listAccessibilityViolations(), name).toEqual([]);
    });
  }
});

test('the first sync of a store that has finished it continues to the Dashboard', async ({
  app,
  page,
}) => {
  await app.open(buildPath('FirstSync'));

  await expectScreen(page, 'Dashboard');
});

test('a detail screen survives a reload, and the browser’s Back returns to its list', async ({
  app,
  page,
}) => {
  await app.open('orders');
  await page.getByTestId('item-row').first().click();
  await expectScreen(page, 'Order');

  await page.reload();
  await expectScreen(page, 'Order');
  await page.goBack();

  await expectScreen(page, 'Orders');
});

for (const name of ['Product', 'Team'] as const) {
  test(`Back from a link to ${name} leads to the Dashboard`, async ({ app, page }) => {
    await app.open(buildPath(name));
    await expectScreen(page, name);

    await clickButton(page, 'Back');

    await expectScreen(page, 'Dashboard');
  });
}
