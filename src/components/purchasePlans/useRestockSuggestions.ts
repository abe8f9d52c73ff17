import { useState } from 'react';

import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { usePagedList } from '@/hooks/usePagedList';
import { useServerSort } from '@/hooks/useServerSort';
import { api, type RestockSort, type RestockSuggestions } from '@/lib/api/generated';
import { createOptionalMoneySchema } from '@/lib/forms/schemas';

type Budget = { text: string; amount?: number; error?: string };

const NO_BUDGET: Budget = { text: '' };
const SORTS: RestockSort[] = ['title', 'quantity', 'cases', 'unit_cost', 'total'];

export function useRestockSuggestions(scope: { marketplaceId?: string; supplierId?: string }) {
  const [selectedCurrency, setSelectedCurrency] = useState<string>();
  const [budget, setBudget] = useState(NO_BUDGET);
  const budgetAmount = useDebouncedValue(budget.amount);
  const { sortArguments, sortProps } = useServerSort(SORTS);
  const list = usePagedList(api.endpoints.getRestockSuggestions, {
    ...scope,
    ...sortArguments,
    currency: selectedCurrency,
    budgetAmount,
  });
  // The last result stays visible if another budget fails to load, so that its field stays too.
  const [suggestions, setSuggestions] = useState<RestockSuggestions>();
  if (list.data && list.data !== suggestions) setSuggestions(list.data);
  const currency = suggestions?.currency ?? undefined;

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
    list,
    sortProps,
    suggestions,
    currency,
    changeCurrency,
    budget,
    changeBudget,
    /** False while the visible suggestions belong to other inputs than the entered ones. */
    isCurrent: list.currentData !== undefined && !budget.error && budget.amount === budgetAmount,
  };
}
