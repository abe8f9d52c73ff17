import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BarChart } from '@/components/charts/BarChart';
import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { Columns } from '@/components/common/Columns';
import { DataTable } from '@/components/common/DataTable';
import { OptionSheet } from '@/components/common/OptionSheet';
import { Chip } from '@/components/common/Chip';
import { Stack } from '@/components/common/Stack';
import type { TableColumn } from '@/components/common/tableTypes';
import { PendingMark } from '@/components/offline/PendingMark';
import { useIsWide } from '@/hooks/useIsWide';
import { useServerToday } from '@/hooks/useServerToday';
import type { ProfitAndLoss, ProfitStatement } from '@/lib/api/generated';
import { addDays } from '@/lib/dates/calendar';
import { formatDate } from '@/lib/dates/format';
import { formatCompactMoney, formatMoney } from '@/lib/money/format';
import { formatKnownMoney } from '@/lib/orders/orderText';
import { formatMonth, formatNetProfit } from '@/lib/profitAndLoss/statementText';
import type { SalesReport } from '@/lib/sales/salesReport';

import { ExpensesLink } from './ExpensesLink';
import { StatementLines } from './StatementLines';

const TOTAL_KEY = 'total';

type Props = { statements: ProfitAndLoss; report: SalesReport };

/** Net profit by month, and the statement of the selected month or of all months. */
export function MonthlyStatements({ statements: { months, total, currency }, report }: Props) {
  const { t } = useTranslation('profitAndLoss');
  const today = useServerToday();
  const isWide = useIsWide();
  const [selectedKey, setSelectedKey] = useState(TOTAL_KEY);
  const [isChoosing, setIsChoosing] = useState(false);
  const selectedMonth = months.find((month) => month.start_date === selectedKey);
  const newestFirst = [...months].reverse();

  const columns: TableColumn<ProfitStatement>[] = [
    { key: 'month', title: t('month'), render: (month) => formatMonth(month, today) },
    {
      key: 'revenue',
      title: t('lines.revenue'),
      align: 'right',
      render: (month) => formatMoney(month.revenue_amount, currency),
    },
    {
      key: 'profit',
      title: t('profit'),
      align: 'right',
      render: (month) => formatKnownMoney(month.profit_amount, currency, month.is_estimated),
    },
    {
      key: 'netProfit',
      title: t('netProfit'),
      align: 'right',
      render: (month) => formatNetProfit(month, currency),
    },
  ];

  const formatReadout = (index: number) => {
    const month = months[index];
    return month ? `${formatMonth(month, today)} · ${formatNetProfit(month, currency)}` : '';
  };

  return (
    <Columns weights={[3, 2]}>
      <Card>
        <Stack gap="xs">
          <PendingMark figure="netProfit" />
          <AppText variant="caption" color="secondary">
            {t('netProfitRange', {
              first: formatDate(total.start_date, 'month'),
              last: formatDate(addDays(total.end_date, -1), 'month'),
            })}
          </AppText>
          <AppText variant="title" weight="bold">
            {formatNetProfit(total, currency)}
          </AppText>
        </Stack>
        {total.net_profit_amount !== null && (
          <BarChart
            height={isWide ? 200 : 150}
            bars={months.map((month) => ({
              key: month.start_date,
              label: formatDate(month.start_date, 'monthOnly'),
              value: month.net_profit_amount ?? 0,
              tone: month === selectedMonth ? 'accent' : undefined,
            }))}
            formatY={(value) => formatCompactMoney(value, currency)}
            formatReadout={formatReadout}
            summary={t('chartSummary', { total: formatNetProfit(total, currency) })}
          />
        )}
        {isWide && (
          <DataTable
            items={newestFirst}
            columns={columns}
            getKey={(month) => month.start_date}
            onPressRow={(month) => setSelectedKey(month.start_date)}
          />
        )}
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
          <StatementLines statement={selectedMonth ?? total} report={report} />
        </Card>
        <ExpensesLink currency={currency} />
        <OptionSheet
          isOpen={isChoosing}
          onClose={() => setIsChoosing(false)}
          title={t('netProfit')}
          options={[
            { value: TOTAL_KEY, label: t('total'), description: formatNetProfit(total, currency) },
            ...newestFirst.map((month) => ({
              value: month.start_date,
              label: formatMonth(month, today),
              description: formatNetProfit(month, currency),
            })),
          ]}
          value={selectedMonth ? selectedKey : TOTAL_KEY}
          onChange={setSelectedKey}
        />
      </Stack>
    </Columns>
  );
}
