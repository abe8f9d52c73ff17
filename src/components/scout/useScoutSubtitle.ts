import { useTranslation } from 'react-i18next';

import { useHasAccess } from '@/hooks/useAccess';
import { useMarketplaceScope } from '@/hooks/useMarketplaceScope';
import { getMarketplaceName } from '@/lib/account/marketplaceName';
import { useGetScoutAllowanceQuery } from '@/lib/api/generated';

/** The free tier's remaining scans, else the marketplace that a lookup searches. */
export function useScoutSubtitle(): string | undefined {
  const { t } = useTranslation('scout');
  const [marketplace] = useMarketplaceScope().marketplaces;
  const isUnlimited = useHasAccess({ tier: 'starter' });
  const { data } = useGetScoutAllowanceQuery(undefined, { skip: isUnlimited });
  const remainingCount = isUnlimited ? null : (data?.remaining_scan_count ?? null);
  if (remainingCount !== null) return t('remainingScans', { count: remainingCount });
  return marketplace && getMarketplaceName(marketplace.country_code);
}
