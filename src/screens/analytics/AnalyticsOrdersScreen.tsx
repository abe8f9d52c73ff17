import { UNKNOWN_KEY } from '@/lib/analytics/rankingText';
import { useTranslation } from 'react-i18next';

import { CurrencyScope } from '@/components/analytics/CurrencyScope';
import { useRowDetail } from '@/components/analytics/useRowDetail';
import { IconButton } from '@/components/common/IconButton';
import { ListScreen } from '@/components/common/ListScreen';
import { getOrderListProps } from '@/components/orders/orderListProps';
import { RefreshErrorBanner } from '@/components/shell/RefreshErrorBanner';
import { ScreenState } from '@/components/shell/ScreenState';
import { usePagedList } from '@/hooks/usePagedList';
import { useServerToday } from '@/hooks/useServerToday';
import { api } from '@/lib/api/generated';
import { groupOrdersByDay } from '@/lib/orders/orderSections';
import type { SalesReport } from '@/lib/sales/salesReport';
import { navigate } from '@/navigation/navigate';
import { useRouteParams } from '@/navigation/useRouteParams';

/** A product or a customer, with its orders. */
export default function AnalyticsOrdersScreen() {
  const { t } = useTranslation('analytics');
  const { currency } = useRouteParams('AnalyticsOrders');
  return (
    <CurrencyScope title={t('title')} currency={currency}>
      {(report) => <RowOrders report={report} />}
    </CurrencyScope>
  );
}

function RowOrders({ report }: { report: SalesReport }) {
  const { t } = useTranslation('analytics');
  const { dimension, rowKey = UNKNOWN_KEY } = useRouteParams('AnalyticsOrders');
  const today = useServerToday();
  const detail = useRowDetail(report, dimension, rowKey);
  const { startDate, endDate, channel } = detail.periodArguments;
  const productId = dimension === 'product' ? Number(rowKey) : undefined;
  const list = usePagedList(api.endpoints.listOrders, {
    startDate,
    endDate,
    channel,
    ...(report.marketplaces.length === 1
      ? { marketplaceId: report.marketplaces[0]?.id }
      : { currency: report.currency }),
    productId,
    ...(dimension === 'customer' &&
      (rowKey === UNKNOWN_KEY ? { hasBuyerKey: false } : { buyerKey: rowKey })),
  });

  return (
    <ListScreen
      {...detail.screenProps}
      {...list.listProps}
      {...getOrderListProps()}
      sections={groupOrdersByDay(list.currentData?.items ?? [], today)}
      actions={
        productId !== undefined && (
          <IconButton
            variant="header"
            icon="cube-outline"
            label={t('detail.openProduct')}
            onPress={() => navigate('Product', { productId })}
          />
        )
      }
      onRefresh={() => Promise.all([detail.refetch(), list.refetch()])}
      placeholder={
        !detail.hasFailed && (
          <ScreenState
            query={list}
            empty={{
              icon: 'receipt-outline',
              title: t('empty.title'),
              message: t('empty.message'),
            }}
          />
        )
      }
      listFooter={<RefreshErrorBanner query={list} />}
    >
      {detail.overview}
    </ListScreen>
  );
}
