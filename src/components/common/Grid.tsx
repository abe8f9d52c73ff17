import { Children, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { type Spacing, spacing } from '@/constants/spacing';
import { useLayoutWidth } from '@/hooks/useLayoutWidth';

import { Fill } from './Fill';
import { Row } from './Row';
import { Stack } from './Stack';

type Props = { minItemWidth: number; maxColumns?: number; gap?: Spacing; children: ReactNode };

/** Equal-width cells. `minItemWidth` scales with the system font size. */
export function Grid({ minItemWidth, maxColumns = Infinity, gap = 'sm', children }: Props) {
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const [width, handleLayout] = useLayoutWidth(windowWidth - 2 * spacing.lg);
  const items = Children.toArray(children);
  const fittingCount = Math.floor(
    (width + spacing[gap]) / (minItemWidth * fontScale + spacing[gap]),
  );
  const rowCount = Math.ceil(items.length / Math.max(1, Math.min(fittingCount, maxColumns)));
  const columnCount = Math.ceil(items.length / rowCount);

  return (
    <Stack gap={gap} onLayout={handleLayout}>
      {Array.from({ length: rowCount }, (_, rowIndex) => (
        <Row key={rowIndex} gap={gap} align="stretch">
          {items
            .slice(rowIndex * columnCount, (rowIndex + 1) * columnCount)
            .map((item, columnIndex) => (
              <Fill key={columnIndex}>{item}</Fill>
            ))}
        </Row>
      ))}
    </Stack>
  );
}
