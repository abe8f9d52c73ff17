import type { ReactNode } from 'react';

import type { ScreenProps } from '@/components/common/screenTypes';
import type { StockCriteria } from '@/lib/inventory/filters';

/** Each view of the Inventory screen renders its own list inside the shared `frame`. */
export interface InventoryViewProps {
  frame: ScreenProps;
  marketplaceId: string | undefined;
}

export interface FilteredViewProps {
  frame: ScreenProps;
  criteria: StockCriteria;
  /** The search field of wide windows and the chips of the active filters. */
  filterBar: ReactNode;
  /** Given only while a search or filter is active. */
  onClearFilters?: () => void;
}
