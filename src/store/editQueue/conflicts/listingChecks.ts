import type { ListingKey, ListingPricingUpdate, RepricerListing } from '@/lib/api/generated';
import { getListingKey } from '@/lib/repricer/listingKey';

import { findName } from '../definitions/listPatches';
import type { EditContext } from '../types';
import {
  addSkuToLabels,
  createMoneyFormat,
  getFieldName,
  getRecordKey,
  listRecordFields,
  omitFromBody,
} from './fields';
import type { ConflictChecks, EndpointCall } from './types';

/** The server's largest page. */
const PAGE_SIZE = 200;
/** The page count of a marketplace with 5,000 listings, above which paging takes fewer requests. */
const MAX_SINGLE_QUERY_COUNT = 25;

function getListingRecordKey({ product_id, marketplace_id }: ListingKey): string {
  return `listing:${product_id}:${marketplace_id}`;
}

function listListingQueries(keys: ListingKey[]): EndpointCall[] {
  const marketplaceIds = new Set(keys.map((key) => key.marketplace_id));
  return [...marketplaceIds].flatMap((marketplaceId): EndpointCall[] => {
    const marketplaceKeys = keys.filter((key) => key.marketplace_id === marketplaceId);
    if (marketplaceKeys.length > MAX_SINGLE_QUERY_COUNT) {
      return [['listRepricerListings', { marketplaceId, limit: PAGE_SIZE }]];
    }
    return marketplaceKeys.map(({ product_id: productId }) => [
      'getListingPricing',
      { productId, marketplaceId },
    ]);
  });
}

/** By record key. A listing's own response takes precedence over a list. */
function indexListings(context: EditContext): Map<string, RepricerListing> {
  const listings = [
    ...context.listResponses('listRepricerListings').flatMap(({ items }) => items),
    ...context.listResponses('getListingPricing'),
  ];
  return new Map(listings.map((listing) => [getListingRecordKey(getListingKey(listing)), listing]));
}

function listPricingFields(keys: ListingKey[], update: ListingPricingUpdate, context: EditContext) {
  const listings = indexListings(context);
  return keys.map(getListingRecordKey).flatMap((recordKey) => {
    const listing = listings.get(recordKey);
    const record = listing && { ...listing, strategy_id: listing.strategy?.id ?? null };
    const fields = listRecordFields(recordKey, record, update, {
      min_price: ['minPrice', createMoneyFormat(listing?.currency)],
      max_price: ['maxPrice', createMoneyFormat(listing?.currency)],
      strategy_id: ['strategy', (id) => findName(context, 'listStrategies', id)],
    });
    return addSkuToLabels(fields, listing?.product.sku);
  });
}

export const listingChecks: ConflictChecks = {
  updateListingPricing: {
    listQueries: ({ productId, marketplaceId }) => [
      ['getListingPricing', { productId, marketplaceId }],
      ['listStrategies', undefined],
    ],
    listFields: ({ productId, marketplaceId, listingPricingUpdate }, context) => {
      const key = { product_id: productId, marketplace_id: marketplaceId };
      return listPricingFields([key], listingPricingUpdate, context);
    },
    omitFields: (editArguments, keys) =>
      omitFromBody(editArguments, 'listingPricingUpdate', keys.map(getFieldName)),
  },
  assignStrategy: {
    listQueries: ({ strategyAssignment: { listings } }) => [
      ['listStrategies', undefined],
      ...listListingQueries(listings),
    ],
    listFields: ({ strategyAssignment: { listings, ...update } }, context) =>
      listPricingFields(listings, update, context),
    omitFields: ({ strategyAssignment }, keys) => {
      const recordKeys = new Set(keys.map(getRecordKey));
      const listings = strategyAssignment.listings.filter(
        (listing) => !recordKeys.has(getListingRecordKey(listing)),
      );
      return listings.length > 0
        ? { strategyAssignment: { ...strategyAssignment, listings } }
        : null;
    },
  },
};
