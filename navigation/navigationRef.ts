import { createNavigationContainerRef } from '@react-navigation/native';
import type { RootStackParamList } from '@/constants/routes';

export const navigationRef = createNavigationContainerRef<RootStackParamList>();
