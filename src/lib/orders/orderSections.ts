import { group } from 'd3-array';

import type { ListSection } from '@/components/common/listEntries';
import type { OrderSummary, Totals } from '@/lib/api/generated';
import { addDays, type IsoDate } from '@/lib/dates/calendar';
import { formatDate } from '@/lib/dates/format';
import { formatInteger } from '@/lib/format/numbers';
import { formatMoney } from '@/lib/money/format';
import { sumRows } from '@/lib/sales/totals';
import { i18n } from '@/locales';

function formatDayTitle(date: IsoDate, today: IsoDate): string {
  if (date === today) return i18n.t('common:period.today');
  if (date === addDays(today, -1)) return i18n.t('common:period.yesterday');
  return formatDate(date, date.slice(0, 4) === today.slice(0, 4) ? 'weekday' : 'medium');
}

function formatDayTotals(rows: Totals[]): string | undefined {
  const sums = sumRows(rows);
  const currencies = new Set(rows.map(({ currency }) => currency));
  const [currency] = currencies;
  if (currency === undefined || sums.order_count === 0) return undefined;

  const orders = i18n.t('orders:orderCount', {
    count: sums.order_count,
    formattedCount: formatInteger(sums.order_count),
  });
  if (currencies.size > 1) return orders;
  return i18n.t('orders:dayTotals', {
    orders,
    amount: formatMoney(sums.sales_amount, currency, {
      isEstimate: sums.estimated_price_line_count > 0,
    }),
  });
}

/** Groups orders by day. Headers use `dailyTotals`, because the loaded pages may hold only part of a day. */
export function groupOrdersByDay(
  orders: readonly OrderSummary[],
  today: IsoDate,
  dailyTotals: readonly Totals[] = [],
): ListSection<OrderSummary>[] {
  const totalsByDate = group(dailyTotals, ({ date }) => date);
  return [...group(orders, (order) => order.purchase_date)].map(([date, items]) => ({
    key: date,
    title: formatDayTitle(date, today),
    detail: formatDayTotals(totalsByDate.get(date) ?? []),
    items,
  }));
}
