import { useTranslation } from 'react-i18next';

import { BarChart } from '@/components/charts/BarChart';
import { AppText } from '@/components/common/AppText';
import { ChangeIndicator } from '@/components/common/ChangeIndicator';
import { Row } from '@/components/common/Row';
import { Stack } from '@/components/common/Stack';
import { PendingMark } from '@/components/offline/PendingMark';
import { useIsWide } from '@/hooks/useIsWide';
import { useServerToday } from '@/hooks/useServerToday';
import type { ProfitAndLoss, ProfitStatement } from '@/lib/api/generated';
import { formatDate } from '@/lib/dates/format';
import { formatCompactMoney } from '@/lib/money/format';
import {
  getLeadingMetric,
  getMonthChange,
  getStatementAmount,
} from '@/lib/profitAndLoss/statementFigures';
import {
  formatMonth,
  formatMonthRange,
  formatStatementAmount,
  formatUnknownDays,
} from '@/lib/profitAndLoss/statementText';

type Props = {
  statements: ProfitAndLoss;
  selectedMonth?: ProfitStatement;
  onSelectMonth?: (month: ProfitStatement) => void;
};

/** The leading figure of `selectedMonth`, else of all months, above a bar for each month. */
export function MonthlyChart({ statements, selectedMonth, onSelectMonth }: Props) {
  const { t } = useTranslation('profitAndLoss');
  const today = useServerToday();
  const isWide = useIsWide();
  const { months, total, currency } = statements;
  const metric = getLeadingMetric(total);
  const previousMonth = months.find((month) => month.end_date === selectedMonth?.start_date);
  const change = selectedMonth && getMonthChange(selectedMonth, previousMonth, metric);

  const formatReadout = (index: number) => {
    const month = months[index];
    if (!month) return '';
    const amount = formatStatementAmount(month, metric, currency);
    return [formatMonth(month, today), amount, formatUnknownDays(month)]
      .filter(Boolean)
      .join(' · ');
  };

  return (
    <>
      <Stack gap="xs">
        <PendingMark figure="netProfit" />
        <AppText variant="caption" color="secondary">
          {t('headline', {
            metric: t(metric),
            period: selectedMonth ? formatMonth(selectedMonth, today) : formatMonthRange(total),
          })}
        </AppText>
        <Row wrap justify="between">
          <AppText variant="title" weight="bold">
            {formatStatementAmount(selectedMonth ?? total, metric, currency)}
          </AppText>
          {change && previousMonth && (
            <Row gap="xs">
              <ChangeIndicator change={change} currency={currency} variant="badge" />
              <AppText variant="caption" color="secondary">
                {t('against', { month: formatDate(previousMonth.start_date, 'monthOnly') })}
              </AppText>
            </Row>
          )}
        </Row>
      </Stack>
      <BarChart
        height={isWide ? 200 : 150}
        bars={months.map((month) => ({
          key: month.start_date,
          label: formatDate(month.start_date, 'monthOnly'),
          value: getStatementAmount(month, metric),
          tone: month === selectedMonth ? 'accent' : undefined,
        }))}
        formatY={(value) => formatCompactMoney(value, currency)}
        formatReadout={formatReadout}
        summary={t('chartSummary', {
          metric: t(metric),
          total: formatStatementAmount(total, metric, currency),
        })}
        onSelect={(index) => months[index] && onSelectMonth?.(months[index])}
      />
    </>
  );
}
