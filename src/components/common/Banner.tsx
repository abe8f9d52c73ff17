import { StyleSheet } from 'react-native';

import type { Tone } from '@/constants/colors';
import { radius, spacing } from '@/constants/spacing';
import { useIsCompact } from '@/hooks/useIsCompact';
import { useTheme } from '@/hooks/useTheme';

import { AppText } from './AppText';
import type { Action } from './controlTypes';
import { Fill } from './Fill';
import { Icon, type IconName } from './Icon';
import { Row } from './Row';
import { SplitRow } from './SplitRow';
import { TextLink } from './TextLink';
import { useAnnouncement } from './useAnnouncement';

const DEFAULT_ICONS: Partial<Record<Tone, IconName>> = {
  warning: 'alert-circle-outline',
  negative: 'warning-outline',
  positive: 'checkmark-circle-outline',
};

/** On the narrowest phones, a longer message beside an action would be a column of single words. */
const MAX_COMPACT_INLINE_LENGTH = 50;

type Props = { message: string; title?: string; tone?: Tone; icon?: IconName; action?: Action };

export function Banner({ message, title, tone = 'warning', icon, action }: Props) {
  const { colors } = useTheme();
  const isCompact = useIsCompact();
  useAnnouncement(tone === 'negative' ? message : undefined);
  return (
    <Row
      role={tone === 'negative' ? 'alert' : undefined}
      aria-live="polite"
      gap="md"
      style={[styles.banner, { backgroundColor: colors.tones[tone].tint }]}
    >
      <Icon name={icon ?? DEFAULT_ICONS[tone] ?? 'information-circle-outline'} color={tone} />
      <Fill>
        <SplitRow
          isStacked={isCompact && message.length > MAX_COMPACT_INLINE_LENGTH}
          trailing={action && <TextLink {...action} color={tone} />}
        >
          {title !== undefined && (
            <AppText variant="label" weight="semibold" color={tone}>
              {title}
            </AppText>
          )}
          <AppText variant="caption" color={tone}>
            {message}
          </AppText>
        </SplitRow>
      </Fill>
    </Row>
  );
}

const styles = StyleSheet.create({ banner: { padding: spacing.md, borderRadius: radius.control } });
