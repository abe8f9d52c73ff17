import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/common/Badge';
import { Row } from '@/components/common/Row';
import type { StockRow } from '@/lib/api/generated';

export function StockFlags({ row }: { row: StockRow }) {
  const { t } = useTranslation('inventory');
  const needsLeadTime = !row.is_lead_time_set && row.restock_quantity > 0;
  if (!row.has_lost_sales && !row.has_short_history && !needsLeadTime) return null;
  return (
    <Row wrap gap="xs">
      {row.has_lost_sales && (
        <Badge tone="negative" icon="trending-down" label={t('stock.lostSales')} />
      )}
      {row.has_short_history && <Badge icon="hourglass-outline" label={t('stock.shortHistory')} />}
      {needsLeadTime && <Badge tone="info" icon="time-outline" label={t('setLeadTime')} />}
    </Row>
  );
}
