import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/common/Card';
import { Grid } from '@/components/common/Grid';
import { IntegerField } from '@/components/common/IntegerField';
import { SelectField } from '@/components/common/SelectField';
import { TextLink } from '@/components/common/TextLink';
import { RefreshErrorBanner } from '@/components/shell/RefreshErrorBanner';
import { SupplierFormSheet } from '@/components/suppliers/SupplierFormSheet';
import { useCanEdit } from '@/hooks/useAccess';
import type { ProductForm } from '@/hooks/useProductForm';
import { useListSuppliersQuery } from '@/lib/api/generated';

export function SourcingFields({ control }: Pick<ProductForm, 'control'>) {
  const { t } = useTranslation(['products', 'suppliers']);
  const isDisabled = !useCanEdit();
  const query = useListSuppliersQuery();
  const [isCreating, setIsCreating] = useState(false);
  const { field: supplierField } = useController({ control, name: 'supplier_id' });
  const suppliers = query.data?.items ?? [];
  const supplier = suppliers.find(({ id }) => id === supplierField.value);
  const getDefaultHint = (count?: number) =>
    count === undefined ? undefined : t('form.supplierDefault', { count });

  return (
    <Card
      title={t('sourcing.title')}
      action={
        <TextLink
          label={t('suppliers:form.addTitle')}
          disabled={isDisabled}
          onPress={() => setIsCreating(true)}
        />
      }
    >
      <RefreshErrorBanner query={query} />
      <SelectField
        control={control}
        name="supplier_id"
        label={t('form.supplier')}
        options={[
          { value: null, label: t('form.noSupplier') },
          ...suppliers.map(({ id, name }) => ({ value: id, label: name })),
        ]}
        disabled={isDisabled}
      />
      <Grid minItemWidth={140} maxColumns={2}>
        <IntegerField
          control={control}
          name="production_days"
          label={t('form.productionDays')}
          hint={getDefaultHint(supplier?.default_production_days)}
          disabled={isDisabled}
        />
        <IntegerField
          control={control}
          name="lead_days"
          label={t('form.leadDays')}
          hint={getDefaultHint(supplier?.default_lead_days)}
          disabled={isDisabled}
        />
      </Grid>
      <IntegerField
        control={control}
        name="case_size"
        label={t('form.caseSize')}
        hint={t('form.caseSizeHint')}
        disabled={isDisabled}
      />
      <SupplierFormSheet
        isOpen={isCreating}
        onClose={() => setIsCreating(false)}
        onCreated={supplierField.onChange}
      />
    </Card>
  );
}
