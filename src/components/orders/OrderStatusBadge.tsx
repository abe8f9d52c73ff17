import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/common/Badge';
import type { Tone } from '@/constants/colors';
import type { OrderStatus, OrderSummary } from '@/lib/api/generated';

const STATUS_TONES: Record<OrderStatus, Tone> = {
  pending: 'info',
  unshipped: 'accent',
  shipped: 'violet',
  delivered: 'positive',
  canceled: 'neutral',
};

export function OrderStatusBadge({ order }: { order: OrderSummary }) {
  const { t } = useTranslation('orders');
  return (
    <Badge
      label={t(`status.${order.status}`)}
      tone={STATUS_TONES[order.status]}
      icon={order.refund_amount > 0 ? 'return-down-back' : undefined}
    />
  );
}
