import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/common/Badge';
import type { TableColumn } from '@/components/common/tableTypes';
import type { Tone } from '@/constants/colors';
import type { RunOutRow, RunOutSort } from '@/lib/api/generated';
import { formatDate } from '@/lib/dates/format';
import { formatAmounts, formatCount } from '@/lib/inventory/format';

import { OrderNote } from './OrderNote';
import { RunOutBar } from './RunOutBar';
import { StockItem } from './StockItem';

type RowProps = { row: RunOutRow };
type TimelineProps = RowProps & { horizonDays: number };

function getRunOutTone(row: RunOutRow): Tone {
  return row.shortage || row.run_out_days === 0 ? 'negative' : 'warning';
}

function RunOutBadge({ row }: RowProps) {
  const { t } = useTranslation('inventory');
  const date = row.run_out_days === 0 ? t('today') : formatDate(row.run_out_date);
  const isOutOfStock = row.available === 0 && row.run_out_days === 0;
  return <Badge tone={getRunOutTone(row)} label={isOutOfStock ? t('outOfStock') : date} />;
}

function OrderOutcome({ row }: RowProps) {
  const { t } = useTranslation('inventory');
  const describeOutcome = () => {
    if (row.shortage) {
      const days = formatCount('days', row.shortage.day_count);
      const amount = formatAmounts(row.shortage.lost_amounts, true);
      return t(amount ? 'timeline.shortage' : 'timeline.shortageWithoutAmount', { days, amount });
    }
    if (!row.is_lead_time_set) return t('setLeadTime');
    if (!row.order_by_date) return t('timeline.inTime');
    return t('stock.orderBy', { date: formatDate(row.order_by_date) });
  };
  return (
    <OrderNote
      note={describeOutcome()}
      isLoss={row.shortage !== null}
      quantity={row.restock_quantity}
    />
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

export const RUN_OUT_SORTS: RunOutSort[] = ['title', 'run_out_date', 'restock_quantity'];

export function useRunOutColumns(horizonDays: number): TableColumn<RunOutRow>[] {
  const { t } = useTranslation('inventory');
  return [
    {
      key: 'title',
      title: t('product'),
      flex: 3,
      isSortable: true,
      render: (row) => <StockItem item={row} />,
    },
    {
      key: 'run_out_date',
      title: t('timeline.runsOut'),
      width: 110,
      isSortable: true,
      render: (row) => <RunOutBadge row={row} />,
    },
    {
      key: 'bar',
      title: t('timeline.bar'),
      flex: 3,
      render: (row) => <RunOutBar row={row} horizonDays={horizonDays} />,
    },
    {
      key: 'restock_quantity',
      title: t('timeline.outcome'),
      flex: 3,
      isSortable: true,
      render: (row) => <OrderOutcome row={row} />,
    },
  ];
}
