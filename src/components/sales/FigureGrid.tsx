import type { ReactNode } from 'react';

import { Grid } from '@/components/common/Grid';
import { useIsWide } from '@/hooks/useIsWide';

/** A longer figure, such as "≈ CA$12,162", would wrap in a third of a phone's width. */
const MAX_SHORT_FIGURE_LENGTH = 9;

type Props = { figures: readonly string[]; children: ReactNode };

/** Lays out stat tiles in columns that fit the longest of `figures`. */
export function FigureGrid({ figures, children }: Props) {
  const isWide = useIsWide();
  const hasLongFigure = figures.some(({ length }) => length > MAX_SHORT_FIGURE_LENGTH);
  return (
    <Grid minItemWidth={isWide || hasLongFigure ? 128 : 104} gap={isWide ? 'md' : 'sm'}>
      {children}
    </Grid>
  );
}
