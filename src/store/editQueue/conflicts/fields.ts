import { formatDate } from '@/lib/dates/format';
import { formatInteger } from '@/lib/format/numbers';
import { formatMoney } from '@/lib/money/format';
import { i18n } from '@/locales';
import type { en } from '@/locales/en';

import type { FieldValue } from '../types';
import type { EditedField } from './types';

type Label = Exclude<keyof typeof en.offline.fields, 'ofProduct'>;
type FormatValue = EditedField['formatValue'];

/** By field name. A field with only two values is left out: the user saw one and chose the other. */
export type FieldFormats = Record<string, [label: Label, formatValue?: FormatValue]>;

/** Stands for the changes of an edit that deletes its record. */
export const DELETION = null;

export const formatCountValue: FormatValue = (value) => formatInteger(Number(value));
export const formatDateValue: FormatValue = (value) => formatDate(String(value), 'medium');

export function createMoneyFormat(currency: string | undefined): FormatValue {
  return (value) => (currency ? formatMoney(Number(value), currency) : String(value));
}

/** Lists the fields of `formats` that `changes` sets, or all of them for a deletion. */
export function listRecordFields(
  recordKey: string,
  record: object | undefined,
  changes: object | typeof DELETION,
  formats: FieldFormats,
): EditedField[] {
  const getValue = (source: object | null | undefined, name: string) =>
    (source as Record<string, FieldValue | undefined> | null | undefined)?.[name];
  return Object.entries(formats)
    .filter(([name]) => changes === DELETION || getValue(changes, name) !== undefined)
    .map(([name, [label, formatValue = String]]) => ({
      key: `${recordKey}/${name}`,
      getLabel: () => i18n.t(`offline:fields.${label}`),
      value: getValue(record, name),
      editedValue: getValue(changes, name),
      formatValue,
    }));
}

/** Names the SKU in each label, for an edit whose description does not. */
export function addSkuToLabels(fields: EditedField[], sku: string | undefined): EditedField[] {
  return fields.map((field) => ({
    ...field,
    getLabel: () => i18n.t('offline:fields.ofProduct', { label: field.getLabel(), sku }),
  }));
}

export function getRecordKey(key: string): string {
  return key.slice(0, key.lastIndexOf('/'));
}

export function getFieldName(key: string): string {
  return key.slice(key.lastIndexOf('/') + 1);
}

/** Returns `editArguments` without `names` in its request body, or null if the body is then empty. */
export function omitFromBody<Arguments extends Record<BodyKey, object>, BodyKey extends string>(
  editArguments: Arguments,
  bodyKey: BodyKey,
  names: string[],
): Arguments | null {
  const entries = Object.entries(editArguments[bodyKey]).filter(([name]) => !names.includes(name));
  return entries.length > 0 ? { ...editArguments, [bodyKey]: Object.fromEntries(entries) } : null;
}
