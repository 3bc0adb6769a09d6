import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import { Server } from 'socket.io';
import type { NotificationPayload } from '@/adapters/types';

/** A push as a simulated phone receives it. A data-only push has no `title`. */
export type RelayedPush = { title?: string; message?: string; body: NotificationPayload };

type RelayRequest = { notifications: { tokens: string[]; data: RelayedPush }[] };

/**
 * Stands in for gorush and FCM: takes the server's Android entries at `POST /api/push` and
 * delivers each to the browser tab with that token, holding it while the tab is offline.
 */
export function startPushRelay(port: number): void {
  const heldPushesByToken = new Map<string, RelayedPush[]>();

  const httpServer = createServer(async (request, response) => {
    if (request.method !== 'POST') return response.writeHead(404).end();
    const { notifications } = (await json(request)) as RelayRequest;
    for (const { tokens, data } of notifications)
      tokens.forEach((token) => deliverPush(token, data));
    response.writeHead(200, { 'content-type': 'application/json' });
    response.end(JSON.stringify({ success: 'ok', counts: notifications.length, logs: [] }));
  });
  const socketServer = new Server(httpServer, { transports: ['websocket'] });

  function deliverPush(token: string, push: RelayedPush) {
    if (socketServer.sockets.adapter.rooms.has(token)) socketServer.to(token).emit('push', push);
    else heldPushesByToken.set(token, [...(heldPushesByToken.get(token) ?? []), push]);
  }

  socketServer.on('connection', (socket) => {
    const token = String(socket.handshake.auth.token);
    void socket.join(token);
    heldPushesByToken.get(token)?.forEach((push) => socket.emit('push', push));
    heldPushesByToken.delete(token);
  });
  httpServer.listen(port, '127.0.0.1');
}
