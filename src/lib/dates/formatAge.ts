import { i18n } from '@/locales';

import { type Instant, MILLISECONDS_PER_MINUTE } from './calendar';

const MINUTES_PER_HOUR = 60;
const HOURS_PER_DAY = 24;

/** How long before `currentTime` the `instant` was. Hermes has no `Intl.RelativeTimeFormat`. */
export function formatAge(instant: Instant, currentTime: Instant): string {
  const ageMs = new Date(currentTime).getTime() - new Date(instant).getTime();
  const minuteCount = Math.floor(ageMs / MILLISECONDS_PER_MINUTE);
  const hourCount = Math.floor(minuteCount / MINUTES_PER_HOUR);
  const dayCount = Math.floor(hourCount / HOURS_PER_DAY);
  if (dayCount > 0) return i18n.t('common:age.days', { count: dayCount });
  if (hourCount > 0) return i18n.t('common:age.hours', { count: hourCount });
  if (minuteCount > 0) return i18n.t('common:age.minutes', { count: minuteCount });
  return i18n.t('common:age.now');
}
