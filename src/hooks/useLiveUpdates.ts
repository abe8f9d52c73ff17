import { useEffect, useState } from 'react';

import { createThrottledTask } from '@/lib/async/throttledTask';
import { useServices } from '@/services/ServicesContext';
import { refetchServerData, refreshAccount, selectSync } from '@/store/accountSync';
import { selectIsDeviceOnline } from '@/store/connectivitySlice';
import { useAppSelector, useAppStore } from '@/store/hooks';
import { selectSession } from '@/store/sessionSlice';

import { useIsInForeground } from './useIsInForeground';

/** A backfill changes the version every second; this is the pause between two refetches. */
const REFETCH_INTERVAL_MS = 4_000;

/** Refetches whenever the server announces a change. Returns whether it is connected. */
export function useLiveUpdates(): boolean {
  const { liveUpdates } = useServices();
  const store = useAppStore();
  const { token, organizationId } = useAppSelector(selectSession);
  const isDeviceOnline = useAppSelector(selectIsDeviceOnline);
  const isInForeground = useIsInForeground();
  const [isConnected, setIsConnected] = useState(false);

  useEffect(() => {
    if (!token || !organizationId || !isDeviceOnline || !isInForeground) return;
    const refetch = createThrottledTask(
      () => store.dispatch(refetchServerData()),
      REFETCH_INTERVAL_MS,
    );
    let announcedVersion: number | undefined;
    const unsubscribe = liveUpdates.subscribe({
      token,
      organizationId,
      onVersion: (version) => {
        setIsConnected(true);
        const knownVersion = announcedVersion ?? selectSync(store.getState())?.version;
        announcedVersion = version;
        if (knownVersion !== undefined && version !== knownVersion) refetch.request();
      },
      onDisconnect: (isAccessDenied) => {
        setIsConnected(false);
        // The sync's error then ends the session or leaves the organization.
        if (isAccessDenied) void store.dispatch(refreshAccount());
      },
    });
    return () => {
      unsubscribe();
      refetch.cancel();
      setIsConnected(false);
    };
  }, [liveUpdates, store, token, organizationId, isDeviceOnline, isInForeground]);

  return isConnected;
}
