import { ascending, descending, sort as sortBy } from 'd3-array';
import { useState } from 'react';

import type { TableSort } from '@/components/common/tableTypes';

/** Sorts a fully loaded table on the device. `valueGetters` is keyed by column. */
export function useTableSort<Item>(
  items: readonly Item[],
  valueGetters: Record<string, (item: Item) => number | string>,
  initialSort: TableSort,
) {
  const [sort, onSortChange] = useState(initialSort);
  const getValue = valueGetters[sort.key];
  const compare = sort.direction === 'asc' ? ascending : descending;
  return {
    items: getValue
      ? sortBy(items, (left, right) => compare(getValue(left), getValue(right)))
      : items,
    sort,
    onSortChange,
  };
}
