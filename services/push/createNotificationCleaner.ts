import { shallow } from 'zustand/shallow';

import type { PresentedNotification } from '@/adapters/types';
import type { AlertsService } from '@/services/alerts/createAlertsService';
import { hasAnswered, listIncomingChecks } from '@/services/checks/incomingChecks';
import { listAnsweredNudges } from '@/services/nudges/nudgeSelectors';
import type { ServiceContext } from '@/services/serviceContext';
import { useAlertsStore } from '@/store/alertsStore';
import { useConnectionStore } from '@/store/connectionStore';
import { useGroupsStore } from '@/store/groupsStore';
import { canReceivePush } from '@/store/pushStore';
import { useQueueStore } from '@/store/queueStore';
import { getUserId } from '@/store/sessionStore';
import { runDetached } from '@/utils/errors';
import { isLater } from '@/utils/time';

/** The notifications that ask for a response. The others report a result, which stays true. */
const REQUEST_TYPES = ['sos:start', 'locationCheck', 'nudge'];

/** Returns the ids of the alerts, checks and nudges that no longer need the user's response. */
function listSettledIds(): string[] {
  const checks = listIncomingChecks().filter(
    (check) => check.state === 'answered' || check.state === 'cancelled' || hasAnswered(check),
  );
  const nudges = listAnsweredNudges(useGroupsStore.getState().groups, getUserId());
  return [
    ...useAlertsStore.getState().cancelledSosIds,
    ...[...checks, ...nudges].map(({ id }) => id),
  ];
}

/** The server announces a cancelled check with a second push of the same type and id. */
function isCancellationPush({ payload, presentedAtMs }: PresentedNotification): boolean {
  const check = listIncomingChecks().find(({ id }) => id === payload.id);
  if (check?.state !== 'cancelled' || !canReceivePush()) return false;
  const { serverClockOffsetMs } = useConnectionStore.getState();
  return isLater(presentedAtMs + serverClockOffsetMs, check.resolvedAt);
}

/** Dismisses each notification whose request is settled, however the app learns of that. */
export function createNotificationCleaner(
  { adapters: { notifications }, lifecycle }: ServiceContext,
  alerts: AlertsService,
) {
  let settledIds: string[] = [];

  async function dismissSettled(): Promise<void> {
    for (const notification of await notifications.listPresentedNotifications()) {
      const { id, type } = notification.payload;
      const isSettled = REQUEST_TYPES.includes(type) && settledIds.includes(id);
      if (isSettled && !isCancellationPush(notification)) {
        await notifications.dismissNotifications(id, type);
      }
    }
  }

  function handleStoreChange(): void {
    const nextIds = listSettledIds();
    if (shallow(nextIds, settledIds)) return;
    settledIds = nextIds;
    runDetached('Dismissing settled notifications', dismissSettled());
  }

  /** The OS can show an alert that starts and ends without the app running. No list holds it. */
  async function dismissUnlistedAlerts(): Promise<void> {
    const isKnown = (sosId: string) => sosId in useAlertsStore.getState().alertsById;
    for (const { payload } of await notifications.listPresentedNotifications()) {
      if (payload.type !== 'sos:start' || isKnown(payload.id)) continue;
      await alerts.refreshAlert(payload.id);
      // The sender has left the user's groups or deleted their account.
      if (!isKnown(payload.id)) await notifications.dismissNotifications(payload.id);
    }
  }

  const unsubscribers = [useAlertsStore, useGroupsStore, useQueueStore].map((store) =>
    store.subscribe(handleStoreChange),
  );
  lifecycle.on('refetch', dismissSettled);
  lifecycle.on('refetch', dismissUnlistedAlerts);
  lifecycle.on('dispose', () => unsubscribers.forEach((unsubscribe) => unsubscribe()));

  return { dismissSettled };
}
