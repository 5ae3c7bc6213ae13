import { useNavigation, useRoute } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import type { RouteName, RouteParams } from '../../store/navigation/routes';

type AppNavigation = NativeStackNavigationProp<Pick<RouteParams, RouteName>>;

export function useAppNavigation(): AppNavigation {
  return useNavigation<AppNavigation>();
}

export function useRouteParams<Name extends RouteName>(): RouteParams[Name] {
  return useRoute().params as RouteParams[Name];
}
