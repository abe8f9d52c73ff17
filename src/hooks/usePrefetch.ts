import { useEffect, useRef } from 'react';

import { createThrottledTask, type ThrottledTask } from '@/lib/async/throttledTask';
import { selectSync } from '@/store/accountSync';
import { useAppSelector, useAppStore } from '@/store/hooks';
import { prefetchFirstPages } from '@/store/prefetch';

import { useIsDemo } from './useAccess';
import { useAccount } from './useAccount';
import { useIsOnline } from './useIsOnline';
import { useMarketplaceScope } from './useMarketplaceScope';

const PREFETCH_INTERVAL_MS = 60_000;

/** Keeps the tabs' first pages on the device, for use without a connection. */
export function usePrefetch(): void {
  const store = useAppStore();
  const { marketplaceId } = useMarketplaceScope();
  const { tier } = useAccount();
  const version = useAppSelector((state) => selectSync(state)?.version);
  const isDemo = useIsDemo();
  const isEnabled = useIsOnline() && !isDemo;
  const task = useRef<ThrottledTask>(null);

  useEffect(() => {
    if (!isEnabled) return;
    const prefetch = createThrottledTask(
      () => store.dispatch(prefetchFirstPages(marketplaceId)),
      PREFETCH_INTERVAL_MS,
    );
    task.current = prefetch;
    return () => prefetch.cancel();
  }, [store, isEnabled, marketplaceId, tier]);

  useEffect(() => task.current?.request(), [isEnabled, marketplaceId, tier, version]);
}
