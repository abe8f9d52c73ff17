import { View, type ViewProps } from 'react-native';

import { type Spacing, spacing } from '@/constants/spacing';

const JUSTIFICATIONS = {
  start: 'flex-start',
  between: 'space-between',
  end: 'flex-end',
  center: 'center',
} as const;
const ALIGNMENTS = {
  center: 'center',
  start: 'flex-start',
  end: 'flex-end',
  baseline: 'baseline',
  stretch: 'stretch',
} as const;

type Props = ViewProps & {
  gap?: Spacing;
  justify?: keyof typeof JUSTIFICATIONS;
  align?: keyof typeof ALIGNMENTS;
  wrap?: boolean;
};

export function Row({
  gap = 'sm',
  justify = 'start',
  align = 'center',
  wrap = false,
  style,
  ...viewProps
}: Props) {
  return (
    <View
      {...viewProps}
      style={[
        {
          flexDirection: 'row',
          flexWrap: wrap ? 'wrap' : 'nowrap',
          gap: spacing[gap],
          justifyContent: JUSTIFICATIONS[justify],
          alignItems: ALIGNMENTS[align],
        },
        style,
      ]}
    />
  );
}
