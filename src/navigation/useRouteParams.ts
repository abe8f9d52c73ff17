import { useRoute } from '@react-navigation/native';

import type { AppParamList, RouteName } from './routes';

/** The parameters of the enclosing screen, which must be the route `name`. */
export function useRouteParams<Name extends RouteName>(name: Name): AppParamList[Name] {
  const route = useRoute();
  if (route.name !== name) throw new Error(`expected route "${name}", found "${route.name}"`);
  return route.params as AppParamList[Name];
}
