import { Fill } from '@/components/common/Fill';
import { Row } from '@/components/common/Row';
import type { TableColumn } from '@/components/common/tableTypes';
import type { RepricerListing } from '@/lib/api/generated';
import { getListingId } from '@/lib/repricer/listingKey';
import { formatLimits, formatPrice } from '@/lib/repricer/text';
import { i18n } from '@/locales';

import { ListingCheckbox } from './ListingCheckbox';
import { ListingRow } from './ListingRow';
import { openPricing } from './openPricing';
import { RepricingSwitch } from './RepricingSwitch';
import type { ListingSelection } from './useListingSelection';

const t = i18n.getFixedT(null, 'repricer', 'listings');

/** The ListScreen props that render listings: with switches, or with checkboxes during a selection. */
export function getListingListProps(
  selection: ListingSelection,
  onRequestSwitchOn: (listing: RepricerListing) => void,
) {
  const isSelecting = selection.listings !== undefined;
  const handlePress = isSelecting ? selection.toggleListing : openPricing;

  const renderProduct = (listing: RepricerListing) => (
    <ListingRow listing={listing} onPress={() => handlePress(listing)} />
  );
  const renderControl = (listing: RepricerListing) =>
    isSelecting ? (
      <ListingCheckbox
        listing={listing}
        isSelected={selection.isSelected(listing)}
        onPress={() => selection.toggleListing(listing)}
      />
    ) : (
      // The key discards a running request's state when the list recycles the row.
      <RepricingSwitch
        key={getListingId(listing)}
        listing={listing}
        onRequestSwitchOn={() => onRequestSwitchOn(listing)}
      />
    );

  const columns: TableColumn<RepricerListing>[] = [
    { key: 'title', title: t('product'), flex: 4, isSortable: true, render: renderProduct },
    {
      key: 'strategy',
      title: t('strategy'),
      flex: 2,
      isSortable: true,
      render: ({ strategy }) => strategy?.name ?? t('noStrategy'),
    },
    {
      key: 'min_price',
      title: t('limits'),
      flex: 2,
      align: 'right',
      isSortable: true,
      render: formatLimits,
    },
    {
      key: 'price',
      title: t('price'),
      flex: 1.5,
      align: 'right',
      isSortable: true,
      render: ({ price, currency }) => formatPrice(price, currency),
    },
    { key: 'control', title: t('repricing'), width: 110, align: 'right', render: renderControl },
  ];

  return {
    columns,
    getKey: getListingId,
    renderRow: (listing: RepricerListing) => (
      <Row>
        <Fill>{renderProduct(listing)}</Fill>
        {renderControl(listing)}
      </Row>
    ),
  };
}
