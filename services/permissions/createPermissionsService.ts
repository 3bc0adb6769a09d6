import type { ServiceContext } from '@/services/serviceContext';
import { usePermissionsStore } from '@/store/permissionsStore';
import { runDetached } from '@/utils/errors';

/** Each request resolves after the permissions store shows the user's answer. */
export function createPermissionsService({ adapters, lifecycle }: ServiceContext) {
  async function refresh() {
    const [location, notifications] = await Promise.all([
      adapters.location.getAccess(),
      adapters.notifications.getAccess(),
    ]);
    usePermissionsStore.setState({ location, notifications });
  }

  runDetached('Reading the permissions', refresh());
  lifecycle.on('foreground', refresh);

  return {
    refresh,
    requestLocation: () => adapters.location.requestForegroundPermission().then(refresh),
    requestBackgroundLocation: () => adapters.location.requestBackgroundPermission().then(refresh),
    requestNotifications: () => adapters.notifications.requestPermission().then(refresh),
    openSettings: () => adapters.launcher.openSystemSettings(),
  };
}

export type PermissionsService = ReturnType<typeof createPermissionsService>;
