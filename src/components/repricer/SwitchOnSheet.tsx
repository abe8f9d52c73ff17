import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { Divider } from '@/components/common/Divider';
import { Sheet } from '@/components/common/Sheet';
import { Skeleton } from '@/components/common/Skeleton';
import { ErrorBanner } from '@/components/shell/ErrorBanner';
import { type RepricerListing, useToggleRepricingMutation } from '@/lib/api/generated';
import { getListingKey } from '@/lib/repricer/listingKey';

import { LimitRows } from './LimitRows';
import { OfferRows } from './OfferRows';
import { PreviewNotices } from './PreviewNotices';
import { useCanSwitchOn, useHasPendingPricingEdit } from './useCanToggle';
import { usePricePreview } from './usePricePreview';

const VISIBLE_OFFER_COUNT = 3;

type Props = { listing: RepricerListing; onClose: () => void };

export function SwitchOnSheet({ listing, onClose }: Props) {
  const { t } = useTranslation('repricer');
  const canSwitchOn = useCanSwitchOn();
  const hasPendingEdit = useHasPendingPricingEdit();
  const { currentData: preview, error: previewError, isLoading } = usePricePreview(listing);
  const [toggleRepricing, mutation] = useToggleRepricingMutation();
  const { currency } = listing;

  const switchOn = async () => {
    const repricingToggle = { listings: [getListingKey(listing)], is_on: true };
    if (!(await toggleRepricing({ repricingToggle })).error) onClose();
  };

  return (
    <Sheet
      isOpen
      onClose={onClose}
      title={t('toggle.confirmTitle')}
      subtitle={listing.product.title}
      footer={
        <>
          <ErrorBanner error={mutation.error ?? previewError} />
          <Button
            label={t('toggle.on')}
            disabled={isLoading || !canSwitchOn}
            isLoading={mutation.isLoading}
            onPress={() => void switchOn()}
          />
        </>
      }
    >
      {hasPendingEdit && <Banner tone="info" message={t('status.pendingEdits')} />}
      {isLoading && <Skeleton height={120} />}
      {preview && (
        <>
          <OfferRows offers={preview.offers.slice(0, VISIBLE_OFFER_COUNT)} currency={currency} />
          <PreviewNotices preview={preview} limits={listing} currency={currency} />
          <Divider />
        </>
      )}
      <LimitRows listing={listing} preview={preview} />
    </Sheet>
  );
}
