import { isAtMinimum } from '@/lib/repricer/readiness';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/common/AppText';
import { Badge } from '@/components/common/Badge';
import { Fill } from '@/components/common/Fill';
import { ProductTile } from '@/components/common/ProductTile';
import { Row } from '@/components/common/Row';
import { Touchable } from '@/components/common/Touchable';
import { PendingMark } from '@/components/offline/PendingMark';
import { useIsWide } from '@/hooks/useIsWide';
import { useMarketplaceScope } from '@/hooks/useMarketplaceScope';
import type { RepricerListing } from '@/lib/api/generated';
import { getListingId } from '@/lib/repricer/listingKey';
import { findCountryCode, formatLimits, formatPrice } from '@/lib/repricer/text';

type Props = { listing: RepricerListing; onPress: () => void };

/** The product. A wide table has columns for the other figures. */
export function ListingRow({ listing, onPress }: Props) {
  const { t } = useTranslation('repricer');
  const isWide = useIsWide();
  const { marketplaces } = useMarketplaceScope();
  const { product, strategy } = listing;
  const details = [
    product.sku,
    findCountryCode(listing, marketplaces),
    !isWide && (strategy?.name ?? t('listings.noStrategy')),
  ];
  return (
    <Touchable onPress={onPress}>
      <Row gap="md">
        <ProductTile
          imageUrl={product.image_url}
          category={product.category}
          title={product.title}
        />
        <Fill>
          <Row wrap>
            <AppText weight="semibold" numberOfLines={2}>
              {product.title}
            </AppText>
            {listing.failure && <Badge label={t('listings.filters.failing')} tone="negative" />}
            {isAtMinimum(listing) && <Badge label={t('listings.filters.at_min')} tone="warning" />}
            <PendingMark recordKey={`listing:${getListingId(listing)}`} />
          </Row>
          {!isWide && (
            <AppText variant="caption" color="secondary">
              <AppText variant="label" weight="semibold">
                {formatPrice(listing.price, listing.currency)}
              </AppText>
              {` · ${formatLimits(listing)}`}
            </AppText>
          )}
          <AppText variant="caption" color="secondary" numberOfLines={1}>
            {details.filter(Boolean).join(' · ')}
          </AppText>
        </Fill>
      </Row>
    </Touchable>
  );
}
