import { SplitRow } from '@/components/common/SplitRow';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/common/AppText';
import { Badge } from '@/components/common/Badge';
import { Fill } from '@/components/common/Fill';
import { IconTile } from '@/components/common/IconTile';
import { Row } from '@/components/common/Row';
import type { MarketOffer } from '@/lib/api/generated';
import { formatMoney } from '@/lib/money/format';

type Props = { offers: MarketOffer[]; currency: string };

export function OfferRows({ offers, currency }: Props) {
  const { t } = useTranslation(['repricer', 'common']);
  if (offers.length === 0) return <AppText color="secondary">{t('offers.empty')}</AppText>;

  return offers.map((offer, index) => (
    <Row key={index} gap="md">
      <IconTile
        size={36}
        icon={offer.is_own ? 'person-outline' : 'storefront-outline'}
        tone={offer.is_own ? 'accent' : 'neutral'}
      />
      <Fill>
        <SplitRow
          trailing={
            <Row justify="end" wrap>
              {offer.is_buy_box_winner && <Badge label={t('offers.buyBox')} tone="positive" />}
              <AppText weight="semibold">{formatMoney(offer.landed_amount, currency)}</AppText>
            </Row>
          }
        >
          <AppText weight="semibold">
            {t(offer.is_own ? 'offers.own' : 'offers.competitor')}
          </AppText>
          <AppText variant="caption" color="secondary">
            {t(offer.is_fba ? 'common:channels.FBA' : 'common:channels.FBM')}
            {offer.shipping_amount > 0 &&
              ` · ${t('offers.shipping', {
                price: formatMoney(offer.price_amount, currency),
                shipping: formatMoney(offer.shipping_amount, currency),
              })}`}
          </AppText>
        </SplitRow>
      </Fill>
    </Row>
  ));
}
