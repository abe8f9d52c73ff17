import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/common/AppText';
import { Fill } from '@/components/common/Fill';
import { Row } from '@/components/common/Row';
import { Stack } from '@/components/common/Stack';
import type { TableColumn } from '@/components/common/tableTypes';
import { PendingMark } from '@/components/offline/PendingMark';
import type { PlanSummary } from '@/lib/api/generated';
import {
  formatContents,
  formatPlanDate,
  formatSupplierName,
  formatTotal,
} from '@/lib/purchasePlans/format';

import { PlanStatusBadge } from './PlanStatusBadge';

export function PlanRow({ plan }: { plan: PlanSummary }) {
  return (
    <Stack gap="xs">
      <Row>
        <Fill>
          <AppText weight="semibold" numberOfLines={1}>
            {formatSupplierName(plan)}
          </AppText>
        </Fill>
        <AppText weight="semibold">{formatTotal(plan, plan.currency)}</AppText>
      </Row>
      <Row align="end">
        <Fill>
          <AppText variant="caption" color="secondary">
            {formatContents(plan)}
          </AppText>
          <AppText variant="caption" color="secondary">
            {formatPlanDate(plan)}
          </AppText>
          <PendingMark recordKey={`plan:${plan.id}`} />
        </Fill>
        <PlanStatusBadge plan={plan} />
      </Row>
    </Stack>
  );
}

export function usePlanColumns(): TableColumn<PlanSummary>[] {
  const { t } = useTranslation('purchasePlans', { keyPrefix: 'columns' });
  return [
    { key: 'supplier', title: t('supplier'), flex: 2, render: formatSupplierName },
    {
      key: 'status',
      title: t('status'),
      width: 120,
      render: (plan) => <PlanStatusBadge plan={plan} />,
    },
    { key: 'date', title: t('date'), flex: 1.5, render: formatPlanDate },
    { key: 'contents', title: t('contents'), flex: 1.5, render: formatContents },
    {
      key: 'total',
      title: t('total'),
      align: 'right',
      width: 140,
      render: (plan) => formatTotal(plan, plan.currency),
    },
  ];
}
