import { addDays, addMonths, countDays, getMonthStart, type IsoDate } from './calendar';

/** Half-open: `start` is included and `end` is not. */
export type DateRange = { start: IsoDate; end: IsoDate };

const PRESET_DAY_COUNTS = { today: 1, '7d': 7, '30d': 30 };
export type PeriodPreset = keyof typeof PRESET_DAY_COUNTS;
export type PeriodSelection = { preset: PeriodPreset } | { preset: 'custom'; range: DateRange };
export type ComparisonKind = 'previous' | 'last_year';

export const RANGE_SHORTCUTS = ['yesterday', 'thisMonth', 'lastMonth', 'thisYear'] as const;
type RangeShortcut = (typeof RANGE_SHORTCUTS)[number];

export function resolvePeriod(selection: PeriodSelection, today: IsoDate): DateRange {
  if (selection.preset === 'custom') return selection.range;
  const end = addDays(today, 1);
  return { start: addDays(end, -PRESET_DAY_COUNTS[selection.preset]), end };
}

export function resolveShortcut(shortcut: RangeShortcut, today: IsoDate): DateRange {
  const monthStart = getMonthStart(today);
  switch (shortcut) {
    case 'yesterday':
      return { start: addDays(today, -1), end: today };
    case 'thisMonth':
      return { start: monthStart, end: addDays(today, 1) };
    case 'lastMonth':
      return { start: addMonths(monthStart, -1), end: monthStart };
    case 'thisYear':
      return { start: `${today.slice(0, 4)}-01-01`, end: addDays(today, 1) };
  }
}

export function getLastDate(range: DateRange): IsoDate {
  return addDays(range.end, -1);
}

/** A range of the same length: directly before `range`, or ending on the same date a year earlier. */
export function getComparisonRange(range: DateRange, kind: ComparisonKind): DateRange {
  const end = kind === 'previous' ? range.start : addDays(addMonths(getLastDate(range), -12), 1);
  return { start: addDays(end, -countDays(range.start, range.end)), end };
}

export function listDates({ start, end }: DateRange): IsoDate[] {
  return Array.from({ length: countDays(start, end) }, (_, index) => addDays(start, index));
}

export function containsDate({ start, end }: DateRange, date: IsoDate): boolean {
  return start <= date && date < end;
}
