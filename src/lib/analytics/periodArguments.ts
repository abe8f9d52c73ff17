import type { Channel, ListTopProductsApiArg } from '@/lib/api/generated';
import type { SalesReport } from '@/lib/sales/salesReport';

export type PeriodArguments = ListTopProductsApiArg;

export type PeriodFilters = {
  marketplaceId?: string;
  channel?: Channel;
  /** The comparison's last day ends at the current time of day, as for every preset period. */
  isPartial: boolean;
};

/** The API arguments that cover the same sales as `report`. */
export function getPeriodArguments(
  { currency, current, comparison }: SalesReport,
  { marketplaceId, channel, isPartial }: PeriodFilters,
): PeriodArguments {
  return {
    currency,
    marketplaceId,
    channel,
    startDate: current.range.start,
    endDate: current.range.end,
    ...(comparison && {
      comparisonStartDate: comparison.range.start,
      comparisonEndDate: comparison.range.end,
      isComparisonPartial: isPartial,
    }),
  };
}

/** Converts a generated endpoint's arguments to the snake_case query of a file download. */
export function convertToQueryParameters<Value>(apiArguments: Record<string, Value>) {
  return Object.fromEntries(
    Object.entries(apiArguments).map(([name, value]) => [
      name.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`),
      value ?? undefined,
    ]),
  );
}
