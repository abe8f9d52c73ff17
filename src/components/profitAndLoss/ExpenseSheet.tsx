import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { Controller, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { DateField } from '@/components/common/DateField';
import { Grid } from '@/components/common/Grid';
import { MoneyField } from '@/components/common/MoneyField';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import { SelectField } from '@/components/common/SelectField';
import { Sheet } from '@/components/common/Sheet';
import { TextField } from '@/components/common/TextField';
import { ErrorBanner } from '@/components/shell/ErrorBanner';
import { useServerToday } from '@/hooks/useServerToday';
import { useZodForm } from '@/hooks/useZodForm';
import { getMarketplaceName } from '@/lib/account/marketplaceName';
import {
  type ExpenseDetail,
  type MarketplaceState,
  useCreateExpenseMutation,
  useUpdateExpenseMutation,
} from '@/lib/api/generated';
import {
  createExpenseSchema,
  getExpenseDefaults,
  listMonthOptions,
} from '@/lib/profitAndLoss/expenseForm';

import { DeleteExpenseButton } from './DeleteExpenseButton';

type Props = {
  /** The expense to edit. Without one, the sheet creates an expense. */
  expense?: ExpenseDetail;
  defaultMarketplace: MarketplaceState;
  /** The marketplaces to which a new expense can belong. Its currency is that marketplace's. */
  marketplaces: MarketplaceState[];
  onClose: () => void;
};

export function ExpenseSheet({ expense, defaultMarketplace, marketplaces, onClose }: Props) {
  const { t } = useTranslation('profitAndLoss', { keyPrefix: 'expenses' });
  const today = useServerToday();
  const [newId] = useState(randomUUID);
  const [currency, setCurrency] = useState((expense ?? defaultMarketplace).currency);
  const [createExpense, creation] = useCreateExpenseMutation();
  const [updateExpense, update] = useUpdateExpenseMutation();
  const { error, isLoading } = expense ? update : creation;
  const defaults = getExpenseDefaults(expense, defaultMarketplace.id, today);
  const { control, handleSubmit, formState } = useZodForm(createExpenseSchema(currency), defaults);
  const isMonthly = useWatch({ control, name: 'is_monthly' });
  const monthOptions = listMonthOptions(today, [defaults.firstMonth, defaults.lastMonth]);

  const submitForm = handleSubmit(async (values) => {
    const changedValues = Object.entries(values).filter(
      ([name, value]) => expense?.[name as keyof typeof values] !== value,
    );
    const result = await (expense
      ? updateExpense({ expenseId: expense.id, expenseUpdate: Object.fromEntries(changedValues) })
      : createExpense({ expenseCreation: { id: newId, ...values } }));
    if (!result.error) onClose();
  });

  return (
    <Sheet
      isOpen
      onClose={onClose}
      title={t(expense ? 'edit' : 'add')}
      hasUnsavedChanges={formState.isDirty}
      footer={
        <>
          <ErrorBanner error={error} />
          <Button label={t('save')} isLoading={isLoading} onPress={submitForm} />
        </>
      }
    >
      <Controller
        control={control}
        name="is_monthly"
        render={({ field }) => (
          <SegmentedControl
            options={(['monthly', 'oneOff'] as const).map((value) => ({ value, label: t(value) }))}
            value={field.value ? 'monthly' : 'oneOff'}
            onChange={(value) => field.onChange(value === 'monthly')}
          />
        )}
      />
      <TextField control={control} name="name" label={t('name')} />
      {!expense && marketplaces.length > 1 && (
        <SelectField
          control={control}
          name="marketplace_id"
          label={t('marketplace')}
          options={marketplaces.map(({ id, country_code }) => ({
            value: id,
            label: getMarketplaceName(country_code),
          }))}
          onChange={(marketplaceId) =>
            setCurrency(marketplaces.find(({ id }) => id === marketplaceId)?.currency ?? currency)
          }
        />
      )}
      <MoneyField control={control} name="amount" label={t('amount')} currency={currency} />
      {isMonthly ? (
        <>
          <Grid minItemWidth={140} maxColumns={2}>
            <SelectField
              control={control}
              name="firstMonth"
              label={t('firstMonth')}
              options={monthOptions}
            />
            <SelectField
              control={control}
              name="lastMonth"
              label={t('lastMonth')}
              options={[{ value: null, label: t('ongoing') }, ...monthOptions]}
            />
          </Grid>
          <AppText variant="caption" color="secondary">
            {t('monthlyHint')}
          </AppText>
        </>
      ) : (
        <DateField control={control} name="date" label={t('date')} />
      )}
      {expense && <DeleteExpenseButton expense={expense} onDeleted={onClose} />}
    </Sheet>
  );
}
