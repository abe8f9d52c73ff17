import { getUtcOffsetMinutes, type Instant } from './calendar';

/** Hermes's `timeZoneName` differs by platform, and most abbreviations name several zones. */
const ZONE_NAMES: Record<string, string> = { 'America/Los_Angeles': 'PT', 'Asia/Tokyo': 'JST' };

function formatUtcOffset(offsetMinutes: number): string {
  if (offsetMinutes === 0) return 'GMT';
  const hourCount = Math.floor(Math.abs(offsetMinutes) / 60);
  const minuteCount = Math.abs(offsetMinutes) % 60;
  return `GMT${offsetMinutes > 0 ? '+' : '−'}${hourCount}${minuteCount ? `:${minuteCount}` : ''}`;
}

/** Appends the name of `timeZone` to `timeText`, unless the device has the same time at `instant`. */
export function appendZoneName(timeText: string, instant: Instant, timeZone?: string): string {
  if (timeZone === undefined) return timeText;
  const offsetMinutes = getUtcOffsetMinutes(instant, timeZone);
  if (offsetMinutes === -new Date(instant).getTimezoneOffset()) return timeText;
  return `${timeText} ${ZONE_NAMES[timeZone] ?? formatUtcOffset(offsetMinutes)}`;
}
