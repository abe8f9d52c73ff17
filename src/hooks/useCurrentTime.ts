import { accountSyncApi } from '@/store/accountSync';

import { useIsDemo } from './useAccess';
import { useSync } from './useAccount';

/**
 * The time from which ages count, in epoch milliseconds: the latest sync attempt on the device's
 * clock, or `server_time` if that is later. Attempts continue while offline, so no timer is needed.
 * The demo stays at the time of its recording.
 */
export function useCurrentTime(): number {
  const serverTime = Date.parse(useSync().server_time);
  const { startedTimeStamp = serverTime } = accountSyncApi.endpoints.syncAccount.useQueryState();
  return useIsDemo() ? serverTime : Math.max(serverTime, startedTimeStamp);
}
