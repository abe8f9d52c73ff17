import type { ReactNode } from 'react';
import { StyleSheet, type TextStyle, type ViewStyle } from 'react-native';

import { typography } from '@/constants/fonts';
import { radius, spacing } from '@/constants/spacing';
import type { Theme } from '@/constants/theme';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Row } from './Row';
import { Stack } from './Stack';
import { NO_FOCUS_RING } from './surfaces';
import { useAnnouncement } from './useAnnouncement';

export type FieldFrameProps = { label: string; hint?: string; error?: string };

export function getFieldSurface(
  { colors }: Theme,
  { isFocused = false, hasError = false } = {},
): ViewStyle {
  const activeColor = hasError ? colors.tones.negative.text : colors.selection;
  return {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 50,
    paddingHorizontal: spacing.lg,
    borderWidth: 1,
    borderRadius: radius.control,
    borderColor: isFocused || hasError ? activeColor : colors.controlBorder,
    backgroundColor: colors.card,
    boxShadow: isFocused ? `0 0 0 1px ${activeColor}` : undefined,
  };
}

/** The field surface shows focus, so the browser's own outline is off. */
export function getInputTextStyle({ colors }: Theme): TextStyle {
  const { fontFamily } = typography.body;
  const { fontSize } = typography.subheading;
  return {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    fontFamily,
    fontSize,
    color: colors.text,
    ...NO_FOCUS_RING,
  };
}

/** The label above a control, and its error or hint below. */
export function FieldFrame({
  label,
  hint,
  error,
  children,
}: FieldFrameProps & { children: ReactNode }) {
  useAnnouncement(error && `${label}: ${error}`);
  return (
    <Stack gap="xs">
      <AppText aria-hidden variant="label" weight="medium">
        {label}
      </AppText>
      {children}
      {error ? (
        <Row role="alert" aria-live="polite" gap="xs">
          <Icon name="alert-circle" size={14} color="negative" />
          <AppText variant="caption" color="negative" style={styles.error}>
            {error}
          </AppText>
        </Row>
      ) : (
        hint !== undefined && (
          <AppText variant="caption" color="secondary">
            {hint}
          </AppText>
        )
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({ error: { flexShrink: 1 } });
