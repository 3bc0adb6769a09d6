import { useConnectionStore } from '@/store/connectionStore';
import { usePermissionsStore } from '@/store/permissionsStore';
import { describeNotificationAccess, type PermissionText } from './permissionText';

/** Returns null until the permission has been read. */
export function useNotificationText(): PermissionText | null {
  const access = usePermissionsStore((state) => state.notifications);
  const isPushEnabled = useConnectionStore((state) => state.config?.isPushEnabled ?? true);
  return access && describeNotificationAccess(access, isPushEnabled);
}
