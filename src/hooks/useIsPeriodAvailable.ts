import { useIsDemo } from './useAccess';
import { useSalesFilters } from './useSalesFilters';

/** False for a custom period in the demo, whose sample has only daily totals for it. */
export function useIsPeriodAvailable(): boolean {
  const { period } = useSalesFilters();
  return !useIsDemo() || period.preset !== 'custom';
}
