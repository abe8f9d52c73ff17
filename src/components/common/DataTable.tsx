import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/spacing';
import { useIsWide } from '@/hooks/useIsWide';

import { ItemRow } from './ItemRow';
import { TableHeaderRow, TableRow } from './TableRows';
import type { RowProps, SortProps, TableColumn } from './tableTypes';

type Props<Item> = RowProps<Item> &
  SortProps & {
    items: readonly Item[];
    columns: readonly TableColumn<Item>[];
    /** The row on phones. Without it, phones show the table too. */
    renderRow?: (item: Item) => ReactNode;
  };

/** A short list inside a card. Long lists use `ListScreen`, which virtualizes. */
export function DataTable<Item>({
  items,
  columns,
  renderRow,
  getKey,
  sort,
  onSortChange,
  ...rowProps
}: Props<Item>) {
  const isTable = useIsWide() || !renderRow;
  return (
    <View style={styles.table}>
      {isTable && <TableHeaderRow columns={columns} sort={sort} onSortChange={onSortChange} />}
      {items.map((item, index) => (
        <ItemRow key={getKey(item)} item={item} hasDivider={isTable || index > 0} {...rowProps}>
          {isTable ? <TableRow columns={columns} item={item} /> : renderRow(item)}
        </ItemRow>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ table: { marginVertical: -spacing.sm } });
