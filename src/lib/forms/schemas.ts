import { getI18n } from 'react-i18next';
import { z } from 'zod/v3';

import { formatInteger } from '@/lib/format/numbers';
import { formatMoney, formatMoneyInput } from '@/lib/money/format';
import { parseMoney } from '@/lib/money/parse';

type Bounds = { min?: number; max?: number };

type NumberRules = Required<Bounds> & {
  parse: (text: string) => number | null;
  format: (value: number) => string;
  getInvalidMessage: () => string;
};

const MAX_MONEY_AMOUNT = 1_000_000_000;
const MAX_INTEGER = 1_000_000;

const getRequiredError = () => ({ message: getI18n().t('common:validation.required') });
const requiredNumberSchema = z.number({ errorMap: getRequiredError });

function findNumberError(
  value: number | null,
  { min, max, format, getInvalidMessage }: NumberRules,
): string | null {
  if (value === null) return getInvalidMessage();
  if (value < min) return getI18n().t('common:validation.min', { min: format(min) });
  if (value > max) return getI18n().t('common:validation.max', { max: format(max) });
  return null;
}

function createOptionalNumberSchema(rules: NumberRules) {
  return z
    .string()
    .trim()
    .transform((text, context) => {
      if (text === '') return null;
      const value = rules.parse(text);
      const message = findNumberError(value, rules);
      if (message !== null) context.addIssue({ code: 'custom', message, fatal: true });
      return value;
    });
}

/** Converts a field's text to minor units, and empty text to null. `min` and `max` are minor units. */
export function createOptionalMoneySchema(
  currency: string,
  { min = 0, max = MAX_MONEY_AMOUNT }: Bounds = {},
) {
  return createOptionalNumberSchema({
    min,
    max,
    parse: (text) => parseMoney(text, currency),
    format: (amount) => formatMoney(amount, currency),
    getInvalidMessage: () =>
      getI18n().t('common:validation.money', { example: formatMoneyInput(550, currency) }),
  });
}

export function createMoneySchema(currency: string, bounds?: Bounds) {
  return createOptionalMoneySchema(currency, bounds).pipe(requiredNumberSchema);
}

export function createOptionalIntegerSchema({ min = 0, max = MAX_INTEGER }: Bounds = {}) {
  return createOptionalNumberSchema({
    min,
    max,
    parse: (text) => (/^-?\d+$/.test(text) ? Number(text) : null),
    format: formatInteger,
    getInvalidMessage: () => getI18n().t('common:validation.integer'),
  });
}

export function createIntegerSchema(bounds?: Bounds) {
  return createOptionalIntegerSchema(bounds).pipe(requiredNumberSchema);
}

export function createTextSchema({
  maxLength,
  isOptional = false,
}: {
  maxLength: number;
  isOptional?: boolean;
}) {
  return z
    .string()
    .trim()
    .refine((text) => isOptional || text !== '', getRequiredError)
    .refine(
      (text) => text.length <= maxLength,
      () => ({
        message: getI18n().t('common:validation.maxLength', { max: formatInteger(maxLength) }),
      }),
    );
}

export function createEmailSchema() {
  return z
    .string({ errorMap: () => ({ message: getI18n().t('common:validation.email') }) })
    .trim()
    .email();
}
