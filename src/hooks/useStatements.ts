import { useGetProfitAndLossQuery } from '@/lib/api/generated';
import { getStatementRange } from '@/lib/profitAndLoss/statementRange';
import type { SalesReport } from '@/lib/sales/salesReport';

import { useMarketplaceScope } from './useMarketplaceScope';
import { useServerToday } from './useServerToday';

/** Loads the monthly statements of `year`, or of the last 12 months for null, in `report`'s currency. */
export function useStatements({ currency, history }: SalesReport, year: number | null) {
  const { marketplaceId } = useMarketplaceScope();
  const range = getStatementRange(year, history, useServerToday());
  const filters = { currency, marketplaceId, startDate: range.start, endDate: range.end };
  return { query: useGetProfitAndLossQuery(filters), range, filters };
}
