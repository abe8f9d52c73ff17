import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ChartLegend } from '@/components/charts/ChartLegend';
import type { Tone } from '@/constants/colors';
import { radius, spacing } from '@/constants/spacing';
import { useTheme } from '@/hooks/useTheme';
import type { RunOutRow } from '@/lib/api/generated';
import { countDays } from '@/lib/dates/calendar';
import { formatCount } from '@/lib/inventory/format';

const STOCK_TONE = 'brand';
const SHORTAGE_TONE = 'negative';

type Props = { row: RunOutRow; horizonDays: number };

/** Spans the forecast's horizon: the days with stock, then those that an order today cannot save. */
export function RunOutBar({ row, horizonDays }: Props) {
  const { t } = useTranslation('inventory', { keyPrefix: 'timeline' });
  const { colors } = useTheme();
  const { shortage, run_out_days: stockDays } = row;
  const shortageDays = shortage ? countDays(row.run_out_date, shortage.end_date) : 0;
  const renderSegment = (dayCount: number, tone: Tone) => (
    <View
      style={{
        width: `${(100 * dayCount) / horizonDays}%`,
        backgroundColor: colors.tones[tone].graphic,
      }}
    />
  );
  return (
    <View
      accessible
      role="img"
      aria-label={t('barLabel', { days: formatCount('days', stockDays), horizon: horizonDays })}
      style={[styles.track, { backgroundColor: colors.track }]}
    >
      {renderSegment(stockDays, STOCK_TONE)}
      {renderSegment(shortageDays, SHORTAGE_TONE)}
    </View>
  );
}

export function RunOutLegend() {
  const { t } = useTranslation('inventory', { keyPrefix: 'timeline.legend' });
  return (
    <ChartLegend
      items={[
        { label: t('stock'), tone: STOCK_TONE },
        { label: t('shortage'), tone: SHORTAGE_TONE },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    alignSelf: 'stretch',
    height: 8,
    marginVertical: spacing.xs,
    borderRadius: radius.pill,
    overflow: 'hidden',
  },
});
