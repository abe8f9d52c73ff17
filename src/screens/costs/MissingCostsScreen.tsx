import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/common/IconButton';
import { Screen } from '@/components/common/Screen';
import type { ScreenProps } from '@/components/common/screenTypes';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import { SkeletonCard } from '@/components/common/SkeletonCard';
import { CostQueueScreen } from '@/components/costs/CostQueueScreen';
import { ScreenState } from '@/components/shell/ScreenState';
import { useCanEdit } from '@/hooks/useAccess';
import { useAccount } from '@/hooks/useAccount';
import { useCostCurrency } from '@/hooks/useCostCurrency';
import { useMarketplaceScope } from '@/hooks/useMarketplaceScope';
import { type MissingCosts, useListMissingCostsQuery } from '@/lib/api/generated';
import { replaceScreen } from '@/navigation/navigate';
import { useRouteParams } from '@/navigation/useRouteParams';

const QUEUE_LENGTH = 2000;

export default function MissingCostsScreen() {
  const { t } = useTranslation('costs');
  const canEdit = useCanEdit();
  const incompleteMarketplace = [
    ...useMarketplaceScope().marketplaces,
    ...useAccount().marketplaces,
  ].find((marketplace) => marketplace.missing_cost_count > 0);
  const { currency, setCurrency, options } = useCostCurrency(
    useRouteParams('MissingCosts')?.currency ?? incompleteMarketplace?.currency,
  );
  const [restartCount, setRestartCount] = useState(0);

  const screenProps: ScreenProps = {
    title: t('keypad.title'),
    isNarrow: true,
    actions: (
      <IconButton
        variant="header"
        icon="cloud-upload-outline"
        label={t('import.title')}
        disabled={!canEdit}
        onPress={() => replaceScreen('CostImport')}
      />
    ),
    headerContent: options.length > 1 && (
      <SegmentedControl
        variant="header"
        label={t('currency')}
        options={options}
        value={currency}
        onChange={setCurrency}
      />
    ),
  };

  return (
    <QueueLoader
      key={`${currency}-${restartCount}`}
      currency={currency}
      screenProps={screenProps}
      onRestart={() => setRestartCount(restartCount + 1)}
    />
  );
}

type LoaderProps = { currency: string; screenProps: ScreenProps; onRestart: () => void };

/** Loads the queue once. A refetch would swap the product while its cost is being typed. */
function QueueLoader({ currency, ...queueProps }: LoaderProps) {
  const [missingCosts, setMissingCosts] = useState<MissingCosts | null>(null);
  const query = useListMissingCostsQuery(
    { currency, limit: QUEUE_LENGTH },
    { skip: missingCosts !== null },
  );
  if (!missingCosts && query.currentData && !query.isFetching) setMissingCosts(query.currentData);

  if (missingCosts) return <CostQueueScreen missingCosts={missingCosts} {...queueProps} />;
  return (
    <Screen {...queueProps.screenProps}>
      <ScreenState query={query} skeleton={<SkeletonCard height={200} />} />
    </Screen>
  );
}
