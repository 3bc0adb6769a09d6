import type { TimeoutShareCapability } from '@/api/generated';
import { getTimeoutShareCapability } from '@/services/checks/timeoutSharePolicy';
import { useChecksStore } from '@/store/checksStore';
import { usePermissionsStore } from '@/store/permissionsStore';

export function useTimeoutShareCapability(): TimeoutShareCapability {
  const isLockedPhoneShareEnabled = useChecksStore((state) => state.isLockedPhoneShareEnabled);
  return usePermissionsStore((state) =>
    getTimeoutShareCapability({ ...state, isLockedPhoneShareEnabled }),
  );
}
