import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Badge } from '@/components/common/Badge';
import { ProgressBar } from '@/components/common/ProgressBar';
import { spacing } from '@/constants/spacing';
import type { StockRow } from '@/lib/api/generated';
import { formatDate } from '@/lib/dates/format';
import { formatInteger } from '@/lib/format/numbers';
import {
  formatAmounts,
  formatCount,
  formatDailyUnits,
  formatDaysLeft,
  getStockTone,
  isRelyingOnInbound,
} from '@/lib/inventory/format';

import { OrderNote } from './OrderNote';
import { StockFlags } from './StockFlags';
import { StockItem } from './StockItem';

// The restock time sits at the same point of every bar, so a shorter fill always means "at risk".
const RESTOCK_MARKER_FRACTION = 0.36;
const DEFAULT_SCALE_DAYS = 60;

function CoverageBar({ row }: { row: StockRow }) {
  const { t } = useTranslation('inventory');
  const hasMarker = row.restock_days > 0;
  const scaleDays = hasMarker ? row.restock_days / RESTOCK_MARKER_FRACTION : DEFAULT_SCALE_DAYS;
  return (
    <View style={styles.bar}>
      <ProgressBar
        label={t('stock.coverage')}
        fraction={row.available === 0 ? 0 : (row.days_left ?? scaleDays) / scaleDays}
        markerFraction={hasMarker ? RESTOCK_MARKER_FRACTION : undefined}
        tone={getStockTone(row)}
      />
    </View>
  );
}

function useStockNote(row: StockRow): string {
  const { t } = useTranslation('inventory', { keyPrefix: 'stock' });
  if (row.daily_lost_amounts.length > 0) {
    return t('losing', { amount: formatAmounts(row.daily_lost_amounts) });
  }
  if (row.days_left === null) return t(row.has_short_history ? 'noSalesData' : 'noSales');
  if (isRelyingOnInbound(row)) return t('reliesOnInbound');
  if (row.order_by_date === null) return '';
  if (!row.is_order_due) {
    const style = row.urgency === 'overstock' ? 'medium' : 'short';
    return t('orderBy', { date: formatDate(row.order_by_date, style) });
  }
  if (row.restock_days === 0) return t('orderToday');
  return t('orderTodayWithLeadTime', { days: formatCount('days', row.restock_days) });
}

export function StockListRow({ row }: { row: StockRow }) {
  const { t } = useTranslation('inventory');
  const note = useStockNote(row);
  const isLosingSales = row.daily_lost_amounts.length > 0;
  return (
    <StockItem item={row} trailing={<Badge tone={getStockTone(row)} label={formatDaysLeft(row)} />}>
      <AppText variant="caption" color="secondary">
        {t('stock.levels', {
          available: formatInteger(row.available),
          inbound: formatInteger(row.inbound),
          rate: formatDailyUnits(row.daily_units),
        })}
      </AppText>
      <CoverageBar row={row} />
      <OrderNote note={note} isLoss={isLosingSales} quantity={row.restock_quantity} />
      <StockFlags row={{ ...row, has_lost_sales: row.has_lost_sales && !isLosingSales }} />
    </StockItem>
  );
}

const styles = StyleSheet.create({ bar: { paddingVertical: spacing.xs } });
