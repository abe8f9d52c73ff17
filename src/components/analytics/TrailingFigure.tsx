import type { ReactNode } from 'react';

import { AppText } from '@/components/common/AppText';
import { Stack } from '@/components/common/Stack';
import type { Tone } from '@/constants/colors';
import { useHasLargeText } from '@/hooks/useHasLargeText';

type Props = { value: string; tone?: Tone; children?: ReactNode };

/** A figure at the end of a row, above its trend or badge. */
export function TrailingFigure({ value, tone, children }: Props) {
  const alignItems = useHasLargeText() ? 'flex-start' : 'flex-end';
  return (
    <Stack gap="xs" style={{ alignItems }}>
      <AppText variant="label" weight="semibold" color={tone} align="right">
        {value}
      </AppText>
      {children}
    </Stack>
  );
}
