import { createNativeStackNavigator } from '@react-navigation/native-stack';

import type { TabStackParamList } from './types';

export const Stack = createNativeStackNavigator<TabStackParamList>();
