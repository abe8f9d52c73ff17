import { skipToken } from '@reduxjs/toolkit/query';
import { useEffect, useEffectEvent } from 'react';

import { api, type ProfitChangePart } from '@/lib/api/generated';
import { getMetricChange } from '@/lib/sales/metrics';
import type { SalesReport } from '@/lib/sales/salesReport';

import { usePagedList } from './usePagedList';
import { usePeriodArguments } from './usePeriodArguments';

/** Loads the causes of the change in `report`'s profit, unless either period's profit is unknown. */
export function useProfitChange(report: SalesReport, part?: ProfitChangePart) {
  const periodArguments = usePeriodArguments(report);
  const range = getMetricChange('profit', report) && report.comparison?.range;
  const list = usePagedList(
    api.endpoints.getProfitChange,
    range
      ? { ...periodArguments, comparisonStartDate: range.start, comparisonEndDate: range.end, part }
      : skipToken,
  );

  // The comparison's last day grows with the time of day, which changes no data version.
  const previousProfit = report.comparison?.sums?.profit_amount;
  const refetchIfOutdated = useEffectEvent((expectedProfit: number | undefined) => {
    const totals = list.currentData?.totals;
    if (range && totals && !list.isFetching && totals.previous_profit_amount !== expectedProfit) {
      void list.refetch();
    }
  });
  useEffect(() => refetchIfOutdated(previousProfit), [previousProfit]);

  return { list, isAvailable: Boolean(range) };
}
