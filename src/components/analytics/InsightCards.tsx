import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/common/Banner';
import { Columns } from '@/components/common/Columns';
import { useIsPeriodAvailable } from '@/hooks/useIsPeriodAvailable';
import { useIsWide } from '@/hooks/useIsWide';
import type { SalesReport } from '@/lib/sales/salesReport';

import { ProfitChangeCard } from './ProfitChangeCard';
import { TopProductsCard } from './TopProductsCard';

/** The Dashboard's cards under the chart. */
export function InsightCards({ report }: { report: SalesReport }) {
  const { t } = useTranslation('demo');
  const isWide = useIsWide();
  const isPeriodAvailable = useIsPeriodAvailable();

  if (!isPeriodAvailable) return <Banner tone="neutral" message={t('customPeriod')} />;
  return (
    <Columns weights={[2, 1]}>
      <TopProductsCard report={report} />
      {!report.isUploadOnly && (isWide || report.comparison) && (
        <ProfitChangeCard report={report} />
      )}
    </Columns>
  );
}
