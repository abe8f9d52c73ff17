import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { MoneyField } from '@/components/common/MoneyField';
import { Stack } from '@/components/common/Stack';
import { useCanEdit } from '@/hooks/useAccess';
import type { ProductForm } from '@/hooks/useProductForm';
import type { ProductCostDetail } from '@/lib/api/generated';
import { parseMoney } from '@/lib/money/parse';

import { CostScopeChoice } from './CostScopeChoice';

type Props = { form: ProductForm; cost: ProductCostDetail; showsCurrency: boolean };

/** The unit cost and, when it replaces an earlier one, the choice of which sales it covers. */
export function CostFields({ form: { control, submitForm }, cost, showsCurrency }: Props) {
  const { t } = useTranslation('costs');
  const canEdit = useCanEdit();
  const { currency, unit_cost: savedAmount, history } = cost;
  const amount = parseMoney(useWatch({ control, name: `costs.${currency}.amount` }), currency);
  const { field: scope } = useController({ control, name: `costs.${currency}.scope` });
  const isReplacement = savedAmount !== null && amount !== savedAmount;

  return (
    <Stack>
      <MoneyField
        control={control}
        name={`costs.${currency}.amount`}
        currency={currency}
        label={showsCurrency ? t('unitCostIn', { currency }) : t('unitCost')}
        hint={t(savedAmount === null ? 'firstCostHint' : 'costHint')}
        disabled={!canEdit}
        selectTextOnFocus
        onSubmitEditing={submitForm}
      />
      {canEdit && amount !== null && (isReplacement || history.length > 1) && (
        <CostScopeChoice value={scope.value} onChange={scope.onChange} />
      )}
    </Stack>
  );
}
