import { FORMAT_LOCALE } from '@/constants/locale';

export const UNKNOWN_VALUE = '—';
const MINUS_SIGN = '−';
const COMPACT_UNITS = [
  { size: 1e9, suffix: 'B' },
  { size: 1e6, suffix: 'M' },
  { size: 1e3, suffix: 'k' },
];

// Constructing an Intl.NumberFormat is slow on Hermes.
const formatters = new Map<string, Intl.NumberFormat>();

export function getNumberFormatter(options: Intl.NumberFormatOptions): Intl.NumberFormat {
  const key = JSON.stringify(options);
  const formatter = formatters.get(key) ?? new Intl.NumberFormat(FORMAT_LOCALE, options);
  formatters.set(key, formatter);
  return formatter;
}

/** Prefixes `magnitudeText` with the sign of `value`, unless the text was rounded to zero. */
export function addSign(magnitudeText: string, value: number, showsPlus = false): string {
  if (!/[1-9]/.test(magnitudeText)) return magnitudeText;
  if (value < 0) return MINUS_SIGN + magnitudeText;
  return showsPlus ? `+${magnitudeText}` : magnitudeText;
}

export function markEstimate(text: string, isEstimate: boolean): string {
  return isEstimate ? `≈ ${text}` : text;
}

export function formatDecimal(value: number, fractionDigits = 1): string {
  const formatter = getNumberFormatter({
    minimumFractionDigits: fractionDigits,
    maximumFractionDigits: fractionDigits,
  });
  return addSign(formatter.format(Math.abs(value)), value);
}

export function formatInteger(value: number): string {
  return formatDecimal(value, 0);
}

/** Three significant digits with a unit suffix. Hermes on iOS has no compact notation. */
export function formatCompactNumber(value: number): string {
  const magnitude = Number(Math.abs(value).toPrecision(3));
  const unit = COMPACT_UNITS.find(({ size }) => magnitude >= size) ?? { size: 1, suffix: '' };
  const digits = getNumberFormatter({ maximumFractionDigits: 2 }).format(magnitude / unit.size);
  return addSign(digits + unit.suffix, value);
}

export function formatPercent(ratio: number | null, fractionDigits = 1): string {
  return ratio === null ? UNKNOWN_VALUE : `${formatDecimal(ratio * 100, fractionDigits)}%`;
}

export function divideOrNull(numerator: number, denominator: number): number | null {
  return denominator === 0 ? null : numerator / denominator;
}
