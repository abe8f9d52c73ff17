import { useRef } from 'react';

import { playOutcomeHaptic } from '@/components/common/haptics';
import { useMarketplaceScope } from '@/hooks/useMarketplaceScope';
import { type ScanCodeApiArg, useScanCodeMutation } from '@/lib/api/generated';

export type Lookup = ReturnType<typeof useLookup>;

/** The latest lookup in the selected marketplace. One runs at a time. */
export function useLookup() {
  const { marketplaces } = useMarketplaceScope();
  const [scanCode, { data, error, isLoading, originalArgs, reset }] = useScanCodeMutation();
  // `isLoading` changes only with the next render, and a camera reports frames before it.
  const isRunning = useRef(false);

  async function lookUp(request: ScanCodeApiArg) {
    if (isRunning.current) return;
    isRunning.current = true;
    const result = await scanCode({ marketplaceId: marketplaces[0]?.id, ...request });
    isRunning.current = false;
    playOutcomeHaptic(!result.error);
  }

  return {
    data: isLoading || error ? undefined : data,
    error: isLoading ? undefined : error,
    isLoading,
    request: originalArgs,
    lookUp,
    retry: () => originalArgs && lookUp(originalArgs),
    reset,
  };
}
