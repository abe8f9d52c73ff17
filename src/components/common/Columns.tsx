import { Children, type ReactNode } from 'react';

import { useIsWide } from '@/hooks/useIsWide';

import { Fill } from './Fill';
import { Row } from './Row';
import { Stack } from './Stack';

type Props = { weights?: number[]; children: ReactNode };

/** Places its children side by side on a wide window, and stacks them otherwise. */
export function Columns({ weights = [], children }: Props) {
  const isWide = useIsWide();
  if (!isWide) return <Stack>{children}</Stack>;
  return (
    <Row gap="lg" align="stretch">
      {Children.map(
        children,
        (child, index) => child && <Fill style={{ flex: weights[index] ?? 1 }}>{child}</Fill>,
      )}
    </Row>
  );
}
