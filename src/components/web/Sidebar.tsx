import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/common/AppText';
import { Logo } from '@/components/common/Logo';
import { spacing } from '@/constants/spacing';
import type { Theme } from '@/constants/theme';
import { useThemedStyles } from '@/hooks/useThemedStyles';
import { useActiveMenuRoute } from '@/navigation/useActiveMenuRoute';
import { useMenuSections } from '@/navigation/useMenuSections';

import { SidebarLink } from './SidebarLink';

const SIDEBAR_WIDTH = 260;

export function Sidebar() {
  const { t } = useTranslation('navigation');
  const styles = useThemedStyles(createStyles);
  const insets = useSafeAreaInsets();
  const sections = useMenuSections();
  const activeRouteName = useActiveMenuRoute();

  return (
    <View
      role="navigation"
      aria-label={t('mainMenu')}
      style={[styles.sidebar, { paddingTop: insets.top }]}
    >
      <ScrollView contentContainerStyle={styles.content}>
        <View style={styles.logo}>
          <Logo hasName />
        </View>
        {sections.map(({ group, title, entries }) => (
          <View key={group}>
            <AppText variant="micro" weight="semibold" color="secondary" style={styles.groupTitle}>
              {title}
            </AppText>
            {entries.map((entry) => (
              <SidebarLink
                key={entry.name}
                entry={entry}
                isActive={entry.name === activeRouteName}
              />
            ))}
          </View>
        ))}
      </ScrollView>
    </View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    sidebar: {
      width: SIDEBAR_WIDTH,
      backgroundColor: colors.card,
      borderRightWidth: 1,
      borderColor: colors.border,
    },
    content: { padding: spacing.md, gap: spacing.md },
    logo: { paddingHorizontal: spacing.md, paddingTop: spacing.md },
    groupTitle: {
      paddingHorizontal: spacing.md,
      paddingVertical: spacing.xs,
      textTransform: 'uppercase',
      letterSpacing: 0.8,
    },
  });
