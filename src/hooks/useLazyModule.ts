import { useEffect, useState } from 'react';

import type { ApiError } from '@/lib/api/apiError';
import type { LazyModule } from '@/lib/async/lazyModule';

import { useIsOnline } from './useIsOnline';

const OFFLINE_ERROR: ApiError = { status: null, code: 'network_error' };

/** Loads `lazyModule`. A failed load is repeated by `retry`, and when the connection returns. */
export function useLazyModule<Module>(lazyModule: LazyModule<Module>) {
  const isOnline = useIsOnline();
  const [loadedModule, setLoadedModule] = useState(lazyModule.getModule);
  const [error, setError] = useState<unknown>();
  const [retryCount, setRetryCount] = useState(0);

  useEffect(() => {
    if (loadedModule) return;
    let isCurrent = true;
    lazyModule.load().then(
      (result) => isCurrent && setLoadedModule(result),
      (loadError) => isCurrent && setError(isOnline ? loadError : OFFLINE_ERROR),
    );
    return () => {
      isCurrent = false;
    };
  }, [lazyModule, loadedModule, isOnline, retryCount]);

  function retry() {
    setError(undefined);
    setRetryCount(retryCount + 1);
  }

  return { loadedModule, error: loadedModule ? undefined : error, retry };
}
