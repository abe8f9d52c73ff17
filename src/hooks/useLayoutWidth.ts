import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/** Returns a view's width and its `onLayout` handler. A hidden view (width 0) keeps its last width. */
export function useLayoutWidth(initialWidth = 0): [number, (event: LayoutChangeEvent) => void] {
  const [width, setWidth] = useState(initialWidth);
  const handleLayout = ({ nativeEvent: { layout } }: LayoutChangeEvent) => {
    if (layout.width > 0) setWidth(layout.width);
  };
  return [width, handleLayout];
}
