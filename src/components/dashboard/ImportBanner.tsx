import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/common/Banner';
import { useAccount } from '@/hooks/useAccount';
import { formatPercent } from '@/lib/format/numbers';

export function ImportBanner() {
  const { t } = useTranslation('dashboard');
  const percent = useAccount().stores.find(
    (store) => store.status === 'active' && store.backfill_percent !== null,
  )?.backfill_percent;
  if (percent === undefined || percent === null) return null;
  return (
    <Banner
      tone="info"
      icon="cloud-download-outline"
      message={t('notices.importing', { share: formatPercent(percent / 100, 0) })}
    />
  );
}
