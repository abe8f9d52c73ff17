import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/common/AppText';
import { DataTable } from '@/components/common/DataTable';
import type { TableColumn } from '@/components/common/tableTypes';
import { useServerToday } from '@/hooks/useServerToday';
import type { ProfitAndLoss, ProfitStatement } from '@/lib/api/generated';
import { formatPercent } from '@/lib/format/numbers';
import { formatKnownMoney } from '@/lib/money/format';
import { getLeadingMetric, getNetMargin } from '@/lib/profitAndLoss/statementFigures';
import {
  formatMonth,
  formatStatementAmount,
  formatUnknownDays,
} from '@/lib/profitAndLoss/statementText';

type Props = {
  statements: ProfitAndLoss;
  selectedMonth?: ProfitStatement;
  onSelectMonth: (month: ProfitStatement) => void;
};

export function MonthTable({ statements, selectedMonth, onSelectMonth }: Props) {
  const { t } = useTranslation('profitAndLoss');
  const today = useServerToday();
  const { months, total, currency } = statements;

  const renderMonth = (month: ProfitStatement) => (
    <>
      <AppText
        variant="label"
        weight={month === selectedMonth ? 'semibold' : 'regular'}
        color={month === selectedMonth ? 'accent' : undefined}
      >
        {formatMonth(month, today)}
      </AppText>
      {month.unknown_day_count > 0 && (
        <AppText variant="caption" color="warning">
          {formatUnknownDays(month)}
        </AppText>
      )}
    </>
  );
  const createColumn = (
    key: 'revenue' | 'profit' | 'netProfit' | 'netMargin',
    render: (month: ProfitStatement) => string,
  ): TableColumn<ProfitStatement> => ({ key, title: t(key), align: 'right', render });
  const profitColumns = [
    createColumn('profit', (month) =>
      formatKnownMoney(month.profit_amount, currency, month.is_estimated),
    ),
    createColumn('netProfit', (month) => formatStatementAmount(month, 'netProfit', currency)),
    createColumn('netMargin', (month) => formatPercent(getNetMargin(month))),
  ];

  return (
    <DataTable
      items={[...months].reverse()}
      columns={[
        { key: 'month', title: t('month'), flex: 1.2, render: renderMonth },
        createColumn('revenue', (month) => formatStatementAmount(month, 'revenue', currency)),
        ...(getLeadingMetric(total) === 'netProfit' ? profitColumns : []),
      ]}
      getKey={(month) => month.start_date}
      onPressRow={onSelectMonth}
    />
  );
}
