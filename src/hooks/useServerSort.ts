import { useState } from 'react';

import type { SortProps, TableSort } from '@/components/common/tableTypes';

type SortArguments<Key> = { sort: Key; direction: TableSort['direction'] };

/** The query arguments and list props of a table whose route sorts by the column `keys`. */
export function useServerSort<Key extends string>(
  keys: readonly Key[],
  initialArguments?: SortArguments<Key>,
) {
  const [sortArguments, setSortArguments] = useState(initialArguments);
  const sortProps: SortProps = {
    sort: sortArguments && { key: sortArguments.sort, direction: sortArguments.direction },
    onSortChange: ({ key, direction }) => {
      const sort = keys.find((candidate) => candidate === key);
      if (sort) setSortArguments({ sort, direction });
    },
  };
  return { sortArguments, sortProps };
}
