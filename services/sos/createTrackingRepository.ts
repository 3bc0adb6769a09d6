import type { ServiceContext } from '@/services/serviceContext';
import { getLocalSos, useSosStore, type LocalSos } from '@/store/sosStore';
import { logError } from '@/utils/errors';

import { TRACKING_FORMAT, type Tracking } from './sosFormats';

export function getTracking(): Tracking | null {
  const { localSos, pointCursor, uploadedPointAtMs } = useSosStore.getState();
  return localSos && { localSos, pointCursor, uploadedPointAtMs };
}

/**
 * Keeps this phone's SOS in the store and on disk. A change is visible at once, and a failed write
 * is logged, not thrown: the SOS must go out without storage too.
 */
export function createTrackingRepository({ storage }: ServiceContext) {
  const storedTracking = storage.defineValue(TRACKING_FORMAT);
  const hasRestoreFailed = () => useSosStore.getState().hasRestoreFailed;

  async function storeTracking(): Promise<void> {
    const tracking = getTracking();
    try {
      await (tracking ? storedTracking.write(tracking) : storedTracking.remove());
    } catch (error) {
      logError('Storing the SOS', error);
    }
  }

  async function restore(): Promise<void> {
    try {
      const tracking = await storedTracking.read();
      useSosStore.setState({ ...(getTracking() ?? tracking), hasRestoreFailed: false });
    } catch (error) {
      useSosStore.setState({ hasRestoreFailed: true });
      logError('Reading the SOS', error);
    }
  }

  /** Resolves to whether it is known if this phone has an SOS. */
  async function retryFailedRestore(): Promise<boolean> {
    if (hasRestoreFailed()) await restore();
    return !hasRestoreFailed();
  }

  return {
    restore,
    retryFailedRestore,

    /** Rejects while the stored SOS is unreadable, so that its queued entries are retried. */
    async readLocalSos(): Promise<LocalSos | null> {
      if (!(await retryFailedRestore())) throw new Error('The stored SOS is unreadable');
      return getLocalSos();
    },

    update(changes: Partial<Tracking>): Promise<void> {
      useSosStore.setState({ ...changes, hasRestoreFailed: false });
      return storeTracking();
    },

    clear(): Promise<void> {
      useSosStore.setState(({ ownAlertId }) => ({ ...useSosStore.getInitialState(), ownAlertId }));
      return storeTracking();
    },
  };
}

export type TrackingRepository = ReturnType<typeof createTrackingRepository>;
