import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { ChipGroup } from '@/components/common/ChipGroup';
import { ChoiceRow } from '@/components/common/ChoiceRow';
import { Divider } from '@/components/common/Divider';
import { MoneyField } from '@/components/common/MoneyField';
import { Sheet } from '@/components/common/Sheet';
import { Stack } from '@/components/common/Stack';
import { SwitchRow } from '@/components/common/SwitchRow';
import { TextField } from '@/components/common/TextField';
import { ErrorBanner } from '@/components/shell/ErrorBanner';
import { useAccount } from '@/hooks/useAccount';
import { useMarketplaceScope } from '@/hooks/useMarketplaceScope';
import { useZodForm } from '@/hooks/useZodForm';
import {
  type StrategyDetail,
  useCreateStrategyMutation,
  useUpdateStrategyMutation,
} from '@/lib/api/generated';
import { pickDirtyValues } from '@/lib/forms/dirtyValues';
import { formatMoneyInput } from '@/lib/money/format';
import { STRATEGY_TYPES, strategySchema } from '@/lib/repricer/forms';

import { DeleteStrategyButton } from './DeleteStrategyButton';

const AS_EDIT = { shouldDirty: true };

type Props = {
  /** The strategy to edit. Without one, the sheet creates a strategy. */
  strategy?: StrategyDetail;
  defaultCurrency?: string;
  onCreated?: (strategyId: string) => void;
  onClose: () => void;
};

export function StrategySheet({ strategy, defaultCurrency, onCreated, onClose }: Props) {
  const { t } = useTranslation('repricer', { keyPrefix: 'strategy' });
  const currencies = [...new Set(useAccount().marketplaces.map(({ currency }) => currency))];
  const [scopeCurrency = 'USD'] = useMarketplaceScope().currencies;
  const [newId] = useState(randomUUID);
  const [createStrategy, creation] = useCreateStrategyMutation();
  const [updateStrategy, update] = useUpdateStrategyMutation();
  const { error, isLoading } = strategy ? update : creation;
  const { control, handleSubmit, setValue, formState } = useZodForm(strategySchema, {
    name: strategy?.name ?? '',
    type: strategy?.type ?? 'match_lowest',
    beat_by: strategy?.currency ? formatMoneyInput(strategy.beat_by, strategy.currency) : '',
    currency: strategy?.currency ?? defaultCurrency ?? scopeCurrency,
    excludes_fbm: strategy?.excludes_fbm ?? false,
  });
  const { dirtyFields, isDirty } = formState;
  const [type, currency, excludesFbm] = useWatch({
    control,
    name: ['type', 'currency', 'excludes_fbm'],
  });
  const liveCount = strategy?.repriced_product_count ?? 0;

  const submitForm = handleSubmit(async (values) => {
    // The type, the amount and its currency depend on each other, so they are sent together.
    const hasRuleEdit = dirtyFields.type || dirtyFields.beat_by || dirtyFields.currency;
    const editedFields = {
      ...dirtyFields,
      ...(hasRuleEdit && { type: true, beat_by: true, currency: true }),
    };
    const result = await (strategy
      ? updateStrategy({
          strategyId: strategy.id,
          strategyUpdate: pickDirtyValues(values, editedFields),
        })
      : createStrategy({ strategyCreation: { id: newId, ...values } }));
    if (result.error) return;
    onClose();
    if (!strategy) onCreated?.(newId);
  });

  return (
    <Sheet
      isOpen
      onClose={onClose}
      title={t(strategy ? 'edit' : 'add')}
      hasUnsavedChanges={isDirty}
      footer={
        <>
          <ErrorBanner error={error} />
          <Button label={t('save')} isLoading={isLoading} onPress={submitForm} />
        </>
      }
    >
      <TextField control={control} name="name" label={t('name')} />
      <Stack gap="sm">
        {STRATEGY_TYPES.map((option) => (
          <ChoiceRow
            key={option}
            kind="radio"
            title={t(`types.${option}`)}
            subtitle={t(`typeHints.${option}`)}
            isSelected={option === type}
            onPress={() => setValue('type', option, AS_EDIT)}
          />
        ))}
      </Stack>
      {type === 'beat_lowest' && (
        <MoneyField control={control} name="beat_by" label={t('beatBy')} currency={currency} />
      )}
      {type === 'beat_lowest' && currencies.length > 1 && (
        <ChipGroup
          label={t('currency')}
          options={currencies.map((value) => ({ value, label: value }))}
          value={currency}
          onChange={(value) => setValue('currency', value, AS_EDIT)}
        />
      )}
      <Divider />
      <SwitchRow
        title={t('excludesFbm')}
        subtitle={t('excludesFbmHint')}
        value={excludesFbm}
        onChange={(value) => setValue('excludes_fbm', value, AS_EDIT)}
      />
      {isDirty && liveCount > 0 && (
        <Banner tone="info" message={t('liveNote', { count: liveCount })} />
      )}
      {strategy && <DeleteStrategyButton strategy={strategy} onDeleted={onClose} />}
    </Sheet>
  );
}
