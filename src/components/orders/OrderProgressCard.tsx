import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/common/Banner';
import { Card } from '@/components/common/Card';
import { type ProgressStep, ProgressSteps } from '@/components/common/ProgressSteps';
import type { OrderDetail } from '@/lib/api/generated';
import { formatDate } from '@/lib/dates/format';

const CURRENT_STEP_INDEXES = { pending: 0, unshipped: 0, shipped: 1, delivered: 3 };

export function OrderProgressCard({ order }: { order: OrderDetail }) {
  const { t } = useTranslation('orders');
  if (order.status === 'canceled') {
    return (
      <Banner
        tone="neutral"
        icon="close-circle-outline"
        title={t('status.canceled')}
        message={t('profitReason.canceled')}
      />
    );
  }

  const currentIndex = CURRENT_STEP_INDEXES[order.status];
  const getState = (index: number): ProgressStep['state'] => {
    if (index === currentIndex) return 'current';
    return index < currentIndex ? 'done' : 'upcoming';
  };
  const { shipped_date: shippedDate, estimated_delivery_date: deliveryDate } = order;
  const steps: Omit<ProgressStep, 'state'>[] = [
    {
      label: order.status === 'pending' ? t('status.pending') : t('steps.placed'),
      icon: 'receipt-outline',
      detail: formatDate(order.purchase_date),
    },
    {
      label: currentIndex > 0 ? t('status.shipped') : t('steps.shipping'),
      icon: 'airplane',
      detail: shippedDate ? formatDate(shippedDate) : undefined,
    },
    {
      label: order.status === 'delivered' ? t('status.delivered') : t('steps.delivery'),
      icon: 'home-outline',
      detail: deliveryDate ? t('steps.about', { date: formatDate(deliveryDate) }) : undefined,
    },
  ];

  return (
    <Card>
      <ProgressSteps steps={steps.map((step, index) => ({ ...step, state: getState(index) }))} />
    </Card>
  );
}
