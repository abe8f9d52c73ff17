import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/common/Banner';
import { useCanEdit } from '@/hooks/useAccess';
import type { SalesReport } from '@/lib/sales/salesReport';
import { navigate } from '@/navigation/navigate';

import { HistoryNotice } from './HistoryNotice';

/** States what a report's figures leave out: days without data, or fees. */
export function ReportNotices({ report }: { report: SalesReport }) {
  const { t } = useTranslation('dashboard');
  const canConnect = useCanEdit('owner');

  return (
    <>
      <HistoryNotice
        history={report.history}
        range={report.current.range}
        canUpload={report.isUploadOnly}
      />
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
