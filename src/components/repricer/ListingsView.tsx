import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/common/AppText';
import { ChipGroup } from '@/components/common/ChipGroup';
import { ChoiceRow } from '@/components/common/ChoiceRow';
import { Columns } from '@/components/common/Columns';
import { Fill } from '@/components/common/Fill';
import { ListScreen } from '@/components/common/ListScreen';
import { Row } from '@/components/common/Row';
import type { ScreenProps } from '@/components/common/screenTypes';
import { SearchField } from '@/components/common/SearchField';
import { SkeletonCard } from '@/components/common/SkeletonCard';
import type { TableColumn } from '@/components/common/tableTypes';
import { TextLink } from '@/components/common/TextLink';
import { ReadOnlyNotice } from '@/components/shell/ReadOnlyNotice';
import { RefreshErrorBanner } from '@/components/shell/RefreshErrorBanner';
import { ScreenState } from '@/components/shell/ScreenState';
import { useCanEdit } from '@/hooks/useAccess';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { useMarketplaceScope } from '@/hooks/useMarketplaceScope';
import { usePagedList } from '@/hooks/usePagedList';
import { api, type RepricerListing, useGetRepricerOverviewQuery } from '@/lib/api/generated';
import { getListingId } from '@/lib/repricer/listingKey';
import { findCountryCode, formatLimits, formatPrice } from '@/lib/repricer/text';
import { i18n } from '@/locales';
import { navigate } from '@/navigation/navigate';

import { ListingRow } from './ListingRow';
import { openPricing } from './openPricing';
import { RepricingSwitch } from './RepricingSwitch';
import { SelectionActions } from './SelectionActions';
import { StatusCard } from './StatusCard';
import { useListingSelection } from './useListingSelection';

const STATUS_FILTERS = ['all', 'on', 'off', 'failing'] as const;

// The key discards an open confirmation when the list recycles the row for another listing.
const renderSwitch = (listing: RepricerListing) => (
  <RepricingSwitch
    key={getListingId(listing)}
    listing={listing}
    onSetUp={() => openPricing(listing)}
  />
);

const renderListing = (listing: RepricerListing) => (
  <Row>
    <Fill>
      <ListingRow listing={listing} />
    </Fill>
    {renderSwitch(listing)}
  </Row>
);

function createColumns(): TableColumn<RepricerListing>[] {
  const t = i18n.getFixedT(null, 'repricer', 'listings');
  return [
    { key: 'product', title: t('product'), flex: 4, render: (row) => <ListingRow listing={row} /> },
    { key: 'price', title: t('price'), render: (row) => formatPrice(row.price, row.currency) },
    { key: 'limits', title: t('limits'), flex: 2, render: formatLimits },
    {
      key: 'strategy',
      title: t('strategy'),
      flex: 2,
      render: ({ strategy }) => strategy?.name ?? t('noStrategy'),
    },
    { key: 'switch', title: t('repricing'), width: 90, align: 'right', render: renderSwitch },
  ];
}

export function ListingsView({ screenProps }: { screenProps: ScreenProps }) {
  const { t } = useTranslation(['repricer', 'common']);
  const canEdit = useCanEdit();
  const { marketplaceId, marketplaces } = useMarketplaceScope();
  const [searchText, setSearchText] = useState('');
  const [filter, setFilter] = useState<(typeof STATUS_FILTERS)[number]>('all');
  const search = useDebouncedValue(searchText.trim()) || undefined;
  const status = filter === 'all' ? undefined : filter;
  const overview = useGetRepricerOverviewQuery();
  const list = usePagedList(api.endpoints.listRepricerListings, { marketplaceId, search, status });
  const selection = useListingSelection();
  const { listings: selectedListings, selectListings, endSelection } = selection;

  const clearFilters = () => {
    setSearchText('');
    setFilter('all');
  };

  const renderChoice = (listing: RepricerListing) => (
    <ChoiceRow
      kind="checkbox"
      title={listing.product.title}
      subtitle={[
        listing.product.sku,
        findCountryCode(listing, marketplaces),
        formatLimits(listing),
        t(listing.is_on ? 'listings.filters.on' : 'listings.filters.off'),
      ]
        .filter(Boolean)
        .join(' · ')}
      isSelected={selection.isSelected(listing)}
      onPress={() => selection.toggleListing(listing)}
    />
  );

  return (
    <ListScreen
      {...screenProps}
      {...list.listProps}
      onRefresh={() => Promise.all([overview.refetch(), list.refetch()])}
      columns={selectedListings ? undefined : createColumns()}
      getKey={getListingId}
      renderRow={selectedListings ? renderChoice : renderListing}
      footer={
        selectedListings && <SelectionActions listings={selectedListings} onDone={endSelection} />
      }
      listFooter={<RefreshErrorBanner query={list} />}
      placeholder={
        <ScreenState
          query={list}
          onClearFilters={search || status ? clearFilters : undefined}
          empty={{
            icon: 'pricetags-outline',
            title: t('listings.emptyTitle'),
            message: t('listings.emptyMessage'),
          }}
        />
      }
    >
      <ReadOnlyNotice />
      {overview.isLoading && <SkeletonCard height={150} />}
      {overview.data && !selectedListings && (
        <StatusCard
          overview={overview.data}
          onShowFailing={() => navigate('Repricer', { tab: 'log', result: 'failed' })}
        />
      )}
      <Columns>
        <SearchField
          value={searchText}
          onChangeText={setSearchText}
          placeholder={t('listings.search')}
        />
        <Row>
          <Fill>
            <ChipGroup
              options={STATUS_FILTERS.map((value) => ({
                value,
                label: t(`listings.filters.${value}`),
              }))}
              value={filter}
              onChange={setFilter}
            />
          </Fill>
          <TextLink
            label={t(selectedListings ? 'common:actions.cancel' : 'selection.start')}
            disabled={!canEdit}
            onPress={selectedListings ? endSelection : () => selectListings([])}
          />
        </Row>
      </Columns>
      {selectedListings && (
        <Row justify="between">
          <AppText weight="semibold" aria-live="polite">
            {t('selection.count', { count: selectedListings.length })}
          </AppText>
          <TextLink
            label={t('selection.all')}
            onPress={() => selectListings(list.listProps.items)}
          />
        </Row>
      )}
    </ListScreen>
  );
}
