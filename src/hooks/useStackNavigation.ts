import { useNavigation } from '@react-navigation/native';
import type { StackNavigationProp } from '@react-navigation/stack';

import type { RootRoutes } from '../navigation/routes';

/** Within a tab only `navigate` and `goBack` are available; they bubble up to the stack. */
export function useStackNavigation() {
  return useNavigation<StackNavigationProp<RootRoutes>>();
}
