import type { PushRegistration, PushType } from '@/api/generated';
import { useChecksStore } from '@/store/checksStore';
import { usePushStore } from '@/store/pushStore';
import {
  buildConfig,
  buildGroup,
  buildLocationCheck,
  buildNudge,
  buildUser,
  GROUP_ID,
  MAYA,
  SAM,
} from '@/test/builders';
import { buildTimedOutCheck, publishCheck, receiveCheck, storeCheck } from '@/test/fakeCheckRoutes';
import { createFakeAdapters } from '@/test/fakeAdapters';
import { advanceTime, runAndFlush, startApp, type TestApp } from '@/test/startApp';
import { MINUTE_MS } from '@/utils/time';

const REGISTER_ROUTE = 'PUT /me/push-registration';

function listRegistrations(app: TestApp) {
  return app.server.listRequests<PushRegistration>(REGISTER_ROUTE).map(({ body }) => body);
}

async function returnToApp(app: TestApp) {
  await app.setOnScreen(false);
  await app.setOnScreen(true);
}

describe('registration', () => {
  test('sends the token and the capability once, however often the app refetches', async () => {
    const app = await startApp();

    await returnToApp(app);

    expect(listRegistrations(app)).toEqual([
      { platform: 'ios', token: 'push-token', timeoutShareCapability: 'foreground' },
    ]);
  });

  test('reports `background` after the locked-phone opt-in', async () => {
    const app = await startApp();

    await runAndFlush(() => app.services.checks.setLockedPhoneShareEnabled(true));

    expect(listRegistrations(app).at(-1)?.timeoutShareCapability).toBe('background');
  });

  test('reports `none` when the user returns from denying location', async () => {
    const app = await startApp();
    app.adapters.location.access.permission = 'denied';

    await returnToApp(app);

    expect(listRegistrations(app).at(-1)?.timeoutShareCapability).toBe('none');
  });

  test('sends a token that the OS has replaced', async () => {
    const app = await startApp();

    await runAndFlush(() =>
      app.adapters.notifications.firePushToken({ platform: 'ios', token: 'new' }),
    );

    expect(listRegistrations(app).at(-1)?.token).toBe('new');
  });

  test('removes the token when notifications are denied', async () => {
    const app = await startApp();
    app.adapters.notifications.access.permission = 'denied';

    await returnToApp(app);

    expect(app.server.listRequests('DELETE /me/push-registration')).toHaveLength(1);
  });

  test('repeats a failed registration without any action by the user', async () => {
    const app = await startApp({ isSignedIn: false });
    app.server.respond(REGISTER_ROUTE, 'networkError');
    await app.signIn();
    const failedCount = listRegistrations(app).length;

    await advanceTime(MINUTE_MS);

    expect(listRegistrations(app).length).toBeGreaterThan(failedCount);
  });

  test('registers again for a new session', async () => {
    const app = await startApp();
    await runAndFlush(() => app.services.session.signOut());
    app.server.data.user = buildUser({ sessionId: 'session-2' });

    await app.signIn();

    expect(listRegistrations(app)).toHaveLength(2);
  });

  test('registers nothing in a build without push credentials', async () => {
    const adapters = createFakeAdapters();
    adapters.notifications.getPushToken.mockRejectedValue(new Error('E_REGISTRATION_FAILED'));

    const app = await startApp({ adapters });

    expect(listRegistrations(app)).toEqual([]);
  });
});

describe('a push', () => {
  test('brings a check whose socket event was lost', async () => {
    const app = await startApp();
    const check = storeCheck(app, buildLocationCheck());

    await app.receivePush({ type: 'locationCheck', id: check.id });

    expect(useChecksStore.getState().openChecks).toEqual([check]);
  });

  test('for a check that has expired gives a missed check, with no countdown and no fix', async () => {
    const app = await startApp();
    const check = storeCheck(app, buildTimedOutCheck(buildLocationCheck(), 'no_location'));
    await advanceTime(20 * MINUTE_MS);

    await app.receivePush({ type: 'locationCheck', id: check.id });

    expect(useChecksStore.getState()).toMatchObject({ openChecks: [], missedChecks: [check] });
    expect(app.adapters.location.getCurrentFix).not.toHaveBeenCalled();
  });

  test('makes no request while signed out', async () => {
    const app = await startApp({ isSignedIn: false });

    await app.receivePush({ type: 'locationCheck:expired', id: 'check-1' });

    expect(app.server.listRequests('GET /groups')).toEqual([]);
  });

  test('is dismissed when its check is cancelled', async () => {
    const app = await startApp();
    const check = await receiveCheck(app);
    await app.receivePush({ type: 'locationCheck', id: check.id });

    await publishCheck(app, { ...check, state: 'cancelled' });

    expect(app.adapters.notifications.presented).toEqual([]);
  });

  test('is dismissed at sign-out', async () => {
    const app = await startApp();
    await app.receivePush({ type: 'nudge', id: 'nudge-1' });

    await runAndFlush(() => app.services.session.signOut());

    expect(app.adapters.notifications.presented).toEqual([]);
  });
});

