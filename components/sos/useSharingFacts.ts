import { useShallow } from 'zustand/react/shallow';

import { useServerNow } from '@/hooks/useServerNow';
import type { SharingFacts } from '@/services/sos/sharingStatus';
import { useConnectionStore } from '@/store/connectionStore';
import { usePermissionsStore } from '@/store/permissionsStore';
import { useSessionStore } from '@/store/sessionStore';
import { useSosStore } from '@/store/sosStore';
import { SECOND_MS } from '@/utils/time';

/** Re-renders every second, so call it in a leaf component. */
export function useSharingFacts(): SharingFacts {
  const sosFacts = useSosStore(
    useShallow((state) => ({
      localSos: state.localSos,
      uploadedPointAtMs: state.uploadedPointAtMs,
      hasUnsentPoints: state.unsentTrail.length > 0,
      hasLocationStartFailed: state.hasLocationStartFailed,
    })),
  );
  const clockOffsetMs = useConnectionStore((state) => state.serverClockOffsetMs);

  return {
    ...sosFacts,
    isSessionExpired: useSessionStore((state) => state.status === 'expired'),
    access: usePermissionsStore((state) => state.location),
    nowMs: useServerNow(SECOND_MS) - clockOffsetMs,
  };
}
