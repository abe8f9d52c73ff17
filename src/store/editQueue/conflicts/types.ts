import type { ArgumentsOf, EditContext, EndpointName, FieldValue } from '../types';

export type EndpointCall = { [Name in EndpointName]: [Name, ArgumentsOf<Name>] }[EndpointName];

/** A field that an edit overwrites. */
export interface EditedField {
  /** `<record>/<field name>`. Edits of the same stored value use the same key. */
  key: string;
  label: string;
  /** The value in the context's responses. Undefined if none of them has the record. */
  value: FieldValue | undefined;
  /** Undefined if the edit deletes the record. */
  editedValue: FieldValue | undefined;
  formatValue: (value: string | number) => string;
}

export interface ConflictCheck<Arguments> {
  /** The queries whose responses `listFields` needs to read the server's values. */
  listQueries: (editArguments: Arguments) => EndpointCall[];
  listFields: (editArguments: Arguments, context: EditContext) => EditedField[];
  /** The arguments without the field `key`, or null if that leaves nothing to send. */
  omitField: (editArguments: Arguments, key: string) => Arguments | null;
}

export type ConflictChecks = { [Name in EndpointName]?: ConflictCheck<ArgumentsOf<Name>> };
