import type {
  CostUpdate,
  ProductCostDetail,
  ProductDetail,
  ProductListItem,
  ProductUpdate,
} from '@/lib/api/generated';
import { formatMoney } from '@/lib/money/format';
import { i18n } from '@/locales';

import type { DerivedFigure, EditContext, EditDefinitions } from '../types';
import { findName, removeItem } from './listPatches';

function patchProduct(
  product: ProductDetail | ProductListItem,
  { costs, ...fields }: ProductUpdate,
  context: EditContext,
): void {
  Object.assign(product, fields);
  if (fields.supplier_id !== undefined) {
    product.supplier_name =
      fields.supplier_id && findName(context, 'listSuppliers', fields.supplier_id);
  }
  for (const update of costs ?? []) {
    const cost = product.costs.find(({ currency }) => currency === update.currency);
    if (!cost) continue;
    cost.unit_cost = update.unit_cost;
    if ('history' in cost) patchCostHistory(cost as ProductCostDetail, update);
  }
}

/** The entries that take effect after `date`. The server keeps them when a cost starts on `date`. */
export function listLaterCosts(cost: ProductCostDetail, date: string | null) {
  return date === null ? [] : cost.history.filter((entry) => (entry.effective_date ?? '') > date);
}

/** The history is newest first. A first cost, or one without a date, covers all history. */
function patchCostHistory(cost: ProductCostDetail, update: CostUpdate): void {
  const { unit_cost: unitCost, effective_date: date } = update;
  const earlierEntries = cost.history.filter(
    (entry) => (entry.effective_date ?? '') < (date ?? ''),
  );
  const laterEntries = listLaterCosts(cost, date);
  if (unitCost === null) cost.history = [];
  else if (earlierEntries[0]?.unit_cost === unitCost)
    cost.history = [...laterEntries, ...earlierEntries];
  else {
    const effectiveDate = earlierEntries.length > 0 ? date : null;
    const entry = { effective_date: effectiveDate, unit_cost: unitCost };
    cost.history = [...laterEntries, entry, ...earlierEntries];
  }
  cost.unit_cost = cost.history[0]?.unit_cost ?? null;
}

export function findProductTitle(context: EditContext, productId: number): string {
  const products = [
    ...context.listResponses('getProduct'),
    ...context.listResponses('listProducts').flatMap(({ items }) => items),
    ...context.listResponses('listMissingCosts').flatMap(({ items }) => items),
  ];
  return products.find(({ id }) => id === productId)?.title ?? i18n.t('offline:edits.aProduct');
}

export const productEdits: EditDefinitions = {
  updateProduct: {
    describe: ({ productId, productUpdate: { costs, ...fields } }, context) => {
      const name = findProductTitle(context, productId);
      const [cost, ...otherCosts] = costs ?? [];
      const isOneCost = cost && otherCosts.length === 0 && Object.keys(fields).length === 0;
      if (!isOneCost) return i18n.t('offline:edits.updateProduct', { name });
      if (cost.unit_cost === null) return i18n.t('offline:edits.clearCost', { name });
      const amount = formatMoney(cost.unit_cost, cost.currency);
      return i18n.t('offline:edits.setCost', { name, amount });
    },
    listRecordKeys: ({ productId, productUpdate: { costs, ...fields } }) => [
      `product:${productId}`,
      ...(costs ?? []).map(({ currency }) => `cost:${productId}:${currency}`),
      ...(Object.keys(fields).length > 0 ? [`sourcing:${productId}`] : []),
    ],
    listDerivedFigures: ({ productUpdate: { costs, ...fields } }) => {
      const figures: DerivedFigure[] = costs?.length ? ['profit', 'netProfit'] : [];
      return Object.keys(fields).length > 0 ? [...figures, 'restock'] : figures;
    },
    patches: {
      getProduct: (product, { productId, productUpdate }, context) => {
        if (product.id === productId) patchProduct(product, productUpdate, context);
      },
      listProducts: ({ items }, { productId, productUpdate }, context) => {
        const product = items.find(({ id }) => id === productId);
        if (product) patchProduct(product, productUpdate, context);
      },
      listMissingCosts: (list, { productId, productUpdate }) => {
        const cost = productUpdate.costs?.find(({ currency }) => currency === list.currency);
        const item = list.items.find(({ id }) => id === productId);
        if (!item || !cost || cost.unit_cost === null) return;
        list.missing_count -= 1;
        list.costed_revenue_amount += item.revenue_amount;
        removeItem(list, productId);
      },
    },
  },
};
