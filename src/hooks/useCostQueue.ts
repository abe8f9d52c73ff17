import { useState } from 'react';

import { type MissingCosts, useUpdateProductMutation } from '@/lib/api/generated';
import { divideOrNull } from '@/lib/format/numbers';

import { useCurrencyToday } from './useCurrencyToday';

type Entry = { amount: number; error?: unknown };

/**
 * Steps through `missingCosts.items`. A save advances at once, so that typing never waits for the
 * network; an entry whose request failed keeps its amount and can be sent again.
 */
export function useCostQueue(missingCosts: MissingCosts) {
  const { items, currency } = missingCosts;
  const getToday = useCurrencyToday();
  const [updateProduct] = useUpdateProductMutation();
  const [index, setIndex] = useState(0);
  const [entries, setEntries] = useState<Record<number, Entry>>({});
  const item = items[index];
  const enteredItems = items.filter(({ id }) => entries[id]);
  const failedItems = enteredItems.filter(({ id }) => entries[id]?.error);
  const savedItems = enteredItems.filter(({ id }) => !entries[id]?.error);
  const savedRevenue = savedItems.reduce((total, saved) => total + saved.revenue_amount, 0);

  const sendCost = async (productId: number, amount: number) => {
    // Entering a product's cost again corrects a typing error, so it replaces the first entry.
    const effectiveDate = entries[productId] ? null : getToday(currency);
    const costs = [{ currency, unit_cost: amount, effective_date: effectiveDate }];
    setEntries((current) => ({ ...current, [productId]: { amount } }));
    const { error } = await updateProduct({ productId, productUpdate: { costs } });
    if (error) setEntries((current) => ({ ...current, [productId]: { amount, error } }));
  };

  return {
    item,
    index,
    enteredAmount: item && entries[item.id]?.amount,
    nextItems: items.slice(index + 1, index + 6),
    savedCount: savedItems.length,
    remainingCount: missingCosts.missing_count - savedItems.length,
    failedCount: failedItems.length,
    error: failedItems[0] && entries[failedItems[0].id]?.error,
    coverage: divideOrNull(
      missingCosts.costed_revenue_amount + savedRevenue,
      missingCosts.revenue_amount,
    ),
    saveCost: (amount: number) => {
      if (item) void sendCost(item.id, amount);
      setIndex(index + 1);
    },
    retryFailedCosts: () => {
      for (const { id } of failedItems) {
        const entry = entries[id];
        if (entry) void sendCost(id, entry.amount);
      }
    },
    skipItem: () => setIndex(index + 1),
    showPreviousItem: () => setIndex(Math.max(0, index - 1)),
  };
}
