import { useTranslation } from 'react-i18next';

import { CurrencyScope } from '@/components/analytics/CurrencyScope';
import { getRankingListProps } from '@/components/analytics/rankingListProps';
import { useListSort } from '@/components/analytics/useListSort';
import { useRowDetail } from '@/components/analytics/useRowDetail';
import { ListScreen } from '@/components/common/ListScreen';
import { RefreshErrorBanner } from '@/components/shell/RefreshErrorBanner';
import { ScreenState } from '@/components/shell/ScreenState';
import { usePagedList } from '@/hooks/usePagedList';
import { RANKING_METRICS, UNKNOWN_KEY } from '@/lib/analytics/rankingText';
import { api } from '@/lib/api/generated';
import type { SalesReport } from '@/lib/sales/salesReport';
import { useRouteParams } from '@/navigation/useRouteParams';

/** A brand or a supplier, with its products. */
export default function AnalyticsProductsScreen() {
  const { t } = useTranslation('analytics');
  const { currency } = useRouteParams('AnalyticsProducts');
  return (
    <CurrencyScope title={t('title')} currency={currency}>
      {(report) => <GroupProducts report={report} />}
    </CurrencyScope>
  );
}

function GroupProducts({ report }: { report: SalesReport }) {
  const { t } = useTranslation('analytics');
  const { dimension, rowKey = UNKNOWN_KEY } = useRouteParams('AnalyticsProducts');
  const { sort, sortArguments, onSortChange } = useListSort(RANKING_METRICS);
  const detail = useRowDetail(report, dimension, rowKey);
  const list = usePagedList(api.endpoints.listRanking, {
    ...detail.periodArguments,
    ...sortArguments,
    dimension: 'product',
    parentDimension: dimension,
    parentKey: rowKey,
  });
  const items = list.currentData?.items ?? [];

  return (
    <ListScreen
      {...detail.screenProps}
      {...list.listProps}
      {...getRankingListProps('product', report, { metric: sort.key })}
      sections={items.length > 0 ? [{ key: 'products', title: t('tabs.product'), items }] : []}
      sort={sort}
      onSortChange={onSortChange}
      onRefresh={() => Promise.all([detail.refetch(), list.refetch()])}
      placeholder={
        !detail.hasFailed && (
          <ScreenState
            query={list}
            empty={{ icon: 'cube-outline', title: t('empty.title'), message: t('empty.message') }}
          />
        )
      }
      listFooter={<RefreshErrorBanner query={list} />}
    >
      {detail.overview}
    </ListScreen>
  );
}
