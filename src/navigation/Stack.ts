import { createNativeStackNavigator } from '@react-navigation/native-stack';

import type { RootRouteParams } from './routes';

export const Stack = createNativeStackNavigator<RootRouteParams>();
