import type { FlatListProps } from 'react-native';
import type { ReactElement } from 'react';

export type VirtualListProps<Entry> = Pick<
  FlatListProps<Entry>,
  'testID' | 'refreshControl' | 'keyboardShouldPersistTaps' | 'keyboardDismissMode'
> & {
  data: Entry[];
  renderItem: (info: { item: Entry }) => ReactElement;
  ListHeaderComponent: ReactElement;
  ListFooterComponent: ReactElement;
  onEndReached?: () => void;
};

/** Only entries of the same `type` reuse each other's views. */
export type VirtualListEntry = { key: string; type: string };
