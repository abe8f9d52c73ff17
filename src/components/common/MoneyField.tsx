import type { FieldValues } from 'react-hook-form';

import { getCurrencySymbol } from '@/lib/money/format';

import { TextField, type TextFieldProps } from './TextField';

export function MoneyField<Values extends FieldValues, Output>({
  currency,
  ...fieldProps
}: TextFieldProps<Values, Output> & { currency: string }) {
  return (
    <TextField
      inputMode="decimal"
      autoComplete="off"
      prefix={getCurrencySymbol(currency)}
      {...fieldProps}
    />
  );
}
