import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { fontFamilies, typography } from '@/constants/fonts';
import { spacing } from '@/constants/spacing';
import { useTheme } from '@/hooks/useTheme';
import { formatDate } from '@/lib/dates/format';

import { AppText } from './AppText';
import type { DateInputProps } from './dateInputTypes';
import { FieldFrame, getFieldSurface } from './FieldFrame';
import { Icon } from './Icon';
import { Row } from './Row';

/** Without a maximum, browsers accept six-digit years, which are not ISO dates. */
const LATEST_DATE = '9999-12-31';

/** Shows the date in the app's format, and the browser's editable control while it has the focus. */
export function DateInput({
  value,
  onChange,
  minDate,
  maxDate = LATEST_DATE,
  disabled,
  ...frameProps
}: DateInputProps) {
  const { t } = useTranslation('common');
  const theme = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <FieldFrame {...frameProps}>
      <View style={getFieldSurface(theme, { isFocused, hasError: Boolean(frameProps.error) })}>
        {!isFocused && (
          <Row aria-hidden justify="between" style={[StyleSheet.absoluteFill, styles.preview]}>
            <AppText variant="subheading" weight="regular" color={value ? 'primary' : 'secondary'}>
              {value ? formatDate(value, 'medium') : t('choose')}
            </AppText>
            <Icon name="calendar-outline" size={18} />
          </Row>
        )}
        <input
          type="date"
          aria-label={frameProps.label}
          value={value}
          min={minDate}
          max={maxDate}
          disabled={disabled}
          onChange={(event) => onChange(event.target.value)}
          onClick={(event) => event.currentTarget.showPicker()}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={{
            flex: 1,
            minWidth: 0,
            alignSelf: 'stretch',
            opacity: isFocused ? 1 : 0,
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

const styles = StyleSheet.create({
  preview: { paddingHorizontal: spacing.lg, pointerEvents: 'none' },
});
