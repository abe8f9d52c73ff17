import { type FieldValues, useController } from 'react-hook-form';

import type { FieldBinding } from './fieldTypes';
import { Input, type InputProps } from './Input';

export type TextFieldProps<Values extends FieldValues, Output> = FieldBinding<Values, Output> &
  Omit<InputProps, 'value' | 'error' | 'ref'>;

export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  onChangeText,
  onBlur,
  ...inputProps
}: TextFieldProps<Values, Output>) {
  const {
    field: { ref: registerInput, value, onChange, onBlur: markTouched },
    fieldState: { error },
  } = useController({ control, name });
  return (
    <Input
      {...inputProps}
      ref={registerInput}
      value={value ?? ''}
      error={error?.message}
      onChangeText={(text) => {
        onChange(text);
        onChangeText?.(text);
      }}
      onBlur={(event) => {
        markTouched();
        onBlur?.(event);
      }}
    />
  );
}
