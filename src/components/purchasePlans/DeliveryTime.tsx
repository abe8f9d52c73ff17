import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/common/AppText';
import { Badge } from '@/components/common/Badge';
import { Row } from '@/components/common/Row';
import { formatCount } from '@/lib/inventory/format';

type Props = { actualDays: number; promisedDays: number | null };

export function DelayBadge({ delayDays }: { delayDays: number }) {
  const { t } = useTranslation('purchasePlans', { keyPrefix: 'delivery' });
  const days = formatCount('days', Math.abs(delayDays));
  if (delayDays > 0) return <Badge tone="warning" label={t('late', { days })} />;
  return <Badge tone="positive" label={delayDays === 0 ? t('onTime') : t('early', { days })} />;
}

export function DeliveryTime({ actualDays, promisedDays }: Props) {
  const { t } = useTranslation('purchasePlans', { keyPrefix: 'delivery' });
  const actual = formatCount('days', actualDays);
  if (promisedDays === null) return <AppText variant="label">{t('took', { actual })}</AppText>;
  return (
    <Row wrap justify="between">
      <AppText variant="label">
        {t('tookAgainst', { actual, promised: formatCount('days', promisedDays) })}
      </AppText>
      <DelayBadge delayDays={actualDays - promisedDays} />
    </Row>
  );
}
