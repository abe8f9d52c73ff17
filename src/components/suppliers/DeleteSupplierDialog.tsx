import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/common/Banner';
import { ConfirmDialog } from '@/components/common/ConfirmDialog';
import type { SheetControlProps } from '@/components/common/Sheet';
import { showToast } from '@/components/common/toast';
import { ErrorBanner } from '@/components/shell/ErrorBanner';
import { type SupplierDetail, useDeleteSupplierMutation } from '@/lib/api/generated';
import { goBack } from '@/navigation/navigate';

type Props = SheetControlProps & { supplier: SupplierDetail };

export function DeleteSupplierDialog({ supplier, isOpen, onClose }: Props) {
  const { t } = useTranslation('suppliers');
  const [deleteSupplier, { error, isLoading }] = useDeleteSupplierMutation();
  const { name, product_count: productCount, open_plan_count: planCount } = supplier;
  const inheritingCount = supplier.inheriting_product_count;
  const consequences = [
    productCount > 0 && t('delete.products', { count: productCount }),
    planCount > 0 && t('delete.plans', { count: planCount }),
  ].filter(Boolean);

  const confirmDeletion = async () => {
    if ((await deleteSupplier({ supplierId: supplier.id })).error) return;
    onClose();
    goBack();
    showToast({ message: t('delete.done', { name }) });
  };

  return (
    <ConfirmDialog
      isOpen={isOpen}
      isDestructive
      isLoading={isLoading}
      title={t('delete.title', { name })}
      message={consequences.join(' ') || t('delete.unused')}
      confirmLabel={t('delete.confirm')}
      onConfirm={() => void confirmDeletion()}
      onCancel={onClose}
    >
      {inheritingCount > 0 && (
        <Banner message={t('delete.leadTimes', { count: inheritingCount })} />
      )}
      <ErrorBanner error={error} />
    </ConfirmDialog>
  );
}
