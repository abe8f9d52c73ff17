import { useWindowDimensions } from 'react-native';

import { LARGE_FONT_SCALE } from '@/constants/fonts';

/** Whether the system's text size leaves no room for two texts side by side on a phone. */
export function useHasLargeText(): boolean {
  return useWindowDimensions().fontScale >= LARGE_FONT_SCALE;
}
