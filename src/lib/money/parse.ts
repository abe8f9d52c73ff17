import { getCurrencySymbol, getFractionDigits } from './format';

const UNGROUPED_PATTERN = /^(\d*)(?:[.,](\d{0,2}))?$/;
const COMMA_GROUPED_PATTERN = /^([1-9]\d{0,2}(?:,\d{3})+)(?:\.(\d{0,2}))?$/;
const DOT_GROUPED_PATTERN = /^([1-9]\d{0,2}(?:\.\d{3})+)(?:,(\d{0,2}))?$/;
/** "1.250" is either 1250 or 1.25 with a surplus digit. */
const AMBIGUOUS_PATTERN = /^\d{1,3}[.,]\d{3}$/;

/** Parses typed text to minor units. Returns null for text that is invalid or ambiguous. */
export function parseMoney(text: string, currency: string): number | null {
  const signedText = text.replace(getCurrencySymbol(currency), '').replace(/\s/g, '');
  const digits = signedText.replace(/^[-−]/, '');
  const fractionDigits = getFractionDigits(currency);
  if (!/\d/.test(digits) || (fractionDigits > 0 && AMBIGUOUS_PATTERN.test(digits))) return null;

  const match =
    UNGROUPED_PATTERN.exec(digits) ??
    COMMA_GROUPED_PATTERN.exec(digits) ??
    DOT_GROUPED_PATTERN.exec(digits);
  if (!match) return null;
  const [, whole = '', fraction = ''] = match;
  if (fraction.length > fractionDigits) return null;

  const magnitude = Number(whole.replace(/\D/g, '') + fraction.padEnd(fractionDigits, '0'));
  if (!Number.isSafeInteger(magnitude)) return null;
  return digits === signedText ? magnitude : 0 - magnitude;
}
