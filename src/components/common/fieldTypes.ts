import type { Control, FieldPath, FieldValues } from 'react-hook-form';

export type FieldBinding<Values extends FieldValues, Output> = {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
};
