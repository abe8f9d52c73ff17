import type { LinkingOptions } from '@react-navigation/native';
import { createURL } from 'expo-linking';

import type { RootStackParamList } from './paramLists';
import { stackRouteNames, tabRouteNames } from './routeLists';
import { routes, type RouteName } from './routes';

function createPathConfig(names: RouteName[]) {
  return Object.fromEntries(
    names.map((name) => [name, { path: routes[name].path, parse: routes[name].parse }]),
  );
}

/** Screen URLs start with /app/, because the API's routes occupy the root of the same origin. */
export function createLinkingOptions(): LinkingOptions<RootStackParamList> {
  return {
    prefixes: [createURL('/'), 'tallyport://'],
    config: {
      path: 'app',
      // Puts the tabs under a deep-linked screen, so that Back has a destination.
      initialRouteName: 'Tabs',
      screens: {
        Welcome: 'welcome',
        SignInEmail: 'sign-in',
        SignInCode: 'sign-in/code',
        Tabs: { screens: createPathConfig(tabRouteNames) },
        ...createPathConfig(stackRouteNames),
      },
    },
  };
}
