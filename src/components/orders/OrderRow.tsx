import { RowTile } from '@/components/common/RowTile';
import { SplitRow } from '@/components/common/SplitRow';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Fill } from '@/components/common/Fill';
import { ProductTile } from '@/components/common/ProductTile';
import { Row } from '@/components/common/Row';
import { spacing } from '@/constants/spacing';
import { useTimeZone } from '@/hooks/useTimeZone';
import type { OrderSummary } from '@/lib/api/generated';
import {
  describeOrderProfit,
  formatOrderFacts,
  formatOrderTotal,
  formatOtherLines,
} from '@/lib/orders/orderText';

import { OrderStatusBadge } from './OrderStatusBadge';

export function OrderRow({ order }: { order: OrderSummary }) {
  const { t } = useTranslation('orders');
  const hasLargeText = useHasLargeText();
  const timeZone = useTimeZone(order.marketplace_id);
  const profit = describeOrderProfit(order);
  return (
    <Row gap="md">
      <RowTile>
        <ProductTile imageUrl={order.image_url} category={order.category} title={order.title} />
      </RowTile>
      <Fill>
        <SplitRow trailing={<AppText weight="semibold">{formatOrderTotal(order)}</AppText>}>
          <Row gap="xs" wrap={hasLargeText}>
            <AppText weight="semibold" numberOfLines={1} style={styles.title}>
              {order.title || t('untitled')}
            </AppText>
            {order.line_count > 1 && (
              <AppText
                variant="caption"
                color="secondary"
                numberOfLines={1}
                style={styles.otherLines}
              >
                {formatOtherLines(order.line_count)}
              </AppText>
            )}
          </Row>
        </SplitRow>
        <View style={styles.line}>
          <AppText variant="caption" color="secondary" style={styles.facts}>
            {formatOrderFacts(order, timeZone)}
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
  title: { flexShrink: 1 },
  otherLines: { flexShrink: 0 },
  facts: { flexShrink: 1 },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.xs,
    marginTop: 1,
  },
});
