import { StyleSheet, View } from 'react-native';

import type { Tone } from '@/constants/colors';
import { radius } from '@/constants/spacing';
import { useTheme } from '@/hooks/useTheme';

type Props = { fraction: number; label: string; tone?: Tone; markerFraction?: number };

function toPercentage(fraction: number): number {
  return Math.round(Math.min(1, Math.max(0, fraction || 0)) * 100);
}

export function ProgressBar({ fraction, label, tone = 'brand', markerFraction }: Props) {
  const { colors } = useTheme();
  const percentage = toPercentage(fraction);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={[styles.bar, { backgroundColor: colors.track }]}
    >
      <View
        style={[
          styles.bar,
          { width: `${percentage}%`, backgroundColor: colors.tones[tone].graphic },
        ]}
      />
      {markerFraction !== undefined && (
        <View
          style={[
            styles.marker,
            { left: `${toPercentage(markerFraction)}%`, backgroundColor: colors.selection },
          ]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 6, borderRadius: radius.pill },
  marker: { position: 'absolute', top: -3, width: 2, height: 12, marginLeft: -1, borderRadius: 1 },
});
