import type { ListingKey, ListingPricingUpdate, RepricerListing } from '@/lib/api/generated';
import { i18n } from '@/locales';

import type { EditContext, EditDefinition, EditDefinitions } from '../types';
import { addItem, findName, removeItem, updateItem } from './listPatches';
import { findProductTitle } from './products';

/** Applies `patchListing` wherever a listing appears. */
function createListingPatches<Arguments>(
  patchListing: (listing: RepricerListing, editArguments: Arguments, context: EditContext) => void,
): EditDefinition<Arguments>['patches'] {
  return {
    getListingPricing: patchListing,
    listRepricerListings: ({ items }, editArguments, context) =>
      items.forEach((listing) => patchListing(listing, editArguments, context)),
  };
}

function matchesKey(listing: RepricerListing, key: ListingKey): boolean {
  return listing.product.id === key.product_id && listing.marketplace_id === key.marketplace_id;
}

function patchPricing(
  listing: RepricerListing,
  { strategy_id: strategyId, ...limits }: ListingPricingUpdate,
  context: EditContext,
): void {
  Object.assign(listing, limits);
  if (strategyId === undefined) return;
  const strategies = context.listResponses('listStrategies').flatMap(({ items }) => items);
  listing.strategy = strategies.find(({ id }) => id === strategyId) ?? null;
}

/** The on/off toggles and the pause are absent on purpose: they must never take effect late. */
export const repricerEdits: EditDefinitions = {
  createStrategy: {
    describe: ({ strategyCreation: { name } }) => i18n.t('offline:edits.createStrategy', { name }),
    listRecordKeys: ({ strategyCreation: { id } }) => [`strategy:${id}`],
    patches: {
      listStrategies: (list, { strategyCreation }) =>
        addItem(list, {
          beat_by: 0,
          currency: null,
          excludes_fbm: false,
          product_count: 0,
          repriced_product_count: 0,
          ...strategyCreation,
        }),
    },
  },
  updateStrategy: {
    describe: ({ strategyId }, context) =>
      i18n.t('offline:edits.updateStrategy', {
        name: findName(context, 'listStrategies', strategyId),
      }),
    listRecordKeys: ({ strategyId }) => [`strategy:${strategyId}`],
    patches: {
      listStrategies: (list, { strategyId, strategyUpdate }) =>
        updateItem(list, strategyId, strategyUpdate),
      ...createListingPatches(({ strategy }, { strategyId, strategyUpdate }) => {
        if (strategy?.id === strategyId) Object.assign(strategy, strategyUpdate);
      }),
    },
  },
  deleteStrategy: {
    describe: ({ strategyId }, context) =>
      i18n.t('offline:edits.deleteStrategy', {
        name: findName(context, 'listStrategies', strategyId),
      }),
    listRecordKeys: ({ strategyId }) => [`strategy:${strategyId}`],
    patches: {
      listStrategies: (list, { strategyId }) => removeItem(list, strategyId),
      ...createListingPatches((listing, { strategyId }) => {
        if (listing.strategy?.id === strategyId) listing.strategy = null;
      }),
    },
  },
  assignStrategy: {
    describe: ({ strategyAssignment: { listings } }) =>
      i18n.t('offline:edits.assignStrategy', { count: listings.length }),
    listRecordKeys: ({ strategyAssignment: { listings } }) =>
      listings.map((key) => `listing:${key.product_id}:${key.marketplace_id}`),
    patches: createListingPatches((listing, { strategyAssignment }, context) => {
      const { listings, ...update } = strategyAssignment;
      if (listings.some((key) => matchesKey(listing, key))) patchPricing(listing, update, context);
    }),
  },
  updateListingPricing: {
    describe: ({ productId }, context) =>
      i18n.t('offline:edits.updatePricing', { name: findProductTitle(context, productId) }),
    listRecordKeys: ({ productId, marketplaceId }) => [`listing:${productId}:${marketplaceId}`],
    patches: createListingPatches((listing, editArguments, context) => {
      const { productId, marketplaceId, listingPricingUpdate } = editArguments;
      if (matchesKey(listing, { product_id: productId, marketplace_id: marketplaceId })) {
        patchPricing(listing, listingPricingUpdate, context);
      }
    }),
  },
};
