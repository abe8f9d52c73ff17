import type { ReactNode } from 'react';

import { SectionHeader } from '@/components/common/SectionHeader';
import { useMarketplaceScope } from '@/hooks/useMarketplaceScope';
import { formatMarketplaceNames } from '@/lib/sales/reportText';

/** The heading of one currency's group under "All marketplaces". */
export function CurrencyHeader({ currency, action }: { currency: string; action?: ReactNode }) {
  const marketplaces = useMarketplaceScope().marketplaces.filter(
    (marketplace) => marketplace.currency === currency,
  );
  return (
    <SectionHeader
      title={`${formatMarketplaceNames({ marketplaces })} · ${currency}`}
      action={action}
    />
  );
}
