import { ascending, descending, sort as sortItems } from 'd3-array';
import { useState } from 'react';

import type { TableSort } from '@/components/common/tableTypes';

/** By column key. An undefined value sorts last in both directions. */
export type SortValues<Item> = Record<string, (item: Item) => number | string | undefined>;

/** The list props that sort a fully loaded list. It keeps its order until a column is chosen. */
export function useLocalSort<Item>(items: readonly Item[], sortValues: SortValues<Item>) {
  const [sort, onSortChange] = useState<TableSort>();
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
