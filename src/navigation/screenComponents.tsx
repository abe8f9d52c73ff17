import { lazy, Suspense, useState, type ComponentType } from 'react';
import { ErrorBoundary } from 'react-error-boundary';

import { Screen } from '@/components/common/Screen';
import { SkeletonList } from '@/components/common/SkeletonList';
import { RecoveryState } from '@/components/shell/RecoveryState';
import { RefusalState } from '@/components/shell/RefusalState';
import { useAccessRefusal } from '@/hooks/useAccess';

import type { RouteDefinition } from './routeDefinition';
import { routeNames, routes, type RouteName } from './routes';

function getHeaderProps({ getTitle, tabIndex, menu }: RouteDefinition) {
  const stackLevel = menu ? 'section' : 'detail';
  return { title: getTitle(), level: tabIndex === undefined ? stackLevel : 'tab' } as const;
}

/** Wraps a route's screen in its access guard, lazy loading and error boundary. */
function createScreenComponent(route: RouteDefinition): ComponentType {
  let LatestContent = lazy(route.load);

  /** React.lazy caches a failed import, so a retry needs a new lazy component. */
  function reloadContent() {
    LatestContent = lazy(route.load);
    return LatestContent;
  }

  return function GuardedScreen() {
    const [Content, setContent] = useState(() => LatestContent);
    const refusal = useAccessRefusal(route.requires);
    const headerProps = getHeaderProps(route);

    if (refusal) {
      return (
        <Screen {...headerProps}>
          <RefusalState refusal={refusal} />
        </Screen>
      );
    }
    return (
      <ErrorBoundary
        onReset={() => setContent(reloadContent())}
        fallbackRender={({ resetErrorBoundary }) => (
          <Screen {...headerProps}>
            <RecoveryState onRetry={resetErrorBoundary} />
          </Screen>
        )}
      >
        <Suspense
          fallback={
            <Screen {...headerProps}>
              <SkeletonList />
            </Screen>
          }
        >
          <Content />
        </Suspense>
      </ErrorBoundary>
    );
  };
}

export const screenComponents = Object.fromEntries(
  routeNames.map((name) => [name, createScreenComponent(routes[name])]),
) as Record<RouteName, ComponentType>;
