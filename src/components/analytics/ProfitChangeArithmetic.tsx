import { useTranslation } from 'react-i18next';

import { KeyValueRow } from '@/components/common/KeyValueRow';
import { formatSignedMoney, getProfitDifference } from '@/lib/analytics/profitChangeText';
import { formatUnitCount } from '@/lib/analytics/rankingText';
import type { ProfitChangeFigures } from '@/lib/api/generated';
import { formatMoney } from '@/lib/money/format';

type Props = { figures: ProfitChangeFigures; currency: string; isEstimate?: boolean };

export function ProfitChangeArithmetic({ figures, currency, isEstimate }: Props) {
  const { t } = useTranslation('analytics', { keyPrefix: 'change' });
  const difference = getProfitDifference(figures);
  return (
    <>
      <KeyValueRow
        label={t('current')}
        detail={formatUnitCount(figures.unit_count)}
        value={formatMoney(figures.profit_amount, currency, { isEstimate })}
      />
      <KeyValueRow
        label={t('previous')}
        detail={formatUnitCount(figures.previous_unit_count)}
        value={formatMoney(figures.previous_profit_amount, currency)}
      />
      <KeyValueRow
        isTotal
        label={t('difference')}
        value={formatSignedMoney(difference, currency)}
        tone={difference < 0 ? 'negative' : 'positive'}
      />
    </>
  );
}
