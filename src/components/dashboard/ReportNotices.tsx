import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/common/Banner';
import { useCanEdit } from '@/hooks/useAccess';
import { formatDate } from '@/lib/dates/format';
import { getLastDate } from '@/lib/dates/periods';
import { formatPercent } from '@/lib/format/numbers';
import { getPartialCoverage } from '@/lib/sales/metrics';
import type { SalesReport } from '@/lib/sales/salesReport';
import { AppText } from '@/components/common/AppText';
import { navigate } from '@/navigation/navigate';

/** States what a report's figures leave out: days without data, fees, or costs. */
export function ReportNotices({ report }: { report: SalesReport }) {
  const { t } = useTranslation('dashboard');
  const canConnect = useCanEdit('owner');
  const { range, sums } = report.current;
  const partialHistory = report.history.find(
    ({ start, end }) => range.start < start || end < range.end,
  );
  const coverageNotes = (report.isUploadOnly ? [] : (['costs', 'fees'] as const)).flatMap(
    (kind) => {
      const coverage = getPartialCoverage(sums, kind);
      return coverage === null
        ? []
        : t(`notices.coverage.${kind}`, { share: formatPercent(coverage, 0) });
    },
  );

  return (
    <>
      {coverageNotes.length > 0 && (
        <AppText variant="caption" color="secondary">
          {coverageNotes.join(' · ')}
        </AppText>
      )}
      {partialHistory && (
        <Banner
          tone="brand"
          icon="calendar-outline"
          message={t('history.partial', {
            start: formatDate(partialHistory.start, 'medium'),
            end: formatDate(getLastDate(partialHistory), 'medium'),
          })}
        />
      )}
      {report.isUploadOnly && (
        <Banner
          tone="info"
          icon="link-outline"
          message={t('notices.uploadOnly')}
          action={
            canConnect
              ? { label: t('notices.connect'), onPress: () => navigate('ConnectStore') }
              : undefined
          }
        />
      )}
    </>
  );
}
