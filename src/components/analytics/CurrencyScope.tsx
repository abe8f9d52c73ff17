import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/common/EmptyState';
import { Screen } from '@/components/common/Screen';
import type { ScreenProps } from '@/components/common/screenTypes';
import { useSync } from '@/hooks/useAccount';
import { useMarketplaceScope } from '@/hooks/useMarketplaceScope';
import { useSalesFilters } from '@/hooks/useSalesFilters';
import { buildSalesReports, type SalesReport } from '@/lib/sales/salesReport';

type Props = Pick<ScreenProps, 'title' | 'level'> & {
  /** The group to show under "All marketplaces". The default is the overview, else the first. */
  currency?: string;
  /** Compares the periods even when the Dashboard's comparison is off. */
  isComparisonForced?: boolean;
  /** Renders every currency's group together. */
  renderOverview?: (reports: SalesReport[]) => ReactNode;
  children: (report: SalesReport) => ReactNode;
};

/** Renders a screen for one currency's report, or a waiting state before the first data. */
export function CurrencyScope({
  currency,
  isComparisonForced,
  renderOverview,
  children,
  ...screenProps
}: Props) {
  const { t } = useTranslation('dashboard');
  const { marketplaces } = useMarketplaceScope();
  const filters = useSalesFilters();
  const reports = buildSalesReports(useSync(), marketplaces, {
    ...filters,
    isComparing: isComparisonForced ?? filters.isComparing,
  });
  const selectedReport = reports.find((candidate) => candidate.currency === currency);
  const report = selectedReport ?? reports[0];

  if (renderOverview && !selectedReport && reports.length > 1) return renderOverview(reports);
  if (report) return children(report);
  return (
    <Screen {...screenProps}>
      <EmptyState
        icon="hourglass-outline"
        title={t('waiting.title')}
        message={t('waiting.message')}
      />
    </Screen>
  );
}
