import { useTranslation } from 'react-i18next';

import { Card } from '@/components/common/Card';
import { IconTile } from '@/components/common/IconTile';
import { ListRow } from '@/components/common/ListRow';
import { navigate } from '@/navigation/navigate';

export function ExpensesLink({ currency }: { currency: string }) {
  const { t } = useTranslation('profitAndLoss');
  return (
    <Card onPress={() => navigate('Expenses', { currency })}>
      <ListRow
        leading={<IconTile icon="card-outline" tone="violet" size={40} />}
        title={t('expenses.title')}
        subtitle={t('expenses.linkDetail')}
        hasChevron
      />
    </Card>
  );
}
