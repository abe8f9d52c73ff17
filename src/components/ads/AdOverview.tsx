import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Columns } from '@/components/common/Columns';
import { Grid } from '@/components/common/Grid';
import type { IconName } from '@/components/common/Icon';
import { Stack } from '@/components/common/Stack';
import { StatTile } from '@/components/common/StatTile';
import type { Tone } from '@/constants/colors';
import { spacing } from '@/constants/spacing';
import { useIsWide } from '@/hooks/useIsWide';
import { useSalesFilters } from '@/hooks/useSalesFilters';
import {
  type AdMetric,
  formatAdMetric,
  getPeriodFigures,
  getPeriodRange,
} from '@/lib/ads/adMetrics';
import type { AdPeriod, AdSummary } from '@/lib/api/generated';
import { formatDateRange } from '@/lib/dates/format';

import { AdChange } from './AdChange';
import { AdChartCard } from './AdChartCard';
import { BreakEvenCard } from './BreakEvenCard';

const TILES: { metric: AdMetric; icon: IconName; tone: Tone; isOnPhone?: boolean }[] = [
  { metric: 'spend', icon: 'megaphone-outline', tone: 'accent' },
  { metric: 'sales', icon: 'cart-outline', tone: 'info', isOnPhone: true },
  { metric: 'clicks', icon: 'hand-left-outline', tone: 'brand', isOnPhone: true },
  { metric: 'clickCost', icon: 'pricetag-outline', tone: 'warning' },
  { metric: 'share', icon: 'pie-chart-outline', tone: 'violet', isOnPhone: true },
];

type Props = { summary: AdSummary; period: AdPeriod; currency: string; aside?: ReactNode };

function AdTiles({ summary, period, currency }: Props) {
  const { t } = useTranslation('ads');
  const isWide = useIsWide();
  const tiles = TILES.filter(({ isOnPhone }) => isWide || isOnPhone);
  return (
    <Grid minItemWidth={96} maxColumns={tiles.length} gap={isWide ? 'md' : 'sm'}>
      {tiles.map(({ metric, icon, tone }) => (
        <StatTile
          key={metric}
          label={t(`metrics.${metric}`)}
          value={formatAdMetric(metric, getPeriodFigures(period), currency)}
          icon={isWide ? icon : undefined}
          tone={tone}
          footer={<AdChange metric={metric} comparison={summary.comparison} currency={currency} />}
        />
      ))}
    </Grid>
  );
}

/** Names the days that the figures and their changes cover. */
function PeriodNote({ summary: { comparison }, period }: Props) {
  const { t } = useTranslation('ads');
  const { range, today, isComparing } = useSalesFilters();
  const formatPeriod = (entry: AdPeriod) => formatDateRange(getPeriodRange(entry), today);
  const isClipped = period.start_date > range.start || period.end_date < range.end;
  const notes = [
    isClipped && t('period.clipped', { range: formatPeriod(period) }),
    isComparing && !comparison && t('period.notComparable'),
    comparison &&
      t('period.compared', {
        range: formatPeriod(comparison.current),
        earlier: formatPeriod(comparison.previous),
      }),
  ].filter(Boolean);
  if (notes.length === 0) return null;
  return (
    <AppText variant="caption" color="secondary">
      {notes.join(' ')}
    </AppText>
  );
}

export function AdOverview(props: Props) {
  const isWide = useIsWide();
  const chart = props.period.days.length > 1 && <AdChartCard {...props} />;

  if (!isWide) {
    return (
      <>
        {chart}
        <AdTiles {...props} />
        <PeriodNote {...props} />
        <BreakEvenCard {...props} />
        {props.aside}
      </>
    );
  }
  const cards = (
    <Stack style={styles.cards}>
      <BreakEvenCard {...props} />
      {props.aside}
    </Stack>
  );
  return (
    <>
      <View style={styles.overlappingTiles}>
        <AdTiles {...props} />
      </View>
      <PeriodNote {...props} />
      {chart ? (
        <Columns weights={[3, 2]}>
          {chart}
          {cards}
        </Columns>
      ) : (
        cards
      )}
    </>
  );
}

const styles = StyleSheet.create({
  overlappingTiles: { paddingHorizontal: spacing.lg },
  cards: { flexGrow: 1 },
});
