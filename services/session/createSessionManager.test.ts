import { useGroupsStore } from '@/store/groupsStore';
import { useSessionStore } from '@/store/sessionStore';
import { buildFix, buildGroup, buildUser, GROUP_ID, SAM } from '@/test/builders';
import { checkIn } from '@/test/checkIn';
import {
  buildFailure,
  buildSuccess,
  CAPTIVE_PORTAL,
  createHeldResponse,
} from '@/test/fakeHttpServer';
import { listQueuedTypes } from '@/test/queueInspection';
import { advanceTime, runAndFlush, type TestApp } from '@/test/startApp';
import { buildUserWithPin, startSosApp } from '@/test/startSosApp';
import { SECOND_MS } from '@/utils/time';

const OTHER_USER = buildUser({
  id: 'user-cleo',
  email: 'cleo@example.com',
  sessionId: 'session-2',
});

const getSession = () => useSessionStore.getState();

function signInAsOtherUser(app: TestApp) {
  Object.assign(app.server.data, { user: OTHER_USER, groups: [], alerts: [] });
  return app.signIn();
}

describe('launch', () => {
  test('restores the session and the onboarding state without a network', async () => {
    const app = await startSosApp();
    await app.setOnline(false);

    await app.restart();

    expect(getSession()).toMatchObject({
      status: 'signedIn',
      user: { id: SAM.userId },
      hasCompletedOnboarding: true,
    });
  });

  test('deletes a token that outlived an uninstall', async () => {
    const app = await startSosApp();

    await app.restart(() => app.adapters.storage.items.clear());

    expect(getSession().status).toBe('signedOut');
    expect(app.adapters.secureStorage.items.size).toBe(0);
  });

  test('asks for sign-in, and keeps the queue, if the token is gone', async () => {
    const app = await startSosApp();
    await app.setOnline(false);
    await checkIn(app);

    await app.restart(() => app.adapters.secureStorage.items.clear());

    expect(getSession().status).toBe('expired');
    expect(listQueuedTypes()).toEqual(['checkIn']);
  });

  test('restores the session on foreground after storage was unreadable at launch', async () => {
    const app = await startSosApp();
    await app.restart(() => (app.adapters.storage.error = new Error('Device is locked')));
    app.adapters.storage.error = null;

    await app.setOnScreen(true);

    expect(getSession()).toMatchObject({ status: 'signedIn', token: 'token-1' });
  });

  test('neither signs out nor loses a point while secure storage throws during an SOS', async () => {
    const app = await startSosApp();
    await app.holdSos();
    await app.restart(() => (app.adapters.secureStorage.error = new Error('Keychain is locked')));

    await runAndFlush(() => app.services.handleLocationFixes([buildFix()]));
    expect(getSession().status).toBe('signedIn');
    app.adapters.secureStorage.error = null;
    await advanceTime(5 * SECOND_MS);

    expect(app.server.listRequests('POST /sos/:id/points')).toMatchObject([
      { token: 'token-1', body: { points: [{ sequenceNumber: 0 }] } },
    ]);
  });
});

