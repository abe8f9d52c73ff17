import { useTranslation } from 'react-i18next';

import { Button } from '@/components/common/Button';
import { ExplanationSheet } from '@/components/common/ExplanationSheet';
import { SectionHeader } from '@/components/common/SectionHeader';
import type { RefundFigures, RefundRow } from '@/lib/api/generated';
import { formatInteger, formatPercent } from '@/lib/format/numbers';
import { formatMoney } from '@/lib/money/format';
import { navigate } from '@/navigation/navigate';

import { RefundReasonBars } from './RefundReasonBars';

type Props = { figures: RefundFigures | RefundRow; currency: string; onClose: () => void };

/** The arithmetic and the reasons of one SKU's refund rate, or of the total. */
export function RefundSheet({ figures, currency, onClose }: Props) {
  const { t } = useTranslation('analytics', { keyPrefix: 'refunds' });
  const product = 'product' in figures ? figures.product : undefined;

  const openOrders = (productId: number) => {
    onClose();
    navigate('AnalyticsOrders', { dimension: 'product', rowKey: String(productId), currency });
  };

  return (
    <ExplanationSheet
      isOpen
      onClose={onClose}
      title={product?.title || t('rate')}
      subtitle={product?.sku}
      value={formatPercent(figures.rate)}
      description={t('description')}
      rows={[
        { label: t('refundedUnits'), value: formatInteger(figures.refunded_unit_count) },
        { label: t('soldUnits'), value: formatInteger(figures.sold_unit_count) },
        { label: t('amount'), value: formatMoney(figures.refund_amount, currency) },
        {
          label: t('previousRate'),
          detail: t('sameAge'),
          value: formatPercent(figures.previous_rate),
        },
      ]}
      footer={product && <Button label={t('openOrders')} onPress={() => openOrders(product.id)} />}
    >
      {figures.reasons.length > 0 && <SectionHeader title={t('reasons')} />}
      <RefundReasonBars reasons={figures.reasons} />
    </ExplanationSheet>
  );
}
