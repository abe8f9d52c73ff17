import { min, range as listIntegers } from 'd3-array';

import { addDays, addMonths, getMonthStart, type IsoDate } from '@/lib/dates/calendar';
import type { DateRange } from '@/lib/dates/periods';

const MAX_YEAR_COUNT = 3;

function getHistoryStart(history: readonly DateRange[], today: IsoDate): IsoDate {
  return min([getMonthStart(today), ...history.map(({ start }) => start)]) ?? today;
}

/** The latest calendar years that the order history reaches, newest first. */
export function listStatementYears(history: readonly DateRange[], today: IsoDate): number[] {
  const firstYear = Number(getHistoryStart(history, today).slice(0, 4));
  return listIntegers(Number(today.slice(0, 4)), firstYear - 1, -1).slice(0, MAX_YEAR_COUNT);
}

/** The dates of `year`, or of the last 12 months for null, from the history's start through today. */
export function getStatementRange(
  year: number | null,
  history: readonly DateRange[],
  today: IsoDate,
): DateRange {
  const tomorrow = addDays(today, 1);
  const historyStart = getHistoryStart(history, today);
  const start = year === null ? addMonths(getMonthStart(today), -11) : `${year}-01-01`;
  const end = year === null ? tomorrow : `${year + 1}-01-01`;
  return {
    start: start < historyStart ? historyStart : start,
    end: end < tomorrow ? end : tomorrow,
  };
}
