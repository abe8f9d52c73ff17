import { useTranslation } from 'react-i18next';

import { IconTile } from '@/components/common/IconTile';
import { ListRow } from '@/components/common/ListRow';
import { RowTile } from '@/components/common/RowTile';
import type { AttentionItem } from '@/lib/api/generated';
import { describeAttentionItem } from '@/lib/attention/describeAttentionItem';
import { formatDateTime } from '@/lib/dates/format';
import { markEstimate } from '@/lib/format/numbers';
import { formatMetricValue } from '@/lib/sales/metrics';

export function AttentionRow({ item }: { item: AttentionItem }) {
  const { t } = useTranslation('analytics');
  const { icon, tone, title, subtitle, isEstimate = false } = describeAttentionItem(item);
  const amountText = formatMetricValue('revenue', item.amount, item.currency, 'rounded');
  const snoozeText =
    item.snoozed_until && t('attention.snoozedUntil', { time: formatDateTime(item.snoozed_until) });
  return (
    <ListRow
      leading={
        <RowTile>
          <IconTile icon={icon} tone={tone} size={40} />
        </RowTile>
      }
      title={title}
      titleLines={2}
      subtitle={snoozeText ? `${subtitle}\n${snoozeText}` : subtitle}
      value={markEstimate(amountText, isEstimate)}
      hasChevron
    />
  );
}
