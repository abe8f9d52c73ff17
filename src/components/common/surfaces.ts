import type { ViewStyle } from 'react-native';

import { radius } from '@/constants/spacing';
import type { Theme } from '@/constants/theme';

export function getCardSurface({ colors, shadows }: Theme): ViewStyle {
  return {
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderWidth: 1,
    borderRadius: radius.card,
    boxShadow: shadows.card,
  };
}

/** For an element that shows its focus in another way, or that is no control. */
export const NO_FOCUS_RING = { outlineWidth: 0, outlineStyle: 'solid' } as const;
