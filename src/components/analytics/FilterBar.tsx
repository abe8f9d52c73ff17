import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/common/AppText';
import { Row } from '@/components/common/Row';
import { ChannelPicker } from '@/components/sales/ChannelPicker';
import { useIsWide } from '@/hooks/useIsWide';
import { useSalesFilters } from '@/hooks/useSalesFilters';
import { formatDateRange } from '@/lib/dates/format';
import type { SalesReport } from '@/lib/sales/salesReport';

type Props = { report: SalesReport; currencyChips?: ReactNode; children?: ReactNode };

/** The channel and currency choices, and the dates that the figures cover. */
export function FilterBar({ report, currencyChips, children }: Props) {
  const { t } = useTranslation('analytics');
  const { channel, today, isComparing, updateFilters } = useSalesFilters();
  const isWide = useIsWide();
  const range = formatDateRange(report.current.range, today);
  const uncomparedText = isComparing ? t('period.notComparable', { range }) : range;
  return (
    <>
      {!isWide && (
        <Row wrap justify="between">
          <ChannelPicker value={channel} onChange={(value) => updateFilters({ channel: value })} />
          {children}
        </Row>
      )}
      {currencyChips}
      <AppText variant="caption" color="secondary">
        {report.comparison
          ? t('period.compared', {
              range,
              earlier: formatDateRange(report.comparison.range, today),
            })
          : uncomparedText}
      </AppText>
    </>
  );
}
