import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Stack } from '@/components/common/Stack';
import { TextLink } from '@/components/common/TextLink';
import { useSalesFilters } from '@/hooks/useSalesFilters';
import { formatDateRange } from '@/lib/dates/format';
import { resolvePeriod } from '@/lib/dates/periods';
import { getDefaultPeriod } from '@/lib/sales/history';
import type { SalesReport } from '@/lib/sales/salesReport';

function getMessageKey({ current: { sums } }: SalesReport) {
  if (sums === null) return 'history.unknown';
  return sums.order_count === 0 ? 'chart.noOrders' : 'chart.unknown';
}

/** Says why a report has no chart. Outside the history, it links to the latest days with orders. */
export function EmptyChart({ report }: { report: SalesReport }) {
  const { t } = useTranslation('dashboard');
  const { today, updateFilters } = useSalesFilters();
  const period = getDefaultPeriod(report.history, today);
  return (
    <Stack style={styles.container}>
      <AppText variant="label" color="secondary" align="center">
        {t(getMessageKey(report))}
      </AppText>
      {report.current.sums === null && report.history.length > 0 && (
        <TextLink
          label={t('history.showLatest', {
            range: formatDateRange(resolvePeriod(period, today), today),
          })}
          onPress={() => updateFilters({ period })}
        />
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, minHeight: 150, alignItems: 'center', justifyContent: 'center' },
});
