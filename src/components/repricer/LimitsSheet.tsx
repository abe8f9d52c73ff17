import { skipToken } from '@reduxjs/toolkit/query';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/common/AppText';
import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { Grid } from '@/components/common/Grid';
import { IntegerField } from '@/components/common/IntegerField';
import { Sheet } from '@/components/common/Sheet';
import { Skeleton } from '@/components/common/Skeleton';
import { SwitchRow } from '@/components/common/SwitchRow';
import { ErrorBanner } from '@/components/shell/ErrorBanner';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { useZodForm } from '@/hooks/useZodForm';
import { getErrorMessage } from '@/lib/api/errorMessage';
import {
  type RepricerListing,
  usePreviewPriceLimitsQuery,
  useSetPriceLimitsMutation,
} from '@/lib/api/generated';
import { limitPercentSchema } from '@/lib/repricer/forms';
import { getListingKey } from '@/lib/repricer/listingKey';
import { applyProposedLimits } from '@/lib/repricer/proposedLimits';

import { LimitsPreview } from './LimitsPreview';

const DEFAULT_PERCENTS = { percent_below: '10', percent_above: '20' };

type Props = {
  listings: RepricerListing[];
  /** Receives the listings that changed, with their new limits. */
  onSaved: (listings: RepricerListing[]) => void;
  onClose: () => void;
};

/** Sets the limits of several listings from their prices. It saves exactly what it previews. */
export function LimitsSheet({ listings, onSaved, onClose }: Props) {
  const { t } = useTranslation(['repricer', 'states']);
  const [replacesLimits, setReplacesLimits] = useState(false);
  const [setPriceLimits, mutation] = useSetPriceLimitsMutation();
  const { control, formState, trigger } = useZodForm(limitPercentSchema, DEFAULT_PERCENTS);
  const [belowText, aboveText] = useWatch({ control, name: ['percent_below', 'percent_above'] });
  const previewedTexts = {
    percent_below: useDebouncedValue(belowText),
    percent_above: useDebouncedValue(aboveText),
  };
  const { data: percents } = limitPercentSchema.safeParse(previewedTexts);
  const selection = { listings: listings.map(getListingKey), replaces_limits: replacesLimits };
  const query = usePreviewPriceLimitsQuery(
    percents ? { limitPreviewQuery: { ...selection, ...percents } } : skipToken,
    { refetchOnMountOrArgChange: true },
  );
  const preview = percents && !query.error ? query.data : undefined;
  const isPreviewCurrent =
    !query.isFetching &&
    previewedTexts.percent_below === belowText &&
    previewedTexts.percent_above === aboveText;
  const changedListings = applyProposedLimits(listings, preview?.items ?? []);
  const count = changedListings.length;

  const saveLimits = async () => {
    const entries = changedListings.map((listing) => ({
      ...getListingKey(listing),
      min_price: listing.min_price,
      max_price: listing.max_price,
    }));
    if ((await setPriceLimits({ limitAssignment: { listings: entries } })).error) return;
    onSaved(changedListings);
  };

  return (
    <Sheet
      isOpen
      onClose={onClose}
      title={t('limits.title')}
      subtitle={t('selection.count', { count: listings.length })}
      hasUnsavedChanges={formState.isDirty}
      footer={
        <>
          {preview && <ErrorBanner error={mutation.error} />}
          <Button
            label={count > 0 ? t('limits.save', { count }) : t('limits.saveNone')}
            disabled={count === 0 || !isPreviewCurrent}
            isLoading={mutation.isLoading}
            onPress={() => void saveLimits()}
          />
        </>
      }
    >
      <AppText variant="label" color="secondary">
        {t('limits.description')}
      </AppText>
      <Grid minItemWidth={130} maxColumns={2}>
        {(['percent_below', 'percent_above'] as const).map((name) => (
          <IntegerField
            key={name}
            control={control}
            name={name}
            label={t(`limits.${name}`)}
            suffix="%"
            selectTextOnFocus
            onChangeText={(text) => text !== '' && void trigger(name)}
          />
        ))}
      </Grid>
      {listings.some((listing) => listing.min_price !== null || listing.max_price !== null) && (
        <SwitchRow
          title={t('limits.replace')}
          value={replacesLimits}
          onChange={setReplacesLimits}
        />
      )}
      {query.error && !query.isFetching && (
        <Banner
          tone="negative"
          message={getErrorMessage(query.error)}
          action={{ label: t('states:retry'), onPress: () => void query.refetch() }}
        />
      )}
      {query.isLoading && <Skeleton height={120} />}
      {preview && <LimitsPreview preview={preview} listings={changedListings} />}
    </Sheet>
  );
}
