import { type ComponentRef, type ReactNode, useRef } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { InvitationGate } from '@/components/account/InvitationGate';
import { ScreenBannerContext } from '@/components/common/ScreenBannerContext';
import { NO_FOCUS_RING } from '@/components/common/surfaces';
import { EditReviewProvider } from '@/components/offline/EditReviewProvider';
import { Sidebar } from '@/components/web/Sidebar';
import { SkipLink } from '@/components/web/SkipLink';
import { useAccountSync } from '@/hooks/useAccountSync';
import { useIsWide } from '@/hooks/useIsWide';
import { useModulePreload } from '@/hooks/useModulePreload';
import { usePrefetch } from '@/hooks/usePrefetch';
import { usePushRegistration } from '@/hooks/usePushRegistration';
import { useOnboardingRedirect } from '@/navigation/useOnboardingRedirect';
import { usePushRouting } from '@/navigation/usePushRouting';

import { AccountBanners } from './AccountBanners';
import { AccountLoadingScreen } from './AccountLoadingScreen';

function OnboardingRedirect() {
  useOnboardingRedirect();
  return null;
}

function LoadedAccountShell({ children }: { children: ReactNode }) {
  const isWide = useIsWide();
  const hasSkipLink = isWide && Platform.OS === 'web';
  const mainRef = useRef<ComponentRef<typeof View>>(null);
  usePrefetch();
  useModulePreload();
  usePushRegistration();

  return (
    <ScreenBannerContext value={<AccountBanners />}>
      <View style={styles.shell}>
        {hasSkipLink && <SkipLink onPress={() => mainRef.current?.focus()} />}
        {isWide && <Sidebar />}
        <View ref={mainRef} role="main" tabIndex={-1} style={styles.content}>
          <EditReviewProvider>{children}</EditReviewProvider>
        </View>
      </View>
      <InvitationGate>
        <OnboardingRedirect />
      </InvitationGate>
    </ScreenBannerContext>
  );
}

/** Surrounds every signed-in screen. It renders `children` only once the account is loaded. */
export function AccountShell({ children }: { children: ReactNode }) {
  const query = useAccountSync();
  usePushRouting();

  if (!query.currentData) return <AccountLoadingScreen query={query} />;
  return <LoadedAccountShell>{children}</LoadedAccountShell>;
}

const styles = StyleSheet.create({
  shell: { flex: 1, flexDirection: 'row' },
  content: { ...NO_FOCUS_RING, flex: 1 },
});
