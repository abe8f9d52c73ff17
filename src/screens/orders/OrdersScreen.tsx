import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/common/Banner';
import { IconButton } from '@/components/common/IconButton';
import { ListScreen } from '@/components/common/ListScreen';
import { SearchField } from '@/components/common/SearchField';
import { Tabs } from '@/components/common/Tabs';
import { ExportButton } from '@/components/exports/ExportButton';
import { PermissionInvitation } from '@/components/notifications/PermissionInvitation';
import { OrderFilterSheet } from '@/components/orders/OrderFilterSheet';
import { getOrderListProps } from '@/components/orders/orderListProps';
import { SortLimitState } from '@/components/orders/SortLimitState';
import { MarketplaceButton } from '@/components/shell/MarketplaceButton';
import { RefreshErrorBanner } from '@/components/shell/RefreshErrorBanner';
import { ScreenState } from '@/components/shell/ScreenState';
import { useAccount } from '@/hooks/useAccount';
import { useAndroidBack } from '@/hooks/useAndroidBack';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { useExport } from '@/hooks/useExport';
import { useIsWide } from '@/hooks/useIsWide';
import { useMarketplaceScope } from '@/hooks/useMarketplaceScope';
import { useOrderList } from '@/hooks/useOrderList';
import { useServerToday } from '@/hooks/useServerToday';
import { convertToQueryParameters } from '@/lib/analytics/periodArguments';
import { getErrorCode } from '@/lib/api/apiError';
import { formatDateRange } from '@/lib/dates/format';
import { resolvePeriod } from '@/lib/dates/periods';
import {
  formatOrderParams,
  type OrderFilters,
  parseOrderParams,
  STATUS_FILTERS,
} from '@/lib/orders/orderFilters';
import { navigationRef } from '@/navigation/navigate';
import { useRouteParams } from '@/navigation/useRouteParams';

export default function OrdersScreen() {
  const { t } = useTranslation(['orders', 'common']);
  const filters = parseOrderParams(useRouteParams('Orders'));
  const isWide = useIsWide();
  const { marketplaces } = useAccount();
  const { label: scopeLabel } = useMarketplaceScope();
  const today = useServerToday();
  const { exportFile } = useExport();
  const [isFiltering, setIsFiltering] = useState(false);
  const [searchText, setSearchText] = useState('');
  const [isSearching, setIsSearching] = useState(false);
  const { query, filterArguments, hasWholeDays, sections, sort, sortableKeys, setSort, resetSort } =
    useOrderList(filters, useDebouncedValue(searchText.trim()));

  const range = filters.period && resolvePeriod(filters.period, today);
  const { currency } = filterArguments;
  const exportRequest = {
    path: '/exports/orders',
    fileName: 'orders.csv',
    params: convertToQueryParameters(filterArguments),
  };
  const hasSheetFilters = filters.channel !== 'all' || range !== null || currency !== undefined;
  const subtitleParts = [
    marketplaces.length > 1 && scopeLabel,
    currency,
    ((marketplaces.length < 2 && !range) || filters.channel !== 'all') &&
      t(`subtitle.${filters.channel}`),
    range && formatDateRange(range, today),
  ];

  const updateFilters = (changes: Partial<OrderFilters>) =>
    navigationRef.setParams(formatOrderParams({ ...filters, ...changes }));
  const toggleSearch = () => {
    setIsSearching(!isSearching);
    setSearchText('');
  };
  const clearFilters = () => {
    navigationRef.setParams(formatOrderParams({}));
    setSearchText('');
  };
  useAndroidBack(isSearching ? toggleSearch : undefined);

  return (
    <>
      <ListScreen
        {...query.listProps}
        {...getOrderListProps({ sortableKeys, hasDates: sort.key === 'total' })}
        sort={sort}
        onSortChange={setSort}
        level="tab"
        title={t('title')}
        subtitle={subtitleParts.filter(Boolean).join(' · ')}
        sections={sections}
        actions={
          <>
            {!isWide && (
              <IconButton
                variant="header"
                icon={isSearching ? 'close' : 'search'}
                label={isSearching ? t('closeSearch') : t('common:actions.search')}
                onPress={toggleSearch}
              />
            )}
            <IconButton
              variant="header"
              icon="options-outline"
              label={t('common:actions.filters')}
              hasDot={hasSheetFilters}
              onPress={() => setIsFiltering(true)}
            />
            {isWide && <ExportButton {...exportRequest} />}
            {!isSearching && <MarketplaceButton />}
          </>
        }
        headerContent={
          (isWide || isSearching) && (
            <SearchField
              value={searchText}
              onChangeText={setSearchText}
              placeholder={t('searchPlaceholder')}
              autoFocus={isSearching}
            />
          )
        }
        toolbar={
          <Tabs
            label={t('columns.status')}
            options={STATUS_FILTERS.map((value) => ({ value, label: t(`status.${value}`) }))}
            value={filters.status}
            onChange={(status) => updateFilters({ status })}
          />
        }
        banner={
          filters.productId !== undefined ? (
            <Banner
              tone="brand"
              icon="funnel-outline"
              message={t('filters.oneProduct')}
              action={{
                label: t('filters.showAll'),
                onPress: () => updateFilters({ productId: undefined }),
              }}
            />
          ) : (
            <PermissionInvitation />
          )
        }
        listFooter={<RefreshErrorBanner query={query} />}
        placeholder={
          getErrorCode(query.error) === 'too_many_orders_to_sort' && !query.isFetching ? (
            <SortLimitState onChooseDates={() => setIsFiltering(true)} onSortByTime={resetSort} />
          ) : (
            <ScreenState
              query={query}
              onClearFilters={hasSheetFilters || !hasWholeDays ? clearFilters : undefined}
              empty={{
                icon: 'receipt-outline',
                title: t('empty.title'),
                message: t('empty.message'),
              }}
            />
          )
        }
      />
      <OrderFilterSheet
        isOpen={isFiltering}
        onClose={() => setIsFiltering(false)}
        filters={filters}
        today={today}
        onChange={updateFilters}
        onExport={() => {
          setIsFiltering(false);
          void exportFile(exportRequest);
        }}
      />
    </>
  );
}
