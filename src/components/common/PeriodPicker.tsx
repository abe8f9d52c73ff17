import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { IsoDate } from '@/lib/dates/calendar';
import { type PeriodSelection, resolvePeriod } from '@/lib/dates/periods';

import { DateRangeSheet } from './DateRangeSheet';
import { SegmentedControl } from './SegmentedControl';

const PRESETS = ['today', '7d', '30d', 'custom'] as const;

type Props = {
  value: PeriodSelection;
  onChange: (selection: PeriodSelection) => void;
  today: IsoDate;
  variant?: 'page' | 'header';
  isCustomDisabled?: boolean;
};

export function PeriodPicker({ value, onChange, today, variant, isCustomDisabled = false }: Props) {
  const { t } = useTranslation('common');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <SegmentedControl
        label={t('period.label')}
        variant={variant}
        options={PRESETS.map((preset) => ({
          value: preset,
          label: t(`period.${preset}`),
          disabled: preset === 'custom' && isCustomDisabled,
        }))}
        value={value.preset}
        onChange={(preset) => (preset === 'custom' ? setIsSheetOpen(true) : onChange({ preset }))}
      />
      <DateRangeSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        range={resolvePeriod(value, today)}
        today={today}
        onApply={(range) => onChange({ preset: 'custom', range })}
      />
    </>
  );
}
