import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use } from 'react';
import { KeyboardAvoidingView, Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/constants/spacing';
import type { Theme } from '@/constants/theme';
import { useIsWide } from '@/hooks/useIsWide';
import { useThemedStyles } from '@/hooks/useThemedStyles';

import { HeaderGradient } from './HeaderGradient';
import { ScreenColumn } from './ScreenContent';
import { ScreenTitleBar } from './ScreenTitleBar';
import type { ScreenProps } from './screenTypes';
import { useIsScreenFocused } from './useIsScreenFocused';

/** The parts of a screen that do not scroll. `children` is the scroll view. */
export function ScreenFrame({ isList = false, ...props }: ScreenProps & { isList?: boolean }) {
  const { headerContent, toolbar, footer, children } = props;
  const styles = useThemedStyles(createStyles);
  const isWide = useIsWide();
  const insets = useSafeAreaInsets();
  const hasTabBar = use(BottomTabBarHeightContext) !== undefined && !isWide;
  const isFooterInline = isWide && !isList && Boolean(footer);
  const bottomInset = hasTabBar ? 0 : insets.bottom;
  // In a browser, an inactive tab stays behind the active one, where the Tab key would reach it.
  const isHidden = !useIsScreenFocused() && Platform.OS === 'web';

  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the home bar, so the padding for it may go behind the keyboard.
      keyboardVerticalOffset={-bottomInset}
      style={[styles.screen, isWide && { paddingTop: insets.top }, isHidden && styles.hidden]}
    >
      {!isWide && (
        <HeaderGradient style={[styles.header, { paddingTop: insets.top + spacing.md }]}>
          <ScreenTitleBar {...props} />
          {headerContent}
        </HeaderGradient>
      )}
      {!isWide && toolbar ? <View style={styles.toolbar}>{toolbar}</View> : null}
      <View style={isFooterInline ? styles.fittedBody : styles.body}>{children}</View>
      {footer ? (
        <View
          testID="screen-footer"
          style={[!isFooterInline && styles.footerBar, { paddingBottom: bottomInset + spacing.md }]}
        >
          <ScreenColumn isNarrow={isWide && props.isNarrow}>
            <View style={[styles.footerContent, isWide && styles.wideFooterContent]}>{footer}</View>
          </ScreenColumn>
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
    hidden: { display: 'none' },
    header: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md, gap: spacing.md },
    toolbar: { backgroundColor: colors.card, borderBottomWidth: 1, borderColor: colors.border },
    body: { flex: 1 },
    fittedBody: { flexShrink: 1, marginBottom: spacing.sm },
    footerBar: {
      paddingTop: spacing.md,
      backgroundColor: colors.card,
      borderTopWidth: 1,
      borderColor: colors.border,
    },
    footerContent: { gap: spacing.sm },
    wideFooterContent: { alignSelf: 'flex-end', width: 420 },
  });
