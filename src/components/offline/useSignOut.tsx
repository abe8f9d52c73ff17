import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '@/components/common/ConfirmDialog';
import { selectUnsentEditCount } from '@/store/editQueue/selectors';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { signOut } from '@/store/sessionThunks';

/** Signs out at once, or after `signOutDialog` is confirmed if that would discard unsent edits. */
export function useSignOut() {
  const { t } = useTranslation('offline', { keyPrefix: 'signOut' });
  const dispatch = useAppDispatch();
  const count = useAppSelector(selectUnsentEditCount);
  const [isConfirming, setIsConfirming] = useState(false);
  const endSession = () => void dispatch(signOut());

  return {
    requestSignOut: count > 0 ? () => setIsConfirming(true) : endSession,
    signOutDialog: (
      <ConfirmDialog
        isOpen={isConfirming}
        isDestructive
        title={t('title')}
        message={t('warning', { count })}
        confirmLabel={t('confirm')}
        onConfirm={endSession}
        onCancel={() => setIsConfirming(false)}
      />
    ),
  };
}
