import { getFractionDigits } from '@/lib/money/format';

export const DELETE_KEY = 'delete';
export const DECIMAL_KEY = '.';

const MAX_WHOLE_DIGIT_COUNT = 7;

/** Returns the amount's text after `key`. A key that would make it invalid is ignored. */
export function applyKey(text: string, key: string, currency: string): string {
  if (key === DELETE_KEY) return text.slice(0, -1);
  const fractionDigits = getFractionDigits(currency);
  const [whole = '', fraction] = text.split(/[.,]/);
  if (key === DECIMAL_KEY) {
    return fraction === undefined && fractionDigits > 0 ? `${whole || '0'}.` : text;
  }
  if (fraction !== undefined) return fraction.length < fractionDigits ? text + key : text;
  if (whole === '0') return key;
  return whole.length < MAX_WHOLE_DIGIT_COUNT ? text + key : text;
}
