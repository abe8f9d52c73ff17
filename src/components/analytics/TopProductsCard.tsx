import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/common/AppText';
import { Badge } from '@/components/common/Badge';
import { Card } from '@/components/common/Card';
import { DataTable } from '@/components/common/DataTable';
import type { TableColumn } from '@/components/common/tableTypes';
import { TextLink } from '@/components/common/TextLink';
import { usePeriodArguments } from '@/hooks/usePeriodArguments';
import { type TopProduct, useListTopProductsQuery } from '@/lib/api/generated';
import { UNKNOWN_VALUE } from '@/lib/format/numbers';
import { formatDaysLeft, getStockTone } from '@/lib/inventory/format';
import type { SalesReport } from '@/lib/sales/salesReport';
import { navigate } from '@/navigation/navigate';

import { CardState } from './CardState';
import { getRankingListProps } from './rankingListProps';

export function TopProductsCard({ report }: { report: SalesReport }) {
  const { t } = useTranslation(['analytics', 'common']);
  const query = useListTopProductsQuery(usePeriodArguments(report));
  const { currency } = report;
  const listProps = getRankingListProps('product', report);
  const stockColumn: TableColumn<TopProduct> = {
    key: 'stock',
    title: t('top.stock'),
    width: 92,
    align: 'right',
    render: ({ stock }) =>
      stock ? <Badge label={formatDaysLeft(stock)} tone={getStockTone(stock)} /> : UNKNOWN_VALUE,
  };

  return (
    <Card
      style={{ flexGrow: 1 }}
      title={t('top.title')}
      action={
        <TextLink
          label={t('common:actions.seeAll')}
          accessibilityLabel={t('top.seeAll')}
          onPress={() => navigate('Analytics', { tab: 'product', currency })}
        />
      }
    >
      <CardState query={query}>
        {({ items }) =>
          items.length > 0 ? (
            <DataTable<TopProduct>
              {...listProps}
              items={items}
              columns={[...listProps.columns, stockColumn]}
            />
          ) : (
            <AppText variant="label" color="secondary">
              {t('empty.title')}
            </AppText>
          )
        }
      </CardState>
    </Card>
  );
}
