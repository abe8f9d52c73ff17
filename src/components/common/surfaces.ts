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
