import type { ComponentType, ReactNode } from 'react';

import { Screen } from '@/components/common/Screen';
import { RefusalState } from '@/components/shell/RefusalState';
import { useAccessRefusal } from '@/hooks/useAccess';

import { createLazyScreen } from './createLazyScreen';
import type { RouteDefinition } from './routeDefinition';
import { routeNames, routes, type RouteName } from './routes';

function getHeaderLevel({ tabIndex, menu }: RouteDefinition) {
  if (tabIndex !== undefined) return 'tab';
  return menu ? 'section' : 'detail';
}

/** A route's screen, which mounts only while the account meets the route's requirements. */
function createGuardedScreen(route: RouteDefinition): ComponentType {
  const renderFrame = (state: ReactNode, isCentered = false) => (
    <Screen title={route.getTitle()} level={getHeaderLevel(route)} isCentered={isCentered}>
      {state}
    </Screen>
  );
  const LazyScreen = createLazyScreen(route.load, renderFrame);

  return function GuardedScreen() {
    const refusal = useAccessRefusal(route.requires);
    return refusal ? (
      renderFrame(<RefusalState refusal={refusal} />, refusal.reason !== 'tier')
    ) : (
      <LazyScreen />
    );
  };
}

export const screenComponents = Object.fromEntries(
  routeNames.map((name) => [name, createGuardedScreen(routes[name])]),
) as Record<RouteName, ComponentType>;
