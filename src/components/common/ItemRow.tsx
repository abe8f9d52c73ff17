import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, spacing } from '@/constants/spacing';

import { Divider } from './Divider';
import type { RowProps } from './tableTypes';
import { Touchable } from './Touchable';

type Props<Item> = Omit<RowProps<Item>, 'getKey'> & {
  item: Item;
  hasDivider: boolean;
  children: ReactNode;
};

/** The padding, divider and press handling of one item in a list or table. */
export function ItemRow<Item>({
  item,
  onPressRow,
  getRowLabel,
  hasDivider,
  children,
}: Props<Item>) {
  return (
    <>
      {hasDivider && <Divider />}
      {onPressRow ? (
        <Touchable
          testID="item-row"
          aria-label={getRowLabel?.(item)}
          onPress={() => onPressRow(item)}
          style={styles.row}
        >
          {children}
        </Touchable>
      ) : (
        <View style={styles.row}>{children}</View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', paddingVertical: spacing.md },
});
