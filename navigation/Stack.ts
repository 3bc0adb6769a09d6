import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { RootStackParamList } from '@/constants/routes';

export const Stack = createNativeStackNavigator<RootStackParamList>();

/** iOS 26 goes back on a swipe from anywhere by default, which would compete with panning a map. */
export const MAP_SCREEN_OPTIONS = { fullScreenGestureEnabled: false };
