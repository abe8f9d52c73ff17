import type { SalesReport } from '@/lib/sales/salesReport';

import { HistoryNotice } from './HistoryNotice';
import { UploadOnlyNotice } from './UploadOnlyNotice';

export function ReportHistoryNotice({ report }: { report: SalesReport }) {
  return (
    <HistoryNotice
      history={report.history}
      range={report.current.range}
      canUpload={report.isUploadOnly}
    />
  );
}

/** States what a report's figures leave out: days without data, or fees. */
export function ReportNotices({ report }: { report: SalesReport }) {
  return (
    <>
      <ReportHistoryNotice report={report} />
      {report.isUploadOnly && <UploadOnlyNotice />}
    </>
  );
}
