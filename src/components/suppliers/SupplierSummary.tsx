import { useTranslation } from 'react-i18next';

import { ShareBar } from '@/components/charts/ShareBar';
import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { Fill } from '@/components/common/Fill';
import { IconTile } from '@/components/common/IconTile';
import { Row } from '@/components/common/Row';
import { PendingMark } from '@/components/offline/PendingMark';
import type { SupplierDetail } from '@/lib/api/generated';

export function SupplierSummary({ supplier }: { supplier: SupplierDetail }) {
  const { t } = useTranslation(['suppliers', 'products']);
  const { default_production_days: production, default_lead_days: shipping } = supplier;
  const segments = [
    {
      key: 'production',
      label: t('detail.production', { count: production }),
      value: production,
      tone: 'brand' as const,
    },
    {
      key: 'shipping',
      label: t('detail.shipping', { count: shipping }),
      value: shipping,
      tone: 'accent' as const,
    },
  ];

  return (
    <Card>
      <Row gap="md">
        <Fill>
          <AppText variant="caption" color="secondary">
            {t('detail.restockTime')}
          </AppText>
          <AppText variant="title" weight="bold">
            {t('products:dayCount', { count: production + shipping })}
          </AppText>
          <PendingMark recordKey={`supplier:${supplier.id}`} />
        </Fill>
        <IconTile icon="boat-outline" size={44} />
      </Row>
      {production + shipping > 0 ? (
        <ShareBar segments={segments} summary={segments.map(({ label }) => label).join(', ')} />
      ) : (
        <AppText variant="label" color="warning">
          {t('detail.noDays')}
        </AppText>
      )}
    </Card>
  );
}
