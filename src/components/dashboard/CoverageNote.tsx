import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/common/AppText';
import { formatPercent } from '@/lib/format/numbers';
import { getPartialCoverage } from '@/lib/sales/metrics';
import type { SalesReport } from '@/lib/sales/salesReport';

/** The share of revenue behind profit and margin, when it is not all of it. */
export function CoverageNote({ report }: { report: SalesReport }) {
  const { t } = useTranslation('dashboard');
  const { sums } = report.current;
  const coverageNotes = (report.isUploadOnly ? [] : (['costs', 'fees'] as const)).flatMap(
    (kind) => {
      const coverage = getPartialCoverage(sums, kind);
      return coverage === null
        ? []
        : t(`notices.coverage.${kind}`, { share: formatPercent(coverage, 0) });
    },
  );

  if (coverageNotes.length === 0) return null;
  return (
    <AppText variant="caption" color="secondary">
      {coverageNotes.join(' · ')}
    </AppText>
  );
}
