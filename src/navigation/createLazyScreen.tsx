import type { ComponentType, ReactNode } from 'react';

import { LazyContent } from '@/components/shell/LazyContent';
import { createLazyModule } from '@/lib/async/lazyModule';

import type { RouteDefinition } from './routeDefinition';

/** A screen that `load` imports on first use. `renderFrame` adds its header to the other states. */
export function createLazyScreen(
  load: RouteDefinition['load'],
  renderFrame: (state: ReactNode) => ReactNode,
): ComponentType {
  const screenModule = createLazyModule(load);

  return function LazyScreen() {
    return (
      <LazyContent lazyModule={screenModule} renderFrame={renderFrame}>
        {({ default: Content }) => <Content />}
      </LazyContent>
    );
  };
}
