import { useWindowDimensions } from 'react-native';

import { WIDE_WINDOW_WIDTH } from '@/constants/spacing';

export function useIsWide(): boolean {
  return useWindowDimensions().width >= WIDE_WINDOW_WIDTH;
}
