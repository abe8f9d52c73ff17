import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import type { Tone } from '@/constants/colors';
import { spacing } from '@/constants/spacing';
import { useTheme } from '@/hooks/useTheme';

import { SectionHeader } from './SectionHeader';
import { getCardSurface } from './surfaces';
import { Touchable } from './Touchable';

type Props = {
  title?: string;
  detail?: string;
  action?: ReactNode;
  tone?: Tone;
  onPress?: () => void;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
  testID?: string;
  children?: ReactNode;
};

export function Card({
  title,
  detail,
  action,
  tone,
  onPress,
  accessibilityLabel,
  style,
  testID,
  children,
}: Props) {
  const theme = useTheme();
  const tint = tone && theme.colors.tones[tone].tint;
  const Container = onPress ? Touchable : View;
  return (
    <Container
      testID={testID}
      role={onPress ? 'button' : 'group'}
      aria-label={accessibilityLabel}
      {...(onPress && { onPress })}
      style={[
        getCardSurface(theme),
        styles.card,
        tone && { backgroundColor: tint, borderColor: tint },
        style,
      ]}
    >
      {title !== undefined && <SectionHeader title={title} detail={detail} action={action} />}
      {children}
    </Container>
  );
}

const styles = StyleSheet.create({ card: { padding: spacing.lg, gap: spacing.md } });
