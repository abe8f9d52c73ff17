import type { ReactNode } from 'react';

import { useIsCompact } from '@/hooks/useIsCompact';

/** The leading tile of a dense row. It is left out on the narrowest phones, where the text needs the width. */
export function RowTile({ children }: { children: ReactNode }) {
  return useIsCompact() ? null : children;
}
