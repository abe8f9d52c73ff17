import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';

import { AppText } from '@/components/common/AppText';
import { Icon } from '@/components/common/Icon';
import { Touchable } from '@/components/common/Touchable';
import { MIN_TOUCH_SIZE, radius, spacing } from '@/constants/spacing';
import type { Theme } from '@/constants/theme';
import { useThemedStyles } from '@/hooks/useThemedStyles';
import { openMenuRoute } from '@/navigation/navigate';
import { getRouteIcon } from '@/navigation/routeLists';
import type { MenuEntry } from '@/navigation/useMenuSections';

export function SidebarLink({ entry, isActive }: { entry: MenuEntry; isActive: boolean }) {
  const { t } = useTranslation('navigation');
  const styles = useThemedStyles(createStyles);
  const { name, title, missingTierName } = entry;

  return (
    <Touchable
      aria-label={missingTierName ? t('needsTier', { title, tier: missingTierName }) : title}
      aria-current={isActive ? 'page' : undefined}
      onPress={() => openMenuRoute(name)}
      style={[styles.link, isActive && styles.activeLink]}
    >
      <Icon name={getRouteIcon(name, isActive)} color={isActive ? 'accent' : 'secondary'} />
      <AppText
        weight={isActive ? 'semibold' : 'medium'}
        color={isActive ? 'brand' : 'primary'}
        style={styles.title}
      >
        {title}
      </AppText>
      {missingTierName !== null && <Icon name="lock-closed-outline" size={14} />}
    </Touchable>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    link: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      // With a mouse, denser rows let the whole menu fit a laptop's screen.
      minHeight: Platform.OS === 'web' ? 38 : MIN_TOUCH_SIZE,
      paddingHorizontal: spacing.md,
      borderRadius: radius.tile,
    },
    activeLink: { backgroundColor: colors.tones.brand.tint },
    title: { flex: 1 },
  });
