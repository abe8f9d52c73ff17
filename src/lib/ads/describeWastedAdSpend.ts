import type { AttentionItem, WastedAdSpendFacts } from '@/lib/api/generated';
import type { AttentionDescription } from '@/lib/attention/describeAttentionItem';
import { formatInteger } from '@/lib/format/numbers';
import { formatMoney } from '@/lib/money/format';
import { i18n } from '@/locales';
import { navigate } from '@/navigation/navigate';

const t = i18n.getFixedT(null, 'ads');

export function describeWastedAdSpend(
  { amount, currency }: AttentionItem,
  { term_count: count, click_count: clickCount }: WastedAdSpendFacts,
): AttentionDescription {
  const clickCost = formatMoney(Math.round(amount / Math.max(clickCount, 1)), currency);
  return {
    icon: 'megaphone-outline',
    tone: 'accent',
    title: t('wasted.count', { count, value: formatInteger(count) }),
    subtitle: t('wasted.attentionPeriod'),
    description: t('wasted.advice'),
    rows: [
      { label: t('metrics.clicks'), value: formatInteger(clickCount) },
      { label: t('metrics.clickCost'), value: clickCost },
    ],
    actionLabel: t('wasted.open'),
    openFix: () => navigate('WastedAdSpend', { currency, preset: '30d' }),
  };
}
