import { FlatList } from 'react-native';

import type { VirtualListEntry, VirtualListProps } from './virtualListTypes';

/** FlashList recycles rows out of document order, which the Tab key and screen readers follow. */
export function VirtualList<Entry extends VirtualListEntry>(props: VirtualListProps<Entry>) {
  return <FlatList {...props} initialNumToRender={16} windowSize={5} onEndReachedThreshold={1} />;
}
