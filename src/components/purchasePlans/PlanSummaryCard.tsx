import { useTranslation } from 'react-i18next';

import { Card } from '@/components/common/Card';
import { Divider } from '@/components/common/Divider';
import { KeyValueRow } from '@/components/common/KeyValueRow';
import { type ProgressStep, ProgressSteps } from '@/components/common/ProgressSteps';
import { Headline } from '@/components/inventory/Headline';
import { PendingMark } from '@/components/offline/PendingMark';
import type { PlanDetail } from '@/lib/api/generated';
import { addDays } from '@/lib/dates/calendar';
import { formatDate } from '@/lib/dates/format';
import { formatContents, formatTotal, isPlanOpen } from '@/lib/purchasePlans/format';

import { DeliveryTime } from './DeliveryTime';
import { MissingCostNote } from './MissingCostNote';
import { PlanStatusBadge } from './PlanStatusBadge';

const STEPS = [
  { status: 'draft', icon: 'create-outline', dateField: 'created_on' },
  { status: 'ordered', icon: 'paper-plane-outline', dateField: 'ordered_on' },
  { status: 'shipped', icon: 'boat-outline', dateField: null },
  { status: 'received', icon: 'cube-outline', dateField: 'received_on' },
] as const;

function getStepState(index: number, { status }: PlanDetail): ProgressStep['state'] {
  const currentIndex = STEPS.findIndex((step) => step.status === status);
  if (index < currentIndex || status === 'received') return 'done';
  return index === currentIndex ? 'current' : 'upcoming';
}

function ArrivalRow({ plan }: { plan: PlanDetail }) {
  const { t } = useTranslation('purchasePlans', { keyPrefix: 'detail' });
  const estimatedDate =
    plan.status === 'draft' && !plan.expected_arrival_date && plan.restock_days !== null
      ? addDays(plan.today, plan.restock_days)
      : null;
  const date = plan.expected_arrival_date ?? estimatedDate;
  return (
    <KeyValueRow
      label={t(estimatedDate ? 'arrivalIfOrdered' : 'arrival')}
      value={date ? formatDate(date, 'weekday') : t('notSet')}
      tone={plan.is_overdue ? 'negative' : undefined}
    />
  );
}

export function PlanSummaryCard({ plan }: { plan: PlanDetail }) {
  const { t } = useTranslation('purchasePlans');
  const steps = STEPS.map(({ status, icon, dateField }, index) => {
    const date = dateField && plan[dateField];
    const detail = date ? formatDate(date) : undefined;
    return { label: t(`status.${status}`), icon, detail, state: getStepState(index, plan) };
  });
  return (
    <Card>
      <Headline
        label={t('detail.total')}
        value={formatTotal(plan, plan.currency)}
        detail={formatContents(plan)}
        badge={<PlanStatusBadge plan={plan} />}
      />
      <PendingMark recordKey={`plan:${plan.id}`} />
      {plan.status !== 'canceled' && <MissingCostNote count={plan.missing_cost_count} />}
      {plan.status !== 'canceled' && (
        <>
          <ProgressSteps steps={steps} />
          <Divider />
        </>
      )}
      {isPlanOpen(plan) && <ArrivalRow plan={plan} />}
      {plan.actual_days !== null && (
        <DeliveryTime actualDays={plan.actual_days} promisedDays={plan.promised_days} />
      )}
    </Card>
  );
}
