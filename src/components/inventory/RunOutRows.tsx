import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Badge } from '@/components/common/Badge';
import { ProgressBar } from '@/components/common/ProgressBar';
import type { TableColumn } from '@/components/common/tableTypes';
import type { Tone } from '@/constants/colors';
import { spacing } from '@/constants/spacing';
import type { RunOutRow } from '@/lib/api/generated';
import { formatDate } from '@/lib/dates/format';
import { formatAmounts, formatCount } from '@/lib/inventory/format';

import { StockItem } from './StockItem';

type RowProps = { row: RunOutRow };
type TimelineProps = RowProps & { horizonDays: number };

function getRunOutTone(row: RunOutRow): Tone {
  return row.shortage || row.run_out_days === 0 ? 'negative' : 'warning';
}

function RunOutBadge({ row }: RowProps) {
  const { t } = useTranslation('inventory');
  const label = row.run_out_days === 0 ? t('today') : formatDate(row.run_out_date);
  return <Badge tone={getRunOutTone(row)} label={label} />;
}

function RunOutBar({ row, horizonDays }: TimelineProps) {
  const { t } = useTranslation('inventory');
  const days = formatCount('days', row.run_out_days);
  return (
    <View style={styles.bar}>
      <ProgressBar
        label={t('timeline.barLabel', { days, horizon: horizonDays })}
        fraction={row.run_out_days / horizonDays}
        markerFraction={row.is_lead_time_set ? row.restock_days / horizonDays : undefined}
        tone={getRunOutTone(row)}
      />
    </View>
  );
}

function OrderOutcome({ row }: RowProps) {
  const { t } = useTranslation('inventory');
  if (!row.shortage) {
    return (
      <AppText variant="caption" color="secondary">
        {t(row.is_lead_time_set ? 'timeline.inTime' : 'setLeadTime')}
      </AppText>
    );
  }
  const days = formatCount('days', row.shortage.day_count);
  const amount = formatAmounts(row.shortage.lost_amounts, true);
  return (
    <AppText variant="caption" color="negative">
      {t(amount ? 'timeline.shortage' : 'timeline.shortageWithoutAmount', { days, amount })}
    </AppText>
  );
}

export function RunOutListRow({ row, horizonDays }: TimelineProps) {
  return (
    <StockItem item={row} trailing={<RunOutBadge row={row} />}>
      <RunOutBar row={row} horizonDays={horizonDays} />
      <OrderOutcome row={row} />
    </StockItem>
  );
}

export function useRunOutColumns(horizonDays: number): TableColumn<RunOutRow>[] {
  const { t } = useTranslation('inventory');
  return [
    { key: 'product', title: t('product'), flex: 3, render: (row) => <StockItem item={row} /> },
    { key: 'date', title: t('timeline.runsOut'), render: (row) => <RunOutBadge row={row} /> },
    {
      key: 'bar',
      title: t('timeline.bar'),
      flex: 3,
      render: (row) => <RunOutBar row={row} horizonDays={horizonDays} />,
    },
    {
      key: 'outcome',
      title: t('timeline.outcome'),
      flex: 2.5,
      align: 'right',
      render: (row) => <OrderOutcome row={row} />,
    },
  ];
}

const styles = StyleSheet.create({ bar: { alignSelf: 'stretch', paddingVertical: spacing.xs } });
