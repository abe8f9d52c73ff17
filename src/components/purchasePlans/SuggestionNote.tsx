import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/common/AppText';
import type { SuggestedLine } from '@/lib/api/generated';
import { formatCount } from '@/lib/inventory/format';
import { formatMoney } from '@/lib/money/format';

type Props = { line: SuggestedLine; currency: string };

/** States why a line is suggested, or why the budget omits it. */
export function SuggestionNote({ line, currency }: Props) {
  const { t } = useTranslation(['purchasePlans', 'inventory']);
  const reason = line.omission_reason;
  const coverageText =
    line.days_left === 0
      ? t('restock.runsOutToday')
      : t('restock.stockLasts', { days: formatCount('days', line.days_left) });
  const stockText = line.available === 0 ? t('inventory:outOfStock') : coverageText;
  const profitText =
    line.unit_profit !== null &&
    t('restock.unitProfit', {
      amount: formatMoney(line.unit_profit, currency, { isEstimate: true }),
    });
  return (
    <AppText variant="caption" color="secondary">
      <AppText
        variant="caption"
        weight="medium"
        color={line.is_at_risk && !reason ? 'negative' : 'warning'}
      >
        {reason ? t(`restock.reasons.${reason}`) : stockText}
      </AppText>
      {profitText ? ` · ${profitText}` : null}
    </AppText>
  );
}
