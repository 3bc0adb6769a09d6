import { Mutex } from 'async-mutex';

import type { PushToken } from '@/adapters/types';
import { isRefusal } from '@/api/apiError';
import { type PushRegistration, registerPush, unregisterPush } from '@/api/generated';
import { readTimeoutShareCapability } from '@/services/checks/timeoutSharePolicy';
import type { ServiceContext } from '@/services/serviceContext';
import { useChecksStore } from '@/store/checksStore';
import { usePermissionsStore } from '@/store/permissionsStore';
import { isSignedIn, useSessionStore } from '@/store/sessionStore';
import { logError, runDetached } from '@/utils/errors';
import { SECOND_MS } from '@/utils/time';

const RETRY_DELAY_MS = 30 * SECOND_MS;

/** Keeps the server's copy of this phone's push token and timeout-share capability current. */
export function maintainPushRegistration({ adapters, client, lifecycle }: ServiceContext) {
  const mutex = new Mutex();
  let pushToken: PushToken | null = null;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  /** Identifies the session and registration that the server last acknowledged in this process. */
  let acknowledgedKey: string | null = null;

  /** Returns null for no registration, and undefined while the token or the permission is still unknown. */
  function getExpectedRegistration(): PushRegistration | null | undefined {
    const { location, notifications } = usePermissionsStore.getState();
    if (location === null || notifications === null) return undefined;
    // Without a token the server knows that pushes cannot reach this phone's user.
    if (notifications.permission !== 'granted') return null;
    if (pushToken === null) return undefined;
    return { ...pushToken, timeoutShareCapability: readTimeoutShareCapability() };
  }

  async function sendRegistration() {
    const registration = getExpectedRegistration();
    const key = JSON.stringify([useSessionStore.getState().user?.sessionId, registration]);
    if (!isSignedIn() || registration === undefined || key === acknowledgedKey) return;

    // If the response is lost, the server may hold either value.
    acknowledgedKey = null;
    await (registration
      ? registerPush({ client, body: registration })
      : unregisterPush({ client }));
    acknowledgedKey = key;
  }

  /** The server words each check's notification from the registration, so a failure is retried. */
  function syncRegistration() {
    clearTimeout(retryTimer);
    mutex.runExclusive(sendRegistration).catch((error: unknown) => {
      logError('Registering for push', error);
      clearTimeout(retryTimer);
      if (!isRefusal(error)) retryTimer = setTimeout(syncRegistration, RETRY_DELAY_MS);
    });
  }

  function setPushToken(token: PushToken) {
    pushToken = token;
    syncRegistration();
  }

  // Detached: getPushToken has no timeout, and rejects in a build without push credentials.
  lifecycle.on('refetch', () => {
    syncRegistration();
    if (pushToken === null) {
      runDetached(
        'Reading the push token',
        adapters.notifications.getPushToken().then(setPushToken),
      );
    }
  });

  const unsubscribers = [
    adapters.notifications.subscribeToPushToken(setPushToken),
    usePermissionsStore.subscribe(syncRegistration),
    useChecksStore.subscribe((state, previous) => {
      if (state.isLockedPhoneShareEnabled !== previous.isLockedPhoneShareEnabled)
        syncRegistration();
    }),
  ];
  lifecycle.on('dispose', () => {
    clearTimeout(retryTimer);
    unsubscribers.forEach((unsubscribe) => unsubscribe());
  });
}
