import { z } from 'zod/v3';

import {
  createIntegerSchema,
  createOptionalIntegerSchema,
  createOptionalMoneySchema,
} from '@/lib/forms/schemas';
import { MAX_CASE_SIZE } from '@/lib/products/productForm';

import { roundUpToCases } from './format';

const quantitySchema = createIntegerSchema({ min: 1 });
const caseSizeSchema = createOptionalIntegerSchema({ min: 1, max: MAX_CASE_SIZE });

export function createLineSchema(currency: string) {
  return z.object({
    quantity: quantitySchema,
    case_size: caseSizeSchema,
    unit_cost: createOptionalMoneySchema(currency),
  });
}

/** Previews the quantity that the server will store. An invalid field counts as empty. */
export function previewQuantity(quantityText?: string, caseSizeText?: string) {
  const enteredQuantity = quantitySchema.safeParse(quantityText).data ?? 0;
  const caseSize = caseSizeSchema.safeParse(caseSizeText).data ?? 1;
  const quantity = roundUpToCases(enteredQuantity, caseSize);
  return { quantity, caseSize, isRounded: quantity !== enteredQuantity };
}
