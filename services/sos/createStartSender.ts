import { isRefusal } from '@/api/apiError';
import { resumeSos, startSos } from '@/api/generated';
import type { AlertsService } from '@/services/alerts/createAlertsService';
import type { RequestOptions } from '@/services/queue/queueTypes';
import type { ServiceContext } from '@/services/serviceContext';
import { getLocalSos } from '@/store/sosStore';
import { raiseToast } from '@/store/toastStore';
import { runDetached } from '@/utils/errors';

import type { PointSender } from './createPointSender';
import type { TrackingRepository } from './createTrackingRepository';
import { SOS_START_KIND, type QueuedStart } from './sosFormats';

type Dependencies = {
  alerts: AlertsService;
  pointSender: PointSender;
  repository: TrackingRepository;
};

/** Delivers a hold: as a new alert, or as a resume of the alert that the user already has. */
export function createStartSender(context: ServiceContext, dependencies: Dependencies) {
  const { alerts, pointSender, repository } = dependencies;
  const { adapters, clock, queue } = context;

  async function markDelivered(holdId: string, sosId: string, sequenceOffset: number) {
    const localSos = getLocalSos();
    if (localSos?.holdId !== holdId || localSos.deliveredAtMs !== null) return;
    adapters.haptics.playEffect('success');
    await Promise.all([
      pointSender.removeQueuedBeforeHold(holdId),
      repository.update({
        localSos: { ...localSos, sosId, sequenceOffset, deliveredAtMs: Date.now() },
      }),
    ]);
  }

  async function sendResume(start: QueuedStart, sosId: string, request: RequestOptions) {
    try {
      const { data } = await resumeSos({
        ...request,
        path: { id: sosId },
        body: { id: start.holdId },
      });
      await markDelivered(start.holdId, sosId, data.nextSequenceNumber);
      raiseToast({ tone: 'success', message: 'Your groups were alerted again' });
      runDetached('Reading the resumed alert', alerts.refreshAlert(sosId));
    } catch (error) {
      if (!isRefusal(error, 'sos_cancelled')) throw error;
      // The earlier alert ended between the two requests, so this hold starts its own.
      await sendStart(start, request);
    }
  }

  async function sendStart(start: QueuedStart, request: RequestOptions): Promise<void> {
    const { holdId, ...captureTime } = start;
    if ((await repository.readLocalSos())?.holdId !== holdId) return;
    try {
      const body = { id: holdId, ...captureTime, sentAt: new Date().toISOString() };
      const { data: alert } = await startSos({ ...request, body });
      await markDelivered(holdId, alert.id, 0);
      alerts.applyAlert(alert);
    } catch (error) {
      const activeSosId = isRefusal(error, 'sos_active') && error.details.activeSosId;
      if (!activeSosId) throw error;
      await sendResume(start, activeSosId, request);
    }
  }

  const startQueue = queue.register(SOS_START_KIND, {
    priority: 'ownSos',
    blockingScope: 'priority',
    send: sendStart,
  });

  return {
    /** Queues the latest hold unless it is delivered or queued, so it also repairs a kill mid-start. */
    async enqueueUndeliveredHold(): Promise<void> {
      const localSos = getLocalSos();
      if (!localSos || localSos.deliveredAtMs !== null) return;
      if (startQueue.list().some((start) => start.holdId === localSos.holdId)) return;
      await startQueue.enqueue({
        ...clock.captureTime(),
        holdId: localSos.holdId,
        capturedAt: new Date(localSos.heldAtMs).toISOString(),
      });
    },

    /** The server lists an alert with the hold's id, so only the start's response was lost. */
    async confirmDelivery(holdId: string): Promise<void> {
      await markDelivered(holdId, holdId, 0);
      await startQueue.remove((start) => start.holdId === holdId);
    },

    removeQueued: () => startQueue.remove(() => true),
  };
}
