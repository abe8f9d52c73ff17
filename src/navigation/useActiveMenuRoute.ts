import { useSyncExternalStore } from 'react';

import { navigationRef } from './navigate';
import { tabRouteNames } from './routeLists';
import { routes, type RouteName } from './routes';

function subscribeToNavigation(onChange: () => void): () => void {
  return navigationRef.addListener('state', onChange);
}

function findActiveMenuRoute(): RouteName | undefined {
  const stack = navigationRef.isReady() ? (navigationRef.getRootState()?.routes ?? []) : [];
  const names = stack.map(({ name, state }) =>
    name === 'Tabs' ? (state?.routes[state.index ?? 0]?.name ?? tabRouteNames[0]) : name,
  ) as RouteName[];
  return names.filter((name) => name in routes && routes[name].menu).pop();
}

/** The topmost open screen that has a menu entry. */
export function useActiveMenuRoute(): RouteName | undefined {
  return useSyncExternalStore(subscribeToNavigation, findActiveMenuRoute);
}
