import type { ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';

import { SkeletonList } from '@/components/common/SkeletonList';
import { useLazyModule } from '@/hooks/useLazyModule';
import type { LazyModule } from '@/lib/async/lazyModule';

import { ErrorState } from './ErrorState';
import { RecoveryState } from './RecoveryState';

interface Props<Module> {
  lazyModule: LazyModule<Module>;
  /** Surrounds the loading, error and recovery states, as with a screen's header. */
  renderFrame?: (state: ReactNode) => ReactNode;
  children: (loadedModule: Module) => ReactNode;
}

/** Renders `children` once `lazyModule` has loaded, inside an error boundary. */
export function LazyContent<Module>({
  lazyModule,
  renderFrame = (state) => state,
  children,
}: Props<Module>) {
  const { loadedModule, error, retry } = useLazyModule(lazyModule);

  if (error) return renderFrame(<ErrorState error={error} onRetry={retry} />);
  if (!loadedModule) return renderFrame(<SkeletonList />);
  return (
    <ErrorBoundary
      fallbackRender={({ resetErrorBoundary }) =>
        renderFrame(<RecoveryState onRetry={resetErrorBoundary} />)
      }
    >
      {children(loadedModule)}
    </ErrorBoundary>
  );
}
