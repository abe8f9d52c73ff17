import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { Sheet } from '@/components/common/Sheet';
import { ErrorBanner } from '@/components/shell/ErrorBanner';
import {
  type RepricerListing,
  useAssignStrategyMutation,
  useListStrategiesQuery,
} from '@/lib/api/generated';
import { getListingKey } from '@/lib/repricer/listingKey';

import { StrategyChoices } from './StrategyChoices';

type Props = {
  listings: RepricerListing[];
  onAssigned: (listings: RepricerListing[]) => void;
  onClose: () => void;
};

export function AssignSheet({ listings, onAssigned, onClose }: Props) {
  const { t } = useTranslation(['repricer', 'common']);
  const [strategyId, setStrategyId] = useState<string | null>(null);
  const [assignStrategy, { error, isLoading }] = useAssignStrategyMutation();
  const strategy = useListStrategiesQuery().data?.items.find(({ id }) => id === strategyId);
  const count = listings.length;

  const submitAssignment = async () => {
    const strategyAssignment = { listings: listings.map(getListingKey), strategy_id: strategyId };
    if ((await assignStrategy({ strategyAssignment })).error) return;
    onAssigned(listings.map((listing) => ({ ...listing, strategy: strategy ?? null })));
  };

  return (
    <Sheet
      isOpen
      onClose={onClose}
      title={t('selection.assign')}
      subtitle={t('selection.count', { count })}
      footer={
        <>
          <ErrorBanner error={error} />
          <Button
            label={t('common:actions.apply')}
            disabled={!strategy}
            isLoading={isLoading}
            onPress={() => void submitAssignment()}
          />
        </>
      }
    >
      <StrategyChoices
        value={strategyId}
        onChange={setStrategyId}
        currencies={[...new Set(listings.map(({ currency }) => currency))]}
      />
      {listings.some(({ is_on: isOn }) => isOn) && (
        <Banner tone="info" message={t('selection.assignNote')} />
      )}
    </Sheet>
  );
}
