import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/common/AppText';
import { ChipGroup } from '@/components/common/ChipGroup';
import { SearchField } from '@/components/common/SearchField';
import { Stack } from '@/components/common/Stack';

const MAX_VISIBLE_OPTION_COUNT = 10;

type Props = {
  label: string;
  allLabel: string;
  options: { value: string; label: string }[];
  value: string | undefined;
  onChange: (value: string | undefined) => void;
};

/** Chips for a list of any length: a long one shows its first matches and a search field. */
export function ChoiceFilter({ label, allLabel, options, value, onChange }: Props) {
  const { t } = useTranslation('inventory');
  const [search, setSearch] = useState('');
  if (options.length === 0) return null;

  const matches = options.filter((option) =>
    option.label.toLowerCase().includes(search.trim().toLowerCase()),
  );
  const visibleOptions = matches.filter(
    (option, index) => index < MAX_VISIBLE_OPTION_COUNT || option.value === value,
  );
  return (
    <Stack gap="sm">
      <ChipGroup
        label={label}
        options={[{ value: null, label: allLabel }, ...visibleOptions]}
        value={value ?? null}
        onChange={(selection) => onChange(selection ?? undefined)}
      />
      {visibleOptions.length < matches.length && (
        <AppText variant="caption" color="secondary">
          {t('filters.moreOptions')}
        </AppText>
      )}
      {options.length > MAX_VISIBLE_OPTION_COUNT && (
        <SearchField value={search} onChangeText={setSearch} placeholder={label} />
      )}
    </Stack>
  );
}
