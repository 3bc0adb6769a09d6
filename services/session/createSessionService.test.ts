import { getErrorMessage } from '@/api/errorMessage';
import { useGroupsStore } from '@/store/groupsStore';
import { useQueueStore } from '@/store/queueStore';
import { useSessionStore } from '@/store/sessionStore';
import { buildFix, buildGroup, buildUser, GROUP_ID, SAM } from '@/test/builders';
import {
  buildFailure,
  buildSuccess,
  CAPTIVE_PORTAL,
  createHeldResponse,
} from '@/test/fakeHttpServer';
import { advanceTime, runAndFlush, type TestApp } from '@/test/startApp';
import { buildUserWithPin, startSosApp } from '@/test/startSosApp';
import { DAY_MS, SECOND_MS } from '@/utils/time';

const OTHER_USER = buildUser({
  id: 'user-cleo',
  email: 'cleo@example.com',
  sessionId: 'session-2',
});

const getSession = () => useSessionStore.getState();
const listQueuedTypes = () => useQueueStore.getState().entries.map(({ type }) => type);

function checkIn(app: TestApp) {
  return runAndFlush(() =>
    app.services.checkIns.checkIn({ groupIds: [GROUP_ID], isWithLocation: true }),
  );
}

function signInAsOtherUser(app: TestApp) {
  Object.assign(app.server.data, { user: OTHER_USER, groups: [], alerts: [] });
  return app.signIn();
}

describe('sign-in', () => {
  test('sends a pasted address and code in their clean form', async () => {
    const app = await startSosApp({ isSignedIn: false });

    await app.services.session.requestCode(' Sam@Example.COM ');
    await runAndFlush(() => app.services.session.verifyCode('sam@example.com', '١٢٣ - 456'));

    expect(app.server.listRequests().slice(0, 2)).toMatchObject([
      { body: { email: 'sam@example.com' } },
      { body: { email: 'sam@example.com', verificationCode: '123456', deviceName: 'Pixel 8' } },
    ]);
  });

  test('keeps the token in secure storage only', async () => {
    const { adapters } = await startSosApp();

    expect(adapters.secureStorage.dumpContents()).toContain('token-1');
    expect(adapters.storage.dumpContents()).not.toContain('token-1');
  });

  test('reports a wrong code with the attempts that remain', async () => {
    const app = await startSosApp({ isSignedIn: false });
    app.server.respond(
      'POST /auth/verify',
      buildFailure(403, 'verification_code_incorrect', { attemptsRemaining: 4 }),
    );

    const message = await app.services.session
      .verifyCode('sam@example.com', '000000')
      .catch(getErrorMessage);

    expect(message).toBe('That code isn’t right. 4 tries left.');
    expect(getSession().status).toBe('signedOut');
  });

  test('opens no socket and reads no groups until the display name is set', async () => {
    const app = await startSosApp({ user: buildUser({ displayName: null }) });
    expect(app.server.listRequests('GET /groups')).toEqual([]);
    app.server.data.user = buildUser();
    app.server.respond('PATCH /me', buildSuccess(buildUser()));

    await runAndFlush(() => app.services.session.setDisplayName(' Sam '));

    expect(app.socket.getToken()).toBe('token-1');
    expect(useGroupsStore.getState().groups).toHaveLength(1);
  });

  test('keeps a new display name when an older read of the account arrives after it', async () => {
    const app = await startSosApp();
    const heldRead = createHeldResponse();
    app.server.respondOnce('GET /me', heldRead.responder);
    app.server.respond('PATCH /me', buildSuccess(buildUser({ displayName: 'Samira' })));
    await app.emitEvent('account', {});

    await app.services.session.setDisplayName('Samira');
    await runAndFlush(() => heldRead.release(buildSuccess(buildUser())));

    expect(getSession().user?.displayName).toBe('Samira');
  });
});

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

describe('renewal', () => {
  test('renews a token that is a day old, and uses the new one after a restart', async () => {
    const app = await startSosApp();

    await app.restart(() => jest.setSystemTime(Date.now() + DAY_MS));
    await app.restart();

    expect(app.socket.getToken()).toMatch(/^token-[2-9]$/);
  });

  test('does not renew a fresh token', async () => {
    const app = await startSosApp();

    await app.restart();

    expect(app.server.listRequests('POST /auth/refresh')).toEqual([]);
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

    await app.expireSession();

    expect(app.socket.getToken()).toBeNull();
    expect(useGroupsStore.getState().groups).toEqual([]);
    expect(app.adapters.storage.dumpContents()).not.toContain('Maya');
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

describe('an invite link', () => {
  test('survives an app kill and sign-in, and joins nothing by itself', async () => {
    const app = await startSosApp({ isSignedIn: false });
    await runAndFlush(() => app.adapters.links.openUrl('porchlight://join/k7m2qx'));

    await app.restart();
    await app.signIn();

    expect(getSession().pendingInviteCode).toBe('K7M2QX');
    expect(app.server.listRequests('POST /groups/join')).toEqual([]);
  });

  test('does not return after it has been shown', async () => {
    const app = await startSosApp();
    await runAndFlush(() => app.adapters.links.openUrl('porchlight://join/K7M2QX'));

    await runAndFlush(app.services.session.clearPendingInvite);
    await app.restart();

    expect(getSession().pendingInviteCode).toBeNull();
  });
});
