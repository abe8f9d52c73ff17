import { skipToken } from '@reduxjs/toolkit/query';
import { useTranslation } from 'react-i18next';

import { ChipGroup } from '@/components/common/ChipGroup';
import { EmptyState } from '@/components/common/EmptyState';
import { Screen } from '@/components/common/Screen';
import { SkeletonCard } from '@/components/common/SkeletonCard';
import type { ProductTabProps } from '@/components/products/productTabTypes';
import { ScreenState } from '@/components/shell/ScreenState';
import { useHasAccess } from '@/hooks/useAccess';
import { useAccount } from '@/hooks/useAccount';
import { useMarketplaceScope } from '@/hooks/useMarketplaceScope';
import { getMarketplaceName } from '@/lib/account/marketplaceName';
import { useGetListingPricingQuery } from '@/lib/api/generated';
import { navigationRef } from '@/navigation/navigate';
import { REPRICER_REQUIREMENTS } from '@/navigation/routes/repricer';

import { PricingPanel } from './PricingPanel';

export function PricingTab({ product, screenProps, marketplaceId }: ProductTabProps) {
  const { t } = useTranslation('repricer');
  const hasAccess = useHasAccess(REPRICER_REQUIREMENTS);
  const scope = useMarketplaceScope();
  const marketplaces = useAccount().marketplaces.filter(({ id }) =>
    product.listings.some((listing) => listing.marketplace_id === id),
  );
  const marketplace =
    marketplaces.find(({ id }) => id === (marketplaceId ?? scope.marketplaceId)) ?? marketplaces[0];
  const query = useGetListingPricingQuery(
    hasAccess && marketplace ? { productId: product.id, marketplaceId: marketplace.id } : skipToken,
  );

  if (!marketplace) {
    return (
      <Screen {...screenProps}>
        <EmptyState icon="pricetags-outline" title={t('panel.noListing')} />
      </Screen>
    );
  }
  return (
    <Screen {...screenProps} onRefresh={hasAccess ? query.refetch : undefined}>
      {marketplaces.length > 1 && (
        <ChipGroup
          options={marketplaces.map(({ id, country_code: countryCode }) => ({
            value: id,
            label: getMarketplaceName(countryCode),
          }))}
          value={marketplace.id}
          onChange={(id) => navigationRef.setParams({ marketplaceId: id })}
        />
      )}
      <ScreenState
        query={query}
        requires={REPRICER_REQUIREMENTS}
        skeleton={<SkeletonCard height={300} />}
        isEditable
      >
        {(pricing) => <PricingPanel key={pricing.marketplace_id} pricing={pricing} />}
      </ScreenState>
    </Screen>
  );
}
