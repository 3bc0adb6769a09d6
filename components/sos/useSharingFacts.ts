import { useShallow } from 'zustand/react/shallow';

import { useServerNow } from '@/hooks/useServerNow';
import type { SharingConditions, SharingFacts } from '@/services/sos/sharingStatus';
import { useConnectionStore } from '@/store/connectionStore';
import { usePermissionsStore } from '@/store/permissionsStore';
import { useSessionStore } from '@/store/sessionStore';
import { useSosStore } from '@/store/sosStore';
import { SECOND_MS } from '@/utils/time';

export function useSharingConditions(): SharingConditions {
  return {
    access: usePermissionsStore((state) => state.location),
    hasLocationStartFailed: useSosStore((state) => state.hasLocationStartFailed),
    isSessionExpired: useSessionStore((state) => state.status === 'expired'),
  };
}

/** Re-renders every second, so call it in a leaf component. */
export function useSharingFacts(): SharingFacts {
  const sosFacts = useSosStore(
    useShallow((state) => ({
      localSos: state.localSos,
      uploadedPointAtMs: state.uploadedPointAtMs,
      hasUnsentPoints: state.unsentTrail.length > 0,
    })),
  );
  const clockOffsetMs = useConnectionStore((state) => state.serverClockOffsetMs);

  return {
    ...sosFacts,
    ...useSharingConditions(),
    nowMs: useServerNow(SECOND_MS) - clockOffsetMs,
  };
}
