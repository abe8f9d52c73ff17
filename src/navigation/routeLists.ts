import type { IconName } from '@/components/common/Icon';

import { MENU_GROUPS, type MenuGroup } from './routeDefinition';
import { routeNames, routes, type RouteName } from './routes';

export function isTabRoute(name: RouteName): boolean {
  return routes[name].tabIndex !== undefined;
}

export const tabRouteNames = routeNames
  .filter(isTabRoute)
  .sort((left, right) => (routes[left].tabIndex ?? 0) - (routes[right].tabIndex ?? 0));

export const stackRouteNames = routeNames.filter((name) => !isTabRoute(name));

export interface MenuSection {
  group: MenuGroup;
  routeNames: RouteName[];
}

/** The non-empty menu groups, in order, with the routes for which `isIncluded` is true. */
export function listMenuSections(isIncluded: (name: RouteName) => boolean): MenuSection[] {
  return MENU_GROUPS.map((group) => ({
    group,
    routeNames: routeNames
      .filter((name) => routes[name].menu?.group === group && isIncluded(name))
      .sort((left, right) => (routes[left].menu?.index ?? 0) - (routes[right].menu?.index ?? 0)),
  })).filter((section) => section.routeNames.length > 0);
}

/** The route's filled icon while it is active, else the outline variant. */
export function getRouteIcon(name: RouteName, isActive = false): IconName {
  const icon = routes[name].icon ?? 'ellipse';
  return isActive ? icon : (`${icon}-outline` as IconName);
}
