import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';

import type { RootRouteParams } from '@/navigation/routes';

/** `useNavigation` with the stack's methods, such as `popTo` and `replace`, for a stack screen. */
export function useRootNavigation(): NativeStackNavigationProp<RootRouteParams> {
  return useNavigation<NativeStackNavigationProp<RootRouteParams>>();
}
