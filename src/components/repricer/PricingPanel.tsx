import { SwitchOnFlow } from './SwitchOnFlow';
import { isAtMinimum } from '@/lib/repricer/readiness';
import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/common/AppText';
import { Banner } from '@/components/common/Banner';
import { Card } from '@/components/common/Card';
import { Columns } from '@/components/common/Columns';
import { Divider } from '@/components/common/Divider';
import { Fill } from '@/components/common/Fill';
import { Row } from '@/components/common/Row';
import { Skeleton } from '@/components/common/Skeleton';
import { Stack } from '@/components/common/Stack';
import { TextLink } from '@/components/common/TextLink';
import { Headline } from '@/components/inventory/Headline';
import { useCanEdit } from '@/hooks/useAccess';
import { getErrorMessage } from '@/lib/api/errorMessage';
import type { ListingPricing } from '@/lib/api/generated';
import { describeReason, formatPrice } from '@/lib/repricer/text';
import { navigate } from '@/navigation/navigate';

import { ChangeDetails } from './ChangeDetails';
import { LimitRows } from './LimitRows';
import { OfferRows } from './OfferRows';
import { PreviewNotices } from './PreviewNotices';
import { PriceChart } from './PriceChart';
import { PricingSheet } from './PricingSheet';
import { RepricingSwitch } from './RepricingSwitch';
import { usePricePreview } from './usePricePreview';

export function PricingPanel({ pricing }: { pricing: ListingPricing }) {
  const { t } = useTranslation(['repricer', 'common']);
  const canEdit = useCanEdit();
  const [openSheet, setOpenSheet] = useState<'settings' | 'switchOn'>();
  const { currentData: preview, error, refetch } = usePricePreview(pricing);
  const { currency, changes, is_on: isOn } = pricing;
  const failedChange = pricing.failure && changes.find(({ result }) => result === 'failed');
  const onStatusKey = isAtMinimum(pricing) ? 'panel.atMin' : 'panel.on';
  const closeSheet = () => setOpenSheet(undefined);

  return (
    <>
      {isOn && pricing.state !== 'running' && (
        <Banner
          icon="pause-circle-outline"
          message={t('status.pausedBanner')}
          action={{ label: t('status.open'), onPress: () => navigate('Repricer') }}
        />
      )}
      {failedChange && <Banner tone="negative" message={describeReason(failedChange)} />}
      <Columns>
        <Stack>
          <Card>
            <Row>
              <Fill>
                <Headline
                  label={t('panel.price')}
                  value={formatPrice(pricing.price, currency)}
                  detail={t(isOn ? onStatusKey : 'panel.off')}
                />
              </Fill>
              <RepricingSwitch
                listing={pricing}
                onRequestSwitchOn={() => setOpenSheet('switchOn')}
              />
            </Row>
            <PriceChart pricing={pricing} />
          </Card>
          <Card
            title={t('panel.settings')}
            action={
              <TextLink
                label={t('common:actions.edit')}
                accessibilityLabel={t('panel.edit')}
                disabled={!canEdit}
                onPress={() => setOpenSheet('settings')}
              />
            }
          >
            <LimitRows listing={pricing} preview={preview} />
          </Card>
          <Card title={t('offers.title')} detail={t('offers.detail')}>
            {preview && (
              <>
                <OfferRows offers={preview.offers} currency={currency} />
                <PreviewNotices preview={preview} limits={pricing} currency={currency} />
              </>
            )}
            {!preview && !error && <Skeleton height={88} />}
            {error && (
              <Banner
                message={getErrorMessage(error)}
                action={{ label: t('common:actions.retry'), onPress: () => void refetch() }}
              />
            )}
          </Card>
        </Stack>
        <Stack>
          <Card title={t('panel.changes')}>
            {changes.length === 0 && <AppText color="secondary">{t('panel.noChanges')}</AppText>}
            {changes.map((change, index) => (
              <Fragment key={change.id}>
                {index > 0 && <Divider />}
                <ChangeDetails change={change} />
              </Fragment>
            ))}
          </Card>
        </Stack>
      </Columns>
      {openSheet === 'settings' && <PricingSheet listing={pricing} onClose={closeSheet} />}
      {openSheet === 'switchOn' && <SwitchOnFlow listing={pricing} onClose={closeSheet} />}
    </>
  );
}
