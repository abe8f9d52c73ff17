import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/common/AppText';
import { Badge } from '@/components/common/Badge';
import type { TableColumn } from '@/components/common/tableTypes';
import type { StockRow, StockSort } from '@/lib/api/generated';
import { formatDate } from '@/lib/dates/format';
import { formatInteger, UNKNOWN_VALUE } from '@/lib/format/numbers';
import {
  formatDailyUnits,
  formatDaysLeft,
  getStockTone,
  isRelyingOnInbound,
} from '@/lib/inventory/format';

import { StockFlags } from './StockFlags';
import { StockItem } from './StockItem';

export type StockColumn = TableColumn<StockRow> & { key: StockSort };

export function useStockColumns(): StockColumn[] {
  const { t } = useTranslation('inventory');
  const createColumn = (
    key: Exclude<StockSort, 'urgency' | 'title'>,
    render: StockColumn['render'],
  ): StockColumn => ({
    key,
    title: t(`stock.columns.${key}`),
    align: 'right',
    isSortable: true,
    render,
  });

  return [
    {
      key: 'title',
      title: t('product'),
      flex: 3,
      isSortable: true,
      render: (row) => (
        <StockItem item={row}>
          {isRelyingOnInbound(row) && (
            <AppText variant="caption" color="warning">
              {t('stock.reliesOnInbound')}
            </AppText>
          )}
          <StockFlags row={row} />
        </StockItem>
      ),
    },
    createColumn('available', (row) => formatInteger(row.available)),
    createColumn('inbound', (row) => formatInteger(row.inbound)),
    createColumn('daily_units', (row) => formatDailyUnits(row.daily_units)),
    createColumn('days_left', (row) => (
      <Badge tone={getStockTone(row)} label={formatDaysLeft(row)} />
    )),
    createColumn('order_by_date', (row) => {
      if (row.order_by_date === null) return UNKNOWN_VALUE;
      return row.is_order_due ? t('today') : formatDate(row.order_by_date, 'medium');
    }),
    createColumn('restock_quantity', (row) => (
      <AppText
        variant="label"
        weight="semibold"
        color={row.restock_quantity > 0 ? 'accent' : 'secondary'}
      >
        {formatInteger(row.restock_quantity)}
      </AppText>
    )),
  ];
}
