import { useTranslation } from 'react-i18next';

import { Divider } from '@/components/common/Divider';
import { KeyValueRow } from '@/components/common/KeyValueRow';
import { ListRow } from '@/components/common/ListRow';
import { ProductTile } from '@/components/common/ProductTile';
import { Stack } from '@/components/common/Stack';
import { TextLink } from '@/components/common/TextLink';
import { spacing } from '@/constants/spacing';
import { useCanEdit } from '@/hooks/useAccess';
import type { OrderLineDetail } from '@/lib/api/generated';
import { formatKnownMoney, formatMoney } from '@/lib/money/format';
import {
  describeLineProfit,
  describeRefundReason,
  formatItemCount,
  formatLineCost,
  formatLineFees,
  isLineCounted,
} from '@/lib/orders/orderText';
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
            ? formatItemCount(quantity)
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

export function EditCostLink({ line, onPress }: { line: OrderLineDetail; onPress: () => void }) {
  const { t } = useTranslation(['orders', 'common']);
  const canEdit = useCanEdit();
  const isMissing = line.unit_cost === null;
  return (
    <TextLink
      label={t(isMissing ? 'common:actions.add' : 'common:actions.edit')}
      accessibilityLabel={t(isMissing ? 'line.addCost' : 'line.editCost', { sku: line.sku })}
      disabled={!canEdit}
      onPress={onPress}
    />
  );
}

function DeductionRows({ line, currency, onEditCost }: Props) {
  const { t } = useTranslation('orders');
  const { quantity, unit_cost: unitCost } = line;
  return (
    <>
      <KeyValueRow label={t('parts.fees')} value={formatLineFees(line, currency)} />
      <KeyValueRow
        label={
          unitCost === null
            ? t('parts.cost')
            : t('line.cost', { quantity, cost: formatMoney(unitCost, currency) })
        }
        value={formatLineCost(line, currency)}
        tone={unitCost === null ? 'warning' : undefined}
        action={<EditCostLink line={line} onPress={onEditCost} />}
      />
      {line.refund_amount !== 0 && (
        <KeyValueRow
          label={t('line.refund')}
          detail={describeRefundReason(line.refund_reason)}
          value={formatMoney(-line.refund_amount, currency)}
        />
      )}
    </>
  );
}

export function OrderLineProduct({
  line,
  hasChevron,
}: {
  line: OrderLineDetail;
  hasChevron?: boolean;
}) {
  return (
    <ListRow
      leading={
        <ProductTile imageUrl={line.image_url} category={line.category} title={line.title} />
      }
      title={line.title || line.sku}
      titleLines={3}
      subtitle={line.sku}
      hasChevron={hasChevron}
      onPress={() => navigate('Product', { productId: line.product_id })}
    />
  );
}

/** One line's arithmetic from price to profit, for phones. */
export function OrderLineDetails(props: Props) {
  const { t } = useTranslation('orders');
  const { line, currency } = props;
  const isCounted = isLineCounted(line);
  const { text, tone } = describeLineProfit(line, currency);
  return (
    <Stack style={{ paddingVertical: spacing.xs }}>
      <OrderLineProduct line={line} />
      <Divider />
      {line.quantity > 0 && <SalesRows line={line} currency={currency} />}
      {isCounted && <DeductionRows {...props} />}
      <KeyValueRow isTotal={isCounted} label={t('parts.profit')} value={text} tone={tone} />
    </Stack>
  );
}
