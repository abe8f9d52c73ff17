import { sum } from 'd3-array';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/common/Card';
import { Columns } from '@/components/common/Columns';
import { KeyValueRow } from '@/components/common/KeyValueRow';
import { Stack } from '@/components/common/Stack';
import { Headline } from '@/components/inventory/Headline';
import type { RestockSuggestions } from '@/lib/api/generated';
import { UNKNOWN_VALUE } from '@/lib/format/numbers';
import { getCountValues } from '@/lib/inventory/format';
import { formatMoney } from '@/lib/money/format';
import { formatLineCount, formatTotal } from '@/lib/purchasePlans/format';

import { MissingCostNote } from './MissingCostNote';

type Props = {
  suggestions: RestockSuggestions;
  currency: string;
  isForSupplier: boolean;
  budgetField: ReactNode;
};

export function RestockSummary({ suggestions, currency, isForSupplier, budgetField }: Props) {
  const { t } = useTranslation('purchasePlans', { keyPrefix: 'restock' });
  const { plans, budget_amount: budget, protected_profit_amount: profit } = suggestions;
  const lineCount = sum(plans, (plan) => plan.line_count);
  const totalLabel = t(isForSupplier ? 'supplierTotal' : 'total');
  return (
    <Card>
      <Columns>
        <Stack gap="sm">
          <Headline
            label={budget === null ? totalLabel : t('budgetTotal')}
            value={formatTotal(suggestions, currency)}
            detail={`${formatLineCount(lineCount)} · ${t('suppliers', getCountValues(plans.length))}`}
          />
          <MissingCostNote count={suggestions.missing_cost_count} />
        </Stack>
        {budgetField}
      </Columns>
      {budget !== null && (
        <Stack gap="xs">
          <KeyValueRow
            label={t('protectedProfit')}
            value={
              profit === null ? UNKNOWN_VALUE : formatMoney(profit, currency, { isEstimate: true })
            }
            detail={suggestions.has_unknown_profit ? t('unknownProfit') : undefined}
            tone={profit === null ? undefined : 'positive'}
          />
          <KeyValueRow
            label={t('remaining')}
            value={formatMoney(budget - suggestions.total_amount, currency)}
          />
        </Stack>
      )}
    </Card>
  );
}
