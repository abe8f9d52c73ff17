import { useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';

import type { Option } from './controlTypes';
import type { FieldBinding } from './fieldTypes';
import { OptionSheet } from './OptionSheet';
import { PickerButton } from './PickerButton';

type Props<Values extends FieldValues, Output> = FieldBinding<Values, Output> & {
  label: string;
  options: readonly Option<string | number | null>[];
  placeholder?: string;
  hint?: string;
  disabled?: boolean;
  onChange?: (value: string | number | null) => void;
};

export function SelectField<Values extends FieldValues, Output>({
  control,
  name,
  options,
  onChange,
  ...buttonProps
}: Props<Values, Output>) {
  const { field, fieldState } = useController({ control, name });
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerButton
        {...buttonProps}
        icon="chevron-down"
        valueLabel={options.find((option) => option.value === field.value)?.label}
        error={fieldState.error?.message}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={buttonProps.label}
        options={options}
        value={field.value}
        onChange={(value) => {
          field.onChange(value);
          onChange?.(value);
        }}
      />
    </>
  );
}
