import '@/locales';

import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ToastHost } from '@/components/common/ToastHost';
import { RootErrorBoundary } from '@/components/shell/RootErrorBoundary';
import { fontAssets } from '@/constants/fonts';
import { DemoOrAccountProvider } from '@/demo/DemoOrAccountProvider';
import { useIsWide } from '@/hooks/useIsWide';
import { RootNavigator } from '@/navigation/RootNavigator';
import { ServicesContext } from '@/services/ServicesContext';
import type { Services } from '@/services/types';
import { useAppSelector } from '@/store/hooks';
import { selectSession } from '@/store/sessionSlice';

void SplashScreen.preventAutoHideAsync();

/** Keeps the splash screen until the fonts and the stored session have loaded. */
function AppContent() {
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const { status } = useAppSelector(selectSession);
  const isWide = useIsWide();
  const isReady = (areFontsLoaded || fontError !== null) && status !== 'restoring';

  useEffect(() => {
    if (isReady) void SplashScreen.hideAsync();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <>
      {/* On a phone the navy header is behind the status bar in both themes. */}
      <StatusBar style={isWide ? 'auto' : 'light'} />
      <RootErrorBoundary>
        <RootNavigator />
      </RootErrorBoundary>
      <ToastHost />
    </>
  );
}

export function App({ services }: { services: Services }) {
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <ServicesContext value={services}>
          <DemoOrAccountProvider>
            <AppContent />
          </DemoOrAccountProvider>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
