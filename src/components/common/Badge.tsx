import { StyleSheet } from 'react-native';

import type { Tone } from '@/constants/colors';
import { radius, spacing } from '@/constants/spacing';
import { useTheme } from '@/hooks/useTheme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Row } from './Row';

type Props = { label: string; tone?: Tone; icon?: IconName };

export function Badge({ label, tone = 'neutral', icon }: Props) {
  const { colors } = useTheme();
  // The outer row keeps the pill at its content width inside a stretching parent.
  return (
    <Row>
      <Row gap="xs" style={[styles.badge, { backgroundColor: colors.tones[tone].tint }]}>
        {icon && <Icon name={icon} size={12} color={tone} />}
        <AppText variant="micro" weight="semibold" color={tone} style={styles.label}>
          {label}
        </AppText>
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexShrink: 1,
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radius.pill,
  },
  label: { flexShrink: 1 },
});
