import { runUserAction } from '@/components/ui/runUserAction';
import { usePermissionsStore } from '@/store/permissionsStore';
import { useServices } from './useServices';

/** Returns a function that shows the system's prompt, or its settings once it will not ask again. */
export function useEnableNotifications(): () => Promise<void> {
  const { permissions } = useServices();
  const canAskAgain = usePermissionsStore((state) => state.notifications?.canAskAgain);
  return () =>
    runUserAction(canAskAgain ? permissions.requestNotifications : permissions.openSettings);
}
