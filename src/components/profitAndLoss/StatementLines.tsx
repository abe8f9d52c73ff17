import { UploadOnlyNotice } from '@/components/dashboard/UploadOnlyNotice';
import { isStatementIncomplete, isStatementUnknown } from '@/lib/profitAndLoss/statementFigures';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/common/Banner';
import { KeyValueRow } from '@/components/common/KeyValueRow';
import { useCanEdit } from '@/hooks/useAccess';
import type { ProfitStatement, StatementLine } from '@/lib/api/generated';
import { formatPercent } from '@/lib/format/numbers';
import { formatKnownMoney, formatMoney } from '@/lib/money/format';
import { formatStatementAmount } from '@/lib/profitAndLoss/statementText';
import type { SalesReport } from '@/lib/sales/salesReport';
import { navigate } from '@/navigation/navigate';

type Props = { statement: ProfitStatement; report: SalesReport };

/** Every line that has an amount, from revenue to net profit. */
export function StatementLines({ statement, report }: Props) {
  const { t } = useTranslation('profitAndLoss');
  const { currency } = report;

  const renderLines = (lines: StatementLine[]) =>
    lines
      .filter(({ name, amount }) => amount !== 0 || name === 'revenue')
      .map(({ name, amount }) => (
        <KeyValueRow
          key={name}
          label={t(`lines.${name}`)}
          detail={t(`lineDetails.${name}`, { defaultValue: '' }) || undefined}
          value={formatMoney(amount, currency, { isEstimate: name === 'estimated_fees' })}
        />
      ));

  if (isStatementUnknown(statement))
    return <Banner icon="calendar-outline" message={t('noHistoryMessage')} />;
  // Without a profit, this line would only cancel the revenue.
  const orderLines = statement.order_lines.filter(
    ({ name }) => name !== 'uncovered_sales' || statement.profit_amount !== null,
  );
  return (
    <>
      {renderLines(orderLines)}
      <KeyValueRow
        isTotal
        label={t('profit')}
        value={formatKnownMoney(statement.profit_amount, currency, statement.is_estimated)}
      />
      {renderLines(statement.account_lines)}
      <KeyValueRow
        isTotal
        label={t('netProfit')}
        value={formatStatementAmount(statement, 'netProfit', currency)}
        tone={(statement.net_profit_amount ?? 0) < 0 ? 'negative' : undefined}
      />
      {statement.other_currency_lines?.map((line) => (
        <KeyValueRow
          key={`${line.currency} ${line.name}`}
          label={t(`lines.${line.name}`)}
          detail={t('otherCurrency', { currency: line.currency })}
          value={formatMoney(line.amount, line.currency)}
        />
      ))}
      {statement.unknown_day_count > 0 && (
        <Banner
          icon="calendar-outline"
          message={t('unknownDaysMessage', { count: statement.unknown_day_count })}
        />
      )}
      {isStatementIncomplete(statement) && <CoverageBanner statement={statement} report={report} />}
    </>
  );
}

function CoverageBanner({ statement, report }: Props) {
  const { t } = useTranslation('profitAndLoss');
  const canEdit = useCanEdit();
  const costedPercent = Math.floor(
    (statement.costed_revenue_amount * 100) / statement.revenue_amount,
  );
  if (report.isUploadOnly) return <UploadOnlyNotice />;
  if (costedPercent >= 100) return <Banner tone="info" message={t('missingFees')} />;
  const openCosts = () => navigate('MissingCosts', { currency: report.currency });
  return (
    <Banner
      message={t('missingCosts', { share: formatPercent(costedPercent / 100, 0) })}
      action={canEdit ? { label: t('enterCosts'), onPress: openCosts } : undefined}
    />
  );
}
