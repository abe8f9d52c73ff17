import { type FieldValues, useController } from 'react-hook-form';

import { DateInput } from './DateInput';
import type { DateInputProps } from './dateInputTypes';
import type { FieldBinding } from './fieldTypes';

type Props<Values extends FieldValues, Output> = FieldBinding<Values, Output> &
  Omit<DateInputProps, 'value' | 'onChange' | 'error'>;

export function DateField<Values extends FieldValues, Output>({
  control,
  name,
  ...inputProps
}: Props<Values, Output>) {
  const { field, fieldState } = useController({ control, name });
  return (
    <DateInput
      {...inputProps}
      value={field.value ?? ''}
      onChange={field.onChange}
      error={fieldState.error?.message}
    />
  );
}
