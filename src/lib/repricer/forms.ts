import { z } from 'zod/v3';

import {
  createIntegerSchema,
  createMoneySchema,
  createOptionalMoneySchema,
  createTextSchema,
} from '@/lib/forms/schemas';
import { i18n } from '@/locales';

export const STRATEGY_TYPES = ['match_lowest', 'beat_lowest', 'match_buybox'] as const;

export const strategySchema = z
  .object({
    name: createTextSchema({ maxLength: 120 }),
    type: z.enum(STRATEGY_TYPES),
    beat_by: z.string(),
    currency: z.string(),
    excludes_fbm: z.boolean(),
  })
  .transform((values, context) => {
    if (values.type !== 'beat_lowest') return { ...values, beat_by: 0, currency: null };
    const { data, error } = createMoneySchema(values.currency, { min: 1 }).safeParse(
      values.beat_by,
    );
    if (!error) return { ...values, beat_by: data };
    context.addIssue({ code: 'custom', path: ['beat_by'], message: error.issues[0]?.message });
    return z.NEVER;
  });

export const limitPercentSchema = z.object({
  percent_below: createIntegerSchema({ max: 90 }),
  percent_above: createIntegerSchema({ max: 500 }),
});

export function createPricingSchema(currency: string, areLimitsRequired: boolean) {
  const createLimitSchema = areLimitsRequired ? createMoneySchema : createOptionalMoneySchema;
  const limitSchema = createLimitSchema(currency, { min: 1 });
  return z
    .object({ min_price: limitSchema, max_price: limitSchema, strategy_id: z.string().nullable() })
    .refine(
      ({ min_price: min, max_price: max }) => min === null || max === null || min <= max,
      () => ({ path: ['max_price'], message: i18n.t('repricer:panel.maxBelowMin') }),
    );
}
