import { shallow } from 'zustand/shallow';

import type { LocationCheck } from '@/api/generated';
import type { CheckInsService } from '@/services/checkIns/createCheckInsService';
import type { PermissionsService } from '@/services/permissions/createPermissionsService';
import type { ServiceContext } from '@/services/serviceContext';
import type { SessionService } from '@/services/session/createSessionService';
import { type CheckRecord, useChecksStore } from '@/store/checksStore';
import { useConnectionStore } from '@/store/connectionStore';
import { useGroupsStore } from '@/store/groupsStore';
import { isLocationGranted, usePermissionsStore } from '@/store/permissionsStore';
import { useQueueStore } from '@/store/queueStore';
import { runDetached } from '@/utils/errors';
import { convertToMs } from '@/utils/time';

import { createCheckRecords } from './createCheckRecords';
import { createCheckRequests } from './createCheckRequests';
import { createExpiryTriggers } from './createExpiryTriggers';
import { createShareNotices } from './createShareNotices';
import { createTimeoutHandler } from './createTimeoutHandler';
import { hasExpired, isCheckMissed, isCheckOpen, listIncomingChecks } from './incomingChecks';

type Dependencies = {
  checkIns: CheckInsService;
  permissions: PermissionsService;
  session: SessionService;
};

export function createChecksService(
  context: ServiceContext,
  { checkIns, permissions, session }: Dependencies,
) {
  const { adapters, clock, groupCache, lifecycle } = context;
  const records = createCheckRecords(context);
  const notices = createShareNotices(context, records);
  const triggers = createExpiryTriggers(context, createTimeoutHandler(context, records, notices));
  let isRestored = false;
  let expiryTimer: ReturnType<typeof setTimeout> | undefined;

  /** Derives the open and missed checks from the cache, and acts on each expiry. */
  function updateIncomingChecks() {
    clearTimeout(expiryTimer);
    if (!isRestored) return;
    const nowMs = clock.getServerNowMs();
    const checks = listIncomingChecks();
    const openChecks = checks.filter((check) => isCheckOpen(check, nowMs));
    const missedChecks = checks.filter((check) => isCheckMissed(check, nowMs));

    const previous = useChecksStore.getState();
    if (
      !shallow(previous.openChecks, openChecks) ||
      !shallow(previous.missedChecks, missedChecks)
    ) {
      useChecksStore.setState({ openChecks, missedChecks });
    }
    if (openChecks[0]) {
      expiryTimer = setTimeout(updateIncomingChecks, convertToMs(openChecks[0].expiresAt) - nowMs);
    }
    if (previous.isPromptFocused && adapters.appState.isOnScreen()) {
      openChecks.forEach(({ id }) =>
        runDetached('Recording a prompt', records.recordShown(id, nowMs)),
      );
    }
    for (const check of checks.filter((each) => hasExpired(each, nowMs))) {
      runDetached('Handling a check’s expiry', triggers.handleCachedExpiry(check));
      runDetached('Updating a share notice', notices.reconcileNotice(check));
    }
  }

  async function handleForeground() {
    updateIncomingChecks();
    await records.recordPresentedNotifications();
  }

  const unsubscribers = [useGroupsStore, useQueueStore, useConnectionStore].map((store) =>
    store.subscribe(updateIncomingChecks),
  );
  // Waits for every store's restore, so that no decision is made on a partial state.
  lifecycle.on('authenticate', () => {
    isRestored = true;
    return handleForeground();
  });
  lifecycle.on('foreground', handleForeground);
  lifecycle.on('signOut', () => {
    isRestored = false;
    clearTimeout(expiryTimer);
  });
  lifecycle.on('dispose', () => {
    isRestored = false;
    clearTimeout(expiryTimer);
    unsubscribers.forEach((unsubscribe) => unsubscribe());
  });

  async function updateRecords(checks: LocationCheck[], changes: Partial<CheckRecord>) {
    const saving = records.updateRecords(
      checks.map(({ id }) => id),
      changes,
    );
    updateIncomingChecks();
    await saving;
  }

  return {
    ...createCheckRequests(context),
    dismissShareNotices: notices.dismissNotices,
    recordPresentedNotifications: records.recordPresentedNotifications,

    /** Checks in to the groups of `checks` only. Rejects with `FixError` like `checkIn`. */
    async answerChecks(checks: LocationCheck[], isWithLocation: boolean, signal?: AbortSignal) {
      const groupIds = [...new Set(checks.map(({ groupId }) => groupId))];
      await checkIns.checkIn({ groupIds, isWithLocation, signal });
      if (signal?.aborted) return;
      await updateRecords(checks, { isAnswered: true });
      await Promise.all(checks.map(({ id }) => adapters.notifications.dismissNotifications(id)));
    },

    /** Hides missed checks from their target, or outcomes from their requester. */
    dismissChecks: (checks: LocationCheck[]) => updateRecords(checks, { isDismissed: true }),

    setPromptFocused(isPromptFocused: boolean): void {
      useChecksStore.setState({ isPromptFocused });
      updateIncomingChecks();
    },

    /** Stores the opt-in and asks for the "Always" permission that it needs. */
    async setLockedPhoneShareEnabled(isEnabled: boolean): Promise<void> {
      await records.setLockedPhoneShareEnabled(isEnabled);
      if (!isEnabled) return;
      const getAccess = () => usePermissionsStore.getState().location;
      if (!isLocationGranted(getAccess())) await permissions.requestLocation();
      if (getAccess()?.permission === 'whileInUse') await permissions.requestBackgroundLocation();
    },

    /** Handles the data-only push that the server sends to the main phone at `expiresAt`. */
    async handleWakeUpPush(checkId: string): Promise<void> {
      // The process may have been started for this push, with settings as old as its last run.
      await Promise.all([permissions.refresh(), session.refreshUser(), groupCache.refetchAll()]);
      await triggers.handleWakeUp(checkId);
    },
  };
}

export type ChecksService = ReturnType<typeof createChecksService>;
