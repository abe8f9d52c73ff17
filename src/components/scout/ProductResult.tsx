import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Banner } from '@/components/common/Banner';
import { Fill } from '@/components/common/Fill';
import { Input } from '@/components/common/Input';
import { Row } from '@/components/common/Row';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import { Stack } from '@/components/common/Stack';
import { TextLink } from '@/components/common/TextLink';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { useIsDemo } from '@/hooks/useAccess';
import type { Channel, ScoutProductDetail } from '@/lib/api/generated';
import { formatAge } from '@/lib/dates/formatAge';
import { estimateProfit } from '@/lib/scout/profitEstimate';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { scoutChannelSelected, selectScoutChannel } from '@/store/preferencesSlice';

import { OwnProducts } from './OwnProducts';
import { PriceBreakdown } from './PriceBreakdown';
import { PriceHistory } from './PriceHistory';
import { ResultHeader } from './ResultHeader';
import { useCostDraft } from './useCostDraft';
import { VerdictCard } from './VerdictCard';

const CHANNELS: Channel[] = ['FBA', 'FBM'];

type Props = { detail: ScoutProductDetail; onCheckAgain: () => void };

export function ProductResult({ detail, onCheckAgain }: Props) {
  const { t } = useTranslation('scout');
  const currentTime = useCurrentTime();
  const { product, assumptions } = detail;
  const isDemo = useIsDemo();
  const dispatch = useAppDispatch();
  const channel = useAppSelector(selectScoutChannel);
  const unitCost = useCostDraft(detail, 'unit_cost');
  const shippingCost = useCostDraft(detail, 'shipping_cost');
  const inputs = {
    price: product.price,
    fee: channel === 'FBA' ? product.fba_fee : product.fbm_fee,
    taxBasisPoints: assumptions.tax_basis_points,
    // The FBA fee covers delivery to the buyer.
    shippingCost: channel === 'FBA' ? 0 : shippingCost.amount,
    unitCost: unitCost.amount,
    targetReturnPercent: assumptions.target_return_percent,
  };
  const estimate = estimateProfit(inputs);
  const canRetryFees = estimate.missingInput === 'fee' && !isDemo;

  return (
    <Stack>
      <ResultHeader detail={detail} />
      {estimate.missingInput === null ? (
        <VerdictCard estimate={estimate} currency={product.currency} inputs={inputs} />
      ) : (
        <Banner
          tone={estimate.missingInput === 'shippingCost' ? 'info' : 'warning'}
          title={t(`missing.${estimate.missingInput}.title`)}
          message={t(`missing.${estimate.missingInput}.message`)}
          action={canRetryFees ? { label: t('lookup.retry'), onPress: onCheckAgain } : undefined}
        />
      )}
      <Row align="start" gap="md">
        <Fill>
          <Input label={t('result.cost')} {...unitCost.inputProps} />
        </Fill>
        {channel === 'FBM' && (
          <Fill>
            <Input label={t('result.shippingCost')} {...shippingCost.inputProps} />
          </Fill>
        )}
      </Row>
      {product.price !== null && (
        <>
          <SegmentedControl
            label={t('result.channel')}
            options={CHANNELS.map((value) => ({ value, label: t(`result.channels.${value}`) }))}
            value={channel}
            onChange={(value) => dispatch(scoutChannelSelected(value))}
          />
          <PriceBreakdown detail={detail} inputs={inputs} channel={channel} />
        </>
      )}
      <OwnProducts products={detail.own_products} />
      <PriceHistory points={detail.price_points} currency={product.currency} />
      <Row justify="between" wrap>
        <AppText variant="caption" color="secondary">
          {t('result.checkedAt', { age: formatAge(product.checked_at, currentTime) })}
        </AppText>
        <TextLink
          hasChevron
          label={t('result.viewOnAmazon')}
          onPress={() => void Linking.openURL(detail.amazon_url)}
          disabled={isDemo}
        />
      </Row>
    </Stack>
  );
}
