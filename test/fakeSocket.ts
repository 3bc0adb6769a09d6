import type { SocketEvents } from '@/api/generated';
import type { OpenSocket, SocketHandlers } from '@/api/socket';

/** An in-memory socket, for tests on a fake clock. `socketServer.ts` speaks the real protocol. */
export function createFakeSocket(isReachable: () => boolean) {
  let client: { token: string; handlers: SocketHandlers; isConnected: boolean } | null = null;

  /** Stands for one of the client's own connection attempts. */
  function attemptConnection() {
    if (!client || client.isConnected) return;
    client.isConnected = isReachable();
    if (client.isConnected) client.handlers.onConnect();
    else client.handlers.onDisconnect();
  }

  const openSocket: OpenSocket = (_apiUrl, token, handlers) => {
    client = { token, handlers, isConnected: false };
    void Promise.resolve().then(attemptConnection);
    return () => {
      client = null;
    };
  };

  return {
    openSocket,
    attemptConnection,
    /** Null unless a socket is connected. */
    getToken: () => (client?.isConnected ? client.token : null),

    /** The event is lost if no socket is connected. */
    emit<Name extends keyof SocketEvents>(name: Name, payload: SocketEvents[Name]) {
      if (client?.isConnected) client.handlers.onEvent(name, payload);
    },

    sendHeartbeat: () => client?.handlers.onHeartbeat(),
    revoke: () => client?.handlers.onReject(),

    drop() {
      if (!client?.isConnected) return;
      client.isConnected = false;
      client.handlers.onDisconnect();
    },
  };
}
