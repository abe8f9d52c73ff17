import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/common/Banner';
import { useCanEdit } from '@/hooks/useAccess';
import type { PoolForecast } from '@/lib/api/generated';
import { formatDate } from '@/lib/dates/format';
import { formatAmounts, formatCount } from '@/lib/inventory/format';
import { navigate } from '@/navigation/navigate';

export function ForecastNotices({ forecast }: { forecast: PoolForecast }) {
  const { t } = useTranslation('inventory');
  const canEdit = useCanEdit();
  const { stock, shortage, basis } = forecast;
  if (stock.urgency === 'discontinued') {
    return <Banner tone="info" message={t('forecast.discontinued')} />;
  }

  const amount = formatAmounts(shortage?.lost_amounts ?? []);
  const openLeadTime = () => navigate('ProductEdit', { productId: stock.product_id });
  return (
    <>
      {shortage && (
        <Banner
          message={t(amount ? 'forecast.shortage' : 'forecast.shortageWithoutAmount', {
            days: formatCount('days', shortage.day_count),
            amount,
          })}
        />
      )}
      {!stock.is_lead_time_set && stock.days_left !== null && (
        <Banner
          tone="info"
          icon="time-outline"
          message={t('forecast.missingLeadTime')}
          action={canEdit ? { label: t('setLeadTime'), onPress: openLeadTime } : undefined}
        />
      )}
      {stock.has_short_history && <Banner tone="info" message={t('forecast.shortHistory')} />}
      {basis.is_stale && !basis.is_before_stockout && (
        <Banner tone="info" message={t('staleHistory', { date: formatDate(basis.last_date) })} />
      )}
    </>
  );
}
