import type { ReportImportResponse } from '@/lib/api/generated';
import { addDays } from '@/lib/dates/calendar';
import { formatDateRange } from '@/lib/dates/format';
import { formatInteger } from '@/lib/format/numbers';
import { i18n } from '@/locales';

export function isImportUnfinished({ status }: ReportImportResponse): boolean {
  return status === 'queued' || status === 'running';
}

/** What a successful import contained, for example "120 orders · 80 new · Jul 1 – 30, 2026". */
export function summarizeImport(record: ReportImportResponse): string {
  const { kind, record_count: count, first_order_date: start, last_order_date: last } = record;
  const t = i18n.getFixedT(null, 'imports', 'results');
  return [
    kind && t(kind, { count, formattedCount: formatInteger(count) }),
    kind === 'orders' &&
      record.new_order_count < count &&
      t('newOrders', { formattedCount: formatInteger(record.new_order_count) }),
    start && last && formatDateRange({ start, end: addDays(last, 1) }),
    record.outdated_stock_count > 0 &&
      t('outdated', { formattedCount: formatInteger(record.outdated_stock_count) }),
  ]
    .filter(Boolean)
    .join(' · ');
}
