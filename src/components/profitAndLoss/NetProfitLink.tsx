import { isStatementIncomplete } from '@/lib/profitAndLoss/statementFigures';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CardState } from '@/components/analytics/CardState';
import { Button } from '@/components/common/Button';
import { Sheet } from '@/components/common/Sheet';
import { TextLink } from '@/components/common/TextLink';
import { useHasAccess } from '@/hooks/useAccess';
import { useIsPeriodAvailable } from '@/hooks/useIsPeriodAvailable';
import { usePeriodArguments } from '@/hooks/usePeriodArguments';
import { useServerToday } from '@/hooks/useServerToday';
import { useGetProfitAndLossQuery } from '@/lib/api/generated';
import { formatDateRange } from '@/lib/dates/format';
import { formatStatementAmount } from '@/lib/profitAndLoss/statementText';
import { getMetricValue } from '@/lib/sales/metrics';
import type { SalesReport } from '@/lib/sales/salesReport';
import { navigate } from '@/navigation/navigate';

import { StatementLines } from './StatementLines';

type Props = { report: SalesReport; isOnHeader?: boolean };

/** The net profit of `report`'s period, which opens its statement. Absent while profit is unknown. */
export function NetProfitLink(props: Props) {
  const hasTier = useHasAccess({ tier: 'starter' });
  const isPeriodAvailable = useIsPeriodAvailable();
  const { report } = props;
  const isKnown = getMetricValue('profit', report.current.sums, report) !== null;
  return hasTier && isKnown && isPeriodAvailable ? <NetProfit {...props} /> : null;
}

function NetProfit({ report, isOnHeader = false }: Props) {
  const { t } = useTranslation('profitAndLoss');
  const today = useServerToday();
  const [isOpen, setIsOpen] = useState(false);
  // Account fees and expenses belong to no channel, so net profit always covers both.
  const { currency, marketplaceId, startDate, endDate, channel } = usePeriodArguments(report);
  const query = useGetProfitAndLossQuery({ currency, marketplaceId, startDate, endDate });
  const total = query.currentData?.total;
  const label = [
    [t('netProfit'), total && formatStatementAmount(total, 'netProfit', currency)]
      .filter(Boolean)
      .join(' '),
    channel && t('allChannels'),
    total && isStatementIncomplete(total) && t('incomplete'),
  ].filter(Boolean);

  const openStatements = () => {
    setIsOpen(false);
    navigate('ProfitAndLoss', { currency });
  };

  return (
    <>
      <TextLink
        hasChevron
        color={isOnHeader ? 'onHeader' : undefined}
        label={label.join(' · ')}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={t('netProfit')}
        subtitle={formatDateRange(report.current.range, today)}
        footer={<Button label={t('seeByMonth')} onPress={openStatements} />}
      >
        <CardState query={query}>
          {(statements) => <StatementLines statement={statements.total} report={report} />}
        </CardState>
      </Sheet>
    </>
  );
}
