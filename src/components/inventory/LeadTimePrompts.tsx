import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { AppText } from '@/components/common/AppText';
import { Row } from '@/components/common/Row';
import { useCanEdit } from '@/hooks/useAccess';
import { getCountValues } from '@/lib/inventory/format';
import { navigate } from '@/navigation/navigate';

export function LeadTimeBanner({ skuCount }: { skuCount: number }) {
  const { t } = useTranslation('inventory', { keyPrefix: 'stock' });
  if (skuCount === 0) return null;
  return (
    <Banner
      tone="info"
      icon="time-outline"
      message={t('missingLeadTime', getCountValues(skuCount))}
      action={{
        label: t('showMissingLeadTime'),
        onPress: () => navigate('Inventory', { status: 'no_lead_time' }),
      }}
    />
  );
}

/** Leads to the two ways of setting the lead times of many SKUs. */
export function BulkLeadTimeCard() {
  const { t } = useTranslation('inventory', { keyPrefix: 'stock.bulkLeadTime' });
  if (!useCanEdit()) return null;
  return (
    <Card title={t('title')}>
      <AppText variant="label" color="secondary">
        {t('message')}
      </AppText>
      <Row wrap>
        <Button
          size="small"
          variant="secondary"
          label={t('suppliers')}
          onPress={() => navigate('Suppliers')}
        />
        <Button
          size="small"
          variant="secondary"
          label={t('import')}
          onPress={() => navigate('CostImport')}
        />
      </Row>
    </Card>
  );
}
