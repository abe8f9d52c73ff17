import type { ScoutItemState, ScoutProductDetail, SaveScoutItemApiArg } from '@/lib/api/generated';
import { i18n } from '@/locales';

import type { EditContext, EditDefinitions } from '../types';

type Entry = Pick<ScoutProductDetail, 'product' | 'item'>;

export function findEntry(context: EditContext, scoutProductId: number): Entry | undefined {
  return [
    ...context.listResponses('getScoutProduct'),
    ...context.listResponses('listScoutItems').flatMap(({ items }) => items),
  ].find(({ product }) => product.id === scoutProductId);
}

function getUpdatedItem(
  { product, item }: Entry,
  { itemId, scoutItemUpdate: update }: SaveScoutItemApiArg,
): ScoutItemState {
  const isNewFavourite = update.is_favourite && !item?.is_favourite && !update.is_undo;
  const getCost = (field: 'unit_cost' | 'shipping_cost') =>
    (field in update ? update[field] : item?.[field]) ?? null;
  return {
    id: item?.id ?? itemId,
    scanned_at: item?.scanned_at ?? product.checked_at,
    unit_cost: getCost('unit_cost'),
    shipping_cost: getCost('shipping_cost'),
    is_favourite: update.is_favourite ?? item?.is_favourite ?? false,
    starred_at: isNewFavourite ? product.checked_at : (item?.starred_at ?? null),
    starred_price: isNewFavourite ? product.price : (item?.starred_price ?? null),
  };
}

export const scoutEdits: EditDefinitions = {
  saveScoutItem: {
    describe: (
      { scoutItemUpdate: { scout_product_id: id, is_favourite: isFavourite } },
      context,
    ) => {
      const name = findEntry(context, id)?.product.title ?? i18n.t('offline:edits.aProduct');
      if (isFavourite === undefined) return i18n.t('offline:edits.updateScoutCost', { name });
      return i18n.t(`offline:edits.${isFavourite ? 'addFavourite' : 'removeFavourite'}`, { name });
    },
    listRecordKeys: ({ scoutItemUpdate }) => [`scoutProduct:${scoutItemUpdate.scout_product_id}`],
    patches: {
      getScoutProduct: (detail, editArguments) => {
        if (detail.product.id !== editArguments.scoutItemUpdate.scout_product_id) return;
        detail.item = getUpdatedItem(detail, editArguments);
      },
      // A removed favourite stays in the list, unstarred, so that Undo can restore it.
      listScoutItems: ({ items }, editArguments, context) => {
        const { scout_product_id: id, is_favourite: isFavourite } = editArguments.scoutItemUpdate;
        const listedEntry = items.find(({ product }) => product.id === id);
        const entry = listedEntry ?? (isFavourite && findEntry(context, id));
        if (!entry) return;
        const item = getUpdatedItem(entry, editArguments);
        if (listedEntry) listedEntry.item = item;
        else items.unshift({ product: entry.product, item });
      },
    },
  },
};
