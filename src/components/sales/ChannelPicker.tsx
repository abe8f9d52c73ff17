import { useTranslation } from 'react-i18next';

import { ChipGroup } from '@/components/common/ChipGroup';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import { CHANNEL_FILTERS, type ChannelFilter } from '@/lib/sales/totals';

type Props = {
  value: ChannelFilter;
  onChange: (channel: ChannelFilter) => void;
  variant?: 'chips' | 'labeledChips' | 'header';
};

export function ChannelPicker({ variant = 'chips', ...selectionProps }: Props) {
  const { t } = useTranslation('common');
  const options = CHANNEL_FILTERS.map((channel) => ({
    value: channel,
    label: t(`channels.${channel}`),
  }));
  if (variant === 'header')
    return (
      <SegmentedControl
        variant="header"
        label={t('channels.label')}
        options={options}
        {...selectionProps}
      />
    );
  return (
    <ChipGroup
      label={variant === 'labeledChips' ? t('channels.label') : undefined}
      options={options}
      {...selectionProps}
    />
  );
}
