import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/common/Badge';
import type { IconName } from '@/components/common/Icon';
import { IconTile } from '@/components/common/IconTile';
import type { Tone } from '@/constants/colors';
import type { PlanSummary } from '@/lib/api/generated';

const STATUS_STYLES: Record<PlanSummary['status'] | 'overdue', { tone: Tone; icon: IconName }> = {
  draft: { tone: 'accent', icon: 'create-outline' },
  ordered: { tone: 'info', icon: 'paper-plane-outline' },
  shipped: { tone: 'violet', icon: 'boat-outline' },
  received: { tone: 'positive', icon: 'cube-outline' },
  canceled: { tone: 'neutral', icon: 'close-outline' },
  overdue: { tone: 'negative', icon: 'alarm-outline' },
};

function getShownStatus({ is_overdue, status }: PlanSummary) {
  return is_overdue ? 'overdue' : status;
}

export function PlanStatusBadge({ plan }: { plan: PlanSummary }) {
  const { t } = useTranslation('purchasePlans');
  const status = getShownStatus(plan);
  return <Badge label={t(`status.${status}`)} tone={STATUS_STYLES[status].tone} />;
}

export function PlanStatusTile({ plan }: { plan: PlanSummary }) {
  return <IconTile size={44} {...STATUS_STYLES[getShownStatus(plan)]} />;
}
