import type { SalesReport } from '@/lib/sales/salesReport';

import { HistoryNotice } from './HistoryNotice';
import { UploadOnlyNotice } from './UploadOnlyNotice';

/** States what a report's figures leave out: days without data, or fees. */
export function ReportNotices({ report }: { report: SalesReport }) {
  return (
    <>
      <HistoryNotice
        history={report.history}
        range={report.current.range}
        canUpload={report.isUploadOnly}
      />
      {report.isUploadOnly && <UploadOnlyNotice />}
    </>
  );
}
