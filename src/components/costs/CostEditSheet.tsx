import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { Sheet, type SheetControlProps } from '@/components/common/Sheet';
import { SkeletonCard } from '@/components/common/SkeletonCard';
import { showToast } from '@/components/common/toast';
import { ErrorBanner } from '@/components/shell/ErrorBanner';
import { ReadOnlyNotice } from '@/components/shell/ReadOnlyNotice';
import { ScreenState } from '@/components/shell/ScreenState';
import { useCanEdit, useHasAccess } from '@/hooks/useAccess';
import { useProductForm } from '@/hooks/useProductForm';
import {
  type ProductCostDetail,
  type ProductDetail,
  useGetProductQuery,
} from '@/lib/api/generated';

import { ClearCostDialog } from './ClearCostDialog';
import { CostFields } from './CostFields';

const REQUIREMENTS = { tier: 'starter' } as const;

type Props = SheetControlProps & { productId: number; currency: string };

/** Sets, changes or clears one product's cost in `currency`, from any screen. */
export function CostEditSheet(props: Props) {
  return props.isOpen ? <OpenCostEditSheet {...props} /> : null;
}

function OpenCostEditSheet({ productId, currency, onClose }: Props) {
  const { t } = useTranslation('costs');
  const query = useGetProductQuery({ productId }, { skip: !useHasAccess(REQUIREMENTS) });
  const product = query.currentData;
  const cost = product?.costs.find((item) => item.currency === currency);

  if (product && cost) {
    // A cached product can be stale, so the form restarts if the saved cost turns out to differ.
    return <CostForm key={cost.unit_cost} product={product} cost={cost} onClose={onClose} />;
  }
  return (
    <Sheet isOpen onClose={onClose} title={t('sheet.editTitle')}>
      <ScreenState query={query} requires={REQUIREMENTS} skeleton={<SkeletonCard height={180} />} />
    </Sheet>
  );
}

type FormProps = { product: ProductDetail; cost: ProductCostDetail; onClose: () => void };

function CostForm({ product, cost, onClose }: FormProps) {
  const { t } = useTranslation(['costs', 'common']);
  const canEdit = useCanEdit();
  const form = useProductForm(product, () => {
    showToast({ message: t('sheet.saved'), tone: 'positive' });
    onClose();
  });
  const hasCost = cost.unit_cost !== null;

  return (
    <Sheet
      isOpen
      onClose={onClose}
      title={t(hasCost ? 'sheet.editTitle' : 'sheet.addTitle')}
      subtitle={`${product.sku} · ${product.title}`}
      hasUnsavedChanges={form.hasUnsavedChanges}
      footer={
        <>
          <ErrorBanner error={form.error} />
          <Button
            label={t('common:actions.save')}
            disabled={!canEdit || !form.hasUnsavedChanges}
            isLoading={form.isSaving}
            onPress={form.submitForm}
          />
          {hasCost && (
            <Button
              variant="dangerGhost"
              label={t('clear.action')}
              disabled={!canEdit}
              onPress={() => form.clearCost(cost.currency)}
            />
          )}
        </>
      }
    >
      <ReadOnlyNotice />
      <CostFields form={form} cost={cost} showsCurrency={product.costs.length > 1} />
      <ClearCostDialog {...form.clearDialogProps} />
    </Sheet>
  );
}
