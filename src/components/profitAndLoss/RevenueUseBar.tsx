import { AppText } from '@/components/common/AppText';
import { Stack } from '@/components/common/Stack';
import { useTranslation } from 'react-i18next';

import { ShareBar } from '@/components/charts/ShareBar';
import type { Tone } from '@/constants/colors';
import type { ProfitStatement } from '@/lib/api/generated';
import { formatPercent } from '@/lib/format/numbers';
import { listRevenueUses, type RevenueUse } from '@/lib/profitAndLoss/statementFigures';

const USE_TONES: Record<RevenueUse, Tone> = {
  netProfit: 'positive',
  costs: 'brand',
  fees: 'accent',
  ads: 'info',
  refunds: 'negative',
  expenses: 'violet',
  uncovered: 'neutral',
};

/** Net profit and each group of spending as shares of the statement's revenue. */
export function RevenueUseBar({ statement }: { statement: ProfitStatement }) {
  const { t } = useTranslation('profitAndLoss', { keyPrefix: 'uses' });
  const segments = listRevenueUses(statement).map(({ use, share }) => ({
    key: use,
    label: `${t(use)} ${formatPercent(share, share < 0.01 ? 1 : 0)}`,
    value: share * 100,
    tone: USE_TONES[use],
  }));
  if (segments.length === 0) return null;
  const shares = segments.map(({ label }) => label).join(', ');
  return (
    <Stack gap="sm">
      <AppText aria-hidden variant="caption" color="secondary">
        {t('title')}
      </AppText>
      <ShareBar segments={segments} summary={t('summary', { shares })} />
    </Stack>
  );
}
