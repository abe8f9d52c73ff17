import { useEffect } from 'react';

import { listLazyModules } from '@/lib/async/lazyModule';
import { useServices } from '@/services/ServicesContext';

import { useIsOnline } from './useIsOnline';

/** Leaves the network to the first screen's own code and data. */
const START_DELAY_MS = 3_000;

function waitUntilIdle(): Promise<unknown> {
  // Safari has no requestIdleCallback.
  return new Promise((resolve) => (globalThis.requestIdleCallback ?? setTimeout)(resolve));
}

/** Loads the remaining screens and dialogs one at a time, so that they also open offline. */
export function useModulePreload(): void {
  const { shouldPreloadModules } = useServices();
  const isOnline = useIsOnline();

  useEffect(() => {
    if (!shouldPreloadModules || !isOnline) return;
    let isCurrent = true;

    async function preloadModules() {
      for (const lazyModule of listLazyModules()) {
        await waitUntilIdle();
        if (!isCurrent) return;
        // The screen that needs the module loads it again, and shows the error.
        await lazyModule.load().catch(() => {});
      }
    }

    const timer = setTimeout(() => void preloadModules(), START_DELAY_MS);
    return () => {
      isCurrent = false;
      clearTimeout(timer);
    };
  }, [shouldPreloadModules, isOnline]);
}
