import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ChipGroup } from '@/components/common/ChipGroup';
import { DateRangeSheet } from '@/components/common/DateRangeSheet';
import { Divider } from '@/components/common/Divider';
import { FilterSheet } from '@/components/common/FilterSheet';
import { SettingsRow } from '@/components/common/SettingsRow';
import type { SheetControlProps } from '@/components/common/Sheet';
import { ChannelPicker } from '@/components/sales/ChannelPicker';
import { useIsDemo } from '@/hooks/useAccess';
import type { IsoDate } from '@/lib/dates/calendar';
import { formatDateRange } from '@/lib/dates/format';
import { type PeriodSelection, resolvePeriod } from '@/lib/dates/periods';
import type { ChannelFilter } from '@/lib/sales/totals';

export type OrderFilters = { channel: ChannelFilter; period: PeriodSelection | null };

export const NO_ORDER_FILTERS: OrderFilters = { channel: 'all', period: null };

const PRESETS = ['today', '7d', '30d'] as const;

type Props = SheetControlProps & {
  filters: OrderFilters;
  today: IsoDate;
  onChange: (filters: OrderFilters) => void;
  onExport: () => void;
};

export function OrderFilterSheet({ filters, today, onChange, onExport, ...sheetProps }: Props) {
  const { t } = useTranslation(['orders', 'common']);
  const isDemo = useIsDemo();
  const [isChoosingDates, setIsChoosingDates] = useState(false);
  const { period } = filters;

  return (
    <FilterSheet {...sheetProps} onReset={() => onChange(NO_ORDER_FILTERS)}>
      <ChannelPicker
        variant="labeledChips"
        value={filters.channel}
        onChange={(channel) => onChange({ ...filters, channel })}
      />
      <ChipGroup<PeriodSelection['preset'] | null>
        label={t('filters.date')}
        options={[
          { value: null, label: t('filters.anyDate') },
          ...PRESETS.map((preset) => ({ value: preset, label: t(`common:period.${preset}`) })),
          {
            value: 'custom',
            label:
              period?.preset === 'custom'
                ? formatDateRange(period.range, today)
                : t('common:period.custom'),
            disabled: isDemo,
          },
        ]}
        value={period?.preset ?? null}
        onChange={(preset) =>
          preset === 'custom'
            ? setIsChoosingDates(true)
            : onChange({ ...filters, period: preset && { preset } })
        }
      />
      <Divider />
      <SettingsRow icon="share-outline" title={t('export')} onPress={onExport} />
      <DateRangeSheet
        isOpen={isChoosingDates}
        onClose={() => setIsChoosingDates(false)}
        range={resolvePeriod(period ?? { preset: '30d' }, today)}
        today={today}
        onApply={(range) => onChange({ ...filters, period: { preset: 'custom', range } })}
      />
    </FilterSheet>
  );
}
