import { useSyncExternalStore } from 'react';

import { navigationRef } from './navigate';
import { tabRouteNames } from './routeLists';
import { routeNames, routes, type RouteName } from './routes';

function subscribeToNavigation(onChange: () => void): () => void {
  return navigationRef.addListener('state', onChange);
}

/** The route itself if it has a menu entry, else the menu route that its path lies under. */
function findMenuRoute(name: RouteName): RouteName | undefined {
  const { menu, path, menuPath = path } = routes[name];
  if (menu) return name;
  return routeNames.find(
    (parentName) =>
      routes[parentName].menu && `${menuPath}/`.startsWith(`${routes[parentName].path}/`),
  );
}

function findActiveMenuRoute(): RouteName | undefined {
  const stack = navigationRef.isReady() ? (navigationRef.getRootState()?.routes ?? []) : [];
  const names = stack.map(({ name, state }) =>
    name === 'Tabs' ? (state?.routes[state.index ?? 0]?.name ?? tabRouteNames[0]) : name,
  ) as RouteName[];
  return names
    .filter((name) => name in routes)
    .flatMap((name) => findMenuRoute(name) ?? [])
    .pop();
}

/** The menu entry of the topmost open screen that belongs to one. */
export function useActiveMenuRoute(): RouteName | undefined {
  return useSyncExternalStore(subscribeToNavigation, findActiveMenuRoute);
}
