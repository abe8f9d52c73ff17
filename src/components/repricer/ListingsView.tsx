import { useIsWide } from '@/hooks/useIsWide';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/common/AppText';
import { ChipGroup } from '@/components/common/ChipGroup';
import { Fill } from '@/components/common/Fill';
import { IconButton } from '@/components/common/IconButton';
import { ListScreen } from '@/components/common/ListScreen';
import { Row } from '@/components/common/Row';
import { SearchField } from '@/components/common/SearchField';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import { SkeletonCard } from '@/components/common/SkeletonCard';
import type { TableSort } from '@/components/common/tableTypes';
import { TextLink } from '@/components/common/TextLink';
import { ReadOnlyNotice } from '@/components/shell/ReadOnlyNotice';
import { RefreshErrorBanner } from '@/components/shell/RefreshErrorBanner';
import { ScreenState } from '@/components/shell/ScreenState';
import { useCanEdit } from '@/hooks/useAccess';
import { useAndroidBack } from '@/hooks/useAndroidBack';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { useMarketplaceScope } from '@/hooks/useMarketplaceScope';
import { usePagedList } from '@/hooks/usePagedList';
import { api, type RepricerListing, useGetRepricerOverviewQuery } from '@/lib/api/generated';
import { navigate } from '@/navigation/navigate';

import { getListingListProps } from './listingListProps';
import { SelectAllLink } from './SelectAllLink';
import { SelectionActions } from './SelectionActions';
import { StatusCard } from './StatusCard';
import { SwitchOnFlow } from './SwitchOnFlow';
import { useListingSelection } from './useListingSelection';
import type { RepricerViewProps } from './viewTypes';

const STATUS_FILTERS = ['all', 'on', 'off', 'at_min', 'failing'] as const;
const SORT_KEYS = ['title', 'strategy', 'min_price', 'price'] as const;

export function ListingsView({ getScreenProps }: RepricerViewProps) {
  const { t } = useTranslation(['repricer', 'common']);
  const isWide = useIsWide();
  const canEdit = useCanEdit();
  const { marketplaceId } = useMarketplaceScope();
  const [searchText, setSearchText] = useState('');
  const [filter, setFilter] = useState<(typeof STATUS_FILTERS)[number]>('all');
  const [sort, setSort] = useState<TableSort>({ key: 'title', direction: 'asc' });
  const [listingToSwitchOn, setListingToSwitchOn] = useState<RepricerListing>();
  const search = useDebouncedValue(searchText.trim()) || undefined;
  const status = filter === 'all' ? undefined : filter;
  const overview = useGetRepricerOverviewQuery();
  const filters = {
    marketplaceId,
    search,
    status,
    sort: SORT_KEYS.find((key) => key === sort.key),
    direction: sort.direction,
  };
  const list = usePagedList(api.endpoints.listRepricerListings, filters);
  const selection = useListingSelection();
  const { listings: selectedListings, selectListings, endSelection } = selection;
  useAndroidBack(selectedListings && endSelection);

  const clearFilters = () => {
    setSearchText('');
    setFilter('all');
  };

  // Five chips need two lines on a small phone.
  const FilterControl = isWide ? ChipGroup : SegmentedControl;
  const statusFilter = (
    <FilterControl
      options={STATUS_FILTERS.map((value) => ({
        value,
        label: t(`listings.filters.${value}`),
      }))}
      value={filter}
      onChange={setFilter}
    />
  );

  return (
    <>
      <ListScreen
        {...getScreenProps(
          <IconButton
            variant="header"
            icon="cloud-upload-outline"
            label={t('listings.importLimits')}
            disabled={!canEdit}
            onPress={() => navigate('CostImport')}
          />,
        )}
        {...list.listProps}
        {...getListingListProps(selection, setListingToSwitchOn)}
        sort={sort}
        onSortChange={setSort}
        onRefresh={() => Promise.all([overview.refetch(), list.refetch()])}
        footer={
          selectedListings && (
            <SelectionActions
              listings={selectedListings}
              onChange={selectListings}
              onDone={endSelection}
            />
          )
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

        <Row gap="md">
          <Fill>
            <SearchField
              value={searchText}
              onChangeText={setSearchText}
              placeholder={t('listings.search')}
            />
          </Fill>
          {isWide && statusFilter}
          <TextLink
            label={t(selectedListings ? 'common:actions.cancel' : 'selection.start')}
            disabled={!canEdit}
            onPress={selectedListings ? endSelection : selection.startSelection}
          />
        </Row>

        {!isWide && statusFilter}
        {selectedListings && (
          <Row justify="between" wrap>
            <AppText weight="semibold" aria-live="polite">
              {t(selection.isFull ? 'selection.full' : 'selection.count', {
                count: selectedListings.length,
              })}
            </AppText>
            <SelectAllLink
              filters={filters}
              shownListings={list.listProps.items}
              hasMoreListings={Boolean(list.data?.next_cursor)}
              onSelect={selectListings}
            />
          </Row>
        )}
      </ListScreen>
      {listingToSwitchOn && (
        <SwitchOnFlow listing={listingToSwitchOn} onClose={() => setListingToSwitchOn(undefined)} />
      )}
    </>
  );
}
