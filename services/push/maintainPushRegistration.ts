import { Mutex } from 'async-mutex';

import type { PushToken } from '@/adapters/types';
import { type PushRegistration, registerPush, unregisterPush } from '@/api/generated';
import { readTimeoutShareCapability } from '@/services/checks/timeoutSharePolicy';
import type { ServiceContext } from '@/services/serviceContext';
import { useChecksStore } from '@/store/checksStore';
import { usePermissionsStore } from '@/store/permissionsStore';
import { isSignedIn, useSessionStore } from '@/store/sessionStore';
import { runDetached } from '@/utils/errors';

/** Keeps the server's copy of this phone's push token and timeout-share capability current. */
export function maintainPushRegistration({ adapters, client, lifecycle }: ServiceContext) {
  const mutex = new Mutex();
  let pushToken: PushToken | null = null;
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

  /** A failure is retried at the next refetch. */
  function syncRegistration() {
    runDetached('Registering for push', mutex.runExclusive(sendRegistration));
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
  lifecycle.on('dispose', () => unsubscribers.forEach((unsubscribe) => unsubscribe()));
}
