import {
  addSign,
  formatCompactNumber,
  getNumberFormatter,
  markEstimate,
  UNKNOWN_VALUE,
} from '@/lib/format/numbers';

const ZERO_DECIMAL_CURRENCIES = new Set(['JPY']);

type MoneyFormatOptions = {
  /** Rounds to major units. */
  isWhole?: boolean;
  /** Prefixes positive amounts with a plus sign. */
  isSigned?: boolean;
  isEstimate?: boolean;
};

export function getFractionDigits(currency: string): number {
  return ZERO_DECIMAL_CURRENCIES.has(currency) ? 0 : 2;
}

function toMajorUnits(amount: number, currency: string): number {
  return amount / 10 ** getFractionDigits(currency);
}

/** Formats `amount`, given in minor units of `currency`. */
export function formatMoney(
  amount: number,
  currency: string,
  { isWhole = false, isSigned = false, isEstimate = false }: MoneyFormatOptions = {},
): string {
  const fractionDigits = isWhole ? 0 : getFractionDigits(currency);
  const magnitudeText = getNumberFormatter({
    style: 'currency',
    currency,
    minimumFractionDigits: fractionDigits,
    maximumFractionDigits: fractionDigits,
  }).format(toMajorUnits(Math.abs(amount), currency));
  return markEstimate(addSign(magnitudeText, amount, isSigned), isEstimate);
}

export function formatKnownMoney(
  amount: number | null,
  currency: string,
  isEstimate = false,
): string {
  return amount === null ? UNKNOWN_VALUE : formatMoney(amount, currency, { isEstimate });
}

export function formatCompactMoney(amount: number, currency: string): string {
  const magnitude = toMajorUnits(Math.abs(amount), currency);
  if (magnitude < 100 && !Number.isInteger(magnitude)) return formatMoney(amount, currency);
  return addSign(
    formatMoney(0, currency, { isWhole: true }).replace('0', formatCompactNumber(magnitude)),
    amount,
  );
}

export function getCurrencySymbol(currency: string): string {
  return formatMoney(0, currency, { isWhole: true }).replace('0', '').trim();
}

/** The text of a money field: no symbol and no grouping. */
export function formatMoneyInput(amount: number | null | undefined, currency: string): string {
  if (amount === null || amount === undefined) return '';
  return toMajorUnits(amount, currency).toFixed(getFractionDigits(currency));
}
