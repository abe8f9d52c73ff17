import type { Tone } from '@/constants/colors';

import type { IconName } from './Icon';

type CategoryIcon = { icon: IconName; tone: Tone };

/** Ordered from product words to broad categories; the first match applies. */
const CATEGORY_ICONS: [RegExp, IconName, Tone][] = [
  [/\b(bottle|flask|tumbler|water)/i, 'water-outline', 'info'],
  [/\b(mug|cups?\b|coffee|tea)/i, 'cafe-outline', 'accent'],
  [/\b(candle|lantern)/i, 'flame-outline', 'negative'],
  [/\b(lamp|light)/i, 'bulb-outline', 'warning'],
  [/\b(bag|tote|luggage|backpack)/i, 'bag-handle-outline', 'violet'],
  [/\b(garden|plant|bamboo|patio)/i, 'leaf-outline', 'positive'],
  [/\b(toy|game|puzzle)/i, 'game-controller-outline', 'violet'],
  [/\b(kitchen|dining|grocery|food|cake)/i, 'restaurant-outline', 'accent'],
  [/\b(pets?|dogs?|cats?)\b/i, 'paw-outline', 'warning'],
  [/\b(sport|fitness|yoga|outdoor)/i, 'barbell-outline', 'positive'],
  [/\b(electronic|computer|phone|cable|audio)/i, 'headset-outline', 'info'],
  [/\b(book|notebook|office|stationery)/i, 'book-outline', 'brand'],
  [/\b(cloth|apparel|shirt|shoe|fashion)/i, 'shirt-outline', 'violet'],
  [/\b(beauty|health|baby|heart)/i, 'heart-outline', 'negative'],
  [/\b(tool|hardware|automotive)/i, 'construct-outline', 'warning'],
  [/\b(gift|christmas|party)/i, 'gift-outline', 'negative'],
  [/\b(home|furniture|decor|bedding)/i, 'home-outline', 'info'],
];

/** The icon for the first of `descriptions` that names a known kind of product. */
export function findCategoryIcon(descriptions: (string | null | undefined)[]): CategoryIcon {
  for (const description of descriptions) {
    const match = CATEGORY_ICONS.find(([pattern]) => pattern.test(description ?? ''));
    if (match) return { icon: match[1], tone: match[2] };
  }
  return { icon: 'cube-outline', tone: 'brand' };
}
