import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/common/Chip';
import { OptionSheet } from '@/components/common/OptionSheet';

type Props<Key extends string> = {
  options: { value: Key; label: string }[];
  value: Key;
  onChange: (key: Key) => void;
};

/** The sort control on phones, where a list has no column headers. */
export function SortChip<Key extends string>(props: Props<Key>) {
  const { t } = useTranslation('analytics');
  const [isOpen, setIsOpen] = useState(false);
  const label = props.options.find((option) => option.value === props.value)?.label ?? '';
  return (
    <>
      <Chip icon="swap-vertical" label={label} onPress={() => setIsOpen(true)} />
      <OptionSheet
        {...props}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={t('sortBy')}
      />
    </>
  );
}
