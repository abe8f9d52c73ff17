import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/common/Banner';
import { useCanEdit } from '@/hooks/useAccess';
import type { SalesTotals } from '@/lib/products/salesWindow';
import { navigationRef } from '@/navigation/navigate';

type Props = { totals: SalesTotals; isCostMissing: boolean };

/** Names the input that keeps some of a SKU's revenue out of its profit. */
export function CoverageBanner({ totals, isCostMissing }: Props) {
  const { t } = useTranslation(['products', 'costs']);
  const canEdit = useCanEdit();
  if (totals.covered_revenue_amount >= totals.revenue_amount) return null;
  if (!isCostMissing) return <Banner message={t('sales.missingFees')} />;
  const action = {
    label: t('costs:sheet.addTitle'),
    onPress: () => navigationRef.setParams({ tab: 'costs' }),
  };
  return <Banner message={t('history.empty')} action={canEdit ? action : undefined} />;
}
