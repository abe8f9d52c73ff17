import { useTranslation } from 'react-i18next';

import { Card } from '@/components/common/Card';
import { Divider } from '@/components/common/Divider';
import { KeyValueRow } from '@/components/common/KeyValueRow';
import { ListRow } from '@/components/common/ListRow';
import { ProductTile } from '@/components/common/ProductTile';
import { TextLink } from '@/components/common/TextLink';
import { useCanEdit } from '@/hooks/useAccess';
import type { OrderLineDetail } from '@/lib/api/generated';
import { formatMoney } from '@/lib/money/format';
import { describeRefundReason, formatKnownMoney } from '@/lib/orders/orderText';
import { navigate } from '@/navigation/navigate';

type Props = { line: OrderLineDetail; currency: string; onEditCost: () => void };

function SalesRows({ line, currency }: Omit<Props, 'onEditCost'>) {
  const { t } = useTranslation('orders');
  const { quantity, sales_amount: sales, revenue_amount: revenue } = line;
  const adjustment = sales === null || revenue === null ? 0 : revenue - sales;
  return (
    <>
      <KeyValueRow
        label={
          sales === null
            ? t('itemCount', { count: quantity })
            : t('line.items', {
                quantity,
                price: formatMoney(Math.round(sales / quantity), currency),
              })
        }
        value={formatKnownMoney(sales, currency, line.is_price_estimated)}
      />
      {adjustment !== 0 && (
        <KeyValueRow
          label={t('line.adjustments')}
          value={formatMoney(adjustment, currency, { isSigned: true })}
        />
      )}
    </>
  );
}

function ProfitRows({ line, currency, onEditCost }: Props) {
  const { t } = useTranslation(['orders', 'common']);
  const canEdit = useCanEdit();
  const { fee_amount: fees, unit_cost: unitCost, cost_amount: cost, profit_amount: profit } = line;
  const profitTone = profit !== null && profit < 0 ? 'negative' : 'positive';

  return (
    <>
      <KeyValueRow
        label={t('parts.fees')}
        value={
          fees === null
            ? t('line.notKnown')
            : formatMoney(-fees, currency, { isEstimate: line.is_fee_estimated })
        }
      />
      <KeyValueRow
        label={
          unitCost === null
            ? t('parts.cost')
            : t('line.cost', { quantity: line.quantity, cost: formatMoney(unitCost, currency) })
        }
        value={cost === null ? t('profitStatus.cost_missing') : formatMoney(-cost, currency)}
        tone={cost === null ? 'warning' : undefined}
        action={
          <TextLink
            label={t(unitCost === null ? 'common:actions.add' : 'common:actions.edit')}
            accessibilityLabel={t(unitCost === null ? 'line.addCost' : 'line.editCost', {
              sku: line.sku,
            })}
            disabled={!canEdit}
            onPress={onEditCost}
          />
        }
      />
      {line.refund_amount !== 0 && (
        <KeyValueRow
          label={t('line.refund')}
          detail={describeRefundReason(line.refund_reason)}
          value={formatMoney(-line.refund_amount, currency)}
        />
      )}
      <KeyValueRow
        isTotal
        label={t('parts.profit')}
        value={formatKnownMoney(profit, currency, line.is_fee_estimated || line.is_price_estimated)}
        tone={profit === null ? 'neutral' : profitTone}
      />
    </>
  );
}

export function OrderLineCard(props: Props) {
  const { t } = useTranslation('orders');
  const { line } = props;
  const isUncounted = line.profit_status === 'canceled' || line.profit_status === 'multi_channel';
  return (
    <Card>
      <ListRow
        leading={
          <ProductTile imageUrl={line.image_url} category={line.category} title={line.title} />
        }
        title={line.title}
        titleLines={3}
        subtitle={line.sku}
        onPress={() => navigate('Product', { productId: line.product_id })}
      />
      <Divider />
      {line.quantity > 0 && <SalesRows {...props} />}
      {isUncounted ? (
        <KeyValueRow
          label={t('parts.profit')}
          value={t(`profitStatus.${line.profit_status}`)}
          tone="neutral"
        />
      ) : (
        <ProfitRows {...props} />
      )}
    </Card>
  );
}
