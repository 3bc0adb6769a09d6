import { io } from 'socket.io-client';

import { SECOND_MS } from '@/utils/time';

import { REQUEST_TIMEOUT_MS } from './createApiClient';
import type { SocketEvents } from './generated';

const RECONNECTION_DELAY_MAX_MS = 10 * SECOND_MS;

export type SocketHandlers = {
  onConnect(): void;
  /** The connection dropped, or an attempt failed. The socket retries with backoff. */
  onDisconnect(): void;
  /** The server rejected or revoked the token. The socket does not retry. */
  onReject(): void;
  onHeartbeat(): void;
  onEvent<Name extends keyof SocketEvents>(name: Name, payload: SocketEvents[Name]): void;
};

/** Connects at once. Returns a function that closes the socket, after which no handler runs. */
export type OpenSocket = (apiUrl: string, token: string, handlers: SocketHandlers) => () => void;

export const openSocket: OpenSocket = (apiUrl, token, handlers) => {
  const socket = io(apiUrl, {
    auth: { token },
    transports: ['websocket'],
    forceNew: true,
    timeout: REQUEST_TIMEOUT_MS,
    reconnectionDelayMax: RECONNECTION_DELAY_MAX_MS,
  });
  const handleFailure = () => (socket.active ? handlers.onDisconnect() : handlers.onReject());

  socket.on('connect', handlers.onConnect);
  socket.on('connect_error', handleFailure);
  socket.on('disconnect', handleFailure);
  socket.io.on('ping', handlers.onHeartbeat);
  socket.onAny(handlers.onEvent);

  return () => {
    socket.io.off('ping');
    socket.offAny().off().disconnect();
  };
};
