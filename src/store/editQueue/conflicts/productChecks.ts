import type { CostUpdate } from '@/lib/api/generated';

import { findName } from '../definitions/listPatches';
import { listLaterCosts } from '../definitions/products';
import { findEntry } from '../definitions/scout';
import type { EditContext } from '../types';
import {
  createMoneyFormat,
  formatCountValue,
  getFieldName,
  listRecordFields,
  omitFromBody,
} from './fields';
import type { ConflictChecks } from './types';

/** Empty if a cost with a later date stays in effect, so that `update` only adds to the history. */
export function listCostFields(
  productId: number,
  update: CostUpdate,
  currentUnitCost: number | null | undefined,
  context: EditContext,
) {
  const { currency, unit_cost: unitCost, effective_date: date } = update;
  const cost = context
    .listResponses('getProduct')
    .find(({ id }) => id === productId)
    ?.costs.find((candidate) => candidate.currency === currency);
  if (cost && unitCost !== null && listLaterCosts(cost, date).length > 0) return [];
  return listRecordFields(
    `cost:${productId}`,
    { [currency]: currentUnitCost },
    { [currency]: unitCost },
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

export const productChecks: ConflictChecks = {
  updateProduct: {
    listQueries: ({ productId }) => [
      ['getProduct', { productId }],
      ['listSuppliers', undefined],
    ],
    listFields: ({ productId, productUpdate }, context) => [
      ...(productUpdate.costs ?? []).flatMap((update) =>
        listCostFields(
          productId,
          update,
          findUnitCost(context, productId, update.currency),
          context,
        ),
      ),
      ...listRecordFields(`product:${productId}`, findProduct(context, productId), productUpdate, {
        supplier_id: ['supplier', (id) => findName(context, 'listSuppliers', id)],
        production_days: ['productionDays', formatCountValue],
        lead_days: ['leadDays', formatCountValue],
        case_size: ['caseSize', formatCountValue],
      }),
    ],
    omitFields: ({ productId, productUpdate }, keys) => {
      // A cost's field name is its currency.
      const names = keys.map(getFieldName);
      const costs = productUpdate.costs?.filter(({ currency }) => !names.includes(currency));
      const editArguments = { productId, productUpdate: { ...productUpdate, costs } };
      return omitFromBody(
        editArguments,
        'productUpdate',
        costs?.length ? names : [...names, 'costs'],
      );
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
    omitFields: (editArguments, keys) =>
      omitFromBody(editArguments, 'scoutItemUpdate', keys.map(getFieldName)),
  },
};
