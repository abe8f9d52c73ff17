import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AccountShell } from '@/components/shell/AccountShell';
import { useDemoControls } from '@/demo/DemoContext';
import { useTheme } from '@/hooks/useTheme';
import { WelcomeScreen } from '@/screens/auth/WelcomeScreen';
import { useAppSelector } from '@/store/hooks';
import { selectHasAccount } from '@/store/sessionSlice';

import { createLinkingOptions } from './linking';
import { navigationRef } from './navigate';
import type { RootStackParamList } from './paramLists';
import { stackRouteNames } from './routeLists';
import { routes } from './routes';
import { screenComponents } from './screenComponents';
import { SignInCodeScreen, SignInEmailScreen } from './signInScreens';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootStackParamList>();

function useNavigationTheme() {
  const { colors, isDark } = useTheme();
  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  return {
    ...baseTheme,
    colors: { ...baseTheme.colors, background: colors.page, card: colors.card },
  };
}

export function RootNavigator() {
  const { t } = useTranslation(['navigation', 'auth']);
  const hasAccount = useAppSelector(selectHasAccount);
  const theme = useNavigationTheme();
  const [linking] = useState(createLinkingOptions);
  const { hasOpenedDemo } = useDemoControls();
  // Opening or closing the demo remounts the container, and the last URL names another store's records.
  const homeState = { routes: [{ name: hasAccount ? 'Tabs' : 'Welcome' }] };

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={theme}
      linking={linking}
      initialState={hasOpenedDemo ? homeState : undefined}
      documentTitle={{
        formatter: (options) =>
          options?.title ? t('pageTitle', { title: options.title }) : t('appName'),
      }}
    >
      <Stack.Navigator
        // A link opened while signed out continues to its screen after the sign-in.
        UNSTABLE_routeNamesChangeBehavior="lastUnhandled"
        layout={({ children }) =>
          hasAccount ? <AccountShell>{children}</AccountShell> : <>{children}</>
        }
        // From iOS 26, a drag anywhere goes back by default, including one along a chart.
        screenOptions={{ headerShown: false, fullScreenGestureEnabled: false }}
      >
        {hasAccount ? (
          <>
            <Stack.Screen name="Tabs" component={TabNavigator} />
            {stackRouteNames.map((name) => (
              <Stack.Screen
                key={name}
                name={name}
                component={screenComponents[name]}
                options={{ title: routes[name].getTitle() }}
              />
            ))}
          </>
        ) : (
          <>
            <Stack.Screen
              name="Welcome"
              component={WelcomeScreen}
              options={{ title: t('auth:welcome.title') }}
            />
            <Stack.Screen
              name="SignInEmail"
              component={SignInEmailScreen}
              options={{ title: t('auth:email.pageTitle') }}
            />
            <Stack.Screen
              name="SignInCode"
              component={SignInCodeScreen}
              options={{ title: t('auth:code.pageTitle') }}
            />
          </>
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
