import { weakMapMemoize } from '@reduxjs/toolkit';
import { group, range as listIndexes, transpose } from 'd3-array';

import type { MarketplaceState, SyncResponse, Totals } from '@/lib/api/generated';
import { addDays, type IsoDate } from '@/lib/dates/calendar';
import {
  type ComparisonKind,
  type DateRange,
  getComparisonRange,
  getLastDate,
  listDates,
  type PeriodSelection,
  resolvePeriod,
} from '@/lib/dates/periods';

import { coversRange, getHistory, isDateKnown, type MarketplaceHistory } from './history';
import { type ChannelFilter, matchesChannel, sumRows, type Sums } from './totals';
import { getMarketplaceTotals } from './totalsIndex';

export type ReportFilters = {
  period: PeriodSelection;
  channel: ChannelFilter;
  isComparing: boolean;
  comparisonKind: ComparisonKind;
};

export type SalesData = Pick<
  SyncResponse,
  'stores' | 'daily_totals' | 'partial_day_totals' | 'hourly_totals'
>;

/** Null sums are unknown: the day or hour is in the future or outside the order history. */
export type PeriodReport = { range: DateRange; sums: Sums | null; buckets: (Sums | null)[] };

export type SalesReport = {
  currency: string;
  marketplaces: MarketplaceState[];
  bucketUnit: 'hour' | 'day';
  current: PeriodReport;
  /** Null when the comparison is off, or the history does not cover both periods. */
  comparison: PeriodReport | null;
  history: MarketplaceHistory[];
  /** Uploaded reports carry no fees or refunds. */
  isUploadOnly: boolean;
};

/** The rows of one day or hour. Null when that time is unknown. */
type RowBucket = Totals[] | null;

function selectRows<Row extends Totals>(rows: Row[], marketplace: MarketplaceState, date: IsoDate) {
  return rows.filter((row) => row.marketplace_id === marketplace.id && row.date === date);
}

/** One marketplace's rows for each of `dates`. With `isCut`, the last day ends at the time that today’s orders reach. */
function groupByDay(
  data: SalesData,
  marketplace: MarketplaceState,
  channel: ChannelFilter,
  dates: readonly IsoDate[],
  isCut: boolean,
): RowBucket[] {
  const { rowsByDate } = getMarketplaceTotals(data.daily_totals, marketplace.id);
  const history = getHistory([marketplace]);
  const cutDate = isCut ? dates.at(-1) : undefined;
  return dates.map((date) => {
    const dayRows =
      date === cutDate
        ? selectRows(data.partial_day_totals, marketplace, date)
        : rowsByDate.get(date);
    const rows = dayRows?.filter((row) => matchesChannel(row, channel)) ?? [];
    return rows.length > 0 || isDateKnown(history, date) ? rows : null;
  });
}

function groupByHour(
  data: SalesData,
  marketplace: MarketplaceState,
  channel: ChannelFilter,
  date: IsoDate,
): RowBucket[] {
  const rowsByHour = group(
    selectRows(data.hourly_totals, marketplace, date).filter((row) => matchesChannel(row, channel)),
    (row) => row.hour,
  );
  const lastHour =
    date === marketplace.today ? Math.floor(marketplace.comparison_end_minute / 60) : 23;
  return listIndexes(24).map((hour) => (hour > lastHour ? null : (rowsByHour.get(hour) ?? [])));
}

/** Sums the marketplaces' buckets of each index. A sum is unknown only when all of its buckets are. */
function sumBuckets(bucketLists: RowBucket[][]): (Sums | null)[] {
  return transpose<RowBucket>(bucketLists).map((buckets) => {
    const knownBuckets = buckets.filter((rows) => rows !== null);
    return knownBuckets.length === 0 ? null : sumRows(knownBuckets.flat());
  });
}

function isSingleDay(range: DateRange, date: IsoDate): boolean {
  return range.start === date && getLastDate(range) === date;
}

/** A disconnected store also has the status `uploaded`, but keeps the fees that it synced. */
export function isFedOnlyByUploads(data: SalesData, marketplace: MarketplaceState): boolean {
  return (
    data.stores.some(({ id, status }) => id === marketplace.store_id && status === 'uploaded') &&
    !getMarketplaceTotals(data.daily_totals, marketplace.id).hasFees
  );
}

function buildReport(
  data: SalesData,
  marketplaces: MarketplaceState[],
  firstMarketplace: MarketplaceState,
  filters: ReportFilters,
): SalesReport {
  const { period, channel } = filters;
  // Each marketplace resolves the period in its own calendar.
  const getRange = ({ today }: MarketplaceState) => resolvePeriod(period, today);
  const getEarlierRange = (marketplace: MarketplaceState) =>
    getComparisonRange(getRange(marketplace), filters.comparisonKind);
  const isHourly = [firstMarketplace.today, addDays(firstMarketplace.today, -1)].some((date) =>
    isSingleDay(getRange(firstMarketplace), date),
  );

  // Marketplaces on the same date share a range, and listing its dates costs more than the sums.
  const listCachedDates = weakMapMemoize((start: IsoDate, end: IsoDate) =>
    listDates({ start, end }),
  );

  const buildPeriod = (getPeriodRange: typeof getRange, { isCut = false } = {}): PeriodReport => {
    const days = sumBuckets(
      marketplaces.map((marketplace) => {
        const { start, end } = getPeriodRange(marketplace);
        return groupByDay(data, marketplace, channel, listCachedDates(start, end), isCut);
      }),
    );
    const knownDays = days.filter((sums) => sums !== null);
    const report = {
      range: getPeriodRange(firstMarketplace),
      sums: knownDays.length === 0 ? null : sumRows(knownDays),
      buckets: days,
    };
    if (!isHourly) return report;
    if (report.sums === null) return { ...report, buckets: [] };
    return {
      ...report,
      buckets: sumBuckets(
        marketplaces.map((marketplace) =>
          groupByHour(data, marketplace, channel, getPeriodRange(marketplace).start),
        ),
      ),
    };
  };

  const history = getHistory(marketplaces);
  const isComparable =
    history.length > 0 &&
    marketplaces.every((marketplace) => {
      const ownHistory = getHistory([marketplace]);
      return (
        ownHistory.length === 0 ||
        [getRange, getEarlierRange].every((getPeriodRange) =>
          coversRange(ownHistory, getPeriodRange(marketplace)),
        )
      );
    });

  return {
    currency: firstMarketplace.currency,
    marketplaces,
    bucketUnit: isHourly ? 'hour' : 'day',
    current: buildPeriod(getRange),
    comparison:
      filters.isComparing && isComparable
        ? buildPeriod(getEarlierRange, { isCut: period.preset !== 'custom' })
        : null,
    history,
    isUploadOnly: marketplaces.every((marketplace) => isFedOnlyByUploads(data, marketplace)),
  };
}

/** Sums the synced totals into one report per currency. Currencies are never added together. */
export function buildSalesReports(
  data: SalesData,
  marketplaces: readonly MarketplaceState[],
  filters: ReportFilters,
): SalesReport[] {
  return [...group(marketplaces, ({ currency }) => currency).values()].flatMap(
    (currencyMarketplaces) => {
      const [firstMarketplace] = currencyMarketplaces;
      return firstMarketplace
        ? [buildReport(data, currencyMarketplaces, firstMarketplace, filters)]
        : [];
    },
  );
}
