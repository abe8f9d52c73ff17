import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { TabBar } from '@/components/shell/TabBar';
import { useIsWide } from '@/hooks/useIsWide';

import { tabRouteNames } from './routeLists';
import { routes, type AppParamList } from './routes';
import { screenComponents } from './screenComponents';

const Tabs = createBottomTabNavigator<AppParamList>();

export function TabNavigator() {
  const isWide = useIsWide();

  return (
    <Tabs.Navigator
      tabBar={(props) => !isWide && <TabBar {...props} />}
      screenOptions={{ headerShown: false }}
    >
      {tabRouteNames.map((name) => (
        <Tabs.Screen
          key={name}
          name={name}
          component={screenComponents[name]}
          options={{ title: routes[name].getTitle() }}
        />
      ))}
    </Tabs.Navigator>
  );
}
