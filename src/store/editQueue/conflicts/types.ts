import type { ArgumentsOf, EditContext, EndpointName, FieldValue } from '../types';

export type EndpointCall = { [Name in EndpointName]: [Name, ArgumentsOf<Name>] }[EndpointName];

/** A field that an edit overwrites. */
export interface EditedField {
  /** `<record>/<field name>`. Edits of the same stored value use the same key. */
  key: string;
  /** Lazy, because an edit can have thousands of fields and only a conflict shows a label. */
  getLabel: () => string;
  /** The value in the context's responses. Undefined if none of them has the record. */
  value: FieldValue | undefined;
  /** Undefined if the edit deletes the record. */
  editedValue: FieldValue | undefined;
  formatValue: (value: string | number) => string;
}

export interface ConflictCheck<Arguments> {
  /** The queries whose responses `listFields` needs to read the server's values. All pages are read. */
  listQueries: (editArguments: Arguments) => EndpointCall[];
  listFields: (editArguments: Arguments, context: EditContext) => EditedField[];
  /** The arguments without the fields `keys`, or null if that leaves nothing to send. */
  omitFields: (editArguments: Arguments, keys: string[]) => Arguments | null;
}

export type ConflictChecks = { [Name in EndpointName]?: ConflictCheck<ArgumentsOf<Name>> };
