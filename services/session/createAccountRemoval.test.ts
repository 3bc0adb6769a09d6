import { useGroupsStore } from '@/store/groupsStore';
import { useQueueStore } from '@/store/queueStore';
import { useSessionStore } from '@/store/sessionStore';
import { isSosActive } from '@/store/sosStore';
import { checkIn } from '@/test/checkIn';
import { buildFailure, buildSuccess, createHeldResponse } from '@/test/fakeHttpServer';
import { runAndFlush, type TestApp } from '@/test/startApp';
import { startSosApp } from '@/test/startSosApp';

const getSession = () => useSessionStore.getState();

function expectNoAccountData({ adapters }: TestApp) {
  expect(getSession()).toMatchObject({ status: 'signedOut', user: null, token: null });
  expect(useGroupsStore.getState().groups).toEqual([]);
  expect([...adapters.storage.items.keys()]).toEqual(['device/clock']);
  expect(adapters.secureStorage.items.size).toBe(0);
}

describe.each([
  ['signOut', 'POST /auth/sign-out'],
  ['deleteAccount', 'DELETE /me'],
] as const)('%s', (method, route) => {
  test('removes the account from the stores and both storages', async () => {
    const app = await startSosApp();
    app.server.respond(route, buildSuccess());
    await checkIn(app);

    await runAndFlush(() => app.services.session[method]());

    expectNoAccountData(app);
  });

  test('completes when the revocation reaches the socket before the response', async () => {
    const app = await startSosApp();
    const heldResponse = createHeldResponse();
    app.server.respond(route, heldResponse.responder);
    app.server.respond('GET /groups', buildFailure(401, 'unauthorized'));
    const completion = app.services.session[method]();
    await runAndFlush();
    await runAndFlush(app.socket.revoke);

    heldResponse.release(buildSuccess());
    await runAndFlush(() => completion);

    expectNoAccountData(app);
  });

  test('completes at the next 401 when its response was lost', async () => {
    const app = await startSosApp();
    app.server.respond(route, 'networkError');
    await expect(app.services.session[method]()).rejects.toMatchObject({ kind: 'retryable' });
    app.server.respond('GET /me', buildFailure(401, 'unauthorized'));

    await app.restart();

    expectNoAccountData(app);
  });

  test('does not complete at a 401 once the session has outlived the failed request', async () => {
    const app = await startSosApp();
    app.server.respond(route, 'networkError');
    await expect(app.services.session[method]()).rejects.toMatchObject({ kind: 'retryable' });
    await app.restart();
    app.server.respond('POST /checkins', buildFailure(401, 'unauthorized'));

    await checkIn(app);

    expect(useQueueStore.getState().entries).toHaveLength(1);
  });

  test('does not end an SOS that was raised after its response was lost', async () => {
    const app = await startSosApp();
    app.server.respond(route, 'networkError');
    await expect(app.services.session[method]()).rejects.toMatchObject({ kind: 'retryable' });
    app.server.respond('POST /sos', buildFailure(401, 'unauthorized'));

    await app.holdSos();

    expect(app.adapters.location.isUpdating).toBe(true);
  });

  test('deletes the files that were handed to the share sheet', async () => {
    const app = await startSosApp();
    app.server.respond(route, buildSuccess());

    await runAndFlush(() => app.services.session[method]());

    expect(app.adapters.share.removeSharedFiles).toHaveBeenCalled();
  });

  test('fails without a network and changes nothing', async () => {
    const app = await startSosApp();
    await app.setOnline(false);

    await expect(app.services.session[method]()).rejects.toMatchObject({ kind: 'retryable' });

    expect(getSession().status).toBe('signedIn');
  });

  test('is refused during an unsent SOS', async () => {
    const app = await startSosApp();
    await app.setOnline(false);
    await app.holdSos();

    await expect(app.services.session[method]()).rejects.toThrow('SOS is active');
  });
});

describe('a deletion on another phone', () => {
  const ACCOUNT_DELETED = buildFailure(401, 'unauthorized', { isAccountDeleted: true });

  test('removes the account with its queued check-in', async () => {
    const app = await startSosApp();
    app.server.respond('POST /checkins', ACCOUNT_DELETED);

    await checkIn(app, { isWithLocation: true });

    expectNoAccountData(app);
  });

  test('does not silently end an SOS that this phone has just raised', async () => {
    const app = await startSosApp();
    app.server.respond('POST /sos', ACCOUNT_DELETED);

    await app.holdSos();

    expect(getSession().status).toBe('expired');
    expect(isSosActive()).toBe(true);
  });
});

test('signOut succeeds if the session is already revoked', async () => {
  const app = await startSosApp();
  app.server.respond('POST /auth/sign-out', buildFailure(401, 'unauthorized'));

  await runAndFlush(() => app.services.session.signOut());

  expectNoAccountData(app);
});

test('signOut keeps an SOS that was raised while its request was in flight', async () => {
  const app = await startSosApp();
  const heldResponse = createHeldResponse();
  app.server.respond('POST /auth/sign-out', heldResponse.responder);
  app.server.respond('POST /sos', 'timeout');
  const completion = app.services.session.signOut();
  await runAndFlush();
  await app.holdSos();

  heldResponse.release(buildSuccess());
  await runAndFlush(() => completion);

  expect(getSession().status).toBe('expired');
  expect(isSosActive()).toBe(true);
});

test('signOut is refused if an SOS was raised while it sent the queue', async () => {
  const app = await startSosApp();
  app.server.respondOnce('POST /checkins', 'timeout');
  app.server.respond('POST /sos', 'networkError');
  await checkIn(app);
  const refusal = expect(app.services.session.signOut()).rejects.toThrow('SOS is active');

  await app.holdSos();

  await refusal;
});
