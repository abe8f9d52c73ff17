import { useState } from 'react';
import { View } from 'react-native';

import { fontFamilies, typography } from '@/constants/fonts';
import { useTheme } from '@/hooks/useTheme';

import type { DateInputProps } from './dateInputTypes';
import { FieldFrame, getFieldSurface } from './FieldFrame';

/** Without a maximum, browsers accept six-digit years, which are not ISO dates. */
const LATEST_DATE = '9999-12-31';

export function DateInput({
  value,
  onChange,
  minDate,
  maxDate = LATEST_DATE,
  disabled,
  ...frameProps
}: DateInputProps) {
  const theme = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <FieldFrame {...frameProps}>
      <View style={getFieldSurface(theme, { isFocused, hasError: Boolean(frameProps.error) })}>
        <input
          type="date"
          aria-label={frameProps.label}
          value={value}
          min={minDate}
          max={maxDate}
          disabled={disabled}
          onChange={(event) => onChange(event.target.value)}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={{
            flex: 1,
            minWidth: 0,
            alignSelf: 'stretch',
            border: 0,
            outline: 0,
            background: 'none',
            color: theme.colors.text,
            colorScheme: theme.isDark ? 'dark' : 'light',
            fontFamily: fontFamilies.regular,
            fontSize: typography.subheading.fontSize,
          }}
        />
      </View>
    </FieldFrame>
  );
}
