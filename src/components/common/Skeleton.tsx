import { type DimensionValue, View } from 'react-native';

import { radius } from '@/constants/spacing';
import { useTheme } from '@/hooks/useTheme';

type Props = { width?: DimensionValue; height?: number; isOnHeader?: boolean };

export function Skeleton({ width = '100%', height = 12, isOnHeader = false }: Props) {
  const { colors } = useTheme();
  return (
    <View
      style={{
        width,
        height,
        borderRadius: radius.tile,
        backgroundColor: isOnHeader ? colors.headerControl : colors.track,
      }}
    />
  );
}
