import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/common/AppText';
import { KeyValueRow } from '@/components/common/KeyValueRow';
import { PendingMark } from '@/components/offline/PendingMark';
import type { PricePreview, RepricerListing } from '@/lib/api/generated';
import { formatMoney } from '@/lib/money/format';
import { getListingId } from '@/lib/repricer/listingKey';
import { describeProfit, describeStrategy } from '@/lib/repricer/text';

type Props = { listing: RepricerListing; preview?: PricePreview };

export function LimitRows({ listing, preview }: Props) {
  const { t } = useTranslation('repricer');
  const { currency, strategy } = listing;
  const isProfitUnknown = listing.min_price !== null && preview?.profit_at_min === null;
  return (
    <>
      {(['min', 'max'] as const).map((limit) => {
        const price = listing[`${limit}_price`];
        return (
          <KeyValueRow
            key={limit}
            label={t(`panel.${limit}`)}
            detail={describeProfit(preview?.[`profit_at_${limit}`], currency)}
            value={price === null ? t('panel.notSet') : formatMoney(price, currency)}
          />
        );
      })}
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
