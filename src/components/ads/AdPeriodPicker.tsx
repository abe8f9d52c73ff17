import { PeriodPicker } from '@/components/common/PeriodPicker';
import { useIsDemo } from '@/hooks/useAccess';
import { useSalesFilters } from '@/hooks/useSalesFilters';

/** The shared period without the channel, which ads do not have. */
export function AdPeriodPicker() {
  const { period, today, updateFilters } = useSalesFilters();
  return (
    <PeriodPicker
      variant="header"
      value={period}
      today={today}
      isCustomDisabled={useIsDemo()}
      onChange={(value) => updateFilters({ period: value })}
    />
  );
}
