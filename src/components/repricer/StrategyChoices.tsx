import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/common/AppText';
import { ChoiceRow } from '@/components/common/ChoiceRow';
import { Row } from '@/components/common/Row';
import { Skeleton } from '@/components/common/Skeleton';
import { Stack } from '@/components/common/Stack';
import { TextLink } from '@/components/common/TextLink';
import { ErrorBanner } from '@/components/shell/ErrorBanner';
import { useListStrategiesQuery } from '@/lib/api/generated';
import { describeStrategy } from '@/lib/repricer/text';

import { StrategySheet } from './StrategySheet';

type Props = {
  value: string | null;
  onChange: (strategyId: string) => void;
  /** The listings' currencies. A strategy with an amount in any other is disabled. */
  currencies: string[];
};

export function StrategyChoices({ value, onChange, currencies }: Props) {
  const { t } = useTranslation('repricer');
  const { data, error, isLoading } = useListStrategiesQuery();
  const [isCreating, setIsCreating] = useState(false);
  return (
    <Stack gap="sm">
      <Row justify="between">
        <AppText weight="semibold">{t('listings.strategy')}</AppText>
        <TextLink label={t('strategy.add')} onPress={() => setIsCreating(true)} />
      </Row>
      {isLoading && <Skeleton height={44} />}
      {data?.items.length === 0 && (
        <AppText variant="caption" color="secondary">
          {t('strategy.emptyMessage')}
        </AppText>
      )}
      <ErrorBanner error={error} />
      {data?.items.map((strategy) => (
        <ChoiceRow
          key={strategy.id}
          kind="radio"
          title={strategy.name}
          subtitle={describeStrategy(strategy)}
          isSelected={strategy.id === value}
          disabled={currencies.some((currency) => currency !== (strategy.currency ?? currency))}
          onPress={() => onChange(strategy.id)}
        />
      ))}
      {isCreating && (
        <StrategySheet
          defaultCurrency={currencies[0]}
          onCreated={onChange}
          onClose={() => setIsCreating(false)}
        />
      )}
    </Stack>
  );
}
