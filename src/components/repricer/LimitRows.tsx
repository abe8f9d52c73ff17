import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/common/AppText';
import { KeyValueRow } from '@/components/common/KeyValueRow';
import { PendingMark } from '@/components/offline/PendingMark';
import type { PricePreview, RepricerListing } from '@/lib/api/generated';
import { getListingId } from '@/lib/repricer/listingKey';
import { describeStrategy } from '@/lib/repricer/text';

import { LimitRow } from './LimitRow';

type Props = { listing: RepricerListing; preview?: PricePreview };

export function LimitRows({ listing, preview }: Props) {
  const { t } = useTranslation('repricer');
  const { currency, strategy } = listing;
  const isProfitUnknown = listing.min_price !== null && preview?.profit_at_min === null;
  return (
    <>
      {(['min', 'max'] as const).map((limit) => (
        <LimitRow
          key={limit}
          limit={limit}
          price={listing[`${limit}_price`]}
          profit={preview?.[`profit_at_${limit}`] ?? null}
          currency={currency}
        />
      ))}
      <KeyValueRow
        label={t('listings.strategy')}
        detail={strategy ? describeStrategy(strategy) : undefined}
        value={strategy?.name ?? t('panel.notSet')}
      />
      <PendingMark recordKey={`listing:${getListingId(listing)}`} />
      {isProfitUnknown && (
        <AppText variant="caption" color="secondary">
          {t(preview.has_cost ? 'panel.noProfit' : 'panel.noCost')}
        </AppText>
      )}
    </>
  );
}
