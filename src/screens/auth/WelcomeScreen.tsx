import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AuthSplitLayout } from '@/components/auth/AuthSplitLayout';
import { SignInButton } from '@/components/auth/SignInButton';
import { WelcomeHero } from '@/components/auth/WelcomeHero';
import { AppText } from '@/components/common/AppText';
import { Banner } from '@/components/common/Banner';
import { Stack } from '@/components/common/Stack';
import { TryDemoButton } from '@/components/demo/TryDemoButton';
import { spacing } from '@/constants/spacing';
import { useIsWide } from '@/hooks/useIsWide';
import { useAppSelector } from '@/store/hooks';
import { selectSession } from '@/store/sessionSlice';

/** Below this window height, the illustration would push the buttons off the screen. */
const MIN_ILLUSTRATED_HEIGHT = 760;

function WelcomeActions() {
  const { t } = useTranslation('auth');
  const { hasExpired } = useAppSelector(selectSession);

  return (
    <Stack>
      {hasExpired && <Banner tone="info" message={t('welcome.sessionExpired')} />}
      <SignInButton />
      <TryDemoButton />
      <AppText variant="caption" color="secondary" align="center">
        {t('welcome.noCard')}
      </AppText>
    </Stack>
  );
}

export function WelcomeScreen() {
  const { t } = useTranslation('auth');
  const isWide = useIsWide();
  const insets = useSafeAreaInsets();
  const { height, fontScale } = useWindowDimensions();

  if (isWide) {
    return (
      <AuthSplitLayout>
        <AppText role="heading" variant="title" align="center">
          {t('welcome.heading')}
        </AppText>
        <WelcomeActions />
      </AuthSplitLayout>
    );
  }
  return (
    <ScrollView
      bounces={false}
      contentContainerStyle={[styles.content, { paddingBottom: insets.bottom }]}
    >
      <WelcomeHero hasIllustration={height / fontScale >= MIN_ILLUSTRATED_HEIGHT} />
      <View style={styles.actions}>
        <WelcomeActions />
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  actions: {
    width: '100%',
    maxWidth: 488,
    alignSelf: 'center',
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.xxl,
  },
});
