import { useState } from 'react';

import { ChipGroup } from '@/components/common/ChipGroup';

/** Selects one of several per-currency entries. `chips` is null when there is no choice. */
export function useCurrencyChoice<Entry extends { currency: string }>(entries: readonly Entry[]) {
  const [currency, setCurrency] = useState<string>();
  const entry = entries.find((candidate) => candidate.currency === currency) ?? entries[0];
  const options = entries.map((option) => ({ value: option.currency, label: option.currency }));
  const chips =
    entry && entries.length > 1 ? (
      <ChipGroup options={options} value={entry.currency} onChange={setCurrency} />
    ) : null;
  return { entry, chips };
}
