import { AppText } from '@/components/common/AppText';
import { Stack } from '@/components/common/Stack';
import type { TableColumn } from '@/components/common/tableTypes';
import type { OrderLineDetail } from '@/lib/api/generated';
import { formatInteger, UNKNOWN_VALUE } from '@/lib/format/numbers';
import { formatKnownMoney, formatMoney } from '@/lib/money/format';
import {
  describeLineProfit,
  describeRefundReason,
  formatLineCost,
  formatLineFees,
  isLineCounted,
} from '@/lib/orders/orderText';
import { i18n } from '@/locales';

import { EditCostLink, OrderLineProduct } from './OrderLineDetails';

const t = i18n.getFixedT(null, 'orders');

/** An order's lines as a table, for wide windows. */
export function listOrderLineColumns(
  currency: string,
  onEditCost: (line: OrderLineDetail) => void,
): TableColumn<OrderLineDetail>[] {
  const renderCost = (line: OrderLineDetail) => (
    <Stack gap="xs" style={{ alignItems: 'flex-end' }}>
      <AppText variant="label" color={line.cost_amount === null ? 'warning' : undefined}>
        {formatLineCost(line, currency)}
      </AppText>
      <EditCostLink line={line} onPress={() => onEditCost(line)} />
    </Stack>
  );
  const renderRefund = (line: OrderLineDetail) => (
    <>
      <AppText variant="label">{formatMoney(-line.refund_amount, currency)}</AppText>
      <AppText variant="caption" color="secondary" align="right">
        {describeRefundReason(line.refund_reason)}
      </AppText>
    </>
  );
  const renderProfit = (line: OrderLineDetail) => {
    const { text, tone } = describeLineProfit(line, currency);
    return (
      <AppText variant="label" weight="semibold" color={tone} align="right">
        {text}
      </AppText>
    );
  };

  return [
    {
      key: 'product',
      title: t('columns.product'),
      flex: 3,
      render: (line) => <OrderLineProduct line={line} hasChevron={false} />,
    },
    {
      key: 'quantity',
      title: t('columns.items'),
      width: 48,
      align: 'right',
      render: (line) => formatInteger(line.quantity),
    },
    {
      key: 'revenue',
      title: t('parts.revenue'),
      align: 'right',
      render: (line) => formatKnownMoney(line.revenue_amount, currency, line.is_price_estimated),
    },
    {
      key: 'fees',
      title: t('parts.fees'),
      align: 'right',
      render: (line) => (isLineCounted(line) ? formatLineFees(line, currency) : UNKNOWN_VALUE),
    },
    {
      key: 'cost',
      title: t('parts.cost'),
      align: 'right',
      render: (line) => (isLineCounted(line) ? renderCost(line) : UNKNOWN_VALUE),
    },
    {
      key: 'refund',
      title: t('line.refund'),
      align: 'right',
      render: (line) => (line.refund_amount === 0 ? t('line.noRefund') : renderRefund(line)),
    },
    { key: 'profit', title: t('parts.profit'), align: 'right', render: renderProfit },
  ];
}
