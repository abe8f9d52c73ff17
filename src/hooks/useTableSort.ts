import { ascending, descending, sort as sortItems } from 'd3-array';
import { useState } from 'react';

import type { TableSort } from '@/components/common/tableTypes';

/** By column key. An undefined value sorts last in both directions. */
export type SortValues<Item> = Record<string, (item: Item) => number | string | undefined>;

/** The list props that sort a fully loaded list. Without `initialSort` it starts in the given order. */
export function useTableSort<Item>(
  items: readonly Item[],
  sortValues: SortValues<Item>,
  initialSort?: TableSort,
) {
  const [sort, onSortChange] = useState(initialSort);
  const getValue = sort && sortValues[sort.key];
  if (!getValue) return { items, sort, onSortChange };
  const compare = sort.direction === 'asc' ? ascending : descending;
  const knownItems = items.filter((item) => getValue(item) !== undefined);
  return {
    items: [
      ...sortItems(knownItems, (first, second) => compare(getValue(first), getValue(second))),
      ...items.filter((item) => getValue(item) === undefined),
    ],
    sort,
    onSortChange,
  };
}
