import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ShareBar } from '@/components/charts/ShareBar';
import { AppText } from '@/components/common/AppText';
import { Badge } from '@/components/common/Badge';
import { Card } from '@/components/common/Card';
import { ExplanationSheet } from '@/components/common/ExplanationSheet';
import { Row } from '@/components/common/Row';
import { Stack } from '@/components/common/Stack';
import { Touchable } from '@/components/common/Touchable';
import { PendingMark } from '@/components/offline/PendingMark';
import type { OrderDetail } from '@/lib/api/generated';
import { formatPercent } from '@/lib/format/numbers';
import { formatMoney } from '@/lib/money/format';
import { explainMissingProfit } from '@/lib/orders/orderText';
import { sumProfitParts } from '@/lib/orders/profitParts';

const DEDUCTION_TONES = { cost: 'brand', fees: 'accent', refunds: 'negative' } as const;
const DEDUCTION_NAMES = ['cost', 'fees', 'refunds'] as const;

export function OrderProfitCard({ order }: { order: OrderDetail }) {
  const { t } = useTranslation('orders');
  const [isExplaining, setIsExplaining] = useState(false);
  const { currency, profit_status: status } = order;
  const label = (
    <Row wrap>
      <AppText variant="caption" color="secondary">
        {t('detail.profitTitle')}
      </AppText>
      <PendingMark figure="profit" />
    </Row>
  );

  if (order.profit_amount === null) {
    return (
      <Card style={styles.card}>
        <Stack gap="xs">
          {label}
          <AppText variant="heading" color={status === 'cost_missing' ? 'warning' : 'primary'}>
            {t(`profitStatus.${status}`)}
          </AppText>
          <AppText variant="label" color="secondary">
            {explainMissingProfit(status, order.lines)}
          </AppText>
        </Stack>
      </Card>
    );
  }

  const parts = sumProfitParts(order);
  const tone = parts.profit < 0 ? 'negative' : 'positive';
  const figure = formatMoney(parts.profit, currency, { isEstimate: order.is_profit_estimated });
  const deductions = DEDUCTION_NAMES.filter(
    (name) => name !== 'refunds' || parts.refunds !== 0,
  ).map((name) => ({
    key: name,
    label: t(`parts.${name}`),
    value: parts[name],
    tone: DEDUCTION_TONES[name],
  }));
  const segments = [
    { key: 'profit', label: t('parts.profit'), value: parts.profit, tone: 'positive' } as const,
    ...deductions,
  ];

  return (
    <Card style={styles.card}>
      <Row wrap justify="between">
        <Touchable testID="order-profit" onPress={() => setIsExplaining(true)}>
          {label}
          <AppText variant="title" color={tone}>
            {figure}
          </AppText>
        </Touchable>
        {parts.margin !== null && (
          <Badge
            tone={tone}
            label={t('detail.margin', { margin: formatPercent(parts.margin, 0) })}
          />
        )}
      </Row>
      <ShareBar
        segments={segments}
        summary={segments
          .map((segment) => `${segment.label} ${formatMoney(segment.value, currency)}`)
          .join(', ')}
      />
      {status !== 'known' && (
        <AppText variant="caption" color="warning">
          {t('detail.partialProfit')}
        </AppText>
      )}
      <ExplanationSheet
        isOpen={isExplaining}
        onClose={() => setIsExplaining(false)}
        title={t('detail.profitTitle')}
        description={t('profitReason.known')}
        rows={[
          { label: t('parts.revenue'), value: formatMoney(parts.revenue, currency) },
          ...deductions.map((deduction) => ({
            label: deduction.label,
            value: formatMoney(-deduction.value, currency),
          })),
          { label: t('parts.profit'), value: figure, tone, isTotal: true },
        ]}
        note={order.is_profit_estimated ? t('detail.estimateNote') : undefined}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { flexGrow: 1, justifyContent: 'center' } });
