import type { FieldValues } from 'react-hook-form';

import { TextField, type TextFieldProps } from './TextField';

export function IntegerField<Values extends FieldValues, Output>(
  props: TextFieldProps<Values, Output>,
) {
  return <TextField inputMode="numeric" autoComplete="off" {...props} />;
}
