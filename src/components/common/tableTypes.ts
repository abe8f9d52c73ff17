import type { ReactNode } from 'react';

export type TableColumn<Item> = {
  key: string;
  title: string;
  flex?: number;
  width?: number;
  align?: 'left' | 'right';
  isSortable?: boolean;
  render: (item: Item) => ReactNode;
};

export type TableSort = { key: string; direction: 'asc' | 'desc' };

export type SortProps = { sort?: TableSort; onSortChange?: (sort: TableSort) => void };

export type RowProps<Item> = {
  getKey: (item: Item) => string | number;
  onPressRow?: (item: Item) => void;
  getRowLabel?: (item: Item) => string;
};
