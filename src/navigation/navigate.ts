import {
  CommonActions,
  createNavigationContainerRef,
  StackActions,
} from '@react-navigation/native';

import type { RootStackParamList } from './paramLists';
import { isTabRoute } from './routeLists';
import type { AppParamList, RouteName } from './routes';

export const navigationRef = createNavigationContainerRef<RootStackParamList>();

type RouteArguments<Name extends RouteName> = undefined extends AppParamList[Name]
  ? [name: Name, params?: AppParamList[Name]]
  : [name: Name, params: AppParamList[Name]];

function openTab(name: RouteName, params: unknown): void {
  navigationRef.dispatch(CommonActions.navigate('Tabs', { screen: name, params }, { pop: true }));
}

/** Opens a tab or a stack screen from anywhere, including a sheet or a notification handler. */
export function navigate<Name extends RouteName>(...[name, params]: RouteArguments<Name>): void {
  if (isTabRoute(name)) openTab(name, params);
  else navigationRef.dispatch(CommonActions.navigate(name, params));
}

/** Like navigate, but Back does not return to the current screen. */
export function replaceScreen<Name extends RouteName>(
  ...[name, params]: RouteArguments<Name>
): void {
  if (isTabRoute(name)) openTab(name, params);
  else navigationRef.dispatch(StackActions.replace(name, params));
}

export function goBack(): void {
  if (navigationRef.canGoBack()) navigationRef.goBack();
}

/** Opens a sidebar entry directly above the tabs, so that the stack does not grow with each click. */
export function openMenuRoute(name: RouteName): void {
  if (isTabRoute(name)) return openTab(name, undefined);
  if (navigationRef.getRootState()?.index) navigationRef.dispatch(StackActions.popToTop());
  navigationRef.dispatch(StackActions.push(name));
}
