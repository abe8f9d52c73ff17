import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/common/Banner';
import { useCanEdit } from '@/hooks/useAccess';
import { formatDate } from '@/lib/dates/format';
import { getLastDate } from '@/lib/dates/periods';
import type { SalesReport } from '@/lib/sales/salesReport';
import { navigate } from '@/navigation/navigate';

/** States what a report's figures leave out: days without data, or fees. */
export function ReportNotices({ report }: { report: SalesReport }) {
  const { t } = useTranslation('dashboard');
  const canConnect = useCanEdit('owner');
  const { range } = report.current;
  const partialHistory = report.history.find(
    ({ start, end }) => range.start < start || end < range.end,
  );

  return (
    <>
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
