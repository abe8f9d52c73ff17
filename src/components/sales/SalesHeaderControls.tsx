import { PeriodPicker } from '@/components/common/PeriodPicker';
import { useIsWide } from '@/hooks/useIsWide';
import { useSalesFilters } from '@/hooks/useSalesFilters';

import { ChannelPicker } from './ChannelPicker';

/** The shared period picker for a screen's header. Wide windows also have room for the channel. */
export function SalesHeaderControls({ isCustomDisabled }: { isCustomDisabled?: boolean }) {
  const { period, channel, today, updateFilters } = useSalesFilters();
  const isWide = useIsWide();
  return (
    <>
      {isWide && (
        <ChannelPicker
          variant="header"
          value={channel}
          onChange={(value) => updateFilters({ channel: value })}
        />
      )}
      <PeriodPicker
        variant="header"
        value={period}
        today={today}
        isCustomDisabled={isCustomDisabled}
        onChange={(value) => updateFilters({ period: value })}
      />
    </>
  );
}
