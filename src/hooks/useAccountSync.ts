import { useEffect } from 'react';
import { AppState } from 'react-native';

import { accountSyncApi, refreshAccount } from '@/store/accountSync';
import { useAppDispatch } from '@/store/hooks';

import { useIsOnline } from './useIsOnline';
import { useLiveUpdates } from './useLiveUpdates';

const POLLING_INTERVAL_MS = 60_000;
const FAST_POLLING_INTERVAL_MS = 5_000;

/** Loads the account, and keeps it current while the app is in the foreground. */
export function useAccountSync() {
  const dispatch = useAppDispatch();
  const query = accountSyncApi.useSyncAccountQuery();
  const isLive = useLiveUpdates();
  const isOnline = useIsOnline();
  const isImporting = query.currentData?.stores.some(
    (store) => store.status === 'active' && store.backfill_percent !== null,
  );
  const isRetrying = query.currentData !== undefined && (query.error !== undefined || !isOnline);
  const intervalMs =
    (isImporting && !isLive) || isRetrying ? FAST_POLLING_INTERVAL_MS : POLLING_INTERVAL_MS;

  useEffect(() => {
    function refreshInForeground() {
      if (AppState.currentState !== 'background') void dispatch(refreshAccount());
    }
    const timer = setInterval(refreshInForeground, intervalMs);
    const subscription = AppState.addEventListener('change', refreshInForeground);
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, [dispatch, intervalMs]);

  return query;
}
