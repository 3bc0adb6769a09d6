import type { AxiosAdapter } from 'axios';

import type { Adapters } from '@/adapters/types';
import { createApiClient } from '@/api/createApiClient';
import type { SocketEvents } from '@/api/generated';
import { openSocket, type OpenSocket } from '@/api/socket';
import { getUserId, useSessionStore } from '@/store/sessionStore';
import { createEmitter } from '@/utils/createEmitter';
import { logError, runLogged } from '@/utils/errors';

import { createGroupCache } from './groups/createGroupCache';
import { createOfflineQueue } from './queue/createOfflineQueue';
import type { LifecycleEvents, ServiceContext } from './serviceContext';
import { createSessionManager } from './session/createSessionManager';
import { createStorage } from './storage/createStorage';
import { createServerClock } from './sync/createServerClock';
import { startConfigSync } from './sync/startConfigSync';
import { startRealtimeSync } from './sync/startRealtimeSync';

export type ServiceOptions = {
  apiUrl: string;
  /** Replaces the transport of axios. */
  httpAdapter?: AxiosAdapter;
  /** Replaces the Socket.IO client. */
  openSocket?: OpenSocket;
};

/**
 * Wires what all services share and starts the launch. The launch first awaits storage, so services
 * created in the same tick have subscribed before any lifecycle event.
 */
export function createServiceContext(adapters: Adapters, options: ServiceOptions) {
  const apiUrl = options.apiUrl.replace(/\/+$/, '');
  const events = createEmitter<SocketEvents>();
  const lifecycle = createEmitter<LifecycleEvents>();
  const rootStorage = createStorage(adapters.storage);
  const { account: storage, device: deviceStorage } = rootStorage;
  const clock = createServerClock(deviceStorage);
  const sessionManager = createSessionManager({
    lifecycle,
    secureStorage: adapters.secureStorage,
    storage: rootStorage,
    restoreAccount,
  });
  const client = createApiClient({
    apiUrl,
    httpAdapter: options.httpAdapter,
    getToken: sessionManager.getToken,
    isCurrentToken: sessionManager.isCurrentToken,
    onUnauthorized: sessionManager.expireSession,
    onServerTime: clock.recordServerTime,
  });
  const queue = createOfflineQueue({ adapters, client, lifecycle, storage });
  const groupCache = createGroupCache({ client, events, lifecycle, storage });

  async function restoreAccount() {
    await runLogged('Restoring the queue', queue.restore());
    await runLogged('Restoring the groups', groupCache.restore());
    await lifecycle.emit('restore', undefined);
  }

  /** Resolves to false if storage is unreadable. Nothing is deleted then. */
  async function restoreFromStorage(): Promise<boolean> {
    await runLogged('Restoring the clock', clock.restore());
    try {
      await sessionManager.restoreSession();
      return true;
    } catch (error) {
      logError('Restoring the session', error);
      useSessionStore.setState({ status: 'signedOut' });
      return false;
    }
  }

  let restoration = restoreFromStorage();
  void restoration.then(() => lifecycle.emit('launch', undefined));

  function waitUntilRestored() {
    restoration = restoration.then(
      (isRestored) => isRestored || getUserId() !== undefined || restoreFromStorage(),
    );
    return restoration;
  }

  const unsubscribeFromVisibility = adapters.appState.subscribeToVisibility(async (isOnScreen) => {
    if (!isOnScreen) return;
    await waitUntilRestored();
    await lifecycle.emit('foreground', undefined);
  });
  lifecycle.on('dispose', unsubscribeFromVisibility);

  const context: ServiceContext = {
    adapters,
    apiUrl,
    client,
    clock,
    deviceStorage,
    events,
    groupCache,
    lifecycle,
    queue,
    storage,
    waitUntilRestored,
  };
  startConfigSync(context);
  startRealtimeSync({
    ...context,
    events,
    lifecycle,
    getToken: sessionManager.getToken,
    openSocket: options.openSocket ?? openSocket,
  });

  return { context, sessionManager, dispose: () => void lifecycle.emit('dispose', undefined) };
}