describe('a tap', () => {
  const GROUP_SCREEN = { name: 'Group', params: { groupId: GROUP_ID } };
  const CASES: Record<PushType, [id: string, expected: object]> = {
    'sos:start': ['sos-1', { name: 'SosAlert', params: { sosId: 'sos-1' } }],
    'sos:cancel': ['sos-1', { name: 'SosAlert', params: { sosId: 'sos-1' } }],
    'sos:test': ['session-1', { name: 'TestAlert' }],
    locationCheck: ['check-1', { name: 'LocationCheckPrompt' }],
    'locationCheck:expired': ['check-1', { name: 'LocationCheckPrompt' }],
    'locationCheck:outcome': [
      'own-check',
      { name: 'Member', params: { groupId: GROUP_ID, userId: MAYA.userId } },
    ],
    nudge: ['nudge-1', GROUP_SCREEN],
    'group:join': [GROUP_ID, GROUP_SCREEN],
    'session:start': ['session-2', { name: 'Phones' }],
  };

  test.each(Object.entries(CASES))(
    'on %s finds its screen with a stale cache',
    async (type, [id, expected]) => {
      const app = await startApp({ groups: [] });
      const ownCheck = buildLocationCheck({
        id: 'own-check',
        requesterId: SAM.userId,
        targetId: MAYA.userId,
      });
      app.server.data.groups = [
        buildGroup({ locationChecks: [buildLocationCheck(), ownCheck], nudges: [buildNudge()] }),
      ];

      expect(await app.services.push.resolveTap({ type, id })).toMatchObject(expected);
    },
  );

  test('that launched the app is held until navigation takes it', async () => {
    const app = await startApp();
    const payload = { type: 'group:join', id: GROUP_ID };

    await app.restart(() => app.adapters.notifications.fireTap(payload));

    expect(usePushStore.getState().pendingTap).toEqual(payload);
  });

  test('on a cancelled check says so', async () => {
    const app = await startApp();
    const { id } = storeCheck(app, buildLocationCheck({ state: 'cancelled' }));

    await expect(app.services.push.resolveTap({ type: 'locationCheck', id })).rejects.toThrow(
      'That location check was cancelled.',
    );
  });

  test('on an unknown type opens nothing', async () => {
    const app = await startApp();

    expect(await app.services.push.resolveTap({ type: 'future', id: 'id-1' })).toBeNull();
  });
});

describe('a local notification', () => {
  const config = buildConfig({ isPushEnabled: false });

  test('is not shown when the server has a relay', async () => {
    const app = await startApp();

    await receiveCheck(app);

    expect(app.adapters.notifications.shown).toEqual([]);
  });

  test('states that a timeout will share the location', async () => {
    const app = await startApp({ config });

    await receiveCheck(app);

    expect(app.adapters.notifications.shown).toMatchObject([
      {
        title: 'Maya is checking that you’re OK',
        body: expect.stringContaining('shared once with Flat 4'),
      },
    ]);
  });

  test('states that a timeout will share nothing when the group’s switch is off', async () => {
    const app = await startApp({ config, groups: [buildGroup({ isTimeoutShareEnabled: false })] });

    await receiveCheck(app);

    expect(app.adapters.notifications.shown[0]?.body).toContain('won’t be shared');
  });

  test('tells the requester the outcome', async () => {
    const app = await startApp({ config });
    const check = buildLocationCheck({ requesterId: SAM.userId, targetId: MAYA.userId });

    await publishCheck(app, buildTimedOutCheck(check, 'no_location'));

    expect(app.adapters.notifications.shown).toMatchObject([{ body: 'No location available' }]);
  });

  test('is shown once for a repeated nudge event', async () => {
    const app = await startApp({ config });

    await app.emitEvent('nudge', buildNudge());
    await app.emitEvent('nudge', buildNudge());

    expect(app.adapters.notifications.shown).toMatchObject([{ title: 'Maya nudged you' }]);
  });

  test('is not shown for a nudge between two other members', async () => {
    const app = await startApp({ config });

    await app.emitEvent('nudge', buildNudge({ toId: 'user-leo' }));

    expect(app.adapters.notifications.shown).toEqual([]);
  });
});
