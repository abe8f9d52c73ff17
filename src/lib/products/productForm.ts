import { z } from 'zod/v3';

import type { CostUpdate, ProductDetail, ProductUpdate } from '@/lib/api/generated';
import type { IsoDate } from '@/lib/dates/calendar';
import { createOptionalIntegerSchema, createOptionalMoneySchema } from '@/lib/forms/schemas';
import { formatMoneyInput } from '@/lib/money/format';

export const MAX_DAY_COUNT = 730;
export const MAX_CASE_SIZE = 100_000;
const PLAIN_FIELDS = [
  'supplier_id',
  'production_days',
  'lead_days',
  'case_size',
  'is_discontinued',
] as const;

export function createProductSchema(product: ProductDetail) {
  const costEntries = product.costs.map(({ currency }) => {
    const schema = z.object({
      amount: createOptionalMoneySchema(currency),
      scope: z.enum(['from_today', 'all_history']),
    });
    return [currency, schema] as const;
  });
  return z.object({
    costs: z.object(Object.fromEntries(costEntries)),
    supplier_id: z.string().nullable(),
    production_days: createOptionalIntegerSchema({ max: MAX_DAY_COUNT }),
    lead_days: createOptionalIntegerSchema({ max: MAX_DAY_COUNT }),
    case_size: createOptionalIntegerSchema({ min: 1, max: MAX_CASE_SIZE }),
    is_discontinued: z.boolean(),
  });
}

export type ProductFormInput = z.input<ReturnType<typeof createProductSchema>>;
export type ProductFormOutput = z.output<ReturnType<typeof createProductSchema>>;

export function getProductFormDefaults(product: ProductDetail): ProductFormInput {
  return {
    costs: Object.fromEntries(
      product.costs.map(({ currency, unit_cost: unitCost }) => [
        currency,
        { amount: formatMoneyInput(unitCost, currency), scope: 'from_today' },
      ]),
    ),
    supplier_id: product.supplier_id,
    production_days: String(product.production_days ?? ''),
    lead_days: String(product.lead_days ?? ''),
    case_size: String(product.case_size ?? ''),
    is_discontinued: product.is_discontinued,
  };
}

/** Returns only what differs from `product`, so that a teammate's edit of another field survives. */
export function buildProductUpdate(
  product: ProductDetail,
  values: ProductFormOutput,
  getToday: (currency: string) => IsoDate,
): ProductUpdate {
  const costs = product.costs.flatMap(
    ({ currency, unit_cost: unitCost, history }): CostUpdate[] => {
      const cost = values.costs[currency];
      if (!cost) return [];
      const isCorrection = cost.scope === 'all_history';
      if (cost.amount === unitCost && !(isCorrection && history.length > 1)) return [];
      const effectiveDate = isCorrection ? null : getToday(currency);
      return [{ currency, unit_cost: cost.amount, effective_date: effectiveDate }];
    },
  );
  const changedFields = PLAIN_FIELDS.filter((field) => values[field] !== product[field]);
  return {
    ...Object.fromEntries(changedFields.map((field) => [field, values[field]])),
    ...(costs.length > 0 && { costs }),
  };
}
