import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useHasLargeText } from '@/hooks/useHasLargeText';

import { Fill } from './Fill';
import { Row } from './Row';
import { Stack } from './Stack';

type Props = {
  trailing: ReactNode;
  align?: 'center' | 'start';
  /** Moves `trailing` below at every text size. */
  isStacked?: boolean;
  children: ReactNode;
};

/** `children` with a figure or an action on their right, which moves below them at large text sizes. */
export function SplitRow({ trailing, align, isStacked, children }: Props) {
  if (useHasLargeText() || isStacked) {
    return (
      <Stack gap="xs">
        <View>{children}</View>
        {trailing ? <View style={styles.below}>{trailing}</View> : null}
      </Stack>
    );
  }
  return (
    <Row gap="md" align={align}>
      <Fill>{children}</Fill>
      {trailing ? <View style={styles.beside}>{trailing}</View> : null}
    </Row>
  );
}

const styles = StyleSheet.create({
  below: { alignItems: 'flex-start' },
  beside: { maxWidth: '65%', alignItems: 'flex-end' },
});
