import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/common/Banner';
import type { StoreResponse } from '@/lib/api/generated';

/** Explains why a revoked or failing store does not sync. */
export function StoreProblemBanner({ store }: { store: StoreResponse }) {
  const { t } = useTranslation('stores');

  if (store.status === 'revoked') return <Banner message={t('problems.revoked')} />;
  if (store.status !== 'error') return null;
  return <Banner tone="negative" message={t(`problems.${store.error_code ?? 'unknown'}`)} />;
}
