import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';

import { CardState } from '@/components/analytics/CardState';
import { CurrencyChips } from '@/components/analytics/CurrencyChips';
import { AppText } from '@/components/common/AppText';
import { Grid } from '@/components/common/Grid';
import { Screen } from '@/components/common/Screen';
import type { ScreenProps } from '@/components/common/screenTypes';
import { StatTile } from '@/components/common/StatTile';
import { TextLink } from '@/components/common/TextLink';
import { CurrencyHeader } from '@/components/sales/CurrencyHeader';
import { useRefreshAccount } from '@/hooks/useAccount';
import { useAdFilters } from '@/hooks/useAdFilters';
import { useMarketplaceScope } from '@/hooks/useMarketplaceScope';
import { formatAdMetric, MAIN_AD_METRICS } from '@/lib/ads/adMetrics';
import { useGetAdSummaryQuery } from '@/lib/api/generated';
import { navigationRef } from '@/navigation/navigate';

import { AdPeriodPicker } from './AdPeriodPicker';

function CurrencyTotals({ currency }: { currency: string }) {
  const { t } = useTranslation('ads');
  const { rangeArguments, comparisonArguments } = useAdFilters(currency);
  const query = useGetAdSummaryQuery({ ...rangeArguments, ...comparisonArguments });
  return (
    <CardState query={query} skeletonHeight={80}>
      {({ period }) =>
        period ? (
          <Grid minItemWidth={136}>
            {MAIN_AD_METRICS.map((metric) => (
              <StatTile
                key={metric}
                label={t(`metrics.${metric}`)}
                value={formatAdMetric(metric, period.totals, currency)}
              />
            ))}
          </Grid>
        ) : (
          <AppText variant="label" color="secondary">
            {t('period.unreportedTitle')}
          </AppText>
        )
      }
    </CardState>
  );
}

/** The ad totals of every currency, each with a link to its campaigns. */
export function AdCurrencyOverview({ screenProps }: { screenProps: ScreenProps }) {
  const { t } = useTranslation(['ads', 'analytics']);
  const { currencies } = useMarketplaceScope();
  const refreshAccount = useRefreshAccount();
  const label = t('levels.campaign.title');
  return (
    <Screen {...screenProps} headerContent={<AdPeriodPicker />} onRefresh={refreshAccount}>
      <CurrencyChips hasOverview value={null} />
      {currencies.map((currency) => (
        <Fragment key={currency}>
          <CurrencyHeader
            currency={currency}
            action={
              <TextLink
                hasChevron
                label={label}
                accessibilityLabel={t('analytics:inCurrency', { label, currency })}
                onPress={() => navigationRef.setParams({ currency })}
              />
            }
          />
          <CurrencyTotals currency={currency} />
        </Fragment>
      ))}
    </Screen>
  );
}
