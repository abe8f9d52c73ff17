import { useEffect, useState } from 'react';

import { accountSyncApi } from '@/store/accountSync';

import { useIsDemo } from './useAccess';
import { useSync } from './useAccount';
import { useIsOnline } from './useIsOnline';

const TICK_INTERVAL_MS = 30_000;

/**
 * The time from which ages count, in epoch milliseconds. It is the server's while syncs succeed,
 * and the device's while they do not. The demo stays at the time of its recording.
 */
export function useCurrentTime(): number {
  const serverTime = Date.parse(useSync().server_time);
  const { isError } = accountSyncApi.endpoints.syncAccount.useQueryState();
  const isOnline = useIsOnline();
  const isDemo = useIsDemo();
  const isSyncStalled = !isDemo && (!isOnline || isError);
  const [deviceTime, setDeviceTime] = useState(Date.now);

  useEffect(() => {
    if (!isSyncStalled) return;
    const timer = setInterval(() => setDeviceTime(Date.now()), TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isSyncStalled]);

  return isSyncStalled ? Math.max(serverTime, deviceTime) : serverTime;
}
