import { sort } from 'd3-array';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Banner } from '@/components/common/Banner';
import { Divider } from '@/components/common/Divider';
import { SplitRow } from '@/components/common/SplitRow';
import { Stack } from '@/components/common/Stack';
import { useMarketplaceScope } from '@/hooks/useMarketplaceScope';
import type { LimitPreview } from '@/lib/api/generated';
import { getListingId } from '@/lib/repricer/listingKey';
import { isLossAtMin, type ProposedListing } from '@/lib/repricer/proposedLimits';
import { describeProfit, findCountryCode, formatLimits, formatPrice } from '@/lib/repricer/text';

const VISIBLE_ROW_COUNT = 20;
const OMISSION_NAMES = ['kept_count', 'unpriced_count', 'conflict_count'] as const;

function ProposedLimitsRow({ listing }: { listing: ProposedListing }) {
  const { t } = useTranslation('repricer', { keyPrefix: 'limits' });
  const { marketplaces } = useMarketplaceScope();
  const details = [
    listing.product.sku,
    findCountryCode(listing, marketplaces),
    t('currentPrice', { price: formatPrice(listing.price, listing.currency) }),
  ];
  const profit = describeProfit(listing.profit_at_min, listing.currency);
  return (
    <View>
      <SplitRow trailing={<AppText weight="semibold">{formatLimits(listing)}</AppText>}>
        <AppText weight="semibold" numberOfLines={1}>
          {listing.product.title}
        </AppText>
      </SplitRow>
      <AppText variant="caption" color="secondary">
        {details.filter(Boolean).join(' · ')}
      </AppText>
      <AppText variant="caption" color={isLossAtMin(listing) ? 'negative' : 'secondary'}>
        {profit ? t('atMin', { profit }) : t('unknownProfit')}
      </AppText>
    </View>
  );
}

type Props = { preview: LimitPreview; listings: ProposedListing[] };

/** The proposed limits, with the listings that would lose money first. */
export function LimitsPreview({ preview, listings }: Props) {
  const { t } = useTranslation('repricer', { keyPrefix: 'limits' });
  const lossCount = listings.filter(isLossAtMin).length;
  const hiddenCount = listings.length - VISIBLE_ROW_COUNT;
  const notes = OMISSION_NAMES.filter((name) => preview[name] > 0).map((name) =>
    t(name, { count: preview[name] }),
  );
  if (listings.some((listing) => listing.is_on)) notes.push(t('liveNote'));

  return (
    <>
      {lossCount > 0 && <Banner message={t('loss', { count: lossCount })} />}
      {notes.length > 0 && <Banner tone="info" message={notes.join(' ')} />}
      {sort(listings, (listing) => !isLossAtMin(listing))
        .slice(0, VISIBLE_ROW_COUNT)
        .map((listing) => (
          <Stack key={getListingId(listing)}>
            <Divider />
            <ProposedLimitsRow listing={listing} />
          </Stack>
        ))}
      {hiddenCount > 0 && (
        <AppText variant="caption" color="secondary" align="center">
          {t('more', { count: hiddenCount })}
        </AppText>
      )}
    </>
  );
}
