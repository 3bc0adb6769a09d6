import { useIsPushAvailable } from '@/hooks/useIsPushAvailable';
import { usePermissionsStore } from '@/store/permissionsStore';
import { describeNotificationAccess, type PermissionText } from './permissionText';

/** Returns null until the permission has been read. */
export function useNotificationText(): PermissionText | null {
  const access = usePermissionsStore((state) => state.notifications);
  const isPushAvailable = useIsPushAvailable();
  return access && describeNotificationAccess(access, isPushAvailable);
}
