import { Badge } from '@/components/common/Badge';
import type { TableColumn } from '@/components/common/tableTypes';
import type { RefundRow } from '@/lib/api/generated';
import { formatInteger, formatPercent } from '@/lib/format/numbers';
import { formatMoney } from '@/lib/money/format';
import { describeRefundReason } from '@/lib/orders/orderText';
import { i18n } from '@/locales';

import { ProductLabelRow } from './ProductLabelRow';
import { TrailingFigure } from './TrailingFigure';

const t = i18n.getFixedT(null, 'analytics', 'refunds');

function formatMainReason({ reasons }: RefundRow): string {
  return describeRefundReason(reasons.find(({ reason }) => reason !== null)?.reason ?? null);
}

function formatShare(row: RefundRow): string {
  return t('share', {
    refunded: formatInteger(row.refunded_unit_count),
    sold: formatInteger(row.sold_unit_count),
  });
}

function renderRate(row: RefundRow) {
  return (
    <TrailingFigure value={formatPercent(row.rate)}>
      {row.is_rising && <Badge tone="negative" icon="trending-up" label={t('rising')} />}
    </TrailingFigure>
  );
}

export function getRefundListProps(currency: string) {
  const numeric = { align: 'right', isSortable: true } as const;
  const columns: TableColumn<RefundRow>[] = [
    {
      key: 'name',
      title: i18n.t('analytics:dimensions.product'),
      flex: 3,
      render: (row) => <ProductLabelRow product={row.product} />,
    },
    { key: 'reason', title: t('mainReason'), flex: 1.5, render: formatMainReason },
    { key: 'units', title: t('refundedUnits'), ...numeric, render: formatShare },
    {
      key: 'amount',
      title: t('amount'),
      ...numeric,
      render: (row) => formatMoney(row.refund_amount, currency),
    },
    { key: 'rate', title: t('rate'), ...numeric, render: renderRate },
  ];
  return {
    columns,
    getKey: (row: RefundRow) => row.product.id,
    renderRow: (row: RefundRow) => (
      <ProductLabelRow
        product={row.product}
        subtitle={`${formatShare(row)} · ${formatMainReason(row)}`}
        trailing={renderRate(row)}
      />
    ),
  };
}
