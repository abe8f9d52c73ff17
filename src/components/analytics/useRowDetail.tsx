import { ReportHistoryNotice } from '@/components/dashboard/ReportNotices';
import { useTranslation } from 'react-i18next';

import { SkeletonCard } from '@/components/common/SkeletonCard';
import { SalesHeaderControls } from '@/components/sales/SalesHeaderControls';
import { ScreenState } from '@/components/shell/ScreenState';
import { useIsDemo } from '@/hooks/useAccess';
import { usePeriodArguments } from '@/hooks/usePeriodArguments';
import { formatRowName } from '@/lib/analytics/rankingText';
import { type RankingDimension, useGetRankingDetailQuery } from '@/lib/api/generated';
import type { SalesReport } from '@/lib/sales/salesReport';

import { FilterBar } from './FilterBar';
import { RowOverview } from './RowOverview';

/** The header and the overview that the two drill-down screens show above their lists. */
export function useRowDetail(report: SalesReport, dimension: RankingDimension, key: string) {
  const { t } = useTranslation('analytics');
  const isDemo = useIsDemo();
  const periodArguments = usePeriodArguments(report);
  const query = useGetRankingDetailQuery({ ...periodArguments, dimension, key });
  const row = query.data?.row;
  const dimensionName = t(`dimensions.${dimension}`);

  return {
    periodArguments,
    refetch: query.refetch,
    hasFailed: query.isError && !query.currentData,
    screenProps: {
      title: row ? formatRowName(row, dimension) : dimensionName,
      subtitle: row && (row.product?.sku ?? dimensionName),
      headerContent: <SalesHeaderControls isCustomDisabled={isDemo} />,
    },
    overview: (
      <>
        <FilterBar report={report} />
        <ScreenState query={query} skeleton={<SkeletonCard height={300} />}>
          {(detail) => <RowOverview detail={detail} report={report} />}
        </ScreenState>
        <ReportHistoryNotice report={report} />
      </>
    ),
  };
}
