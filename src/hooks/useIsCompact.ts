import { useWindowDimensions } from 'react-native';

import { MAX_COMPACT_WINDOW_WIDTH } from '@/constants/spacing';

export function useIsCompact(): boolean {
  return useWindowDimensions().width <= MAX_COMPACT_WINDOW_WIDTH;
}
