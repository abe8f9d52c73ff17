import type { ReactNode } from 'react';

export type ListSection<Item> = {
  key: string;
  title?: string;
  detail?: string;
  action?: ReactNode;
  items: readonly Item[];
};

export type ListEntry<Item> = { key: string } & (
  | { type: 'section'; section: ListSection<Item> }
  | { type: 'columns' }
  | { type: 'item'; item: Item; isFirst: boolean; isLast: boolean }
);

/** Flattens sections for a virtualized list, omitting empty ones. A table starts each with its column titles. */
export function flattenSections<Item>(
  sections: readonly ListSection<Item>[],
  getKey: (item: Item) => string | number,
  isTable: boolean,
): ListEntry<Item>[] {
  const entries: ListEntry<Item>[] = [];
  for (const section of sections) {
    if (section.items.length === 0) continue;
    entries.push({ type: 'section', key: `section:${section.key}`, section });
    if (isTable) entries.push({ type: 'columns', key: `columns:${section.key}` });
    section.items.forEach((item, index) => {
      entries.push({
        type: 'item',
        key: `item:${section.key}:${getKey(item)}`,
        item,
        isFirst: index === 0 && !isTable,
        isLast: index === section.items.length - 1,
      });
    });
  }
  return entries;
}
