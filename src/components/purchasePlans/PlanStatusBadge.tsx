import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/common/Badge';
import type { Tone } from '@/constants/colors';
import type { PlanSummary } from '@/lib/api/generated';

const STATUS_TONES: Record<PlanSummary['status'] | 'overdue', Tone> = {
  draft: 'accent',
  ordered: 'info',
  shipped: 'violet',
  received: 'positive',
  canceled: 'neutral',
  overdue: 'negative',
};

export function PlanStatusBadge({ plan }: { plan: PlanSummary }) {
  const { t } = useTranslation('purchasePlans');
  const status = plan.is_overdue ? 'overdue' : plan.status;
  return <Badge label={t(`status.${status}`)} tone={STATUS_TONES[status]} />;
}
