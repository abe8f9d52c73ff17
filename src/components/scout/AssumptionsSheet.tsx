import { Sheet } from '@/components/common/Sheet';
import { useTranslation } from 'react-i18next';
import { z } from 'zod/v3';

import { Button } from '@/components/common/Button';
import { IntegerField } from '@/components/common/IntegerField';
import { TextField } from '@/components/common/TextField';
import { ErrorBanner } from '@/components/shell/ErrorBanner';
import { useZodForm } from '@/hooks/useZodForm';
import { type ScoutAssumptions, useSaveScoutAssumptionsMutation } from '@/lib/api/generated';
import { createIntegerSchema } from '@/lib/forms/schemas';

const MAX_TARGET_RETURN_PERCENT = 1000;
const OPTIONAL_PERCENT_PATTERN = /^(\d{1,2}([.,]\d{1,2})?)?$/;

function parseBasisPoints(text: string): number | null {
  return text === '' ? null : Math.round(Number(text.replace(',', '.')) * 100);
}

type Props = { marketplaceId: string; assumptions: ScoutAssumptions; onClose: () => void };

export function AssumptionsSheet({ marketplaceId, assumptions, onClose }: Props) {
  const { t } = useTranslation('scout', { keyPrefix: 'assumptions' });
  const [saveAssumptions, { error, isLoading }] = useSaveScoutAssumptionsMutation();
  const { tax_basis_points: taxBasisPoints } = assumptions;
  const { control, handleSubmit, formState } = useZodForm(
    z.object({
      target_return_percent: createIntegerSchema({ max: MAX_TARGET_RETURN_PERCENT }),
      tax_basis_points: z
        .string()
        .trim()
        .regex(OPTIONAL_PERCENT_PATTERN, t('invalidTaxRate'))
        .transform(parseBasisPoints),
    }),
    {
      target_return_percent: String(assumptions.target_return_percent),
      tax_basis_points: taxBasisPoints === null ? '' : String(taxBasisPoints / 100),
    },
  );
  const submitForm = handleSubmit(async (scoutAssumptionsUpdate) => {
    const result = await saveAssumptions({ marketplaceId, scoutAssumptionsUpdate });
    if (!result.error) onClose();
  });

  return (
    <Sheet
      isOpen
      onClose={onClose}
      title={t('title')}
      hasUnsavedChanges={formState.isDirty}
      footer={
        <>
          <ErrorBanner error={error} />
          <Button label={t('save')} onPress={submitForm} isLoading={isLoading} />
        </>
      }
    >
      <IntegerField
        control={control}
        name="target_return_percent"
        label={t('targetReturn')}
        hint={t('targetReturnHint')}
        suffix="%"
      />
      {assumptions.prices_include_tax && (
        <TextField
          control={control}
          name="tax_basis_points"
          label={t('taxRate')}
          hint={t('taxRateHint')}
          inputMode="decimal"
          suffix="%"
        />
      )}
    </Sheet>
  );
}
