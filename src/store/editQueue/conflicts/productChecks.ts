import type { ListingKey, ListingPricingUpdate } from '@/lib/api/generated';

import { findName } from '../definitions/listPatches';
import { matchesKey } from '../definitions/repricer';
import { findEntry } from '../definitions/scout';
import type { EditContext } from '../types';
import {
  addSkuToLabels,
  createMoneyFormat,
  formatCountValue,
  getFieldName,
  listRecordFields,
  omitFromBody,
} from './fields';
import type { ConflictChecks, EndpointCall } from './types';

export function listCostFields(
  { productId, currency }: { productId: number; currency: string },
  unitCost: number | null | undefined,
  editedUnitCost: number | null,
) {
  return listRecordFields(
    `cost:${productId}`,
    { [currency]: unitCost },
    { [currency]: editedUnitCost },
    { [currency]: ['unitCost', createMoneyFormat(currency)] },
  );
}

function findProduct(context: EditContext, productId: number) {
  return [
    ...context.listResponses('getProduct'),
    ...context.listResponses('listProducts').flatMap(({ items }) => items),
  ].find(({ id }) => id === productId);
}

function findUnitCost(context: EditContext, productId: number, currency: string) {
  const isMissing = context
    .listResponses('listMissingCosts')
    .some((list) => list.currency === currency && list.items.some(({ id }) => id === productId));
  const costs = findProduct(context, productId)?.costs;
  const cost = costs?.find((candidate) => candidate.currency === currency);
  return !cost && isMissing ? null : cost?.unit_cost;
}

function listListings(context: EditContext) {
  return [
    ...context.listResponses('getListingPricing'),
    ...context.listResponses('listRepricerListings').flatMap(({ items }) => items),
  ];
}

function getListingRecordKey({ product_id, marketplace_id }: ListingKey): string {
  return `listing:${product_id}:${marketplace_id}`;
}

function listPricingFields(keys: ListingKey[], update: ListingPricingUpdate, context: EditContext) {
  const listings = listListings(context);
  return keys.flatMap((key) => {
    const listing = listings.find((candidate) => matchesKey(candidate, key));
    const record = listing && { ...listing, strategy_id: listing.strategy?.id ?? null };
    const fields = listRecordFields(getListingRecordKey(key), record, update, {
      min_price: ['minPrice', createMoneyFormat(listing?.currency)],
      max_price: ['maxPrice', createMoneyFormat(listing?.currency)],
      strategy_id: ['strategy', (id) => findName(context, 'listStrategies', id)],
    });
    return addSkuToLabels(fields, listing?.product.sku);
  });
}

export const productChecks: ConflictChecks = {
  updateProduct: {
    listQueries: ({ productId }) => [
      ['getProduct', { productId }],
      ['listSuppliers', undefined],
    ],
    listFields: ({ productId, productUpdate }, context) => [
      ...(productUpdate.costs ?? []).flatMap(({ currency, unit_cost: unitCost }) =>
        listCostFields(
          { productId, currency },
          findUnitCost(context, productId, currency),
          unitCost,
        ),
      ),
      ...listRecordFields(`product:${productId}`, findProduct(context, productId), productUpdate, {
        supplier_id: ['supplier', (id) => findName(context, 'listSuppliers', id)],
        production_days: ['productionDays', formatCountValue],
        lead_days: ['leadDays', formatCountValue],
        case_size: ['caseSize', formatCountValue],
      }),
    ],
    omitField: ({ productId, productUpdate }, key) => {
      const name = getFieldName(key);
      const costs = productUpdate.costs?.filter(({ currency }) => currency !== name);
      const editArguments = { productId, productUpdate: { ...productUpdate, costs } };
      return omitFromBody(editArguments, 'productUpdate', costs?.length ? [name] : [name, 'costs']);
    },
  },
  updateListingPricing: {
    listQueries: ({ productId, marketplaceId }) => [
      ['getListingPricing', { productId, marketplaceId }],
      ['listStrategies', undefined],
    ],
    listFields: ({ productId, marketplaceId, listingPricingUpdate }, context) => {
      const key = { product_id: productId, marketplace_id: marketplaceId };
      return listPricingFields([key], listingPricingUpdate, context);
    },
    omitField: (editArguments, key) =>
      omitFromBody(editArguments, 'listingPricingUpdate', [getFieldName(key)]),
  },
  assignStrategy: {
    listQueries: ({ strategyAssignment: { listings } }) => [
      ['listStrategies', undefined],
      ...listings.map(({ product_id: productId, marketplace_id: marketplaceId }): EndpointCall => [
        'getListingPricing',
        { productId, marketplaceId },
      ]),
    ],
    listFields: ({ strategyAssignment: { listings, ...update } }, context) =>
      listPricingFields(listings, update, context),
    omitField: ({ strategyAssignment }, key) => {
      const listings = strategyAssignment.listings.filter(
        (listing) => !key.startsWith(`${getListingRecordKey(listing)}/`),
      );
      return listings.length > 0
        ? { strategyAssignment: { ...strategyAssignment, listings } }
        : null;
    },
  },
  saveScoutItem: {
    listQueries: ({ scoutItemUpdate }) => [
      ['getScoutProduct', { scoutProductId: scoutItemUpdate.scout_product_id }],
    ],
    listFields: ({ scoutItemUpdate }, context) => {
      const id = scoutItemUpdate.scout_product_id;
      const entry = findEntry(context, id);
      const item = entry && (entry.item ?? { unit_cost: null, shipping_cost: null });
      return listRecordFields(`scoutProduct:${id}`, item, scoutItemUpdate, {
        unit_cost: ['unitCost', createMoneyFormat(entry?.product.currency)],
        shipping_cost: ['shippingCost', createMoneyFormat(entry?.product.currency)],
      });
    },
    omitField: (editArguments, key) =>
      omitFromBody(editArguments, 'scoutItemUpdate', [getFieldName(key)]),
  },
};
