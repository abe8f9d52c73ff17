import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod/v3';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { Grid } from '@/components/common/Grid';
import { IntegerField } from '@/components/common/IntegerField';
import { Sheet, type SheetControlProps } from '@/components/common/Sheet';
import { TextField } from '@/components/common/TextField';
import { ErrorBanner } from '@/components/shell/ErrorBanner';
import { useZodForm } from '@/hooks/useZodForm';
import { getErrorCode } from '@/lib/api/apiError';
import { getErrorMessage } from '@/lib/api/errorMessage';
import {
  type SupplierDetail,
  useCreateSupplierMutation,
  useUpdateSupplierMutation,
} from '@/lib/api/generated';
import { pickDirtyValues } from '@/lib/forms/dirtyValues';
import { createIntegerSchema, createTextSchema } from '@/lib/forms/schemas';
import { MAX_DAY_COUNT } from '@/lib/products/productForm';

const NAME_ERROR_CODE = 'supplier_name_in_use';

const schema = z.object({
  name: createTextSchema({ maxLength: 120 }),
  default_production_days: createIntegerSchema({ max: MAX_DAY_COUNT }),
  default_lead_days: createIntegerSchema({ max: MAX_DAY_COUNT }),
});

type Props = SheetControlProps & {
  /** The supplier to edit. Without one, the sheet creates a supplier. */
  supplier?: SupplierDetail;
  onCreated?: (supplierId: string) => void;
};

export function SupplierFormSheet(props: Props) {
  return props.isOpen ? <SupplierForm {...props} /> : null;
}

function SupplierForm({ supplier, onClose, onCreated }: Props) {
  const { t } = useTranslation(['suppliers', 'products', 'common']);
  const [newId] = useState(randomUUID);
  const [createSupplier, creation] = useCreateSupplierMutation();
  const [updateSupplier, update] = useUpdateSupplierMutation();
  const { error, isLoading } = supplier ? update : creation;
  const { control, handleSubmit, setError, formState } = useZodForm(schema, {
    name: supplier?.name ?? '',
    default_production_days: String(supplier?.default_production_days ?? ''),
    default_lead_days: String(supplier?.default_lead_days ?? ''),
  });
  const { dirtyFields, isDirty } = formState;

  const submitForm = handleSubmit(async (values) => {
    const result = await (supplier
      ? updateSupplier({
          supplierId: supplier.id,
          supplierUpdate: pickDirtyValues(values, dirtyFields),
        })
      : createSupplier({ supplierCreation: { id: newId, ...values } }));
    if (!result.error) {
      onClose();
      if (!supplier) onCreated?.(newId);
    } else if (getErrorCode(result.error) === NAME_ERROR_CODE) {
      setError('name', { message: getErrorMessage(result.error) });
    }
  });

  return (
    <Sheet
      isOpen
      onClose={onClose}
      title={t(supplier ? 'form.editTitle' : 'form.addTitle')}
      hasUnsavedChanges={isDirty}
      footer={
        <>
          <ErrorBanner error={getErrorCode(error) === NAME_ERROR_CODE ? undefined : error} />
          <Button label={t('form.save')} isLoading={isLoading} onPress={submitForm} />
        </>
      }
    >
      <TextField control={control} name="name" label={t('form.name')} autoCapitalize="words" />
      <Grid minItemWidth={140} maxColumns={2}>
        <IntegerField
          control={control}
          name="default_production_days"
          label={t('products:form.productionDays')}
        />
        <IntegerField
          control={control}
          name="default_lead_days"
          label={t('products:form.leadDays')}
          onSubmitEditing={() => void submitForm()}
        />
      </Grid>
      <AppText variant="caption" color="secondary">
        {t('form.daysHint')}
      </AppText>
    </Sheet>
  );
}
