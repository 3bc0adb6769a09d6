import type { NotificationPayload } from '@/adapters/types';
import { isRefusal } from '@/api/apiError';
import { createSosReceipt, sendTestAlert, type SosAlert, type SosReplyType } from '@/api/generated';
import type { RequestOptions } from '@/services/queue/queueTypes';
import type { ServiceContext } from '@/services/serviceContext';
import { findReceipt, useAlertsStore } from '@/store/alertsStore';
import { getUserId, isSignedIn } from '@/store/sessionStore';
import { runDetached, runLogged } from '@/utils/errors';

import { SOS_RECEIPT_KIND, type QueuedReceipt } from './alertFormats';
import { addReceipt, markCancelled, putAlert } from './alertUpdates';
import { createAlertCache } from './createAlertCache';

/** `push` went through the server as an SOS would; `local` only played on this phone. */
export type TestAlertRoute = 'push' | 'local';

/** Follows the alerts that the user sent or received, and answers the received ones. */
export function createAlertsService(context: ServiceContext) {
  const { adapters, client, clock, events, lifecycle, queue } = context;
  const cache = createAlertCache(context);

  async function sendReceipt(receipt: QueuedReceipt, request: RequestOptions) {
    const { sosId, alertedAt, replyType } = receipt;
    await createSosReceipt({ ...request, path: { id: sosId }, body: { alertedAt, replyType } });
    const viewerId = getUserId();
    if (!viewerId) return;
    const seenAt = new Date(clock.getServerNowMs()).toISOString();
    cache.applyUpdate((state) =>
      state.alertsById[sosId]?.alertedAt === alertedAt
        ? addReceipt(state, { sosId, viewerId, seenAt, replyType })
        : state,
    );
  }

  const receiptQueue = queue.register(SOS_RECEIPT_KIND, { priority: 'receipt', send: sendReceipt });

  /** Queues the receipt unless the server or the queue already has one that says as much. */
  async function enqueueReceipt(sosId: string, replyType?: SosReplyType): Promise<void> {
    const alert = useAlertsStore.getState().alertsById[sosId];
    if (alert?.state !== 'active' || alert.userId === getUserId()) return;
    const { alertedAt } = alert;
    const queuedReceipts = receiptQueue.list().filter((queued) => queued.alertedAt === alertedAt);
    const isRecorded = [findReceipt(alert, getUserId()), ...queuedReceipts].some(
      (receipt) => receipt?.sosId === sosId && (!replyType || receipt.replyType === replyType),
    );
    if (!isRecorded) await receiptQueue.enqueue({ sosId, alertedAt, replyType });
  }

  function markAlertCancelled(sosId: string): void {
    cache.applyUpdate((state) => markCancelled(state, sosId));
  }

  const refreshAlert = (sosId: string) => cache.refreshAlert(sosId, { isUrgent: true });

  lifecycle.on('refetch', () => cache.refreshAll({ isUrgent: true }));
  events.on('sos:start', () => cache.refreshActiveAlerts({ isUrgent: true }));
  events.on('sos:receipt', () => cache.refreshActiveAlerts());
  events.on('sos:point', async ({ sosId, point }) => {
    cache.applyPoints(sosId, [point]);
    if (useAlertsStore.getState().alertsById[sosId]) return;
    // The read after `sos:start` is in flight or has failed, and only the alert names its groups.
    await cache.refreshActiveAlerts();
    cache.moveGroupPins(sosId);
  });
  events.on('sos:cancel', ({ sosId }) => {
    markAlertCancelled(sosId);
    return cache.refreshAlert(sosId);
  });
  // Leaving, removing pins and deleting an account change what an alert shows.
  events.on('group', () => {
    const hasAlerts = Object.keys(useAlertsStore.getState().alertsById).length > 0;
    return hasAlerts && cache.refreshAll();
  });

  return {
    refreshAlert,
    watchAlert: cache.watchAlert,
    applyPoints: cache.applyPoints,
    applyAlert: (alert: SosAlert) => cache.applyUpdate((state) => putAlert(state, alert)),
    markCancelled: markAlertCancelled,

    /** Call while the alert's screen is visible, never on delivery. */
    async recordReceipt(sosId: string): Promise<void> {
      runDetached('Dismissing notifications', adapters.notifications.dismissNotifications(sosId));
      await enqueueReceipt(sosId);
    },

    replyOnMyWay: (sosId: string) => enqueueReceipt(sosId, 'on_my_way'),

    /** A push can be late, so it only prompts a read of the alert's current state. */
    async handlePush({ type, id }: NotificationPayload): Promise<void> {
      await context.waitUntilRestored();
      if (isSignedIn() && (type === 'sos:start' || type === 'sos:cancel')) {
        await runLogged('Reading a pushed alert', refreshAlert(id));
      }
    },

    /** Alerts this phone only. */
    async sendTestAlert(): Promise<TestAlertRoute> {
      try {
        await sendTestAlert({ client });
        return 'push';
      } catch (error) {
        if (!isRefusal(error, 'push_unavailable')) throw error;
      }
      await adapters.notifications.showNotification({
        title: 'Test alert',
        body: 'This is how an SOS sounds. Nobody else was alerted.',
        channel: 'sos',
        payload: { type: 'sos:test', id: adapters.crypto.createUuid() },
      });
      return 'local';
    },
  };
}

export type AlertsService = ReturnType<typeof createAlertsService>;
