import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Row } from '@/components/common/Row';
import type { Tone } from '@/constants/colors';
import { radius, spacing } from '@/constants/spacing';
import { useTheme } from '@/hooks/useTheme';

export function LegendDot({ tone }: { tone: Tone }) {
  const { colors } = useTheme();
  return (
    <View
      style={{
        width: 8,
        height: 8,
        borderRadius: radius.pill,
        backgroundColor: colors.tones[tone].graphic,
      }}
    />
  );
}

export function ChartLegend({ items }: { items: readonly { label: string; tone: Tone }[] }) {
  return (
    <Row wrap gap="none" style={{ columnGap: spacing.lg, flexShrink: 1 }}>
      {items.map(({ label, tone }) => (
        <Row key={label} gap="xs" style={styles.shrinking}>
          <LegendDot tone={tone} />
          <AppText variant="caption" color="secondary" style={styles.shrinking}>
            {label}
          </AppText>
        </Row>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ shrinking: { flexShrink: 1 } });
