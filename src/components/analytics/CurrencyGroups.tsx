import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Stack } from '@/components/common/Stack';
import { TextLink } from '@/components/common/TextLink';
import { CurrencyHeader } from '@/components/sales/CurrencyHeader';
import { spacing } from '@/constants/spacing';
import type { SalesReport } from '@/lib/sales/salesReport';
import { navigationRef } from '@/navigation/navigate';

type Props = {
  reports: readonly SalesReport[];
  linkLabel: string;
  children: (report: SalesReport) => ReactNode;
};

/** A summary of each currency, with a link that sets the route's `currency` parameter. */
export function CurrencyGroups({ reports, linkLabel, children }: Props) {
  const { t } = useTranslation('analytics');
  return reports.map((report) => (
    <Stack key={report.currency} style={{ paddingTop: spacing.xs }}>
      <CurrencyHeader
        currency={report.currency}
        action={
          <TextLink
            hasChevron
            label={linkLabel}
            accessibilityLabel={t('inCurrency', { label: linkLabel, currency: report.currency })}
            onPress={() => navigationRef.setParams({ currency: report.currency })}
          />
        }
      />
      {children(report)}
    </Stack>
  ));
}
