import { Columns } from '@/components/common/Columns';
import { useIsWide } from '@/hooks/useIsWide';
import type { SalesReport } from '@/lib/sales/salesReport';

import { ProfitChangeCard } from './ProfitChangeCard';
import { TopProductsCard } from './TopProductsCard';

/** The Dashboard's cards under the chart. */
export function InsightCards({ report }: { report: SalesReport }) {
  const isWide = useIsWide();
  return (
    <Columns weights={[2, 1]}>
      <TopProductsCard report={report} />
      {(isWide || report.comparison) && <ProfitChangeCard report={report} />}
    </Columns>
  );
}
