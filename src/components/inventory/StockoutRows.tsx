import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/common/AppText';
import { Badge } from '@/components/common/Badge';
import type { TableColumn } from '@/components/common/tableTypes';
import type { StockoutRow, StockoutSort } from '@/lib/api/generated';
import { addDays } from '@/lib/dates/calendar';
import { formatDate, formatDateRange } from '@/lib/dates/format';
import { formatInteger, UNKNOWN_VALUE } from '@/lib/format/numbers';
import { formatAmounts, formatCount, formatDailyUnits } from '@/lib/inventory/format';
import { i18n } from '@/locales';

import { StockItem } from './StockItem';

type Props = { row: StockoutRow };

export function formatStockoutDates(
  { start_date: start, last_date: lastDate }: StockoutRow,
  today: string,
) {
  if (lastDate !== null) return formatDateRange({ start, end: addDays(lastDate, 1) }, today);
  const isThisYear = start.slice(0, 4) === today.slice(0, 4);
  return i18n.t('inventory:lost.since', {
    date: formatDate(start, isThisYear ? 'short' : 'medium'),
  });
}

function LostAmount({ row }: Props) {
  const { t } = useTranslation('inventory');
  if (row.day_count === 0) return <Badge tone="negative" label={t('lost.firstDay')} />;
  return (
    <AppText variant="label" weight="semibold" color="negative" align="right">
      {formatAmounts(row.lost_amounts, true).replaceAll(' + ', '\n+ ') || UNKNOWN_VALUE}
    </AppText>
  );
}

function DiscontinuedBadge({ row }: Props) {
  const { t } = useTranslation('inventory');
  return row.is_discontinued ? <Badge label={t('status.discontinued')} /> : null;
}

export function StockoutListRow({ row, today }: Props & { today: string }) {
  const { t } = useTranslation('inventory');
  const rate =
    row.daily_units === null
      ? t('lost.rateUnknown')
      : t('lost.previousRate', { rate: formatDailyUnits(row.daily_units) });
  return (
    <StockItem item={row} trailing={<LostAmount row={row} />}>
      <AppText variant="caption" color="secondary">
        {[
          formatStockoutDates(row, today),
          row.day_count > 0 && formatCount('days', row.day_count),
          rate,
        ]
          .filter(Boolean)
          .join(' · ')}
      </AppText>
      <DiscontinuedBadge row={row} />
    </StockItem>
  );
}

export const STOCKOUT_SORTS: StockoutSort[] = [
  'title',
  'date',
  'day_count',
  'daily_units',
  'amount',
];

export function useStockoutColumns(today: string): TableColumn<StockoutRow>[] {
  const { t } = useTranslation('inventory');
  return [
    {
      key: 'title',
      isSortable: true,
      title: t('product'),
      flex: 3,
      render: (row) => (
        <StockItem item={row}>
          <DiscontinuedBadge row={row} />
        </StockItem>
      ),
    },
    {
      key: 'date',
      isSortable: true,
      title: t('lost.columns.dates'),
      flex: 2,
      render: (row) => formatStockoutDates(row, today),
    },
    {
      key: 'day_count',
      isSortable: true,
      title: t('lost.columns.days'),
      align: 'right',
      render: (row) => formatInteger(row.day_count),
    },
    {
      key: 'daily_units',
      isSortable: true,
      title: t('lost.columns.rate'),
      align: 'right',
      render: ({ daily_units: rate }) => (rate === null ? UNKNOWN_VALUE : formatDailyUnits(rate)),
    },
    {
      key: 'amount',
      isSortable: true,
      title: t('lost.columns.amount'),
      align: 'right',
      render: (row) => <LostAmount row={row} />,
    },
  ];
}
