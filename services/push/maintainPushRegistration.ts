import { Mutex } from 'async-mutex';
import { z } from 'zod';

import type { PushToken } from '@/adapters/types';
import { isRefusal } from '@/api/apiError';
import { type PushRegistration, registerPush, unregisterPush } from '@/api/generated';
import { readTimeoutShareCapability } from '@/services/checks/timeoutSharePolicy';
import type { ServiceContext } from '@/services/serviceContext';
import { useChecksStore } from '@/store/checksStore';
import { usePermissionsStore } from '@/store/permissionsStore';
import { usePushStore } from '@/store/pushStore';
import { isSignedIn, useSessionStore } from '@/store/sessionStore';
import { logError, runDetached } from '@/utils/errors';
import { SECOND_MS } from '@/utils/time';

const RETRY_DELAY_MS = 30 * SECOND_MS;

/** Stored because a launch for a push neither reads the token nor registers it. */
const REGISTERED_TOKEN_FORMAT = {
  key: 'registeredPushToken',
  version: 1,
  schema: z.object({ sessionId: z.string(), token: z.string() }),
};

type RegisteredToken = z.infer<typeof REGISTERED_TOKEN_FORMAT.schema>;

const getSessionId = () => useSessionStore.getState().user?.sessionId;

/** Keeps the server's copy of this phone's push token and timeout-share capability current. */
export function maintainPushRegistration({ adapters, client, lifecycle, storage }: ServiceContext) {
  const storedToken = storage.defineValue(REGISTERED_TOKEN_FORMAT);
  const mutex = new Mutex();
  let pushToken: PushToken | null = null;
  let registeredToken: RegisteredToken | null = null;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  /** Identifies the session and registration that the server last acknowledged in this process. */
  let acknowledgedKey: string | null = null;

  function publishRegistration() {
    const isRegistered =
      registeredToken !== null &&
      registeredToken.sessionId === getSessionId() &&
      (pushToken === null || pushToken.token === registeredToken.token);
    usePushStore.setState({ isRegistered });
  }

  function setRegisteredToken(token: RegisteredToken | null) {
    registeredToken = token;
    publishRegistration();
  }

  /** Returns null for no registration, and undefined while the token or permission is unknown. */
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
    const sessionId = getSessionId();
    const key = JSON.stringify([sessionId, registration]);
    if (!sessionId || !isSignedIn() || registration === undefined || key === acknowledgedKey)
      return;

    // If the response is lost, the server may hold either value.
    acknowledgedKey = null;
    await (registration
      ? registerPush({ client, body: registration })
      : unregisterPush({ client }));
    acknowledgedKey = key;
    setRegisteredToken(registration && { sessionId, token: registration.token });
    runDetached(
      'Storing the push registration',
      registeredToken ? storedToken.write(registeredToken) : storedToken.remove(),
    );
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
    usePushStore.setState({ hasTokenReadFailed: false });
    publishRegistration();
    syncRegistration();
  }

  async function readPushToken() {
    try {
      setPushToken(await adapters.notifications.getPushToken());
    } catch (error) {
      logError('Reading the push token', error);
      usePushStore.setState({ hasTokenReadFailed: true });
    }
  }

  lifecycle.on('restore', async () => setRegisteredToken(await storedToken.read()));
  lifecycle.on('authenticate', publishRegistration);
  // Detached: getPushToken has no timeout, and rejects in a build without push credentials.
  lifecycle.on('refetch', () => {
    syncRegistration();
    if (pushToken === null) void readPushToken();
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
