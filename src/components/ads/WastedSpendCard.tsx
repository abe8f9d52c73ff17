import { useTranslation } from 'react-i18next';

import { Card } from '@/components/common/Card';
import { IconTile } from '@/components/common/IconTile';
import { ListRow } from '@/components/common/ListRow';
import { RowTile } from '@/components/common/RowTile';
import type { WastedSpend } from '@/lib/api/generated';
import { formatInteger } from '@/lib/format/numbers';
import { formatMoney } from '@/lib/money/format';
import { navigate } from '@/navigation/navigate';

type Props = { wasted: WastedSpend; currency: string };

export function WastedSpendCard({ wasted: { term_count: count, spend_amount }, currency }: Props) {
  const { t } = useTranslation('ads');
  return (
    <Card>
      <ListRow
        leading={
          <RowTile>
            <IconTile icon="flame-outline" tone={count ? 'negative' : 'neutral'} />
          </RowTile>
        }
        title={t('wasted.title')}
        subtitle={t('wasted.count', { count, value: formatInteger(count) })}
        value={formatMoney(spend_amount, currency)}
        onPress={() => navigate('WastedAdSpend', { currency })}
      />
    </Card>
  );
}
