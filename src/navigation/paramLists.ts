import type { NavigatorScreenParams } from '@react-navigation/native';

import type { AppParamList } from './routes';

type AuthParamList = {
  Welcome: undefined;
  SignInEmail: undefined;
  SignInCode: { email: string };
};

/** The root stack holds the tabs, with every other screen above them. */
export type RootStackParamList = AuthParamList &
  AppParamList & { Tabs: NavigatorScreenParams<AppParamList> | undefined };

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends RootStackParamList {}
  }
}
