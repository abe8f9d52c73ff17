import { StyleSheet, View } from 'react-native';

import type { Tone } from '@/constants/colors';
import { radius, spacing } from '@/constants/spacing';
import { useTheme } from '@/hooks/useTheme';

import { AppText } from './AppText';
import { Button } from './Button';
import type { Action } from './controlTypes';
import { Icon, type IconName } from './Icon';
import { Stack } from './Stack';
import { getCardSurface } from './surfaces';

type Props = {
  icon: IconName;
  badgeIcon?: IconName;
  tone?: Tone;
  title: string;
  message?: string;
  action?: Action & { disabled?: boolean; isLoading?: boolean };
  secondaryAction?: Action;
  /** Omits the card, for use inside a card or a sheet. */
  isPlain?: boolean;
};

export function EmptyState({
  icon,
  badgeIcon,
  tone = 'brand',
  title,
  message,
  action,
  secondaryAction,
  isPlain = false,
}: Props) {
  const theme = useTheme();
  const { colors } = theme;
  const { tint } = colors.tones[tone];
  return (
    <View style={[styles.container, !isPlain && getCardSurface(theme)]}>
      <View style={[styles.circle, styles.illustration]}>
        <View
          style={[StyleSheet.absoluteFill, styles.circle, styles.halo, { backgroundColor: tint }]}
        />
        <View style={[styles.circle, styles.disc, { backgroundColor: tint }]}>
          <Icon name={icon} size={44} color={tone} />
        </View>
        {badgeIcon && (
          <View
            style={[
              styles.circle,
              styles.badge,
              { backgroundColor: colors.accent, borderColor: colors.card },
            ]}
          >
            <Icon name={badgeIcon} color="onAccent" />
          </View>
        )}
      </View>
      <Stack gap="sm" style={styles.column}>
        <AppText role="heading" variant="heading" align="center">
          {title}
        </AppText>
        {message !== undefined && (
          <AppText variant="label" color="secondary" align="center">
            {message}
          </AppText>
        )}
      </Stack>
      {(action ?? secondaryAction) && (
        <Stack gap="sm" style={styles.column}>
          {action && <Button {...action} />}
          {secondaryAction && <Button variant="ghost" {...secondaryAction} />}
        </Stack>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    gap: spacing.xl,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.xxl,
  },
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill },
  illustration: { width: 132, height: 132 },
  halo: { opacity: 0.5 },
  disc: { width: 92, height: 92 },
  badge: { position: 'absolute', right: 2, bottom: 6, width: 42, height: 42, borderWidth: 3 },
  column: { width: '100%', maxWidth: 380 },
});
