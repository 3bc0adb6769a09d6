import type { LocationFix } from '@/adapters/types';
import type { AlertsService } from '@/services/alerts/createAlertsService';
import type { PermissionsService } from '@/services/permissions/createPermissionsService';
import type { PinService } from '@/services/pin/createPinService';
import type { ServiceContext } from '@/services/serviceContext';
import type { SessionService } from '@/services/session/createSessionService';
import { selectActiveAlerts, useAlertsStore } from '@/store/alertsStore';
import { usePermissionsStore } from '@/store/permissionsStore';
import { useQueueStore } from '@/store/queueStore';
import { getUserId } from '@/store/sessionStore';
import { getLocalSos, selectNewestFix, useSosStore } from '@/store/sosStore';
import { logError, runDetached } from '@/utils/errors';

import { createPointSender } from './createPointSender';
import { createSosCanceller } from './createSosCanceller';
import { createStartSender } from './createStartSender';
import { createTrackingRepository } from './createTrackingRepository';
import { buildHelpMessage } from './helpMessage';
import { reconcileLocationUpdates } from './reconcileLocationUpdates';
import type { Tracking } from './sosFormats';

type Dependencies = {
  alerts: AlertsService;
  permissions: PermissionsService;
  pin: PinService;
  session: SessionService;
};

/** The sender's side of an SOS: raising it, tracking during it and ending it. */
export function createSosService(context: ServiceContext, dependencies: Dependencies) {
  const { adapters, lifecycle, queue } = context;
  const { alerts, permissions } = dependencies;
  const repository = createTrackingRepository(context);
  const pointSender = createPointSender(context, { alerts, repository });
  const startSender = createStartSender(context, { alerts, pointSender, repository });
  const canceller = createSosCanceller(context, { ...dependencies, beginTracking, endTracking });

  function reconcileInBackground(): void {
    runDetached('Reconciling location updates', reconcileLocationUpdates(adapters));
  }

  async function beginTracking(tracking: Partial<Tracking>): Promise<void> {
    await repository.update(tracking);
    reconcileInBackground();
    await startSender.enqueueUndeliveredHold();
  }

  async function endTracking(): Promise<void> {
    const writes = [repository.clear(), startSender.removeQueued(), pointSender.removeQueued()];
    reconcileInBackground();
    await Promise.all(writes);
  }

  /** Resolves to false while storage is unreadable, which must not be taken for "no SOS". */
  async function restoreTracking(): Promise<boolean> {
    return (await context.waitUntilRestored()) && repository.retryFailedRestore();
  }

  async function recoverTracking(): Promise<void> {
    if (!(await restoreTracking())) return;
    followOwnAlert();
    reconcileInBackground();
    await startSender.enqueueUndeliveredHold();
  }

  /** Mirrors the server's view: the user's active alert, and the end of the one tracked here. */
  function followOwnAlert(): void {
    const alertsState = useAlertsStore.getState();
    const ownAlert = selectActiveAlerts(alertsState).find(
      (alert) => alert.userId === getUserId() && !canceller.isCancelQueued(alert.id),
    );
    const ownAlertId = ownAlert?.id ?? null;
    if (ownAlertId !== useSosStore.getState().ownAlertId) useSosStore.setState({ ownAlertId });

    const localSos = getLocalSos();
    if (!localSos) return;
    if (localSos.deliveredAtMs === null) {
      // This hold is a newer call for help, so the end of an earlier alert does not silence it.
      if (localSos.holdId === ownAlertId) {
        runDetached('Confirming the SOS', startSender.confirmDelivery(ownAlertId));
      }
    } else if (alertsState.cancelledSosIds.includes(localSos.sosId)) {
      runDetached('Ending the SOS', endTracking());
    }
  }

  async function readBatteryPercent(): Promise<number | null> {
    try {
      return await adapters.device.getBatteryPercent();
    } catch (error) {
      logError('Reading the battery level', error);
      return null;
    }
  }

  const subscriptions = [
    useAlertsStore.subscribe(followOwnAlert),
    useQueueStore.subscribe(followOwnAlert),
    // Granting permission or switching services on has no effect until updates are started again.
    usePermissionsStore.subscribe(({ location }, { location: previous }) => {
      const hasChanged =
        location?.permission !== previous?.permission ||
        location?.areServicesEnabled !== previous?.areServicesEnabled;
      if (hasChanged && getLocalSos()) reconcileInBackground();
    }),
  ];
  lifecycle.on('restore', repository.restore);
  lifecycle.on('launch', recoverTracking);
  lifecycle.on('foreground', recoverTracking);
  lifecycle.on('signOut', () => {
    useSosStore.setState(useSosStore.getInitialState());
    reconcileInBackground();
  });
  lifecycle.on('dispose', () => subscriptions.forEach((unsubscribe) => unsubscribe()));

  return {
    cancelWithPin: canceller.cancelWithPin,
    cancelWithoutPin: canceller.cancelWithoutPin,

    /**
     * Handles a completed hold, waiting for neither a fix nor the network. If the user already has
     * an active alert, the hold resumes it from this phone and alerts everyone again.
     */
    async startSos(): Promise<void> {
      const current = getLocalSos();
      if (current?.deliveredAtMs === null) return recoverTracking();

      const holdId = adapters.crypto.createUuid();
      await beginTracking({
        localSos: {
          sosId: current?.sosId ?? holdId,
          sequenceOffset: current?.sequenceOffset ?? 0,
          holdId,
          heldAtMs: Date.now(),
          deliveredAtMs: null,
        },
      });
      if (usePermissionsStore.getState().location?.permission === 'undetermined') {
        runDetached('Requesting location permission', permissions.requestLocation());
      }
    },

    /** The body of the background task. The runtime may be destroyed as soon as it resolves. */
    async handleLocationFixes(fixes: LocationFix[]): Promise<void> {
      if (!(await restoreTracking())) return;
      if (!getLocalSos()) return reconcileLocationUpdates(adapters);

      // A location error arrives as an empty list, and usually means that access was withdrawn.
      if (fixes.length === 0) runDetached('Refreshing permissions', permissions.refresh());
      await startSender.enqueueUndeliveredHold();
      await pointSender.enqueueFixes(fixes, await readBatteryPercent());
      await queue.flush();
      if (!getLocalSos()) await reconcileLocationUpdates(adapters);
    },

    retryLocationUpdates: () => reconcileLocationUpdates(adapters),

    textLocation: () =>
      adapters.launcher.openSmsComposer(buildHelpMessage(selectNewestFix(useSosStore.getState()))),
  };
}

export type SosService = ReturnType<typeof createSosService>;
