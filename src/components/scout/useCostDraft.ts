import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { useIsDemo } from '@/hooks/useAccess';
import type { ScoutProductDetail } from '@/lib/api/generated';
import { createOptionalMoneySchema } from '@/lib/forms/schemas';
import { formatMoneyInput, getCurrencySymbol } from '@/lib/money/format';

import { useSaveItem } from './useSaveItem';

/** A cost that is parsed as it is typed, and saved on blur or when the next scan replaces it. */
export function useCostDraft(detail: ScoutProductDetail, field: 'unit_cost' | 'shipping_cost') {
  const { currency } = detail.product;
  const storedAmount = detail.item?.[field] ?? null;
  const saveItem = useSaveItem();
  const isDemo = useIsDemo();
  const [draft, setDraft] = useState<string | null>(null);
  const hasUnsavedChange = useRef(false);
  const text = draft ?? formatMoneyInput(storedAmount, currency);
  const parsed = createOptionalMoneySchema(currency).safeParse(text);

  async function saveDraft() {
    if (!hasUnsavedChange.current || !parsed.success || isDemo) return;
    hasUnsavedChange.current = false;
    if (!(await saveItem(detail, { [field]: parsed.data }))) hasUnsavedChange.current = true;
  }

  const saveOnUnmount = useEffectEvent(saveDraft);
  useEffect(() => () => void saveOnUnmount(), []);

  return {
    amount: parsed.data ?? null,
    inputProps: {
      value: text,
      error: parsed.error?.issues[0]?.message,
      prefix: getCurrencySymbol(currency),
      inputMode: 'decimal',
      autoComplete: 'off',
      enterKeyHint: 'done',
      selectTextOnFocus: true,
      onBlur: saveDraft,
      onChangeText: (newText: string) => {
        hasUnsavedChange.current = true;
        setDraft(newText);
      },
    } as const,
  };
}
