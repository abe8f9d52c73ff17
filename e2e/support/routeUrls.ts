import { expect, type Page } from '@playwright/test';

import { i18n } from '@/locales';
import { routeNames, routes, type RouteName } from '@/navigation/routes';

const FAILURE_TITLES = (['crash', 'error', 'notFound', 'offline'] as const).map((state) =>
  i18n.t(`states:${state}.title`),
);

/** FirstSync redirects for a store that has finished it. */
export const stableRouteNames = routeNames.filter((name) => name !== 'FirstSync');

/** The route's URL, relative to /app/. */
export function buildPath(name: RouteName, params?: object): string {
  const query = new URLSearchParams({ ...params });
  const path = routes[name].path.replace(/:(\w+)/g, (_, parameterName: string) => {
    const value = query.get(parameterName);
    query.delete(parameterName);
    return String(value);
  });
  return query.size > 0 ? `${path}?${query}` : path;
}

/** Changes the URL as the browser's history does, because a page load takes seconds. */
export function changeUrl(page: Page, path: string): Promise<void> {
  return page.evaluate((url) => {
    history.pushState(null, '', url);
    dispatchEvent(new PopStateEvent('popstate'));
  }, `/app/${path}`);
}

/** Waits until the route has loaded, and fails if it shows a failure state. */
export async function expectScreen(page: Page, name: RouteName): Promise<void> {
  await expect(page).toHaveTitle(`${routes[name].getTitle()} · Tallyport`);
  await expect(page.locator('[aria-busy=true]').filter({ visible: true })).toHaveCount(0);
  expect(await page.getByText(new RegExp(FAILURE_TITLES.join('|'))).allInnerTexts()).toEqual([]);
}
