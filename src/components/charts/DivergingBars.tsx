import { scaleLinear } from 'd3-scale';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Touchable } from '@/components/common/Touchable';
import { MIN_TOUCH_SIZE, spacing } from '@/constants/spacing';
import { useHasLargeText } from '@/hooks/useHasLargeText';
import { useTheme } from '@/hooks/useTheme';

type DivergingRow = {
  key: string;
  label: string;
  value: number;
  valueLabel: string;
  onPress?: () => void;
};

/** Horizontal bars on one scale: gains to the right of a shared zero line, losses to its left. */
export function DivergingBars({ rows }: { rows: readonly DivergingRow[] }) {
  const { colors } = useTheme();
  const hasLargeText = useHasLargeText();
  const values = rows.map(({ value }) => value);
  const toPercentage = scaleLinear([Math.min(0, ...values), Math.max(0, ...values)], [0, 100]);
  const zero = toPercentage(0);

  return (
    <View>
      {rows.map(({ key, label, value, valueLabel, onPress }) => {
        const Container = onPress ? Touchable : View;
        const tone = value < 0 ? 'negative' : 'positive';
        return (
          <Container
            key={key}
            accessible
            {...(onPress && { onPress })}
            style={[hasLargeText ? styles.column : styles.row, onPress && styles.target]}
          >
            <AppText variant="label" numberOfLines={2} style={!hasLargeText && styles.label}>
              {label}
            </AppText>
            <View style={[styles.track, !hasLargeText && styles.rowTrack]}>
              <View
                style={[styles.zeroLine, { left: `${zero}%`, backgroundColor: colors.border }]}
              />
              {value !== 0 && (
                <View
                  style={[
                    styles.bar,
                    {
                      left: `${toPercentage(Math.min(0, value))}%`,
                      width: `${Math.abs(toPercentage(value) - zero)}%`,
                      backgroundColor: colors.tones[tone].graphic,
                    },
                  ]}
                />
              )}
            </View>
            <AppText
              variant="label"
              weight="semibold"
              color={value === 0 ? 'secondary' : tone}
              align="right"
              style={styles.value}
            >
              {valueLabel}
            </AppText>
          </Container>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, minHeight: 34 },
  column: { paddingVertical: spacing.xs },
  rowTrack: { flex: 1 },
  target: { minHeight: MIN_TOUCH_SIZE },
  label: { width: '36%' },
  value: { minWidth: '26%' },
  track: { height: 24, justifyContent: 'center' },
  zeroLine: { position: 'absolute', top: 0, bottom: 0, width: 1 },
  bar: { height: 12, minWidth: 2, borderRadius: 4 },
});
