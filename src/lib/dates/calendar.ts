import { addMonths as addLocalMonths } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

import { FORMAT_LOCALE } from '@/constants/locale';

/** A calendar date, `YYYY-MM-DD`. String order is date order. */
export type IsoDate = string;
/** An ISO 8601 timestamp with an offset, or epoch milliseconds. */
export type Instant = string | number;

export const MILLISECONDS_PER_MINUTE = 60_000;
const MILLISECONDS_PER_DAY = 86_400_000;

export function toLocalDate(date: IsoDate): Date {
  return parseISO(date);
}

export function toIsoDate(localDate: Date): IsoDate {
  return lightFormat(localDate, 'yyyy-MM-dd');
}

export function addDays(date: IsoDate, dayCount: number): IsoDate {
  // A date-only string parses as UTC, where every day has the same length.
  return new Date(Date.parse(date) + dayCount * MILLISECONDS_PER_DAY).toISOString().slice(0, 10);
}

export function addMonths(date: IsoDate, monthCount: number): IsoDate {
  return toIsoDate(addLocalMonths(toLocalDate(date), monthCount));
}

/** The number of days in the half-open range from `start` to `end`. */
export function countDays(start: IsoDate, end: IsoDate): number {
  return differenceInCalendarDays(toLocalDate(end), toLocalDate(start));
}

export function getMonthStart(date: IsoDate): IsoDate {
  return `${date.slice(0, 7)}-01`;
}

// Constructing an Intl.DateTimeFormat is slow on Hermes.
const formatters = new Map<string | undefined, Intl.DateTimeFormat>();

function getZonedFields(instant: Instant, timeZone: string | undefined) {
  const formatter =
    formatters.get(timeZone) ??
    new Intl.DateTimeFormat(FORMAT_LOCALE, {
      timeZone,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
      hour12: false,
    });
  formatters.set(timeZone, formatter);
  const [month, day, year, hour, minute] = formatter.format(new Date(instant)).match(/\d+/g) ?? [];
  // With hour12 off, some engines print midnight as hour 24.
  return { date: `${year}-${month}-${day}`, hour: Number(hour) % 24, minute: Number(minute) };
}

/** The calendar date of `instant` in `timeZone` (default: the device's). */
export function getZonedDate(instant: Instant, timeZone?: string): IsoDate {
  return getZonedFields(instant, timeZone).date;
}

/** The time of day of `instant` in `timeZone` (default: the device's). */
export function getZonedTime(
  instant: Instant,
  timeZone?: string,
): { hour: number; minute: number } {
  const { hour, minute } = getZonedFields(instant, timeZone);
  return { hour, minute };
}

/** How many minutes the clocks of `timeZone` are ahead of UTC at `instant`. */
export function getUtcOffsetMinutes(instant: Instant, timeZone: string): number {
  const { date, hour, minute } = getZonedFields(instant, timeZone);
  const utcMinute = Math.floor(new Date(instant).getTime() / MILLISECONDS_PER_MINUTE);
  return Date.parse(date) / MILLISECONDS_PER_MINUTE + hour * 60 + minute - utcMinute;
}
