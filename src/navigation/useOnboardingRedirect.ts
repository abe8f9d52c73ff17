import { useEffect } from 'react';

import { useAccessRefusal, useCanEdit } from '@/hooks/useAccess';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { onboardingOpened, selectSession } from '@/store/sessionSlice';

import { navigate } from './navigate';

/** Opens Connect Store once, when an owner without a store signs in. */
export function useOnboardingRedirect(): void {
  const dispatch = useAppDispatch();
  const { hasJustSignedIn } = useAppSelector(selectSession);
  const hasNoStore = useAccessRefusal({ store: 'any' }) !== null;
  const canConnectStore = useCanEdit('owner');

  useEffect(() => {
    if (!hasJustSignedIn) return;
    dispatch(onboardingOpened());
    if (hasNoStore && canConnectStore) navigate('ConnectStore');
  }, [hasJustSignedIn, hasNoStore, canConnectStore, dispatch]);
}
