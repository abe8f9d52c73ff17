import { useState } from 'react';

import type { TableSort } from '@/components/common/tableTypes';

type Sort<Key> = { key: Key; direction: TableSort['direction'] };

/** The sort of a list that the server orders by one of `keys`, descending by the first at the start. */
export function useListSort<Key extends string>(keys: readonly [Key, ...Key[]]) {
  const defaultSort: Sort<Key> = { key: keys[0], direction: 'desc' };
  const [selectedSort, setSort] = useState(defaultSort);
  const sort = keys.includes(selectedSort.key) ? selectedSort : defaultSort;
  return {
    sort,
    sortArguments: { sort: sort.key, direction: sort.direction },
    selectKey: (key: Key) => setSort({ key, direction: 'desc' }),
    onSortChange: ({ key, direction }: TableSort) =>
      setSort({ key: keys.find((candidate) => candidate === key) ?? keys[0], direction }),
  };
}
