import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/common/AppText';
import { Fill } from '@/components/common/Fill';
import { ListRow } from '@/components/common/ListRow';
import { Row } from '@/components/common/Row';
import { RowTile } from '@/components/common/RowTile';
import { SplitRow } from '@/components/common/SplitRow';
import { Stack } from '@/components/common/Stack';
import type { TableColumn } from '@/components/common/tableTypes';
import { PendingMark } from '@/components/offline/PendingMark';
import type { PlanSort, PlanSummary } from '@/lib/api/generated';
import {
  formatContents,
  formatPlanDate,
  formatSupplierName,
  formatTotal,
} from '@/lib/purchasePlans/format';

import { PlanStatusBadge, PlanStatusTile } from './PlanStatusBadge';

type Props = { plan: PlanSummary; showsSupplier?: boolean };

export function PlanRow({ plan, showsSupplier = true }: Props) {
  return (
    <Row gap="md" align="start">
      <RowTile>
        <PlanStatusTile plan={plan} />
      </RowTile>
      <Fill>
        <Stack gap="xs">
          <SplitRow
            align="start"
            trailing={<AppText weight="semibold">{formatTotal(plan, plan.currency)}</AppText>}
          >
            <AppText weight="semibold" numberOfLines={2}>
              {showsSupplier ? formatSupplierName(plan) : formatContents(plan)}
            </AppText>
          </SplitRow>
          <SplitRow trailing={<PlanStatusBadge plan={plan} />}>
            {showsSupplier && (
              <AppText variant="caption" color="secondary">
                {formatContents(plan)}
              </AppText>
            )}
            <AppText variant="caption" color="secondary">
              {formatPlanDate(plan)}
            </AppText>
          </SplitRow>
          <PendingMark recordKey={`plan:${plan.id}`} />
        </Stack>
      </Fill>
    </Row>
  );
}

export function usePlanColumns(): (TableColumn<PlanSummary> & { key: PlanSort })[] {
  const { t } = useTranslation('purchasePlans', { keyPrefix: 'columns' });
  const describeColumn = (key: PlanSort) => ({ key, title: t(key), isSortable: true });
  return [
    {
      ...describeColumn('supplier'),
      flex: 2.5,
      render: (plan) => (
        <ListRow
          leading={<PlanStatusTile plan={plan} />}
          title={formatSupplierName(plan)}
          footer={<PendingMark recordKey={`plan:${plan.id}`} />}
        />
      ),
    },
    { ...describeColumn('status'), width: 120, render: (plan) => <PlanStatusBadge plan={plan} /> },
    { ...describeColumn('date'), flex: 1.5, render: formatPlanDate },
    { ...describeColumn('units'), flex: 1.5, render: formatContents },
    {
      ...describeColumn('total'),
      align: 'right',
      width: 140,
      render: (plan) => formatTotal(plan, plan.currency),
    },
  ];
}
