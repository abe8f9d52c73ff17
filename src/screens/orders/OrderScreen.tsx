import { setStringAsync } from 'expo-clipboard';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Columns } from '@/components/common/Columns';
import { IconButton } from '@/components/common/IconButton';
import { ListScreen } from '@/components/common/ListScreen';
import { SkeletonCard } from '@/components/common/SkeletonCard';
import { showToast } from '@/components/common/toast';
import { CostEditSheet } from '@/components/costs/CostEditSheet';
import { OrderFactsCard } from '@/components/orders/OrderFactsCard';
import { listOrderLineColumns } from '@/components/orders/orderLineColumns';
import { OrderLineDetails } from '@/components/orders/OrderLineDetails';
import { OrderProfitCard } from '@/components/orders/OrderProfitCard';
import { OrderProgressCard } from '@/components/orders/OrderProgressCard';
import { ScreenState } from '@/components/shell/ScreenState';
import { useIsWide } from '@/hooks/useIsWide';
import { type OrderLineDetail, useGetOrderQuery } from '@/lib/api/generated';
import { useRouteParams } from '@/navigation/useRouteParams';

const SKELETON_HEIGHTS = [48, 64, 160];
/** Below more lines than this, the order's facts would be hard to reach on a phone. */
const MAX_LINES_ABOVE_FACTS = 3;

function CopyOrderIdButton({ amazonOrderId }: { amazonOrderId: string }) {
  const { t } = useTranslation('orders', { keyPrefix: 'detail' });
  const copyOrderId = async () => {
    const isCopied = await setStringAsync(amazonOrderId).catch(() => false);
    showToast(isCopied ? { message: t('copied') } : { message: t('copyFailed'), tone: 'negative' });
  };
  return (
    <IconButton variant="header" icon="copy-outline" label={t('copy')} onPress={copyOrderId} />
  );
}

/** A product can have a sold and a canceled line in one order. */
function getLineKey(line: OrderLineDetail): string {
  return `${line.product_id}:${line.profit_status === 'canceled'}`;
}

export default function OrderScreen() {
  const { t } = useTranslation('orders');
  const isWide = useIsWide();
  const { orderId } = useRouteParams('Order');
  const query = useGetOrderQuery({ orderId });
  const [editedLine, setEditedLine] = useState<OrderLineDetail | null>(null);
  const order = query.currentData;
  const { lines = [], currency = '' } = order ?? {};
  const facts = order && <OrderFactsCard order={order} />;
  const areFactsFirst = isWide || lines.length > MAX_LINES_ABOVE_FACTS;

  return (
    <ListScreen
      hasOverlap={!isWide}
      title={t('detail.title')}
      subtitle={order?.amazon_order_id}
      actions={order && <CopyOrderIdButton amazonOrderId={order.amazon_order_id} />}
      onRefresh={query.refetch}
      // On a phone, each line is a card of its own.
      sections={
        isWide
          ? [{ key: 'lines', items: lines }]
          : lines.map((line) => ({ key: getLineKey(line), items: [line] }))
      }
      getKey={getLineKey}
      columns={listOrderLineColumns(currency, setEditedLine)}
      renderRow={(line) => (
        <OrderLineDetails line={line} currency={currency} onEditCost={() => setEditedLine(line)} />
      )}
      listFooter={!areFactsFirst && facts}
    >
      <ScreenState
        query={query}
        skeleton={SKELETON_HEIGHTS.map((height) => (
          <SkeletonCard key={height} height={height} />
        ))}
      >
        {(loadedOrder) => (
          <>
            <OrderProgressCard order={loadedOrder} />
            {(areFactsFirst || loadedOrder.status !== 'canceled') && (
              <Columns weights={[3, 2]}>
                {loadedOrder.status !== 'canceled' && <OrderProfitCard order={loadedOrder} />}
                {areFactsFirst && facts}
              </Columns>
            )}
          </>
        )}
      </ScreenState>
      {editedLine && (
        <CostEditSheet
          isOpen
          productId={editedLine.product_id}
          currency={currency}
          onClose={() => setEditedLine(null)}
        />
      )}
    </ListScreen>
  );
}
