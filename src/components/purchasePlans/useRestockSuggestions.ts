import { useState } from 'react';

import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { useGetRestockSuggestionsQuery } from '@/lib/api/generated';
import { createOptionalMoneySchema } from '@/lib/forms/schemas';

type Budget = { text: string; amount?: number; error?: string };

const NO_BUDGET: Budget = { text: '' };

export function useRestockSuggestions(marketplaceId: string | undefined) {
  const [selectedCurrency, setSelectedCurrency] = useState<string>();
  const [budget, setBudget] = useState(NO_BUDGET);
  const budgetAmount = useDebouncedValue(budget.amount);
  const query = useGetRestockSuggestionsQuery({
    marketplaceId,
    currency: selectedCurrency,
    budgetAmount,
  });
  const currency = query.data?.currency ?? undefined;

  const changeBudget = (text: string) => {
    if (currency === undefined) return;
    const { data, error } = createOptionalMoneySchema(currency).safeParse(text);
    const amount = error ? budget.amount : (data ?? undefined);
    setBudget({ text, amount, error: error?.issues[0]?.message });
  };
  const changeCurrency = (nextCurrency: string) => {
    setSelectedCurrency(nextCurrency);
    setBudget(NO_BUDGET);
  };

  return {
    query,
    currency,
    changeCurrency,
    budget,
    changeBudget,
    /** False while the visible suggestions belong to other inputs than the entered ones. */
    isCurrent: query.currentData !== undefined && !budget.error && budget.amount === budgetAmount,
  };
}
