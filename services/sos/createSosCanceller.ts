import { isInternalError } from '@/api/apiError';
import { cancelSos, type SosCancelReason, type SosCancelRequest } from '@/api/generated';
import type { AlertsService } from '@/services/alerts/createAlertsService';
import type { PinService } from '@/services/pin/createPinService';
import type { ServiceContext } from '@/services/serviceContext';
import type { SessionService } from '@/services/session/createSessionService';
import { useSessionStore } from '@/store/sessionStore';
import { getLocalSos, useSosStore } from '@/store/sosStore';
import { raiseToast } from '@/store/toastStore';
import { runDetached, UserFacingError } from '@/utils/errors';

import { getTracking } from './createTrackingRepository';
import { SOS_CANCEL_KIND, type Tracking } from './sosFormats';

type Dependencies = {
  alerts: AlertsService;
  pin: PinService;
  session: SessionService;
  beginTracking(tracking: Tracking): Promise<void>;
  endTracking(): Promise<void>;
};

/** An undelivered hold is included: its start may still be in flight, and must alert nobody. */
function listOwnSosIds(): string[] {
  const { localSos, ownAlertId } = useSosStore.getState();
  const undeliveredHoldId = localSos?.deliveredAtMs === null ? localSos.holdId : null;
  const ids = [localSos?.sosId, ownAlertId, undeliveredHoldId];
  return [...new Set(ids.filter((id) => typeof id === 'string'))];
}

export function createSosCanceller(context: ServiceContext, dependencies: Dependencies) {
  const { alerts, pin, session, beginTracking, endTracking } = dependencies;

  async function sendCancels(sosIds: string[], body: SosCancelRequest, signal?: AbortSignal) {
    for (const id of sosIds) {
      await cancelSos({ client: context.client, signal, path: { id }, body });
      alerts.markCancelled(id);
    }
  }

  const cancelQueue = context.queue.register(SOS_CANCEL_KIND, {
    priority: 'ownSos',
    blockingScope: 'priority',
    async send({ sosIds, cancelReason }, { signal }) {
      try {
        await sendCancels(sosIds, { cancelReason }, signal);
      } catch (error) {
        // A newer hold must not wait for a cancel that keeps failing. It resumes the alert instead.
        const isSuperseded = isInternalError(error) && getLocalSos()?.deliveredAtMs === null;
        if (!isSuperseded) throw error;
      }
    },
    async onRefused({ tracking }, error) {
      // `pin_incorrect` means that another phone set a PIN which this one has not heard of.
      runDetached('Refreshing the user', session.refreshUser());
      const nextStep = error.code === 'pin_incorrect' ? 'Cancelling needs your PIN.' : 'Try again.';
      raiseToast({ tone: 'error', message: `Your SOS is still on. ${nextStep}` });
      if (tracking && !getLocalSos()) await beginTracking(tracking);
    },
  });

  return {
    /** Stops sharing at once and queues the cancel, so it works offline and after a 401. */
    async cancelWithoutPin(cancelReason?: SosCancelReason): Promise<void> {
      if (useSessionStore.getState().user?.pinSalt) {
        throw new UserFacingError('Cancelling needs your PIN.');
      }
      const sosIds = listOwnSosIds();
      if (sosIds.length === 0) return;
      const current = getTracking();
      const tracking = current && {
        ...current,
        pointCursor: { ...current.pointCursor, lastFix: null },
      };
      await Promise.all([cancelQueue.enqueue({ sosIds, cancelReason, tracking }), endTracking()]);
    },

    /** Needs the server. The SOS continues unless this resolves. */
    async cancelWithPin(enteredPin: string, cancelReason: SosCancelReason): Promise<void> {
      await pin.runWithPin(enteredPin, (pinDigest) =>
        sendCancels(listOwnSosIds(), { pinDigest, cancelReason }),
      );
      await endTracking();
    },

    isCancelQueued: (sosId: string) =>
      cancelQueue.list().some((cancel) => cancel.sosIds.includes(sosId)),
  };
}
