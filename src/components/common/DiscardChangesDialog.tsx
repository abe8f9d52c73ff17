import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from './ConfirmDialog';

type Props = { isOpen: boolean; onConfirm: () => void; onCancel: () => void };

export function DiscardChangesDialog(props: Props) {
  const { t } = useTranslation('common');
  return (
    <ConfirmDialog
      {...props}
      isDestructive
      title={t('unsaved.title')}
      message={t('unsaved.message')}
      confirmLabel={t('unsaved.discard')}
      cancelLabel={t('unsaved.keepEditing')}
    />
  );
}
