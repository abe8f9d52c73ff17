import { useTranslation } from 'react-i18next';

import { Grid } from '@/components/common/Grid';
import { Screen } from '@/components/common/Screen';
import { Stack } from '@/components/common/Stack';
import { CurrencyHeader } from '@/components/sales/CurrencyHeader';
import { SalesHeaderControls } from '@/components/sales/SalesHeaderControls';
import { MarketplaceButton } from '@/components/shell/MarketplaceButton';
import { useRefreshAccount } from '@/hooks/useAccount';
import { useMarketplaceScope } from '@/hooks/useMarketplaceScope';
import type { SalesReport } from '@/lib/sales/salesReport';

import { CurrencyChips } from './CurrencyChips';
import { FilterBar } from './FilterBar';
import { ProfitChangeCard } from './ProfitChangeCard';

/** The causes of every currency's change in profit. Each card opens its currency's SKUs. */
export function ProfitChangeOverview({ reports }: { reports: readonly SalesReport[] }) {
  const { t } = useTranslation('analytics');
  const { label } = useMarketplaceScope();
  const refreshAccount = useRefreshAccount();
  return (
    <Screen
      title={t('change.title')}
      subtitle={label}
      actions={<MarketplaceButton />}
      headerContent={<SalesHeaderControls />}
      onRefresh={refreshAccount}
    >
      {reports[0] && (
        <FilterBar report={reports[0]} currencyChips={<CurrencyChips hasOverview value={null} />} />
      )}
      <Grid minItemWidth={400} maxColumns={2} gap="md">
        {reports.map((report) => (
          <Stack key={report.currency}>
            <CurrencyHeader currency={report.currency} />
            <ProfitChangeCard report={report} />
          </Stack>
        ))}
      </Grid>
    </Screen>
  );
}
