import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Path } from 'react-native-svg';

import { AppText } from '@/components/common/AppText';
import { HeaderGradient } from '@/components/common/HeaderGradient';
import { Logo } from '@/components/common/Logo';
import { Stack } from '@/components/common/Stack';
import { brandColors } from '@/constants/colors';
import { MAX_CHROME_FONT_SCALE } from '@/constants/fonts';
import { spacing } from '@/constants/spacing';
import { useIsCompact } from '@/hooks/useIsCompact';
import { useIsWide } from '@/hooks/useIsWide';

import { WelcomeIllustration } from './WelcomeIllustration';

/** The navy panel: above the actions on a phone, with a curved edge, and beside them when wide. */
export function WelcomeHero({ hasIllustration = true }: { hasIllustration?: boolean }) {
  const { t } = useTranslation('auth');
  const insets = useSafeAreaInsets();
  const isWide = useIsWide();
  const headlineVariant = useIsCompact() ? 'title' : 'hero';

  return (
    <View style={isWide ? styles.wideHero : styles.hero}>
      <HeaderGradient style={[styles.panel, { paddingTop: insets.top + spacing.xxl }]}>
        <Stack gap="xl" style={styles.column}>
          <Logo size={40} hasName isOnHeader />
          <Stack gap="sm">
            <AppText
              role="heading"
              variant={headlineVariant}
              color="onHeader"
              maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
            >
              {t('welcome.headline')}
              {'\n'}
              <AppText
                variant={headlineVariant}
                maxFontSizeMultiplier={MAX_CHROME_FONT_SCALE}
                style={styles.accent}
              >
                {t('welcome.headlineAccent')}
              </AppText>
            </AppText>
            <AppText variant="subheading" weight="regular" color="onHeaderSecondary">
              {t('welcome.description')}
            </AppText>
          </Stack>
          {hasIllustration && <WelcomeIllustration />}
        </Stack>
      </HeaderGradient>
      {!isWide && (
        <Svg
          aria-hidden
          width="100%"
          height={44}
          viewBox="0 0 100 44"
          preserveAspectRatio="none"
          style={styles.curve}
        >
          <Path d="M0 0A50 44 0 0 0 100 0Z" fill={brandColors.headerEnd} />
        </Svg>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { flexGrow: 1 },
  wideHero: { flex: 1 },
  panel: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.xl,
    paddingBottom: spacing.lg,
  },
  column: { width: '100%', maxWidth: 440, alignSelf: 'center' },
  accent: { color: brandColors.onHeaderAccent },
  // The overlap hides an anti-aliased seam under the gradient.
  curve: { marginTop: -1 },
});
