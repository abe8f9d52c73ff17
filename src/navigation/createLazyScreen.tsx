import { lazy, Suspense, useState, type ComponentType, type ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';

import { SkeletonList } from '@/components/common/SkeletonList';
import { RecoveryState } from '@/components/shell/RecoveryState';

import type { RouteDefinition } from './routeDefinition';

/**
 * A screen that `load` imports on first use, with its own error boundary. `renderFrame` puts the
 * screen's header around the loading and recovery states.
 */
export function createLazyScreen(
  load: RouteDefinition['load'],
  renderFrame: (state: ReactNode) => ReactNode,
): ComponentType {
  let LatestContent = lazy(load);

  /** React.lazy caches a failed import, so a retry needs a new lazy component. */
  function reloadContent() {
    LatestContent = lazy(load);
    return LatestContent;
  }

  return function LazyScreen() {
    const [Content, setContent] = useState(() => LatestContent);

    return (
      <ErrorBoundary
        onReset={() => setContent(reloadContent())}
        fallbackRender={({ resetErrorBoundary }) =>
          renderFrame(<RecoveryState onRetry={resetErrorBoundary} />)
        }
      >
        <Suspense fallback={renderFrame(<SkeletonList />)}>
          <Content />
        </Suspense>
      </ErrorBoundary>
    );
  };
}
