import DateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { Platform, View } from 'react-native';

import { useTheme } from '@/hooks/useTheme';
import { toIsoDate, toLocalDate } from '@/lib/dates/calendar';
import { formatDate } from '@/lib/dates/format';

import type { DateInputProps } from './dateInputTypes';
import { PickerButton } from './PickerButton';

export function DateInput({ value, onChange, minDate, maxDate, ...buttonProps }: DateInputProps) {
  const { colors } = useTheme();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <View>
      <PickerButton
        {...buttonProps}
        icon="calendar-outline"
        valueLabel={value ? formatDate(value, 'medium') : undefined}
        onPress={() => setIsOpen(!isOpen)}
      />
      {isOpen && (
        <DateTimePicker
          testID="date-picker"
          mode="date"
          display={Platform.OS === 'ios' ? 'inline' : 'default'}
          accentColor={colors.accentText}
          value={value ? toLocalDate(value) : new Date()}
          minimumDate={minDate ? toLocalDate(minDate) : undefined}
          maximumDate={maxDate ? toLocalDate(maxDate) : undefined}
          onDismiss={() => setIsOpen(false)}
          onValueChange={(_event, date) => {
            setIsOpen(false);
            onChange(toIsoDate(date));
          }}
        />
      )}
    </View>
  );
}
