/** @jest-environment node */
import { waitFor } from '@testing-library/react-native';

import { useConnectionStore } from '@/store/connectionStore';
import { findGroup } from '@/store/groupsStore';
import { useSessionStore } from '@/store/sessionStore';
import { buildGroup, buildLastLocation, GROUP_ID } from '@/test/builders';
import { buildFailure } from '@/test/fakeHttpServer';
import { startSocketServer, type SocketServer } from '@/test/socketServer';
import { runAndFlush, startApp, type TestApp } from '@/test/startApp';

const waitUntil = (assertion: () => void) => waitFor(assertion, { timeout: 30_000 });

let socketServer: SocketServer;
let app: TestApp;

beforeEach(async () => {
  socketServer = await startSocketServer();
  app = await startApp({ socketServerUrl: socketServer.url });
  await waitUntil(() => expect(useConnectionStore.getState().status).toBe('online'));
});

afterEach(() => socketServer.close());

test('authenticates with the session token', () => {
  expect(socketServer.listConnectedTokens()).toEqual(['token-1']);
});

test('applies an event to the groups', async () => {
  const lastLocation = buildLastLocation();

  socketServer.emit('lastLocation', lastLocation);

  await waitUntil(() =>
    expect(findGroup(GROUP_ID)?.members[1]?.lastLocation).toEqual(lastLocation),
  );
});

test('reconnects after a dropped connection and catches up', async () => {
  app.server.data.groups = [buildGroup({ name: 'Flat 5' })];

  socketServer.dropConnections();

  await waitUntil(() => {
    expect(findGroup(GROUP_ID)?.name).toBe('Flat 5');
    expect(useConnectionStore.getState().status).toBe('online');
  });
});

test('returns to sign-in when the server revokes the session', async () => {
  app.server.respond('GET /groups', buildFailure(401, 'unauthorized'));

  socketServer.revokeConnections();

  await waitUntil(() => expect(useSessionStore.getState().status).toBe('expired'));
});

test('reports offline when the server rejects the token but no request confirms it', async () => {
  socketServer.rejectedTokens.add('token-1');
  app.server.isReachable = false;

  await app.restart();

  await waitUntil(() => expect(useConnectionStore.getState().status).toBe('offline'));
  expect(useSessionStore.getState().status).toBe('signedIn');
});

test('closes the socket at sign-out', async () => {
  await runAndFlush(() => app.services.session.signOut());

  await waitUntil(() => expect(socketServer.listConnectedTokens()).toEqual([]));
});
