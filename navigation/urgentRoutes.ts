import type { RootStackParamList } from '@/constants/routes';

const SOS_ROUTE_NAMES: readonly string[] = [
  'ActiveSos',
  'SosAlert',
] satisfies (keyof RootStackParamList)[];

export function isSosRoute(routeName: string | undefined): boolean {
  return routeName !== undefined && SOS_ROUTE_NAMES.includes(routeName);
}

/** Whether the route is one that an invite link or a notification must not cover by itself. */
export function isUrgentRoute(routeName: string | undefined): boolean {
  return isSosRoute(routeName) || routeName === 'LocationCheckPrompt';
}
