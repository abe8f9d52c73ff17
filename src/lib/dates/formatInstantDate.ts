import { getZonedDate, type Instant } from './calendar';
import { formatDate } from './format';

/** The date of `instant` in the device's time zone, with its year. */
export function formatInstantDate(instant: Instant): string {
  return formatDate(getZonedDate(instant), 'medium');
}