describe('a 401', () => {
  test('keeps the queue and a running SOS, also across a restart', async () => {
    const app = await startSosApp();
    await app.holdSos();
    await app.expireSession();

    await app.restart();
    await runAndFlush(() => app.services.handleLocationFixes([buildFix()]));

    expect(getSession()).toMatchObject({ status: 'expired', user: { id: SAM.userId } });
    expect(app.adapters.location.isUpdating).toBe(true);
    expect(listQueuedTypes()).toEqual(['sosPoints']);
  });

  test('closes the socket and deletes the cached groups', async () => {
    const app = await startSosApp();
    await app.holdSos();

    await app.expireSession();

    expect(app.socket.getToken()).toBeNull();
    expect(useGroupsStore.getState().groups).toEqual([]);
    expect(app.adapters.storage.dumpContents()).not.toContain('Maya');
  });

  test('deletes the account from a phone on which nothing is unsent', async () => {
    const app = await startSosApp();

    await app.expireSession();

    expect([...app.adapters.storage.items.keys()]).toEqual(['device/clock']);
  });

  test('keeps a stored SOS that was unreadable at launch', async () => {
    const app = await startSosApp();
    await app.holdSos();
    const { storage } = app.adapters;
    const { getItem } = storage;
    storage.getItem = (key) =>
      key.endsWith('/sos') ? Promise.reject(new Error('Database is locked')) : getItem(key);
    app.server.respond('GET /me', buildFailure(401, 'unauthorized'));
    await app.restart();
    storage.getItem = getItem;

    await app.deliverFixes(1);

    expect(app.adapters.location.isUpdating).toBe(true);
    expect(listQueuedTypes()).toEqual(['sosPoints']);
  });

  test('keeps a stored queue that was unreadable at launch', async () => {
    const app = await startSosApp();
    await app.setOnline(false);
    await checkIn(app);
    const { storage } = app.adapters;
    const { multiGet } = storage;
    storage.multiGet = () => Promise.reject(new Error('Database is locked'));
    app.server.respond('GET /me', buildFailure(401, 'unauthorized'));
    await app.restart(() => (app.server.isReachable = true));
    storage.multiGet = multiGet;

    await app.restart();

    expect(getSession().status).toBe('expired');
    expect(listQueuedTypes()).toEqual(['checkIn']);
  });

  test('deletes the token, tiles, exports and notifications although an SOS is kept', async () => {
    const app = await startSosApp();
    const { map, notifications, secureStorage, share } = app.adapters;
    await app.holdSos();
    await app.receivePush({ type: 'nudge', id: 'nudge-1' });

    await app.expireSession();

    expect(secureStorage.items.size).toBe(0);
    expect(map.clearCacheCount).toBe(1);
    expect(share.removeSharedFiles).toHaveBeenCalled();
    expect(notifications.presented).toEqual([]);
  });

  test('that deleted the account is followed by a sign-in that survives a restart', async () => {
    const app = await startSosApp();
    await app.expireSession();

    await app.signIn();
    await app.restart();

    expect(getSession()).toMatchObject({ status: 'signedIn', token: 'token-2' });
  });

  test('from a proxy does not end the session', async () => {
    const app = await startSosApp();
    app.server.respondOnce('GET /me', { ...CAPTIVE_PORTAL, status: 401 });

    await app.emitEvent('account', {});

    expect(getSession().status).toBe('signedIn');
  });

  test('for the previous session does not end the new one', async () => {
    const app = await startSosApp();
    const heldRead = createHeldResponse();
    app.server.respondOnce('GET /groups/:id', heldRead.responder);
    await app.emitEvent('group', { groupId: GROUP_ID });
    await app.expireSession();
    await app.signIn();

    await runAndFlush(() => heldRead.release(buildFailure(401, 'unauthorized')));

    expect(getSession().status).toBe('signedIn');
  });
});

describe('another account’s sign-in', () => {
  test('stops location updates and gets none of the previous queue or storage', async () => {
    const app = await startSosApp();
    await app.holdSos();
    await app.expireSession();
    await checkIn(app);

    await signInAsOtherUser(app);

    expect(app.adapters.location.isUpdating).toBe(false);
    expect(app.server.listRequests('POST /checkins')).toEqual([]);
    expect(app.adapters.storage.dumpContents()).not.toContain(SAM.userId);
    expect(getSession()).toMatchObject({
      user: { id: OTHER_USER.id },
      hasCompletedOnboarding: false,
    });
  });

  test('gets nothing from a response to the previous account', async () => {
    const app = await startSosApp();
    const heldRead = createHeldResponse();
    app.server.respondOnce('GET /groups/:id', heldRead.responder);
    await app.emitEvent('group', { groupId: GROUP_ID });
    await runAndFlush(() => app.services.session.signOut());
    await signInAsOtherUser(app);
    const onGroupsChange = jest.fn();
    useGroupsStore.subscribe(({ groups }) => groups.length > 0 && onGroupsChange());

    await runAndFlush(() => heldRead.release(buildSuccess(buildGroup())));

    expect(onGroupsChange).not.toHaveBeenCalled();
    expect(app.socket.getToken()).toBe('token-2');
  });

  test('is refused while an SOS with a PIN runs', async () => {
    const app = await startSosApp({ user: buildUserWithPin() });
    await app.holdSos();
    await app.expireSession();

    await expect(app.services.session.verifyCode(OTHER_USER.email, '123456')).rejects.toThrow(
      'An SOS is active',
    );

    expect(app.adapters.location.isUpdating).toBe(true);
  });

  test('is not assumed for the same address while an SOS with a PIN runs', async () => {
    const app = await startSosApp({ user: buildUserWithPin() });
    await app.holdSos();
    await app.expireSession();

    await runAndFlush(() => app.services.session.verifyCode(' SAM@example.com', '123456'));

    expect(getSession().status).toBe('signedIn');
  });
});
