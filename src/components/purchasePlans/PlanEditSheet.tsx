import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod/v3';

import { Button } from '@/components/common/Button';
import { DateField } from '@/components/common/DateField';
import { SelectField } from '@/components/common/SelectField';
import { Sheet } from '@/components/common/Sheet';
import { ErrorBanner } from '@/components/shell/ErrorBanner';
import { useZodForm } from '@/hooks/useZodForm';
import { getErrorCode } from '@/lib/api/apiError';
import { getErrorMessage } from '@/lib/api/errorMessage';
import {
  type PlanDetail,
  useListSuppliersQuery,
  useUpdatePurchasePlanMutation,
} from '@/lib/api/generated';

const schema = z.object({ supplierId: z.string(), arrivalDate: z.string() });

const FIELDS_BY_ERROR_CODE: Partial<Record<string, keyof z.infer<typeof schema>>> = {
  unknown_supplier: 'supplierId',
  date_before_order: 'arrivalDate',
};

export function PlanEditSheet({ plan, onClose }: { plan: PlanDetail; onClose: () => void }) {
  const { t } = useTranslation('purchasePlans');
  const suppliers = useListSuppliersQuery().data?.items ?? [];
  const [updatePlan, { isLoading }] = useUpdatePurchasePlanMutation();
  const [formError, setFormError] = useState<unknown>();
  const { control, handleSubmit, setError, formState } = useZodForm(schema, {
    supplierId: plan.supplier_id ?? '',
    arrivalDate: plan.expected_arrival_date ?? '',
  });
  const { dirtyFields, isDirty } = formState;

  const submitForm = handleSubmit(async ({ supplierId, arrivalDate }) => {
    const planUpdate = {
      ...(dirtyFields.supplierId && { supplier_id: supplierId || null }),
      ...(dirtyFields.arrivalDate && { expected_arrival_date: arrivalDate || null }),
    };
    const { error } = await updatePlan({ planId: plan.id, planUpdate });
    if (!error) return onClose();
    const field = FIELDS_BY_ERROR_CODE[getErrorCode(error) ?? ''];
    if (field) setError(field, { message: getErrorMessage(error) });
    setFormError(field ? undefined : error);
  });

  return (
    <Sheet
      isOpen
      onClose={onClose}
      title={t('edit.title')}
      hasUnsavedChanges={isDirty}
      footer={
        <>
          <ErrorBanner error={formError} />
          <Button label={t('line.save')} isLoading={isLoading} onPress={submitForm} />
        </>
      }
    >
      <SelectField
        control={control}
        name="supplierId"
        label={t('columns.supplier')}
        options={[
          { value: '', label: t('noSupplier') },
          ...suppliers.map(({ id, name }) => ({ value: id, label: name })),
        ]}
      />
      <DateField
        control={control}
        name="arrivalDate"
        label={t('detail.arrival')}
        minDate={plan.ordered_on ?? plan.today}
      />
    </Sheet>
  );
}
