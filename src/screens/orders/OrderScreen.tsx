import { setStringAsync } from 'expo-clipboard';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Columns } from '@/components/common/Columns';
import { IconButton } from '@/components/common/IconButton';
import { Screen } from '@/components/common/Screen';
import { SkeletonCard } from '@/components/common/SkeletonCard';
import { Stack } from '@/components/common/Stack';
import { showToast } from '@/components/common/toast';
import { CostEditSheet } from '@/components/costs/CostEditSheet';
import { OrderFactsCard } from '@/components/orders/OrderFactsCard';
import { OrderLineCard } from '@/components/orders/OrderLineCard';
import { OrderProfitCard } from '@/components/orders/OrderProfitCard';
import { OrderProgressCard } from '@/components/orders/OrderProgressCard';
import { ScreenState } from '@/components/shell/ScreenState';
import { useIsWide } from '@/hooks/useIsWide';
import { type OrderDetail, useGetOrderQuery } from '@/lib/api/generated';
import { useRouteParams } from '@/navigation/useRouteParams';

const SKELETON_HEIGHTS = [48, 64, 160];

function OrderContent({ order }: { order: OrderDetail }) {
  const [editedProductId, setEditedProductId] = useState<number | null>(null);
  return (
    <>
      <OrderProgressCard order={order} />
      <Columns weights={[3, 2]}>
        <Stack>
          {order.status !== 'canceled' && <OrderProfitCard order={order} />}
          {order.lines.map((line, index) => (
            <OrderLineCard
              key={index}
              line={line}
              currency={order.currency}
              onEditCost={() => setEditedProductId(line.product_id)}
            />
          ))}
        </Stack>
        <OrderFactsCard order={order} />
      </Columns>
      {editedProductId !== null && (
        <CostEditSheet
          isOpen
          productId={editedProductId}
          currency={order.currency}
          onClose={() => setEditedProductId(null)}
        />
      )}
    </>
  );
}

export default function OrderScreen() {
  const { t } = useTranslation('orders');
  const isWide = useIsWide();
  const { orderId } = useRouteParams('Order');
  const query = useGetOrderQuery({ orderId });
  const amazonOrderId = query.currentData?.amazon_order_id;

  const copyOrderId = async (text: string) => {
    const isCopied = await setStringAsync(text).catch(() => false);
    showToast(
      isCopied
        ? { message: t('detail.copied') }
        : { message: t('detail.copyFailed'), tone: 'negative' },
    );
  };

  return (
    <Screen
      hasOverlap={!isWide}
      title={t('detail.title')}
      subtitle={amazonOrderId}
      actions={
        amazonOrderId && (
          <IconButton
            variant="header"
            icon="copy-outline"
            label={t('detail.copy')}
            onPress={() => copyOrderId(amazonOrderId)}
          />
        )
      }
      onRefresh={query.refetch}
    >
      <ScreenState
        query={query}
        skeleton={SKELETON_HEIGHTS.map((height) => (
          <SkeletonCard key={height} height={height} />
        ))}
      >
        {(order) => <OrderContent order={order} />}
      </ScreenState>
    </Screen>
  );
}
