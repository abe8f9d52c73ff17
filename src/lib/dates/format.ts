import { format } from 'date-fns/format';

import {
  countDays,
  getZonedDate,
  getZonedTime,
  type Instant,
  type IsoDate,
  toLocalDate,
} from './calendar';
import { type DateRange, getLastDate } from './periods';
import { appendZoneName } from './zoneName';

const DATE_PATTERNS = {
  short: 'MMM d',
  medium: 'MMM d, yyyy',
  weekday: 'EEE, MMM d',
  weekdayOnly: 'EEE',
  dayOnly: 'd',
  month: 'MMM yyyy',
  monthOnly: 'MMM',
};

export function formatDate(date: IsoDate, style: keyof typeof DATE_PATTERNS = 'short'): string {
  return format(toLocalDate(date), DATE_PATTERNS[style]);
}

// Without years, a longer range across New Year reads as a short or a reversed one.
const MAX_YEARLESS_DAY_COUNT = 300;

/** Shows the last included day, and years if the range is long or ends outside the year of `today`. */
export function formatDateRange(range: DateRange, today?: IsoDate): string {
  const lastDate = getLastDate(range);
  const year = lastDate.slice(0, 4);
  const isAmbiguous =
    !range.start.startsWith(year) && countDays(range.start, range.end) > MAX_YEARLESS_DAY_COUNT;
  const yearSuffix =
    isAmbiguous || (today !== undefined && !today.startsWith(year)) ? `, ${year}` : '';
  if (range.start === lastDate) return formatDate(lastDate) + yearSuffix;

  const startStyle = yearSuffix && !range.start.startsWith(year) ? 'medium' : 'short';
  const endStyle = range.start.slice(0, 7) === lastDate.slice(0, 7) ? 'dayOnly' : 'short';
  return `${formatDate(range.start, startStyle)} – ${formatDate(lastDate, endStyle)}${yearSuffix}`;
}

export function formatHour(hour: number): string {
  return format(new Date(2000, 0, 1, hour), 'h a');
}

export function formatMinuteOfDay(minuteOfDay: number): string {
  return format(new Date(2000, 0, 1, 0, minuteOfDay), 'h:mm a');
}

/** The time in `timeZone` (default: the device's), with the zone's name if the device's differs. */
export function formatTime(instant: Instant, timeZone?: string): string {
  const { hour, minute } = getZonedTime(instant, timeZone);
  return appendZoneName(formatMinuteOfDay(hour * 60 + minute), instant, timeZone);
}

export function formatDateTime(instant: Instant, timeZone?: string): string {
  return `${formatDate(getZonedDate(instant, timeZone))}, ${formatTime(instant, timeZone)}`;
}
