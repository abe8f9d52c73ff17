import { max, min, range as listIntegers } from 'd3-array';

import { addDays, addMonths, getMonthStart, type IsoDate } from '@/lib/dates/calendar';
import { type DateRange, getLastDate } from '@/lib/dates/periods';

const MAX_YEAR_COUNT = 3;

/** From the first to the last day of `history`. Without any, the current month through today. */
function getHistoryBounds(history: readonly DateRange[], today: IsoDate): DateRange {
  return {
    start: min(history, ({ start }) => start) ?? getMonthStart(today),
    end: max(history, ({ end }) => end) ?? addDays(today, 1),
  };
}

function getYear(date: IsoDate): number {
  return Number(date.slice(0, 4));
}

/** The latest calendar years that the order history reaches, newest first. */
export function listStatementYears(history: readonly DateRange[], today: IsoDate): number[] {
  const bounds = getHistoryBounds(history, today);
  const lastYear = getYear(getLastDate(bounds));
  return listIntegers(lastYear, getYear(bounds.start) - 1, -1).slice(0, MAX_YEAR_COUNT);
}

/** The dates of `year`, or of the history's last 12 months for null, cut to the history. */
export function getStatementRange(
  year: number | null,
  history: readonly DateRange[],
  today: IsoDate,
): DateRange {
  const bounds = getHistoryBounds(history, today);
  const range =
    year === null
      ? { start: addMonths(getMonthStart(getLastDate(bounds)), -11), end: bounds.end }
      : { start: `${year}-01-01`, end: `${year + 1}-01-01` };
  const start = range.start < bounds.start ? bounds.start : range.start;
  const end = bounds.end < range.end ? bounds.end : range.end;
  // One currency's history can lie outside a year that another's reaches.
  return start < end ? { start, end } : range;
}
