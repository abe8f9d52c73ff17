import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from '@/constants/colors';
import { MIN_TOUCH_SIZE, spacing } from '@/constants/spacing';

import { AppText } from './AppText';
import { Divider } from './Divider';
import { Icon } from './Icon';
import { Row } from './Row';
import { SplitRow } from './SplitRow';
import { Stack } from './Stack';
import { Touchable } from './Touchable';

export type KeyValueRowProps = {
  label: string;
  value: string;
  detail?: string;
  tone?: Tone;
  isTotal?: boolean;
  action?: ReactNode;
  /** Opens the explanation of the value. */
  onPress?: () => void;
};

export function KeyValueRow({
  label,
  value,
  detail,
  tone,
  isTotal = false,
  action,
  onPress,
}: KeyValueRowProps) {
  const Container = onPress ? Touchable : View;
  return (
    <Stack>
      {isTotal && <Divider />}
      <Container
        accessible={!action}
        {...(onPress && { onPress })}
        style={onPress && styles.target}
      >
        <SplitRow
          align="start"
          trailing={
            <AppText variant="label" weight="semibold" color={tone} align="right">
              {value}
            </AppText>
          }
        >
          <Row>
            <AppText variant="label" weight={isTotal ? 'semibold' : 'regular'} style={styles.label}>
              {label}
            </AppText>
            {onPress && <Icon name="information-circle-outline" size={15} />}
            {action}
          </Row>
          {detail !== undefined && (
            <AppText variant="caption" color="secondary">
              {detail}
            </AppText>
          )}
        </SplitRow>
      </Container>
    </Stack>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TOUCH_SIZE, paddingVertical: spacing.md, marginVertical: -spacing.md },
  label: { flexShrink: 1 },
});
