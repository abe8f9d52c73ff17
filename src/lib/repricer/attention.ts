import type { AttentionItem, RepricingFailureFacts } from '@/lib/api/generated';
import type { AttentionDescription } from '@/lib/attention/describeAttentionItem';
import { formatMoney } from '@/lib/money/format';
import { i18n } from '@/locales';
import { navigate } from '@/navigation/navigate';

const t = i18n.getFixedT(null, 'repricer', 'attention');

export function describeRepricingFailure(
  { product, currency }: AttentionItem,
  facts: RepricingFailureFacts,
): AttentionDescription {
  return {
    icon: 'pricetags-outline',
    tone: 'negative',
    title: product?.title ?? t('title', { count: facts.product_count }),
    subtitle: t('subtitle'),
    description: t('description'),
    rows: [
      { label: t('revenue'), value: formatMoney(facts.revenue_amount, currency) },
      { label: t('days'), value: '÷ 30' },
    ],
    actionLabel: t('action'),
    openFix: () => navigate('Repricer', { tab: 'log', result: 'failed' }),
  };
}
