import { useTranslation } from 'react-i18next';

import { Card } from '@/components/common/Card';
import { KeyValueRow } from '@/components/common/KeyValueRow';
import type { PoolForecast } from '@/lib/api/generated';
import { formatDate } from '@/lib/dates/format';
import { formatInteger } from '@/lib/format/numbers';
import { formatCount, formatPreciseDailyUnits, INFINITE_DAYS } from '@/lib/inventory/format';

import { REAL_SALES_PERCENT } from './WhatIfControl';

/** The inputs of days left and of the run-out date, which use different windows. */
export function ForecastBasisCard({ forecast }: { forecast: PoolForecast }) {
  const { t } = useTranslation('inventory');
  const { basis, stock, sales_percent: salesPercent } = forecast;
  const averageSentences = [
    t('basis.averageDetail', {
      units: formatCount('units', basis.unit_count),
      days: formatCount('days', basis.day_count),
      date: formatDate(basis.last_date),
    }),
    basis.excluded_day_count > 0 &&
      t('basis.excluded', { days: formatCount('days', basis.excluded_day_count) }),
    basis.is_before_stockout && t('basis.beforeStockout'),
    salesPercent !== REAL_SALES_PERCENT && t('basis.whatIf', { percent: `${salesPercent}%` }),
  ];

  return (
    <Card title={t('basis.title')}>
      <KeyValueRow
        label={t('basis.average')}
        detail={averageSentences.filter(Boolean).join(' ')}
        value={t('perDay', { rate: formatPreciseDailyUnits(stock.daily_units) })}
      />
      <KeyValueRow
        label={t('basis.daysLeft')}
        detail={t('basis.daysLeftDetail', { available: formatInteger(stock.available) })}
        value={stock.days_left === null ? INFINITE_DAYS : formatInteger(stock.days_left)}
      />
      <KeyValueRow
        label={t('basis.forecastRate')}
        detail={t('basis.forecastRateDetail')}
        value={t('perDay', { rate: formatPreciseDailyUnits(forecast.forecast_daily_units) })}
      />
      {forecast.forecast_daily_units > 0 && (
        <KeyValueRow
          label={t('basis.range')}
          detail={t(
            forecast.is_range_calibrated ? 'basis.rangeCalibrated' : 'basis.rangeEstimated',
          )}
          value={t('basis.rangeValue')}
        />
      )}
      <KeyValueRow label={t('basis.stockDate')} value={formatDate(forecast.stock_date)} />
    </Card>
  );
}
