import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/constants/spacing';
import type { Theme } from '@/constants/theme';
import { useIsWide } from '@/hooks/useIsWide';
import { useThemedStyles } from '@/hooks/useThemedStyles';

import { HeaderGradient } from './HeaderGradient';
import { ScreenTitleBar } from './ScreenTitleBar';
import type { ScreenProps } from './screenTypes';

/** The parts of a screen that do not scroll. `children` is the scroll view. */
export function ScreenFrame(props: ScreenProps) {
  const { headerContent, toolbar, footer, children } = props;
  const styles = useThemedStyles(createStyles);
  const isWide = useIsWide();
  const insets = useSafeAreaInsets();
  const hasTabBar = use(BottomTabBarHeightContext) !== undefined && !isWide;
  const bottomInset = hasTabBar ? 0 : insets.bottom;

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.screen, isWide && { paddingTop: insets.top }]}
    >
      {!isWide && (
        <HeaderGradient style={[styles.header, { paddingTop: insets.top + spacing.md }]}>
          <ScreenTitleBar {...props} />
          {headerContent}
        </HeaderGradient>
      )}
      {!isWide && toolbar ? <View style={styles.toolbar}>{toolbar}</View> : null}
      <View style={styles.body}>{children}</View>
      {footer ? (
        <View style={[styles.footer, { paddingBottom: bottomInset + spacing.md }]}>
          <View style={[styles.footerContent, isWide && styles.wideFooterContent]}>{footer}</View>
        </View>
      ) : (
        <View style={{ height: bottomInset }} />
      )}
    </KeyboardAvoidingView>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    screen: { flex: 1, backgroundColor: colors.page },
    header: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md, gap: spacing.md },
    toolbar: { backgroundColor: colors.card, borderBottomWidth: 1, borderColor: colors.border },
    body: { flex: 1 },
    footer: {
      paddingTop: spacing.md,
      paddingHorizontal: spacing.lg,
      backgroundColor: colors.card,
      borderTopWidth: 1,
      borderColor: colors.border,
    },
    footerContent: { gap: spacing.sm },
    wideFooterContent: { alignSelf: 'center', width: 420 },
  });
