import { StyleSheet, View } from 'react-native';

import type { Tone } from '@/constants/colors';
import { radius } from '@/constants/spacing';
import { useTheme } from '@/hooks/useTheme';

import { Icon, type IconName } from './Icon';

type Props = { icon: IconName; tone?: Tone; size?: number };

export function IconTile({ icon, tone = 'brand', size = 36 }: Props) {
  const { colors } = useTheme();
  return (
    <View
      style={[styles.tile, { width: size, height: size, backgroundColor: colors.tones[tone].tint }]}
    >
      <Icon name={icon} size={Math.round(size * 0.52)} color={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.tile },
});
