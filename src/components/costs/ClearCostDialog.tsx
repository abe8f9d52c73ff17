import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '@/components/common/ConfirmDialog';
import type { ProductForm } from '@/hooks/useProductForm';

export function ClearCostDialog(props: ProductForm['clearDialogProps']) {
  const { t } = useTranslation('costs');
  return (
    <ConfirmDialog
      {...props}
      isDestructive
      title={t('clear.title')}
      message={t('clear.message')}
      confirmLabel={t('clear.confirm')}
    />
  );
}
