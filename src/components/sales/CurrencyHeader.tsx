import type { ReactNode } from 'react';

import { SectionHeader } from '@/components/common/SectionHeader';
import { formatMarketplaceNames } from '@/lib/sales/reportText';
import type { SalesReport } from '@/lib/sales/salesReport';

/** The heading of one currency's group under "All marketplaces". */
export function CurrencyHeader({ report, action }: { report: SalesReport; action?: ReactNode }) {
  return (
    <SectionHeader
      title={`${formatMarketplaceNames(report)} · ${report.currency}`}
      action={action}
    />
  );
}
