import type { ReportImportError } from '@/lib/api/generated';
import { i18n } from '@/locales';

/** The seller's words for a fault in an uploaded file, naming its line, column and value. */
export function getTableErrorMessage(error: ReportImportError): string {
  return i18n.t(`imports:fileErrors.${error.code}`, {
    column: error.column ?? '',
    line: error.line_number ?? '',
    value: error.value ?? '',
  });
}
