import type { SocketEvents } from '@/api/generated';
import type { OpenSocket, SocketHandlers } from '@/api/socket';
import type { LifecycleEvents, ServiceContext } from '@/services/serviceContext';
import { getServerNowMs, useConnectionStore } from '@/store/connectionStore';
import { useSessionStore } from '@/store/sessionStore';
import { getBackoffDelayMs } from '@/utils/backoff';
import type { Emitter } from '@/utils/createEmitter';
import { logError, runDetached } from '@/utils/errors';
import { SECOND_MS } from '@/utils/time';

const MAX_RETRY_DELAY_MS = 30 * SECOND_MS;

type Dependencies = Pick<ServiceContext, 'adapters' | 'apiUrl' | 'groupCache'> & {
  events: Emitter<SocketEvents>;
  lifecycle: Emitter<LifecycleEvents>;
  getToken(): Promise<string>;
  openSocket: OpenSocket;
};

const getStatus = () => useConnectionStore.getState().status;

/**
 * Holds the socket while a user with a profile is signed in, and refetches whenever events may have
 * been missed. While the socket is down, it refetches with backoff instead. A launch for a
 * background task opens no socket.
 */
export function startRealtimeSync(dependencies: Dependencies): void {
  const { adapters, apiUrl, events, groupCache, lifecycle } = dependencies;
  let hasBeenOnScreen = adapters.appState.isOnScreen();
  let isRunning = false;
  let isSocketConnected = false;
  let closeSocket: (() => void) | null = null;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;
  /** Increments on each synchronization and disconnection. Only the latest may set the status. */
  let generation = 0;

  function markCacheCurrent() {
    if (getStatus() === 'online') groupCache.setUpdatedAt(getServerNowMs());
  }

  function scheduleRetry() {
    clearTimeout(retryTimer);
    if (!isRunning) return;
    failureCount += 1;
    retryTimer = setTimeout(synchronizeState, getBackoffDelayMs(failureCount, MAX_RETRY_DELAY_MS));
  }

  function handleSocketDown() {
    const wasConnected = isSocketConnected;
    isSocketConnected = false;
    // One dropped connection is routine. Only a failed attempt means that the phone is offline.
    const isRoutineDrop = wasConnected && getStatus() !== 'offline';
    useConnectionStore.setState({ status: isRoutineDrop ? 'connecting' : 'offline' });
    if (wasConnected) scheduleRetry();
  }

  const socketHandlers: SocketHandlers = {
    onConnect() {
      isSocketConnected = true;
      synchronizeState();
    },
    onDisconnect: handleSocketDown,
    onReject() {
      disconnectSocket();
      // The refetch gets a 401 if the session is invalid. Otherwise its retry opens a new socket.
      runDetached('Refetching', refetchState());
    },
    onHeartbeat: markCacheCurrent,
    onEvent(name, payload) {
      void events.emit(name, payload).then((isHandled) => isHandled || scheduleRetry());
    },
  };

  function disconnectSocket() {
    closeSocket?.();
    closeSocket = null;
    isSocketConnected = false;
    generation += 1;
    if (getStatus() === 'online') useConnectionStore.setState({ status: 'connecting' });
  }

  async function connectSocket() {
    const token = await dependencies.getToken();
    if (isRunning) closeSocket ??= dependencies.openSocket(apiUrl, token, socketHandlers);
  }

  async function refetchGroups(): Promise<boolean> {
    try {
      await groupCache.refetchAll();
      return true;
    } catch (error) {
      logError('Refetching the groups', error);
      return false;
    }
  }

  async function refetchState() {
    clearTimeout(retryTimer);
    const ownGeneration = (generation += 1);
    const listenerRun = lifecycle.emit('refetch', undefined);

    const hasGroups = await refetchGroups();
    if (generation !== ownGeneration) return;
    if (!hasGroups) useConnectionStore.setState({ status: 'offline' });
    else if (isSocketConnected) useConnectionStore.setState({ status: 'online' });

    const isComplete = (await listenerRun) && hasGroups && isSocketConnected;
    if (generation !== ownGeneration) return;
    if (isComplete) failureCount = 0;
    else scheduleRetry();
  }

  function synchronizeState() {
    if (!isRunning) return;
    runDetached('Opening the socket', connectSocket());
    runDetached('Refetching', refetchState());
  }

  /** A suspension or a network change can kill the socket without an event, so it is replaced. */
  function reconnectSocket() {
    disconnectSocket();
    failureCount = 0;
    synchronizeState();
  }

  function stopSync() {
    isRunning = false;
    clearTimeout(retryTimer);
    disconnectSocket();
    useConnectionStore.setState({ status: 'connecting' });
  }

  function startOrStopSync() {
    const { status, user } = useSessionStore.getState();
    const shouldRun = hasBeenOnScreen && status === 'signedIn' && Boolean(user?.displayName);
    if (shouldRun === isRunning) return;
    if (!shouldRun) return stopSync();
    isRunning = true;
    reconnectSocket();
  }

  let wasConnected = true;
  const unsubscribeFromConnectivity = adapters.network.subscribeToConnectivity((isConnected) => {
    if (isConnected === wasConnected) return;
    wasConnected = isConnected;
    if (!isRunning) return;
    if (!isConnected) useConnectionStore.setState({ status: 'offline' });
    reconnectSocket();
  });
  const unsubscribeFromSession = useSessionStore.subscribe(startOrStopSync);

  lifecycle.on('foreground', () => {
    hasBeenOnScreen = true;
    if (isRunning) reconnectSocket();
    else startOrStopSync();
  });
  lifecycle.on('dispose', () => {
    unsubscribeFromConnectivity();
    unsubscribeFromSession();
    stopSync();
  });
}
