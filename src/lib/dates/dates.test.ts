import { getZonedDate } from './calendar';
import { formatDateRange, formatTime } from './format';
import { formatAge } from './formatAge';
import { getComparisonRange, listDates, resolvePeriod, resolveShortcut } from './periods';

test("an instant belongs to the marketplace's day", () => {
  expect(getZonedDate('2026-07-02T06:30:00Z', 'America/Los_Angeles')).toBe('2026-07-01');
});

test('the hour after midnight is 12 AM', () => {
  expect(formatTime('2026-07-02T07:05:00Z', 'America/Los_Angeles')).toMatch(/^12:05 AM/);
});

test.each([
  ['America/Los_Angeles', 420, '5:30 AM'],
  ['America/Los_Angeles', 240, '5:30 AM PT'],
  ['Europe/Paris', -120, '2:30 PM'],
  ['Europe/Paris', 420, '2:30 PM GMT+2'],
  ['Asia/Kolkata', 0, '6:00 PM GMT+5:30'],
  ['America/Sao_Paulo', 0, '9:30 AM GMT−3'],
])('a time in %s on a device %d minutes behind UTC is %s', (timeZone, offset, expectedText) => {
  const offsetSpy = jest.spyOn(Date.prototype, 'getTimezoneOffset').mockReturnValue(offset);
  const text = formatTime('2026-07-02T12:30:45Z', timeZone);
  offsetSpy.mockRestore();

  expect(text).toBe(expectedText);
});

test.each([
  ['2026-07-02T12:00:30Z', 'just now'],
  ['2026-07-02T11:59:01Z', 'just now'],
  ['2026-07-02T11:00:01Z', '59 min ago'],
  ['2026-07-02T04:00:00-07:00', '1 hour ago'],
  ['2026-06-29T12:00:01Z', '2 days ago'],
])('at noon UTC on July 2, %s was %s', (instant, expectedText) => {
  expect(formatAge(instant, '2026-07-02T12:00:00Z').replaceAll('\u00a0', ' ')).toBe(expectedText);
});

test.each([
  ['today', '2027-01-10'],
  ['7d', '2027-01-04'],
  ['30d', '2026-12-12'],
] as const)('the %s preset includes today', (preset, start) => {
  expect(resolvePeriod({ preset }, '2027-01-10')).toEqual({ start, end: '2027-01-11' });
});

test.each([
  ['yesterday', '2027-03-30', '2027-03-31'],
  ['thisMonth', '2027-03-01', '2027-04-01'],
  ['lastMonth', '2027-02-01', '2027-03-01'],
  ['thisYear', '2027-01-01', '2027-04-01'],
] as const)('the %s shortcut is a half-open range', (shortcut, start, end) => {
  expect(resolveShortcut(shortcut, '2027-03-31')).toEqual({ start, end });
});

test('the previous period has the same length and ends where the range starts', () => {
  expect(getComparisonRange({ start: '2027-01-04', end: '2027-01-11' }, 'previous')).toEqual({
    start: '2026-12-28',
    end: '2027-01-04',
  });
});

test('the same period last year keeps its length across a leap day', () => {
  expect(getComparisonRange({ start: '2028-02-27', end: '2028-03-02' }, 'last_year')).toEqual({
    start: '2027-02-26',
    end: '2027-03-02',
  });
});

test('a range across a daylight saving change lists each date once', () => {
  expect(listDates({ start: '2026-03-07', end: '2026-03-10' })).toEqual([
    '2026-03-07',
    '2026-03-08',
    '2026-03-09',
  ]);
});

test.each([
  ['2027-01-04', '2027-01-11', 'Jan 4 – 10'],
  ['2026-12-28', '2027-01-04', 'Dec 28 – Jan 3'],
  ['2026-01-04', '2026-01-11', 'Jan 4 – 10, 2026'],
  ['2027-01-09', '2027-01-10', 'Jan 9'],
  ['2026-01-12', '2027-01-11', 'Jan 12, 2026 – Jan 10, 2027'],
])('the range from %s to %s reads %s', (start, end, expected) => {
  expect(formatDateRange({ start, end }, '2027-01-10')).toBe(expected);
});
