import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/common/Card';
import { Chip } from '@/components/common/Chip';
import { Columns } from '@/components/common/Columns';
import { OptionSheet } from '@/components/common/OptionSheet';
import { Stack } from '@/components/common/Stack';
import { useIsWide } from '@/hooks/useIsWide';
import { useServerToday } from '@/hooks/useServerToday';
import type { ProfitAndLoss, ProfitStatement } from '@/lib/api/generated';
import { getLeadingMetric } from '@/lib/profitAndLoss/statementFigures';
import {
  formatMonth,
  formatStatementAmount,
  formatUnknownDays,
} from '@/lib/profitAndLoss/statementText';
import type { SalesReport } from '@/lib/sales/salesReport';

import { ExpensesLink } from './ExpensesLink';
import { MonthlyChart } from './MonthlyChart';
import { MonthTable } from './MonthTable';
import { RevenueUseBar } from './RevenueUseBar';
import { StatementLines } from './StatementLines';

const TOTAL_KEY = 'total';

type Props = { statements: ProfitAndLoss; report: SalesReport };

/** Net profit by month, and the statement of the selected month or of all months. */
export function MonthlyStatements({ statements, report }: Props) {
  const { t } = useTranslation('profitAndLoss');
  const today = useServerToday();
  const isWide = useIsWide();
  const [selectedKey, setSelectedKey] = useState(TOTAL_KEY);
  const [isChoosing, setIsChoosing] = useState(false);
  const { months, total, currency } = statements;
  const metric = getLeadingMetric(total);
  const selectedMonth = months.find((month) => month.start_date === selectedKey);
  const selectionProps = {
    statements,
    selectedMonth,
    onSelectMonth: (month: ProfitStatement) => setSelectedKey(month.start_date),
  };
  const describeStatement = (statement: ProfitStatement) =>
    [formatStatementAmount(statement, metric, currency), formatUnknownDays(statement)]
      .filter(Boolean)
      .join(' · ');

  return (
    <Columns weights={[3, 2]}>
      <Card>
        <MonthlyChart {...selectionProps} />
        {isWide && <MonthTable {...selectionProps} />}
      </Card>
      <Stack>
        <Card
          title={t('statement')}
          action={
            <Chip
              trailingIcon="chevron-down"
              label={selectedMonth ? formatMonth(selectedMonth, today) : t('total')}
              onPress={() => setIsChoosing(true)}
            />
          }
        >
          <RevenueUseBar statement={selectedMonth ?? total} />
          <StatementLines statement={selectedMonth ?? total} report={report} />
        </Card>
        <ExpensesLink currency={currency} />
        <OptionSheet
          isOpen={isChoosing}
          onClose={() => setIsChoosing(false)}
          title={t(metric)}
          options={[
            { value: TOTAL_KEY, label: t('total'), description: describeStatement(total) },
            ...[...months].reverse().map((month) => ({
              value: month.start_date,
              label: formatMonth(month, today),
              description: describeStatement(month),
            })),
          ]}
          value={selectedMonth ? selectedKey : TOTAL_KEY}
          onChange={setSelectedKey}
        />
      </Stack>
    </Columns>
  );
}
