import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Platform, StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE, spacing } from '@/constants/spacing';
import { formatInteger } from '@/lib/format/numbers';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Row } from './Row';

type Props = {
  label: string;
  value: number;
  onChange: (value: number) => void;
  step?: number;
  min?: number;
  max?: number;
  formatValue?: (value: number) => string;
  disabled?: boolean;
};

export function QuantityStepper({
  label,
  value,
  onChange,
  step = 1,
  min = 0,
  max = Infinity,
  formatValue = formatInteger,
  disabled = false,
}: Props) {
  const { t } = useTranslation('common');
  function changeValue(newValue: number) {
    onChange(newValue);
    // iOS ignores aria-live.
    if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(formatValue(newValue));
  }

  return (
    <Row gap="xs">
      <IconButton
        variant="tinted"
        icon="remove"
        label={t('actions.decrease', { label })}
        disabled={disabled || value <= min}
        onPress={() => changeValue(Math.max(min, value - step))}
      />
      <AppText aria-live="polite" variant="subheading" align="center" style={styles.value}>
        {formatValue(value)}
      </AppText>
      <IconButton
        variant="tinted"
        icon="add"
        label={t('actions.increase', { label })}
        disabled={disabled || value >= max}
        onPress={() => changeValue(Math.min(max, value + step))}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  value: { minWidth: MIN_TOUCH_SIZE, paddingHorizontal: spacing.xs },
});
