import type { PlaceholderValues } from '@/lib/api/generated';

export type PlaceholderName = keyof PlaceholderValues;
export type TextSelection = { start: number; end: number };

export const PLACEHOLDER_NAMES: PlaceholderName[] = [
  'buyer_first_name',
  'product_name',
  'order_id',
];
export const MAX_LENGTHS = { subject: 120, body: 2000 } as const;

const PLACEHOLDER_PATTERN = /\{+[^{}]*\}+/g;

export const formatPlaceholder = (name: PlaceholderName) => `{${name}}`;

const parsePlaceholder = (token: string) =>
  PLACEHOLDER_NAMES.find((name) => formatPlaceholder(name) === token);

/** Counts code points of the trimmed text, as the server does. */
export const countCharacters = (text: string) => [...text.trim()].length;

export function findUnknownPlaceholders(text: string): string[] {
  return [...new Set(text.match(PLACEHOLDER_PATTERN))].filter((token) => !parsePlaceholder(token));
}

/** Substitutes in one pass, and leaves unknown placeholders as typed. */
export function renderTemplate(text: string, values: PlaceholderValues): string {
  return text.replace(PLACEHOLDER_PATTERN, (token) => {
    const name = parsePlaceholder(token);
    return name ? values[name] : token;
  });
}

/** Replaces `selection`, or appends when it is undefined. Returns the text and the next cursor. */
export function insertPlaceholder(text: string, name: PlaceholderName, selection?: TextSelection) {
  const { start, end } = selection ?? { start: text.length, end: text.length };
  const prefix = text.slice(0, start) + formatPlaceholder(name);
  return { text: prefix + text.slice(end), cursorIndex: prefix.length };
}
