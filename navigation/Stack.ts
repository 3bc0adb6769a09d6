import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { RootStackParamList } from '@/constants/routes';

export const Stack = createNativeStackNavigator<RootStackParamList>();
