import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { Server } from 'socket.io';

import type { SocketEvents } from '@/api/generated';

/** Starts a Socket.IO server on a free loopback port, and switches the test to real timers. */
export async function startSocketServer() {
  jest.useRealTimers();
  const httpServer = createServer().listen(0, '127.0.0.1');
  const io = new Server(httpServer, { transports: ['websocket'] });
  const rejectedTokens = new Set<string>();
  io.use((socket, next) => {
    next(rejectedTokens.has(socket.handshake.auth.token) ? new Error('unauthorized') : undefined);
  });
  await once(httpServer, 'listening');
  const listSockets = () => [...io.sockets.sockets.values()];

  return {
    url: `http://127.0.0.1:${(httpServer.address() as AddressInfo).port}`,
    rejectedTokens,
    listConnectedTokens: (): string[] => listSockets().map(({ handshake }) => handshake.auth.token),

    emit<Name extends keyof SocketEvents>(name: Name, payload: SocketEvents[Name]) {
      io.emit(name, payload);
    },

    /** Closes the transports, as a restart does. Clients reconnect. */
    dropConnections: () => listSockets().forEach((socket) => socket.conn.close()),
    /** Disconnects the clients, as a sign-out does. They do not reconnect. */
    revokeConnections: () => io.disconnectSockets(),
    close: () => io.close(),
  };
}

export type SocketServer = Awaited<ReturnType<typeof startSocketServer>>;
