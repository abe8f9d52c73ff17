import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/common/Banner';
import type { PricePreview } from '@/lib/api/generated';
import { formatMoney } from '@/lib/money/format';
import { appendClamp, describeTarget } from '@/lib/repricer/text';

import type { PricingSettings } from './usePricePreview';

type Props = {
  preview: PricePreview;
  limits: Pick<PricingSettings, 'min_price' | 'max_price'>;
  currency: string;
};

/** The price that the next check would set, and a warning for a minimum below break-even. */
export function PreviewNotices({ preview, limits, currency }: Props) {
  const { t } = useTranslation('repricer');
  const { target, hold_reason: holdReason, current_price: price, profit_at_min: profit } = preview;
  const newPrice = target?.new_price ?? price;
  const title = t(newPrice === price ? 'preview.same' : 'preview.target', {
    price: formatMoney(newPrice, currency),
  });
  const isOutsideLimits =
    price < (limits.min_price ?? price) || price > (limits.max_price ?? price);

  return (
    <>
      {target && (
        <Banner
          tone="info"
          icon="eye-outline"
          title={appendClamp(title, target.clamped_to)}
          message={describeTarget(target, currency)}
        />
      )}
      {holdReason && (
        <Banner
          tone={isOutsideLimits ? 'warning' : 'info'}
          icon="pause-circle-outline"
          title={title}
          message={[t(`preview.hold.${holdReason}`), isOutsideLimits && t('preview.outsideLimits')]
            .filter(Boolean)
            .join(' ')}
        />
      )}
      {profit !== null && profit < 0 && (
        <Banner message={t('panel.belowBreakEven', { amount: formatMoney(-profit, currency) })} />
      )}
    </>
  );
}
