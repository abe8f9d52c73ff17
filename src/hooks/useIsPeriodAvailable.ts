import { useIsDemo } from './useAccess';
import { useSalesFilters } from './useSalesFilters';

/** False in the demo for a custom period or last year's comparison, which have only daily totals. */
export function useIsPeriodAvailable(): boolean {
  const { period, isComparing, comparisonKind } = useSalesFilters();
  const isRecorded = period.preset !== 'custom' && !(isComparing && comparisonKind === 'last_year');
  return !useIsDemo() || isRecorded;
}
