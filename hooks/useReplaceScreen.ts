import { StackActions, useNavigation, useRoute } from '@react-navigation/native';
import type { RootStackParamList } from '@/constants/routes';

/**
 * Returns a function that replaces the calling screen, and does nothing once that has closed.
 * `navigation.replace` replaces the top screen, which after a slow request can be an SOS alert.
 */
export function useReplaceScreen() {
  const navigation = useNavigation();
  const route = useRoute();

  return function replaceScreen<RouteName extends keyof RootStackParamList>(
    routeName: RouteName,
    params: RootStackParamList[RouteName],
  ): void {
    navigation.dispatch((state) => ({
      ...StackActions.replace(routeName, params),
      source: route.key,
      target: state.key,
    }));
  };
}
