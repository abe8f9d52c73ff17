import { AppText } from '@/components/common/AppText';
import { ListRow } from '@/components/common/ListRow';
import { ProductTile } from '@/components/common/ProductTile';
import type { TableColumn } from '@/components/common/tableTypes';
import { useTimeZone } from '@/hooks/useTimeZone';
import type { OrderSummary } from '@/lib/api/generated';
import { formatInteger } from '@/lib/format/numbers';
import {
  describeOrderProfit,
  formatOrderTitle,
  formatOrderTotal,
  formatPurchaseDateTime,
  formatPurchaseTime,
} from '@/lib/orders/orderText';
import { i18n } from '@/locales';
import { navigate } from '@/navigation/navigate';

import { OrderRow } from './OrderRow';
import { OrderStatusBadge } from './OrderStatusBadge';

function renderProfitCell(order: OrderSummary) {
  const { text, color } = describeOrderProfit(order, { isAmountOnly: true });
  return (
    <AppText variant="label" weight="semibold" color={color} align="right">
      {text}
    </AppText>
  );
}

function TimeCell({ order, hasDate }: { order: OrderSummary; hasDate: boolean }) {
  const timeZone = useTimeZone(order.marketplace_id);
  const formatTime = hasDate ? formatPurchaseDateTime : formatPurchaseTime;
  return <AppText variant="label">{formatTime(order, timeZone)}</AppText>;
}

type Options = {
  sortableKeys?: readonly string[];
  /** Adds the date to the time, for a list without day headings. */
  hasDates?: boolean;
};

function listColumns({
  sortableKeys = [],
  hasDates = false,
}: Options): TableColumn<OrderSummary>[] {
  const t = i18n.getFixedT(null, 'orders', 'columns');
  return [
    {
      key: 'order',
      title: t('order'),
      flex: 4,
      render: (order) => (
        <ListRow
          leading={
            <ProductTile
              imageUrl={order.image_url}
              category={order.category}
              title={order.title}
              size={40}
            />
          }
          title={formatOrderTitle(order)}
          titleLines={1}
          subtitle={order.amazon_order_id}
        />
      ),
    },
    {
      key: 'time',
      title: t(hasDates ? 'placed' : 'time'),
      flex: hasDates ? 2.2 : 1.3,
      isSortable: sortableKeys.includes('time'),
      render: (order) => <TimeCell order={order} hasDate={hasDates} />,
    },
    { key: 'channel', title: t('channel'), width: 60, render: (order) => order.channel },
    {
      key: 'status',
      title: t('status'),
      width: 100,
      render: (order) => <OrderStatusBadge order={order} />,
    },
    {
      key: 'items',
      title: t('items'),
      width: 48,
      align: 'right',
      render: (order) => formatInteger(order.unit_count),
    },
    {
      key: 'total',
      title: t('total'),
      flex: 1.4,
      align: 'right',
      isSortable: sortableKeys.includes('total'),
      render: formatOrderTotal,
    },
    { key: 'profit', title: t('profit'), flex: 1.4, align: 'right', render: renderProfitCell },
  ];
}

/** The ListScreen props that show orders and open their details. */
export function getOrderListProps(options: Options = {}) {
  return {
    columns: listColumns(options),
    getKey: (order: OrderSummary) => order.id,
    renderRow: (order: OrderSummary) => <OrderRow order={order} />,
    onPressRow: (order: OrderSummary) => navigate('Order', { orderId: order.id }),
  };
}
