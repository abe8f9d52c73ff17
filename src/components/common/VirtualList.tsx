import { FlashList } from '@shopify/flash-list';

import type { VirtualListEntry, VirtualListProps } from './virtualListTypes';

// New rows at the top must be visible, and a changed filter must not keep the old scroll anchor.
const SCROLL_ANCHORING = { disabled: true };

export function VirtualList<Entry extends VirtualListEntry>(props: VirtualListProps<Entry>) {
  return (
    <FlashList
      {...props}
      keyExtractor={(entry) => entry.key}
      getItemType={(entry) => entry.type}
      onEndReachedThreshold={1}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
    />
  );
}
