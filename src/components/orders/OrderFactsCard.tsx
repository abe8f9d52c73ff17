import { useTranslation } from 'react-i18next';

import { Card } from '@/components/common/Card';
import { KeyValueRow } from '@/components/common/KeyValueRow';
import { ReviewRequestRow } from '@/components/feedback/ReviewRequestRow';
import { useAccount } from '@/hooks/useAccount';
import { getMarketplaceName } from '@/lib/account/marketplaceName';
import type { OrderDetail } from '@/lib/api/generated';
import { formatOrderTotal, formatPurchaseDateTime } from '@/lib/orders/orderText';

export function OrderFactsCard({ order }: { order: OrderDetail }) {
  const { t } = useTranslation('orders');
  const marketplace = useAccount().marketplaces.find(({ id }) => id === order.marketplace_id);
  return (
    <Card style={{ flexGrow: 1 }}>
      <KeyValueRow label={t('facts.total')} value={formatOrderTotal(order)} />
      <KeyValueRow
        label={t('steps.placed')}
        value={formatPurchaseDateTime(order, marketplace?.time_zone)}
      />
      <KeyValueRow label={t('facts.fulfilledBy')} value={t(`facts.${order.channel}`)} />
      {marketplace && (
        <KeyValueRow
          label={t('facts.marketplace')}
          value={getMarketplaceName(marketplace.country_code)}
        />
      )}
      {order.is_replacement && (
        <KeyValueRow label={t('facts.type')} value={t('facts.replacement')} />
      )}
      {order.review_request && <ReviewRequestRow request={order.review_request} />}
    </Card>
  );
}
