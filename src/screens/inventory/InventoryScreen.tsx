import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { IconButton } from '@/components/common/IconButton';
import type { ScreenProps } from '@/components/common/screenTypes';
import { SearchField } from '@/components/common/SearchField';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import { ExportButton } from '@/components/exports/ExportButton';
import { ActiveFilterChips } from '@/components/inventory/ActiveFilterChips';
import { LostSalesView } from '@/components/inventory/LostSalesView';
import { NoStockView } from '@/components/inventory/NoStockView';
import { StockFilterSheet } from '@/components/inventory/StockFilterSheet';
import { StockView } from '@/components/inventory/StockView';
import { TimelineView } from '@/components/inventory/TimelineView';
import { useStockFilters } from '@/components/inventory/useStockFilters';
import { ValueView } from '@/components/inventory/ValueView';
import { MarketplaceButton } from '@/components/shell/MarketplaceButton';
import { useIsDemo } from '@/hooks/useAccess';
import { useAccount } from '@/hooks/useAccount';
import { useExport } from '@/hooks/useExport';
import { useIsWide } from '@/hooks/useIsWide';
import { useMarketplaceScope } from '@/hooks/useMarketplaceScope';
import { useGetInventorySummaryQuery, type InventorySummary } from '@/lib/api/generated';
import { formatDate } from '@/lib/dates/format';
import { formatInteger } from '@/lib/format/numbers';
import { buildExportRequest, DEFAULT_STOCK_ORDER } from '@/lib/inventory/filters';
import { navigate } from '@/navigation/navigate';
import { INVENTORY_TABS } from '@/navigation/routes/inventory';
import { useRouteParams } from '@/navigation/useRouteParams';

// A narrower header has no room for its title beside three buttons.
const MIN_HEADER_SEARCH_WIDTH = 360;

function useSubtitle(summary: InventorySummary | undefined): string | undefined {
  const { t } = useTranslation('inventory');
  const { marketplace } = useMarketplaceScope();
  const hasSeveralMarketplaces = useAccount().marketplaces.length > 1;
  if (!summary?.sku_count) return undefined;
  const counts = t('subtitle', {
    count: summary.sku_count,
    total: formatInteger(summary.sku_count),
    atRisk: formatInteger(summary.at_risk_count),
  });
  return marketplace && hasSeveralMarketplaces ? `${marketplace.country_code} · ${counts}` : counts;
}

export default function InventoryScreen() {
  const { t } = useTranslation(['inventory', 'common']);
  const params = useRouteParams('Inventory');
  const tab = INVENTORY_TABS.find((candidate) => candidate === params?.tab) ?? 'stock';
  const isWide = useIsWide();
  const { width } = useWindowDimensions();
  const hasHeaderSearch = !isWide && width >= MIN_HEADER_SEARCH_WIDTH;
  const isDemo = useIsDemo();
  const { marketplaceId } = useMarketplaceScope();
  const { currentData: summary, refetch } = useGetInventorySummaryQuery({ marketplaceId });
  const subtitle = useSubtitle(summary);
  const { search, setSearch, filters, changeFilters, hasFilters, criteria, clearAll } =
    useStockFilters(marketplaceId);
  const { exportFile, isExporting } = useExport();
  const [order, setOrder] = useState(DEFAULT_STOCK_ORDER);
  const [isSearchOpen, setIsSearchOpen] = useState(false);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const isFilterable = (tab === 'stock' || tab === 'forecast') && summary?.sku_count !== 0;
  const exportRequest = buildExportRequest(criteria);
  const searchField = (
    <SearchField
      value={search}
      onChangeText={setSearch}
      placeholder={t('searchPlaceholder')}
      autoFocus={hasHeaderSearch && search === ''}
    />
  );
  const filterButton = (
    <IconButton
      variant="header"
      icon="options-outline"
      label={t('common:actions.filters')}
      hasDot={hasFilters || order.sort !== DEFAULT_STOCK_ORDER.sort}
      onPress={() => setIsSheetOpen(true)}
    />
  );
  const toggleSearch = () => {
    setSearch('');
    setIsSearchOpen(!isSearchOpen);
  };

  const frame: ScreenProps = {
    level: 'tab',
    title: t('title'),
    subtitle,
    actions: (
      <>
        <MarketplaceButton />
        {isFilterable && hasHeaderSearch && (
          <IconButton
            variant="header"
            icon={isSearchOpen ? 'close' : 'search'}
            label={isSearchOpen ? t('closeSearch') : t('common:actions.search')}
            onPress={toggleSearch}
          />
        )}
        {isFilterable && !isWide && filterButton}
      </>
    ),
    headerContent: (
      <>
        {/* A wide header is right-aligned, so tab-specific buttons after the tabs would shift them. */}
        {isFilterable && isWide && filterButton}
        {isFilterable && isWide && <ExportButton {...exportRequest} />}
        <SegmentedControl
          variant="header"
          label={t('tabs.label')}
          options={INVENTORY_TABS.map((value) => ({ value, label: t(`tabs.${value}`) }))}
          value={tab}
          onChange={(nextTab) => navigate('Inventory', { ...params, tab: nextTab })}
        />
        {isFilterable && hasHeaderSearch && isSearchOpen && searchField}
      </>
    ),
    banner: isFilterable && summary?.stale_history_date && (
      <Banner
        tone="info"
        message={t('staleHistory', { date: formatDate(summary.stale_history_date) })}
      />
    ),
  };
  if (summary?.sku_count === 0) return <NoStockView {...frame} onRefresh={refetch} />;

  const filteredViewProps = {
    frame,
    criteria,
    onClearFilters: hasFilters || criteria.search ? clearAll : undefined,
    filterBar: (
      <>
        {!hasHeaderSearch && searchField}
        <ActiveFilterChips
          filters={filters}
          suppliers={summary?.suppliers}
          onFiltersChange={changeFilters}
        />
      </>
    ),
  };

  return (
    <>
      {tab === 'stock' && (
        <StockView {...filteredViewProps} order={order} onOrderChange={setOrder} />
      )}
      {tab === 'forecast' && <TimelineView {...filteredViewProps} />}
      {tab === 'lost' && <LostSalesView frame={frame} marketplaceId={marketplaceId} />}
      {tab === 'value' && <ValueView frame={frame} marketplaceId={marketplaceId} />}
      <StockFilterSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        summary={summary}
        filters={filters}
        onFiltersChange={changeFilters}
        order={tab === 'stock' ? order : undefined}
        onOrderChange={setOrder}
      >
        {!isWide && (
          <Button
            variant="ghost"
            icon="download-outline"
            label={t('export')}
            isLoading={isExporting}
            disabled={isDemo}
            onPress={() => void exportFile(exportRequest)}
          />
        )}
      </StockFilterSheet>
    </>
  );
}
