import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/spacing';
import { useTheme } from '@/hooks/useTheme';

import { AppText } from './AppText';
import { BareInput, type BareInputProps } from './BareInput';
import { FieldFrame, type FieldFrameProps, getFieldSurface } from './FieldFrame';

export type InputProps = BareInputProps &
  FieldFrameProps & { prefix?: string; suffix?: string; disabled?: boolean };

export function Input({
  label,
  hint,
  error,
  prefix,
  suffix,
  disabled = false,
  onFocus,
  onBlur,
  style,
  ...inputProps
}: InputProps) {
  const theme = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <View
        style={[
          getFieldSurface(theme, { isFocused, hasError: Boolean(error) }),
          disabled && { backgroundColor: theme.colors.page, borderColor: theme.colors.border },
        ]}
      >
        {prefix !== undefined && <AppText color="secondary">{prefix}</AppText>}
        <BareInput
          aria-label={label}
          aria-disabled={disabled}
          aria-invalid={Boolean(error)}
          accessibilityHint={error ?? hint}
          editable={!disabled}
          {...inputProps}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[inputProps.multiline && styles.multiline, style]}
        />
        {suffix !== undefined && <AppText color="secondary">{suffix}</AppText>}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  multiline: { minHeight: 160, paddingVertical: spacing.md, textAlignVertical: 'top' },
});
