import { useEffect } from 'react';

import { useAccessRefusal, useCanEdit } from '@/hooks/useAccess';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { onboardingOpened, selectSession } from '@/store/sessionSlice';

import { navigate, navigationRef } from './navigate';

/** Opens Connect Store once, when an owner without a store signs in. */
export function useOnboardingRedirect(): void {
  const dispatch = useAppDispatch();
  const { hasJustSignedIn } = useAppSelector(selectSession);
  const hasNoStore = useAccessRefusal({ store: 'any' }) !== null;
  const canConnectStore = useCanEdit('owner');

  useEffect(() => {
    if (!hasJustSignedIn) return;
    dispatch(onboardingOpened());
    // Navigating again would erase the parameters of a link from Amazon.
    const isAlreadyOpen = navigationRef.getCurrentRoute()?.name === 'ConnectStore';
    if (hasNoStore && canConnectStore && !isAlreadyOpen) navigate('ConnectStore');
  }, [hasJustSignedIn, hasNoStore, canConnectStore, dispatch]);
}
