import type { PushType } from '@/api/generated';
import { useChecksStore } from '@/store/checksStore';
import { usePushStore } from '@/store/pushStore';
import { buildGroup, buildLocationCheck, buildNudge, GROUP_ID, MAYA, SAM } from '@/test/builders';
import { buildTimedOutCheck, storeCheck } from '@/test/fakeCheckRoutes';
import { advanceTime, runAndFlush, startApp } from '@/test/startApp';
import { MINUTE_MS } from '@/utils/time';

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
