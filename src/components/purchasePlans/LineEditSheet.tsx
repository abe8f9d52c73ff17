import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { ConfirmDialog } from '@/components/common/ConfirmDialog';
import { Fill } from '@/components/common/Fill';
import { Grid } from '@/components/common/Grid';
import { IntegerField } from '@/components/common/IntegerField';
import { MoneyField } from '@/components/common/MoneyField';
import { QuantityStepper } from '@/components/common/QuantityStepper';
import { Row } from '@/components/common/Row';
import { Sheet } from '@/components/common/Sheet';
import { ErrorBanner } from '@/components/shell/ErrorBanner';
import { useZodForm } from '@/hooks/useZodForm';
import {
  type PlanDetail,
  type PlanLine,
  useDeletePlanLineMutation,
  useUpdatePlanLineMutation,
} from '@/lib/api/generated';
import { pickDirtyValues } from '@/lib/forms/dirtyValues';
import { formatCount, formatPool } from '@/lib/inventory/format';
import { formatMoneyInput } from '@/lib/money/format';
import { formatCases } from '@/lib/purchasePlans/format';
import { createLineSchema, previewQuantity } from '@/lib/purchasePlans/lineForm';

type Props = { plan: PlanDetail; line: PlanLine; onClose: () => void };

export function LineEditSheet({ plan, line, onClose }: Props) {
  const { t } = useTranslation('purchasePlans', { keyPrefix: 'line' });
  const [updateLine, update] = useUpdatePlanLineMutation();
  const [deleteLine, deletion] = useDeletePlanLineMutation();
  const [isConfirming, setIsConfirming] = useState(false);
  const { control, handleSubmit, setValue, formState } = useZodForm(
    createLineSchema(plan.currency),
    {
      quantity: String(line.quantity),
      case_size: String(line.case_size ?? ''),
      unit_cost: formatMoneyInput(line.unit_cost, plan.currency),
    },
  );
  const { dirtyFields, isDirty } = formState;
  const texts = useWatch({ control });
  const { quantity, caseSize, isRounded } = previewQuantity(texts.quantity, texts.case_size);
  const cases = formatCases({ quantity, case_size: caseSize });
  const lineKey = { planId: plan.id, productId: line.product_id, pool: line.pool };

  const submitForm = handleSubmit(async (values) => {
    const result = await updateLine({
      ...lineKey,
      planLineUpdate: pickDirtyValues(values, dirtyFields),
    });
    if (!result.error) onClose();
  });
  const removeLine = async () => {
    const result = await deleteLine(lineKey);
    if (result.error) setIsConfirming(false);
    else onClose();
  };

  return (
    <Sheet
      isOpen
      onClose={onClose}
      title={line.title}
      subtitle={`${formatPool(line)} · ${line.sku}`}
      hasUnsavedChanges={isDirty}
      footer={
        <>
          <ErrorBanner error={update.error ?? deletion.error} />
          <Button label={t('save')} isLoading={update.isLoading} onPress={submitForm} />
          <Button variant="dangerGhost" label={t('remove')} onPress={() => setIsConfirming(true)} />
        </>
      }
    >
      <Row>
        <Fill>
          <AppText variant="label" color="secondary">
            {cases && isRounded
              ? t('roundedUp', { cases })
              : (cases ?? formatCount('units', quantity))}
          </AppText>
        </Fill>
        <QuantityStepper
          label={t('stepper')}
          value={quantity}
          step={caseSize}
          min={caseSize}
          onChange={(value) =>
            setValue('quantity', String(value), { shouldDirty: true, shouldValidate: true })
          }
        />
      </Row>
      <Grid minItemWidth={140} maxColumns={2}>
        <IntegerField control={control} name="quantity" label={t('quantity')} />
        <IntegerField
          control={control}
          name="case_size"
          label={t('caseSize')}
          hint={t('caseSizeHint')}
        />
      </Grid>
      <MoneyField
        control={control}
        name="unit_cost"
        label={t('unitCost')}
        currency={plan.currency}
      />
      <ConfirmDialog
        isOpen={isConfirming}
        isDestructive
        title={t('removeTitle', { sku: line.sku })}
        message={t('removeMessage')}
        confirmLabel={t('confirmRemoval')}
        isLoading={deletion.isLoading}
        onConfirm={() => void removeLine()}
        onCancel={() => setIsConfirming(false)}
      />
    </Sheet>
  );
}
