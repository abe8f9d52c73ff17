import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { TextLink } from '@/components/common/TextLink';
import { useProfitChange } from '@/hooks/useProfitChange';
import { formatChangeTitle } from '@/lib/analytics/profitChangeText';
import type { SalesReport } from '@/lib/sales/salesReport';
import { navigate } from '@/navigation/navigate';

import { CardState } from './CardState';
import { ProfitChangeBars } from './ProfitChangeBars';

export function ProfitChangeCard({ report }: { report: SalesReport }) {
  const { t } = useTranslation('analytics', { keyPrefix: 'change' });
  const { list, isAvailable } = useProfitChange(report);
  const { currency } = report;
  const totals = isAvailable ? list.currentData?.totals : undefined;
  return (
    <Card
      style={{ flexGrow: 1 }}
      title={totals ? formatChangeTitle(totals, currency) : t('title')}
      action={
        totals && (
          <TextLink label={t('bySku')} onPress={() => navigate('ProfitChange', { currency })} />
        )
      }
    >
      {isAvailable ? (
        <CardState query={list}>
          {(page) => (
            <ProfitChangeBars
              figures={page.totals}
              currency={currency}
              onPressPart={(part) => navigate('ProfitChange', { currency, part })}
            />
          )}
        </CardState>
      ) : (
        <AppText variant="label" color="secondary">
          {t(report.comparison ? 'unknownProfit' : 'noComparison')}
        </AppText>
      )}
    </Card>
  );
}
