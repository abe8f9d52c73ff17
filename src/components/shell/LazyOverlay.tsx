import { useEffect, useEffectEvent, type ReactNode } from 'react';

import { showToast } from '@/components/common/toast';
import { useLazyModule } from '@/hooks/useLazyModule';
import { getErrorMessage } from '@/lib/api/errorMessage';
import type { LazyModule } from '@/lib/async/lazyModule';

interface Props<Module> {
  lazyModule: LazyModule<Module>;
  onClose: () => void;
  children: (loadedModule: Module) => ReactNode;
}

/** Hosts a lazily loaded sheet or dialog. If its code cannot be fetched, it closes with a toast. */
export function LazyOverlay<Module>({ lazyModule, onClose, children }: Props<Module>) {
  const { loadedModule, error } = useLazyModule(lazyModule);
  const closeOverlay = useEffectEvent(onClose);

  useEffect(() => {
    if (!error) return;
    showToast({ message: getErrorMessage(error), tone: 'negative' });
    closeOverlay();
  }, [error]);

  return loadedModule ? children(loadedModule) : null;
}
