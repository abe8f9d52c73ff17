import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Screen } from '@/components/common/Screen';
import { SkeletonCard } from '@/components/common/SkeletonCard';
import { SwitchRow } from '@/components/common/SwitchRow';
import { showToast } from '@/components/common/toast';
import { UnsavedChangesGuard } from '@/components/common/UnsavedChangesGuard';
import { ClearCostDialog } from '@/components/costs/ClearCostDialog';
import { CostFields } from '@/components/costs/CostFields';
import { SourcingFields } from '@/components/products/SourcingFields';
import { ErrorBanner } from '@/components/shell/ErrorBanner';
import { ReadOnlyNotice } from '@/components/shell/ReadOnlyNotice';
import { ScreenState } from '@/components/shell/ScreenState';
import { useCanEdit } from '@/hooks/useAccess';
import { useProductForm } from '@/hooks/useProductForm';
import { type ProductDetail, useGetProductQuery } from '@/lib/api/generated';
import { goBack } from '@/navigation/navigate';
import { useRouteParams } from '@/navigation/useRouteParams';

export default function ProductEditScreen() {
  const { t } = useTranslation('products');
  const query = useGetProductQuery({ productId: useRouteParams('ProductEdit').productId });
  const product = query.currentData;

  if (product) return <ProductEditForm key={product.id} product={product} />;
  return (
    <Screen title={t('form.title')} isNarrow>
      <ScreenState query={query} skeleton={<SkeletonCard height={360} />} />
    </Screen>
  );
}

function ProductEditForm({ product }: { product: ProductDetail }) {
  const { t } = useTranslation(['products', 'common']);
  const canEdit = useCanEdit();
  const form = useProductForm(product, () => {
    showToast({ message: t('form.saved'), tone: 'positive' });
    goBack();
  });
  const { field: discontinued } = useController({ control: form.control, name: 'is_discontinued' });

  return (
    <Screen
      title={t('form.title')}
      subtitle={`${product.sku} · ${product.title}`}
      isNarrow
      footer={
        <>
          <ErrorBanner error={form.error} />
          <Button
            label={t('common:actions.save')}
            disabled={!canEdit}
            isLoading={form.isSaving}
            onPress={form.submitForm}
          />
        </>
      }
    >
      <ReadOnlyNotice />
      <Card>
        {product.costs.map((cost) => (
          <CostFields
            key={cost.currency}
            form={form}
            cost={cost}
            showsCurrency={product.costs.length > 1}
          />
        ))}
      </Card>
      <SourcingFields control={form.control} />
      <Card>
        <SwitchRow
          title={t('form.discontinued')}
          subtitle={t('form.discontinuedHint')}
          value={discontinued.value}
          onChange={discontinued.onChange}
          disabled={!canEdit}
        />
      </Card>
      <ClearCostDialog {...form.clearDialogProps} />
      <UnsavedChangesGuard isDirty={form.hasUnsavedChanges} />
    </Screen>
  );
}
