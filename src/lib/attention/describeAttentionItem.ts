import type { IconName } from '@/components/common/Icon';
import type { KeyValueRowProps } from '@/components/common/KeyValueRow';
import type { Tone } from '@/constants/colors';
import { describeWastedAdSpend } from '@/lib/ads/describeWastedAdSpend';
import type {
  AttentionItem,
  MissingCostFacts,
  RefundSpikeFacts,
  StockShortageFacts,
  UnprofitableSalesFacts,
} from '@/lib/api/generated';
import { formatDecimal, formatInteger, formatPercent } from '@/lib/format/numbers';
import { formatMoney } from '@/lib/money/format';
import { describeRefundReason } from '@/lib/orders/orderText';
import { describeRepricingFailure } from '@/lib/repricer/attention';
import { i18n } from '@/locales';
import { navigate } from '@/navigation/navigate';

export type AttentionDescription = {
  icon: IconName;
  tone: Tone;
  title: string;
  subtitle: string;
  description: string;
  /** The arithmetic that leads to the item's amount. The sheet adds that total. */
  rows: KeyValueRowProps[];
  /** Whether the item's amount is a forecast. */
  isEstimate?: boolean;
  actionLabel: string;
  openFix: () => void;
};

const t = i18n.getFixedT(null, 'analytics', 'attention');

function getProductName({ product }: AttentionItem): string {
  return product?.title || product?.sku || '';
}

function describeStockShortage(
  item: AttentionItem,
  facts: StockShortageFacts,
): AttentionDescription {
  const { product, amount, currency } = item;
  const quantity = formatInteger(facts.restock_quantity);
  const averagePrice = Math.round(amount / facts.lost_unit_count);
  return {
    icon: 'cube-outline',
    tone: facts.is_out_of_stock ? 'negative' : 'warning',
    title: getProductName(item),
    subtitle: facts.is_out_of_stock
      ? t('stock.outOfStock', { quantity })
      : t('stock.runsOut', { count: facts.days_left, quantity }),
    description:
      facts.restock_day_count > 0
        ? t('stock.description', { count: facts.restock_day_count })
        : t('stock.noLeadTime'),
    rows: [
      { label: t('stock.days'), value: formatInteger(facts.shortage_day_count) },
      { label: t('stock.units'), value: formatDecimal(facts.lost_unit_count) },
      { label: t('stock.price'), value: formatMoney(averagePrice, currency, { isEstimate: true }) },
    ],
    isEstimate: true,
    actionLabel: t('stock.action'),
    openFix: () =>
      product && navigate('Product', { productId: product.id, tab: 'forecast', pool: facts.pool }),
  };
}

function describeLoss(item: AttentionItem, facts: UnprofitableSalesFacts): AttentionDescription {
  const { product, amount, currency } = item;
  return {
    icon: 'trending-down-outline',
    tone: 'negative',
    title: getProductName(item),
    subtitle: t('loss.subtitle', {
      amount: formatMoney(Math.round(amount / facts.unit_count), currency),
    }),
    description: t('loss.description', { count: facts.unit_count }),
    rows: [
      { label: t('loss.cost'), value: formatMoney(facts.cost_amount, currency) },
      { label: t('loss.fees'), value: formatMoney(facts.fee_amount, currency) },
      { label: t('loss.revenue'), value: formatMoney(-facts.revenue_amount, currency) },
    ],
    actionLabel: t('loss.action'),
    openFix: () => product && navigate('Product', { productId: product.id, tab: 'costs' }),
  };
}

function describeRefundSpike(item: AttentionItem, facts: RefundSpikeFacts): AttentionDescription {
  const { amount, currency } = item;
  const previousRate = formatPercent(facts.previous_rate);
  return {
    icon: 'return-down-back-outline',
    tone: 'accent',
    title: getProductName(item),
    subtitle: t('refunds.subtitle', { rate: formatPercent(facts.rate), previousRate }),
    description: t('refunds.description', {
      refunded: formatInteger(facts.refunded_unit_count),
      sold: formatInteger(facts.sold_unit_count),
      reason: describeRefundReason(facts.main_reason),
    }),
    rows: [
      { label: t('refunds.amount'), value: formatMoney(facts.refund_amount, currency) },
      {
        label: t('refunds.expected', { previousRate }),
        value: formatMoney(amount - facts.refund_amount, currency),
      },
    ],
    actionLabel: t('refunds.action'),
    openFix: () => navigate('Analytics', { tab: 'refunds', currency, preset: '30d' }),
  };
}

function describeMissingCosts(
  item: AttentionItem,
  facts: MissingCostFacts,
  isUploadOnly: boolean,
): AttentionDescription {
  const { amount, currency } = item;
  return {
    icon: 'pricetag-outline',
    tone: 'warning',
    title: t('costs.title', {
      count: facts.product_count,
      value: formatInteger(facts.product_count),
    }),
    subtitle: t('costs.subtitle'),
    description: t(isUploadOnly ? 'costs.uploadOnly' : 'costs.description'),
    rows: [
      { label: t('costs.revenue'), value: formatMoney(facts.revenue_amount, currency) },
      { label: t('costs.costed'), value: formatMoney(amount - facts.revenue_amount, currency) },
    ],
    actionLabel: t('costs.action'),
    openFix: () => navigate('MissingCosts', { currency }),
  };
}

/** The texts, arithmetic and fixing screen for each kind of item. */
export function describeAttentionItem(
  item: AttentionItem,
  { isUploadOnly = false } = {},
): AttentionDescription {
  const { facts } = item;
  switch (facts.kind) {
    case 'stock_shortage':
      return describeStockShortage(item, facts);
    case 'unprofitable_sales':
      return describeLoss(item, facts);
    case 'refund_spike':
      return describeRefundSpike(item, facts);
    case 'repricing_failure':
      return describeRepricingFailure(item, facts);
    case 'wasted_ad_spend':
      return describeWastedAdSpend(item, facts);
    case 'missing_costs':
      return describeMissingCosts(item, facts, isUploadOnly);
  }
}
