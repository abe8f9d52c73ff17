import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Columns } from '@/components/common/Columns';
import { Stack } from '@/components/common/Stack';
import { spacing } from '@/constants/spacing';
import { useIsWide } from '@/hooks/useIsWide';
import { useSalesFilters } from '@/hooks/useSalesFilters';
import { getPeriodRange } from '@/lib/ads/adMetrics';
import type { AdPeriod, AdSummary } from '@/lib/api/generated';
import { formatDateRange } from '@/lib/dates/format';

import { AdTiles } from './AdTiles';
import { AdChartCard } from './AdChartCard';
import { BreakEvenCard } from './BreakEvenCard';

type Props = {
  summary: AdSummary;
  period: AdPeriod;
  currency: string;
  aside?: ReactNode;
  hasOverlap: boolean;
};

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
      <BreakEvenCard {...props} hasOperands={!props.aside} />
      {props.aside}
    </Stack>
  );
  return (
    <>
      <View style={props.hasOverlap && styles.overlappingTiles}>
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
