import { group, range as listIndexes, transpose } from 'd3-array';

import type { MarketplaceState, SyncResponse, Totals } from '@/lib/api/generated';
import { addDays, type IsoDate } from '@/lib/dates/calendar';
import {
  type ComparisonKind,
  containsDate,
  type DateRange,
  getComparisonRange,
  getLastDate,
  listDates,
  type PeriodSelection,
  resolvePeriod,
} from '@/lib/dates/periods';

import { coversRange, getHistory } from './history';
import { type ChannelFilter, matchesChannel, sumRows, type Sums } from './totals';

const MINUTES_PER_DAY = 24 * 60;

export type ReportFilters = {
  period: PeriodSelection;
  channel: ChannelFilter;
  isComparing: boolean;
  comparisonKind: ComparisonKind;
};

export type SalesData = Pick<
  SyncResponse,
  'server_time' | 'stores' | 'daily_totals' | 'partial_day_totals' | 'hourly_totals'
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
  history: DateRange[];
  /** Uploaded reports carry no fees or refunds. */
  isUploadOnly: boolean;
};

/** The rows of one day or hour. Null when that time is unknown. */
type RowBucket = Totals[] | null;

export function getLocalMinute(serverTime: string, marketplace: MarketplaceState): number {
  return (
    (Math.floor(Date.parse(serverTime) / 60_000) + marketplace.utc_offset_minutes) % MINUTES_PER_DAY
  );
}

function createRowSelector(
  marketplace: MarketplaceState,
  channel: ChannelFilter,
  range: DateRange,
) {
  return (row: Totals) =>
    row.marketplace_id === marketplace.id &&
    matchesChannel(row, channel) &&
    containsDate(range, row.date);
}

/** One marketplace's rows for each day of `range`. With `isCut`, the last day ends at the current time. */
function groupByDay(
  data: SalesData,
  marketplace: MarketplaceState,
  channel: ChannelFilter,
  range: DateRange,
  isCut: boolean,
): RowBucket[] {
  const isSelected = createRowSelector(marketplace, channel, range);
  const rowsByDate = group(data.daily_totals.filter(isSelected), (row) => row.date);
  if (isCut) {
    const lastDate = getLastDate(range);
    rowsByDate.set(
      lastDate,
      data.partial_day_totals.filter((row) => isSelected(row) && row.date === lastDate),
    );
  }
  const [history] = getHistory([marketplace], data.stores);
  return listDates(range).map((date) => {
    const rows = rowsByDate.get(date) ?? [];
    return rows.length > 0 || (history && containsDate(history, date)) ? rows : null;
  });
}

function groupByHour(
  data: SalesData,
  marketplace: MarketplaceState,
  channel: ChannelFilter,
  range: DateRange,
): RowBucket[] {
  const rowsByHour = group(
    data.hourly_totals.filter(createRowSelector(marketplace, channel, range)),
    (row) => row.hour,
  );
  const lastHour =
    range.start === marketplace.today
      ? Math.floor(getLocalMinute(data.server_time, marketplace) / 60)
      : 23;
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
  const isToday = isSingleDay(getRange(firstMarketplace), firstMarketplace.today);
  const isHourly =
    isToday || isSingleDay(getRange(firstMarketplace), addDays(firstMarketplace.today, -1));

  const buildPeriod = (
    getPeriodRange: typeof getRange,
    { isCut = false, hasHours = true } = {},
  ): PeriodReport => {
    const days = sumBuckets(
      marketplaces.map((marketplace) =>
        groupByDay(data, marketplace, channel, getPeriodRange(marketplace), isCut),
      ),
    );
    const knownDays = days.filter((sums) => sums !== null);
    const report = {
      range: getPeriodRange(firstMarketplace),
      sums: knownDays.length === 0 ? null : sumRows(knownDays),
      buckets: days,
    };
    if (!isHourly) return report;
    if (!hasHours || report.sums === null) return { ...report, buckets: [] };
    return {
      ...report,
      buckets: sumBuckets(
        marketplaces.map((marketplace) =>
          groupByHour(data, marketplace, channel, getPeriodRange(marketplace)),
        ),
      ),
    };
  };

  const history = getHistory(marketplaces, data.stores);
  const isComparable =
    history.length > 0 &&
    marketplaces.every((marketplace) => {
      const ownHistory = getHistory([marketplace], data.stores);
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
    // GET /sync has hours for today's comparison days, but not for yesterday's.
    comparison:
      filters.isComparing && isComparable
        ? buildPeriod(getEarlierRange, { isCut: period.preset !== 'custom', hasHours: isToday })
        : null,
    history,
    isUploadOnly: marketplaces.every(({ store_id: storeId }) =>
      data.stores.some(({ id, status }) => id === storeId && status === 'uploaded'),
    ),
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
