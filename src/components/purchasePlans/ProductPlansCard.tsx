import { useTranslation } from 'react-i18next';

import { Card } from '@/components/common/Card';
import { ListRow } from '@/components/common/ListRow';
import type { PlanSummary } from '@/lib/api/generated';
import { formatPlanDate, formatSupplierName } from '@/lib/purchasePlans/format';

import { openPlan } from './openPlan';
import { PlanStatusBadge } from './PlanStatusBadge';

/** The open plans that contain one SKU. */
export function ProductPlansCard({ plans }: { plans: readonly PlanSummary[] }) {
  const { t } = useTranslation('purchasePlans');
  if (plans.length === 0) return null;
  return (
    <Card title={t('product.title')}>
      {plans.map((plan) => (
        <ListRow
          key={plan.id}
          title={formatSupplierName(plan)}
          subtitle={formatPlanDate(plan)}
          trailing={<PlanStatusBadge plan={plan} />}
          hasChevron
          onPress={() => openPlan(plan)}
        />
      ))}
    </Card>
  );
}
