import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { InvitationGate } from '@/components/account/InvitationGate';
import { ScreenBannerContext } from '@/components/common/ScreenBannerContext';
import { Sidebar } from '@/components/web/Sidebar';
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
  usePrefetch();
  useModulePreload();
  usePushRegistration();

  return (
    <ScreenBannerContext value={<AccountBanners />}>
      <View style={styles.shell}>
        {isWide && <Sidebar />}
        <View role="main" style={styles.content}>
          {children}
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
  content: { flex: 1 },
});
