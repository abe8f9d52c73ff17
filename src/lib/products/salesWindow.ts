import type { ProductSalesDay, ProductSalesSeries } from '@/lib/api/generated';
import { addDays, type IsoDate } from '@/lib/dates/calendar';
import { type DateRange, listDates } from '@/lib/dates/periods';
import { isDateKnown, type MarketplaceHistory } from '@/lib/sales/history';

export type SalesTotals = Omit<ProductSalesDay, 'date'>;

export interface SalesBucket extends SalesTotals {
  range: DateRange;
  /** False if `range` has neither a sale nor a day that the order history covers. */
  isKnown: boolean;
}

function sumSales(days: ProductSalesDay[], { start, end }: DateRange): SalesTotals {
  const daysInRange = days.filter(({ date }) => date >= start && date < end);
  const sumMeasure = (name: keyof SalesTotals) =>
    daysInRange.reduce((total, day) => total + day[name], 0);
  return {
    unit_count: sumMeasure('unit_count'),
    revenue_amount: sumMeasure('revenue_amount'),
    refund_amount: sumMeasure('refund_amount'),
    profit_amount: sumMeasure('profit_amount'),
    covered_revenue_amount: sumMeasure('covered_revenue_amount'),
    estimated_fee_amount: sumMeasure('estimated_fee_amount'),
  };
}

function getLaterDate(first: IsoDate, second: IsoDate): IsoDate {
  return first > second ? first : second;
}

/** Sums the last `dayCount` days of `series`, and splits them into buckets that end with it. */
export function summarizeSales(
  series: ProductSalesSeries,
  history: readonly MarketplaceHistory[],
  dayCount: number,
  bucketLength: number,
) {
  const end = series.end_date;
  const range = { start: getLaterDate(addDays(end, -dayCount), series.start_date), end };
  const buckets = listDates(range)
    .reverse()
    .filter((_, index) => index % bucketLength === 0)
    .reverse()
    .map((lastDate): SalesBucket => {
      const start = getLaterDate(addDays(lastDate, 1 - bucketLength), range.start);
      const bucketRange = { start, end: addDays(lastDate, 1) };
      const totals = sumSales(series.days, bucketRange);
      const isKnown =
        totals.unit_count > 0 || listDates(bucketRange).some((date) => isDateKnown(history, date));
      return { range: bucketRange, isKnown, ...totals };
    });
  return { range, buckets, totals: sumSales(series.days, range) };
}
