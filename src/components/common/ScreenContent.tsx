import { use } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { MAX_CONTENT_WIDTH, MAX_FORM_WIDTH, spacing } from '@/constants/spacing';
import type { Theme } from '@/constants/theme';
import { useIsWide } from '@/hooks/useIsWide';
import { useThemedStyles } from '@/hooks/useThemedStyles';

import { HeaderGradient } from './HeaderGradient';
import { ScreenBannerContext } from './ScreenBannerContext';
import { ScreenTitleBar } from './ScreenTitleBar';
import type { ScreenProps } from './screenTypes';
import { getCardSurface } from './surfaces';

/** Less than the height of a one-line banner, which would otherwise end on the header's edge. */
const OVERLAP_HEIGHT = 32;

/** Applies the screen's horizontal margins and maximum width. */
export function ScreenColumn({
  isNarrow = false,
  style,
  ...viewProps
}: ViewProps & Pick<ScreenProps, 'isNarrow'>) {
  const isWide = useIsWide();
  return (
    <View
      {...viewProps}
      style={[
        {
          width: '100%',
          alignSelf: 'center',
          maxWidth: isNarrow ? MAX_FORM_WIDTH : MAX_CONTENT_WIDTH,
          paddingHorizontal: isWide ? spacing.xl : spacing.lg,
        },
        style,
      ]}
    />
  );
}

/** The scrolling part of a screen: the wide header or the hero, the banners, then `children`. */
export function ScreenContent({
  isListHeader = false,
  ...props
}: ScreenProps & { isListHeader?: boolean }) {
  const { hero, toolbar, hasOverlap = false, banner, isNarrow, isCentered, children } = props;
  const styles = useThemedStyles(createStyles);
  const isWide = useIsWide();
  const hasOnlyBanners = isListHeader && !children && !hasOverlap;
  const appBanner = use(ScreenBannerContext);

  if (isWide) {
    return (
      <ScreenColumn isNarrow={isNarrow} style={styles.wideColumn}>
        {appBanner}
        {banner}
        <HeaderGradient style={[styles.wideHeader, hasOverlap && styles.wideOverlap]}>
          <ScreenTitleBar {...props} />
          {hero}
        </HeaderGradient>
        {toolbar ? <View style={styles.wideToolbar}>{toolbar}</View> : null}
        {children}
      </ScreenColumn>
    );
  }
  return (
    <>
      {hero || hasOverlap ? (
        <View
          style={[styles.hero, Boolean(hero) && styles.filledHero, hasOverlap && styles.overlap]}
        >
          {hero}
        </View>
      ) : null}
      <ScreenColumn
        style={[
          styles.column,
          hasOverlap && styles.overlappingColumn,
          hasOnlyBanners && styles.bannerColumn,
          isCentered && styles.fullHeight,
        ]}
      >
        {appBanner}
        {banner}
        {isCentered ? <View style={[styles.fullHeight, styles.center]}>{children}</View> : children}
        {hasOnlyBanners && <View />}
      </ScreenColumn>
    </>
  );
}

const createStyles = (theme: Theme) =>
  StyleSheet.create({
    column: { paddingTop: spacing.md, gap: spacing.md },
    // Cancels the list's own top padding. The column ends in an empty view, so a banner brings its gap.
    bannerColumn: { marginBottom: -spacing.md },
    fullHeight: { flexGrow: 1 },
    center: { justifyContent: 'center', gap: spacing.md },
    overlappingColumn: { paddingTop: 0 },
    hero: { paddingHorizontal: spacing.lg, backgroundColor: theme.colors.headerEnd },
    filledHero: { paddingBottom: spacing.md },
    overlap: {
      borderBottomWidth: OVERLAP_HEIGHT,
      borderColor: theme.colors.headerEnd,
      marginBottom: -OVERLAP_HEIGHT,
    },
    wideColumn: { paddingTop: spacing.xl, gap: spacing.lg },
    wideHeader: { padding: spacing.xl, gap: spacing.lg, borderRadius: spacing.xl },
    wideOverlap: {
      paddingBottom: OVERLAP_HEIGHT + spacing.lg,
      marginBottom: -OVERLAP_HEIGHT - spacing.lg,
    },
    wideToolbar: { ...getCardSurface(theme), overflow: 'hidden' },
  });
