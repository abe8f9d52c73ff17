import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/common/Banner';
import { useCanEdit } from '@/hooks/useAccess';
import { UNKNOWN_KEY } from '@/lib/analytics/rankingText';
import type { RankingDimension, RankingRow } from '@/lib/api/generated';
import type { SalesReport } from '@/lib/sales/salesReport';
import { navigate } from '@/navigation/navigate';

type Props = { dimension: RankingDimension; rows: readonly RankingRow[]; report: SalesReport };

/** Says how to fill a ranking whose only row is "Unknown". */
export function UnknownRankingNotice({ dimension, rows, report }: Props) {
  const { t } = useTranslation('analytics', { keyPrefix: 'onlyUnknown' });
  const canEdit = useCanEdit();
  const canConnect = useCanEdit('owner');
  if (dimension === 'product' || rows.length !== 1 || rows[0]?.key !== UNKNOWN_KEY) return null;

  if (dimension === 'supplier') {
    const action = { label: t('openProducts'), onPress: () => navigate('Products') };
    return <Banner tone="info" message={t('supplier')} action={canEdit ? action : undefined} />;
  }
  const action = { label: t('connect'), onPress: () => navigate('ConnectStore') };
  return (
    <Banner
      tone="info"
      message={t(`${dimension}.${report.isUploadOnly ? 'uploaded' : 'connected'}`)}
      action={report.isUploadOnly && canConnect ? action : undefined}
    />
  );
}
