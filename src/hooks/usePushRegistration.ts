import { useEffect } from 'react';

import { useServices } from '@/services/ServicesContext';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { pushPermissionChanged, selectPushPermission } from '@/store/pushSlice';
import { selectSession } from '@/store/sessionSlice';
import { sendDirectRequest } from '@/store/sessionThunks';

import { useIsInForeground } from './useIsInForeground';
import { useIsOnline } from './useIsOnline';

/**
 * Reads the permission and registers the device on each return to the foreground, because the
 * system can change either the permission or the token while the app is in the background.
 */
export function usePushRegistration(): void {
  const { push } = useServices();
  const dispatch = useAppDispatch();
  const { token: sessionToken } = useAppSelector(selectSession);
  const permission = useAppSelector(selectPushPermission);
  const isInForeground = useIsInForeground();
  const isOnline = useIsOnline();

  useEffect(() => {
    if (!isInForeground) return;
    void push.getPermission().then((result) => dispatch(pushPermissionChanged(result)));
  }, [push, dispatch, isInForeground]);

  useEffect(() => {
    if (!sessionToken || permission !== 'granted' || !isInForeground || !isOnline) return;
    let isCurrent = true;
    void push.getToken().then((body) => {
      if (!body || !isCurrent) return;
      // The generated mutation would refetch every query, though no data changes.
      void dispatch(sendDirectRequest({ url: '/notifications/device', method: 'PUT', body }));
    });
    return () => {
      isCurrent = false;
    };
  }, [push, dispatch, sessionToken, permission, isInForeground, isOnline]);
}
