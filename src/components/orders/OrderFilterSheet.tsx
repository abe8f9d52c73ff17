import { useMarketplaceScope } from '@/hooks/useMarketplaceScope';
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
import { type OrderFilters, PERIOD_PRESETS } from '@/lib/orders/orderFilters';

type Props = SheetControlProps & {
  filters: OrderFilters;
  today: IsoDate;
  onChange: (changes: Partial<OrderFilters>) => void;
  onExport: () => void;
};

export function OrderFilterSheet({ filters, today, onChange, onExport, ...sheetProps }: Props) {
  const { t } = useTranslation(['orders', 'common']);
  const { currencies } = useMarketplaceScope();
  const isDemo = useIsDemo();
  const [isChoosingDates, setIsChoosingDates] = useState(false);
  const { period } = filters;

  return (
    <FilterSheet
      {...sheetProps}
      onReset={() => onChange({ channel: 'all', period: null, currency: undefined })}
    >
      <ChannelPicker
        variant="labeledChips"
        value={filters.channel}
        onChange={(channel) => onChange({ channel })}
      />
      <ChipGroup<PeriodSelection['preset'] | null>
        label={t('filters.date')}
        options={[
          { value: null, label: t('filters.anyDate') },
          ...PERIOD_PRESETS.map((preset) => ({
            value: preset,
            label: t(`common:period.${preset}`),
          })),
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
            : onChange({ period: preset && { preset } })
        }
      />
      {currencies.length > 1 && (
        <ChipGroup<string | null>
          label={t('filters.currency')}
          options={[
            { value: null, label: t('filters.anyCurrency') },
            ...currencies.map((currency) => ({ value: currency, label: currency })),
          ]}
          value={filters.currency ?? null}
          onChange={(currency) => onChange({ currency: currency ?? undefined })}
        />
      )}
      <Divider />
      <SettingsRow icon="share-outline" title={t('export')} onPress={onExport} />
      <DateRangeSheet
        isOpen={isChoosingDates}
        onClose={() => setIsChoosingDates(false)}
        range={resolvePeriod(period ?? { preset: '30d' }, today)}
        today={today}
        onApply={(range) => onChange({ period: { preset: 'custom', range } })}
      />
    </FilterSheet>
  );
}
