import { useState } from 'react';

import { LazyOverlay } from '@/components/shell/LazyOverlay';
import { createLazyModule } from '@/lib/async/lazyModule';
import { selectUnsentEditCount } from '@/store/editQueue/selectors';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { signOut } from '@/store/sessionThunks';

const dialogModule = createLazyModule(() => import('./SignOutDialog'));

/** Signs out at once, or after `signOutDialog` is confirmed if that would discard unsent edits. */
export function useSignOut() {
  const dispatch = useAppDispatch();
  const count = useAppSelector(selectUnsentEditCount);
  const [isConfirming, setIsConfirming] = useState(false);
  const endSession = () => void dispatch(signOut());
  const closeDialog = () => setIsConfirming(false);

  return {
    requestSignOut: count > 0 ? () => setIsConfirming(true) : endSession,
    signOutDialog: isConfirming && (
      <LazyOverlay lazyModule={dialogModule} onClose={closeDialog}>
        {({ default: SignOutDialog }) => (
          <SignOutDialog unsentEditCount={count} onConfirm={endSession} onCancel={closeDialog} />
        )}
      </LazyOverlay>
    ),
  };
}
