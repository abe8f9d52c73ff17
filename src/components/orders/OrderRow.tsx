import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Fill } from '@/components/common/Fill';
import { ProductTile } from '@/components/common/ProductTile';
import { Row } from '@/components/common/Row';
import { spacing } from '@/constants/spacing';
import type { OrderSummary } from '@/lib/api/generated';
import {
  describeOrderProfit,
  formatOrderFacts,
  formatOrderTitle,
  formatOrderTotal,
} from '@/lib/orders/orderText';

import { OrderStatusBadge } from './OrderStatusBadge';

export function OrderRow({ order }: { order: OrderSummary }) {
  const profit = describeOrderProfit(order);
  return (
    <Row gap="md">
      <ProductTile imageUrl={order.image_url} category={order.category} title={order.title} />
      <Fill>
        <Row>
          <Fill>
            <AppText weight="semibold" numberOfLines={1}>
              {formatOrderTitle(order)}
            </AppText>
          </Fill>
          <AppText weight="semibold">{formatOrderTotal(order)}</AppText>
        </Row>
        <View style={styles.line}>
          <AppText variant="caption" color="secondary">
            {formatOrderFacts(order)}
          </AppText>
          <AppText variant="caption" weight="semibold" color={profit.color}>
            {profit.text}
          </AppText>
        </View>
        <View style={styles.line}>
          <AppText variant="caption" color="secondary">
            {order.amazon_order_id}
          </AppText>
          <OrderStatusBadge order={order} />
        </View>
      </Fill>
    </Row>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.xs,
    marginTop: 1,
  },
});
