import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { MIN_TOUCH_SIZE, spacing } from '@/constants/spacing';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Row } from './Row';
import type { SortProps, TableColumn, TableSort } from './tableTypes';
import { Touchable } from './Touchable';

function getCellStyle<Item>({ width, flex = 1, align }: TableColumn<Item>): ViewStyle {
  return {
    ...(width === undefined ? { flex, minWidth: 0 } : { width }),
    alignItems: align === 'right' ? 'flex-end' : 'stretch',
  };
}

/** A second press reverses the order. Numeric (right-aligned) columns start descending. */
function getNextSort<Item>(
  { key, align }: TableColumn<Item>,
  sort: TableSort | undefined,
): TableSort {
  if (sort?.key === key) return { key, direction: sort.direction === 'asc' ? 'desc' : 'asc' };
  return { key, direction: align === 'right' ? 'desc' : 'asc' };
}

export function TableHeaderRow<Item>({
  columns,
  sort,
  onSortChange,
}: SortProps & { columns: readonly TableColumn<Item>[] }) {
  const { t } = useTranslation('common');
  return (
    <Row gap="lg" style={styles.header}>
      {columns.map((column) => {
        const isSorted = sort?.key === column.key;
        const title = (
          <AppText
            variant="caption"
            weight={isSorted ? 'semibold' : 'regular'}
            color={isSorted ? 'brand' : 'secondary'}
            align={column.align}
          >
            {column.title}
          </AppText>
        );
        return (
          <View key={column.key} style={getCellStyle(column)}>
            {column.isSortable && onSortChange ? (
              <Touchable
                aria-label={t('actions.sortBy', { label: column.title })}
                isSelected={isSorted}
                onPress={() => onSortChange(getNextSort(column, sort))}
                style={styles.sortButton}
              >
                {title}
                {isSorted ? (
                  <Icon
                    name={sort.direction === 'asc' ? 'arrow-up' : 'arrow-down'}
                    size={13}
                    color="brand"
                  />
                ) : (
                  <Icon name="swap-vertical" size={13} />
                )}
              </Touchable>
            ) : (
              title
            )}
          </View>
        );
      })}
    </Row>
  );
}

export function TableRow<Item>({
  columns,
  item,
}: {
  columns: readonly TableColumn<Item>[];
  item: Item;
}) {
  return (
    <Row gap="lg">
      {columns.map((column) => {
        const content = column.render(item);
        return (
          <View key={column.key} style={getCellStyle(column)}>
            {typeof content === 'string' || typeof content === 'number' ? (
              <AppText variant="label" align={column.align} numberOfLines={2}>
                {content}
              </AppText>
            ) : (
              content
            )}
          </View>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: MIN_TOUCH_SIZE },
  sortButton: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: MIN_TOUCH_SIZE,
  },
});
