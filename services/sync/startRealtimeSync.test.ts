import { getServerNowMs, useConnectionStore } from '@/store/connectionStore';
import { findGroup, useGroupsStore } from '@/store/groupsStore';
import { useSessionStore } from '@/store/sessionStore';
import { buildConfig, buildGroup, buildUser, GROUP_ID } from '@/test/builders';
import { buildFailure, buildSuccess, createHeldResponse } from '@/test/fakeHttpServer';
import { advanceTime, runAndFlush, startApp, type TestApp } from '@/test/startApp';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@/utils/time';

let app: TestApp;
beforeEach(async () => {
  app = await startApp();
});

const getConnection = () => useConnectionStore.getState();
const getGroupName = () => findGroup(GROUP_ID)?.name;

function renameGroupUnannounced() {
  app.server.data.groups = [buildGroup({ name: 'Flat 5' })];
}

describe('refetches', () => {
  test('when the socket reconnects', async () => {
    app.socket.drop();
    renameGroupUnannounced();

    await runAndFlush(app.socket.attemptConnection);

    expect(getGroupName()).toBe('Flat 5');
  });

  test('on foreground', async () => {
    await app.setOnScreen(false);
    renameGroupUnannounced();

    await app.setOnScreen(true);

    expect(getGroupName()).toBe('Flat 5');
  });

  test('with backoff while the socket stays down', async () => {
    app.socket.drop();
    await advanceTime(5 * MINUTE_MS);
    renameGroupUnannounced();

    await advanceTime(30 * SECOND_MS);

    expect(getGroupName()).toBe('Flat 5');
  });

  test('again when the read for a `group` event fails', async () => {
    renameGroupUnannounced();
    app.server.respondOnce('GET /groups/:id', 'networkError');
    await app.emitEvent('group', { groupId: GROUP_ID });

    await advanceTime(SECOND_MS);

    expect(getGroupName()).toBe('Flat 5');
  });

  test('the account on an `account` event', async () => {
    app.server.data.user = buildUser({ isMainPhone: false });

    await app.emitEvent('account', {});

    expect(useSessionStore.getState().user?.isMainPhone).toBe(false);
  });

  test('nothing while the socket stays connected', async () => {
    const requestCount = app.server.listRequests().length;

    await advanceTime(HOUR_MS);

    expect(app.server.listRequests()).toHaveLength(requestCount);
  });
});

describe('the connection status', () => {
  test('is offline only once a reconnection attempt has failed', async () => {
    app.server.isReachable = false;

    app.socket.drop();
    expect(getConnection().status).toBe('connecting');
    app.socket.attemptConnection();

    expect(getConnection().status).toBe('offline');
  });

  test('is not online until the refetch after a connect has succeeded', async () => {
    app.server.respondOnce('GET /groups', buildFailure(503, 'service_unavailable'));
    app.socket.drop();

    await runAndFlush(app.socket.attemptConnection);
    expect(getConnection().status).toBe('offline');
    await advanceTime(2 * SECOND_MS);

    expect(getConnection().status).toBe('online');
  });

  test('returns to online as soon as the network does', async () => {
    await app.setOnline(false);
    await advanceTime(HOUR_MS);

    await app.setOnline(true);

    expect(getConnection().status).toBe('online');
  });

  test('recovers from a rejected socket if the session is still valid', async () => {
    await runAndFlush(app.socket.revoke);

    await advanceTime(SECOND_MS);

    expect(getConnection().status).toBe('online');
  });
});

describe('an offline launch', () => {
  test('shows the cached groups before any response arrives', async () => {
    app.server.respond('GET /groups', createHeldResponse().responder);

    await app.restart();

    expect(useGroupsStore.getState()).toMatchObject({
      loadStatus: 'loaded',
      groups: [{ name: 'Flat 4' }],
    });
  });

  test('dates the cache from the last heartbeat', async () => {
    await advanceTime(HOUR_MS);
    app.socket.sendHeartbeat();
    const heartbeatAtMs = Date.now();
    await advanceTime(MINUTE_MS);
    await app.setOnline(false);

    await app.restart();

    expect(getConnection()).toMatchObject({ status: 'offline', cacheUpdatedAtMs: heartbeatAtMs });
  });

  test('has the server’s settings', async () => {
    app.server.data.config = buildConfig({ isPushEnabled: false });
    await app.setOnScreen(true);
    await app.setOnline(false);

    await app.restart();

    expect(getConnection().config?.isPushEnabled).toBe(false);
  });

  test('still corrects a phone clock that is 10 minutes slow', async () => {
    await advanceTime(MINUTE_MS);
    app.server.clockOffsetMs = 10 * MINUTE_MS;
    await app.setOnScreen(true);
    await app.setOnline(false);

    await app.restart();

    expect(getServerNowMs()).toBe(Date.now() + 10 * MINUTE_MS);
  });
});

test('a launch for a background task opens the socket only once the app is on screen', async () => {
  await app.setOnScreen(false);
  await app.restart();
  expect(app.socket.getToken()).toBeNull();

  await app.setOnScreen(true);

  expect(app.socket.getToken()).toBe('token-1');
});

test('a response that waited while the app was suspended does not set the clock', async () => {
  const heldResponse = createHeldResponse();
  app.server.respondOnce('GET /me', heldResponse.responder);
  await app.emitEvent('account', {});
  jest.setSystemTime(Date.now() + HOUR_MS);
  // The response carries the server time of an hour ago.
  app.server.clockOffsetMs = -HOUR_MS;

  await runAndFlush(() => heldResponse.release(buildSuccess(buildUser())));

  expect(getServerNowMs()).toBe(Date.now());
});
