import type { PoolForecast } from '@/lib/api/generated';
import { formatDate } from '@/lib/dates/format';
import { i18n } from '@/locales';

import { formatCount } from './format';

const t = i18n.getFixedT(null, 'inventory');

export interface ForecastHeadline {
  label: string;
  value: string;
  detail: string;
}

type HeadlineInput = Pick<
  PoolForecast,
  | 'arrivals'
  | 'forecast_daily_units'
  | 'run_out_date'
  | 'earliest_run_out_date'
  | 'latest_run_out_date'
> & { available: number; horizonDate: string };

function describeNextArrival([arrival]: PoolForecast['arrivals']): string {
  if (!arrival) return t('forecast.nothingInbound');
  const units = formatCount('units', arrival.quantity);
  return t('forecast.nextArrival', { units, date: formatDate(arrival.date) });
}

function describeRange(input: HeadlineInput): string {
  const { earliest_run_out_date: earliestDate, latest_run_out_date: latestDate } = input;
  if (earliestDate === null) return t('forecast.safe');
  const earliest = formatDate(earliestDate);
  if (input.run_out_date === null) return t('forecast.couldRunOut', { earliest });
  if (latestDate === null) {
    return t('forecast.fromEarliest', { earliest, end: formatDate(input.horizonDate) });
  }
  if (latestDate === earliestDate) return t('forecast.exactly');
  return t('forecast.between', { earliest, latest: formatDate(latestDate) });
}

/** The answer to "when does it run out?", with its 80% range. */
export function getForecastHeadline(input: HeadlineInput): ForecastHeadline {
  if (input.available === 0) {
    const detail = describeNextArrival(input.arrivals);
    return { label: t('forecast.stockNow'), value: t('outOfStock'), detail };
  }
  if (input.forecast_daily_units === 0) {
    const detail = t('forecast.noSalesDetail');
    return { label: t('forecast.stockNow'), value: t('forecast.noSales'), detail };
  }
  const detail = describeRange(input);
  const context = input.arrivals.length > 0 ? 'inbound' : undefined;
  if (input.run_out_date === null) {
    const value = t('forecast.pastHorizon', { date: formatDate(input.horizonDate) });
    return { label: t('forecast.lasts', { context }), value, detail };
  }
  return {
    label: t('forecast.runsOut', { context }),
    value: formatDate(input.run_out_date, 'weekday'),
    detail,
  };
}
