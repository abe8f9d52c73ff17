import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '@/components/common/ConfirmDialog';

type Props = { unsentEditCount: number; onConfirm: () => void; onCancel: () => void };

export default function SignOutDialog({ unsentEditCount, ...handlers }: Props) {
  const { t } = useTranslation('offline', { keyPrefix: 'signOut' });
  return (
    <ConfirmDialog
      isOpen
      isDestructive
      title={t('title')}
      message={t('warning', { count: unsentEditCount })}
      confirmLabel={t('confirm')}
      {...handlers}
    />
  );
}
