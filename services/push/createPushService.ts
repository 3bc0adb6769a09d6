import type { NotificationPayload } from '@/adapters/types';
import type { AlertsService } from '@/services/alerts/createAlertsService';
import type { ChecksService } from '@/services/checks/createChecksService';
import type { ServiceContext } from '@/services/serviceContext';
import { usePushStore } from '@/store/pushStore';
import { isSignedIn } from '@/store/sessionStore';

import { createNotificationCleaner } from './createNotificationCleaner';
import { createTapResolver } from './createTapResolver';
import { maintainPushRegistration } from './maintainPushRegistration';
import { notifyWithoutPush } from './notifyWithoutPush';

type Dependencies = {
  alerts: AlertsService;
  checks: ChecksService;
};

export function createPushService(context: ServiceContext, { alerts, checks }: Dependencies) {
  const { adapters, groupCache, lifecycle, queue } = context;
  maintainPushRegistration(context);
  notifyWithoutPush(context, checks);
  const notificationCleaner = createNotificationCleaner(context, alerts);

  const unsubscribeFromTaps = adapters.notifications.subscribeToTaps((pendingTap) =>
    usePushStore.setState({ pendingTap }),
  );
  lifecycle.on('dispose', unsubscribeFromTaps);
  // The server removes the push token with the session.
  lifecycle.on('sessionEnd', async () => {
    usePushStore.setState({ pendingTap: null });
    await adapters.notifications.dismissNotifications();
  });

  /** A push holds only a type and an id and can be late or repeated, so the state is refetched. */
  async function applyPush(payload: NotificationPayload): Promise<void> {
    if (payload.type.startsWith('sos:')) return alerts.handlePush(payload);
    if (payload.type === 'locationCheck:expired') return checks.handleWakeUpPush(payload.id);
    if (payload.type === 'session:start') return;

    await groupCache.refetchAll();
    if (payload.type === 'locationCheck') await checks.recordPresentedNotifications();
  }

  return {
    resolveTap: createTapResolver(context),

    /** The body of the background task. The runtime may be destroyed as soon as it settles. */
    async handlePush(payload: NotificationPayload): Promise<void> {
      await context.waitUntilRestored();
      if (!isSignedIn()) return;
      // The queue's retry timer does not run in the background, and a push shows a network.
      const sending = queue.flush();
      await applyPush(payload)
        .then(notificationCleaner.dismissSettled)
        .finally(() => sending);
    },
  };
}
