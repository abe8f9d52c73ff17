import type { ImportProblem } from '@/lib/api/generated';
import { i18n } from '@/locales';

/** The seller's words for why a row, or the whole file, cannot be imported. */
export function getProblemMessage({
  code,
  column,
  value,
  line_number: line,
}: ImportProblem): string {
  return i18n.t(`problems.${code}`, {
    ns: 'costs',
    defaultValue: i18n.t('costs:problems.invalid_value', { column, value }),
    column,
    value,
    line,
  });
}
