import { useMemo } from 'react';

import type { Theme } from '@/constants/theme';

import { useTheme } from './useTheme';

/** `createStyles` must be a module-level function, so that the result changes only with the theme. */
export function useThemedStyles<Styles>(createStyles: (theme: Theme) => Styles): Styles {
  const theme = useTheme();
  return useMemo(() => createStyles(theme), [createStyles, theme]);
}
