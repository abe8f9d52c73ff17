import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/common/Banner';
import { IconButton } from '@/components/common/IconButton';
import { ListScreen } from '@/components/common/ListScreen';
import { SearchField } from '@/components/common/SearchField';
import type { TableSort } from '@/components/common/tableTypes';
import { Tabs } from '@/components/common/Tabs';
import { ExportButton } from '@/components/exports/ExportButton';
import { PermissionInvitation } from '@/components/notifications/PermissionInvitation';
import { NO_ORDER_FILTERS, OrderFilterSheet } from '@/components/orders/OrderFilterSheet';
import { getOrderListProps } from '@/components/orders/orderListProps';
import { MarketplaceButton } from '@/components/shell/MarketplaceButton';
import { RefreshErrorBanner } from '@/components/shell/RefreshErrorBanner';
import { ScreenState } from '@/components/shell/ScreenState';
import { useSync } from '@/hooks/useAccount';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { useExport } from '@/hooks/useExport';
import { useIsWide } from '@/hooks/useIsWide';
import { useMarketplaceScope } from '@/hooks/useMarketplaceScope';
import { usePagedList } from '@/hooks/usePagedList';
import { useServerToday } from '@/hooks/useServerToday';
import { api } from '@/lib/api/generated';
import { formatDateRange } from '@/lib/dates/format';
import { resolvePeriod } from '@/lib/dates/periods';
import { createOrderExportRequest } from '@/lib/orders/exportRequest';
import { groupOrdersByDay } from '@/lib/orders/orderSections';
import { matchesChannel } from '@/lib/sales/totals';
import { navigate } from '@/navigation/navigate';
import { useRouteParams } from '@/navigation/useRouteParams';

const STATUS_TABS = ['all', 'pending', 'unshipped', 'shipped', 'delivered', 'canceled'] as const;

export default function OrdersScreen() {
  const { t } = useTranslation(['orders', 'common']);
  const { productId, buyerKey } = useRouteParams('Orders') ?? {};
  const isWide = useIsWide();
  const { daily_totals: dailyTotals, marketplaces } = useSync();
  const { marketplaceId, label: scopeLabel } = useMarketplaceScope();
  const today = useServerToday();
  const { exportFile } = useExport();
  const [status, setStatus] = useState<(typeof STATUS_TABS)[number]>('all');
  const [filters, setFilters] = useState(NO_ORDER_FILTERS);
  const [sort, setSort] = useState<TableSort>({ key: 'time', direction: 'desc' });
  const [isFiltering, setIsFiltering] = useState(false);
  const [searchText, setSearchText] = useState('');
  const [isSearching, setIsSearching] = useState(false);

  const search = useDebouncedValue(searchText.trim());
  const range = filters.period && resolvePeriod(filters.period, today);
  const queryArguments = {
    marketplaceId,
    channel: filters.channel === 'all' ? undefined : filters.channel,
    status: status === 'all' ? undefined : status,
    startDate: range?.start,
    endDate: range?.end,
    productId,
    buyerKey,
    search: search || undefined,
  };
  const query = usePagedList(api.endpoints.listOrders, {
    ...queryArguments,
    isOldestFirst: isWide && sort.direction === 'asc' ? true : undefined,
  });

  const exportRequest = createOrderExportRequest(queryArguments);

  const hasSheetFilters = filters.channel !== 'all' || range !== null;
  const hasRouteFilter = productId !== undefined || buyerKey !== undefined;
  const showsWholeDays = status === 'all' && search === '' && !hasRouteFilter;
  const matchingTotals = showsWholeDays
    ? dailyTotals.filter(
        (row) =>
          matchesChannel(row, filters.channel) &&
          (marketplaceId === undefined || row.marketplace_id === marketplaceId),
      )
    : [];
  const subtitleParts = [
    marketplaces.length > 1 && scopeLabel,
    (marketplaces.length < 2 || filters.channel !== 'all') && t(`subtitle.${filters.channel}`),
    range && formatDateRange(range, today),
  ];

  const toggleSearch = () => {
    setIsSearching(!isSearching);
    setSearchText('');
  };
  const clearRouteFilter = () => navigate('Orders', { productId: undefined, buyerKey: undefined });
  const clearFilters = () => {
    clearRouteFilter();
    setStatus('all');
    setFilters(NO_ORDER_FILTERS);
    setSearchText('');
  };

  return (
    <>
      <ListScreen
        {...query.listProps}
        {...getOrderListProps({ isSortable: true })}
        sort={sort}
        onSortChange={setSort}
        level="tab"
        title={t('title')}
        subtitle={subtitleParts.filter(Boolean).join(' · ')}
        sections={groupOrdersByDay(query.listProps.items, today, matchingTotals)}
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
            options={STATUS_TABS.map((value) => ({ value, label: t(`status.${value}`) }))}
            value={status}
            onChange={setStatus}
          />
        }
        banner={
          hasRouteFilter ? (
            <Banner
              tone="brand"
              icon="funnel-outline"
              message={t(buyerKey ? 'filters.oneCustomer' : 'filters.oneProduct')}
              action={{ label: t('filters.showAll'), onPress: clearRouteFilter }}
            />
          ) : (
            <PermissionInvitation />
          )
        }
        listFooter={<RefreshErrorBanner query={query} />}
        placeholder={
          <ScreenState
            query={query}
            onClearFilters={hasSheetFilters || !showsWholeDays ? clearFilters : undefined}
            empty={{
              icon: 'receipt-outline',
              title: t('empty.title'),
              message: t('empty.message'),
            }}
          />
        }
      />
      <OrderFilterSheet
        isOpen={isFiltering}
        onClose={() => setIsFiltering(false)}
        filters={filters}
        today={today}
        onChange={setFilters}
        onExport={() => {
          setIsFiltering(false);
          void exportFile(exportRequest);
        }}
      />
    </>
  );
}
