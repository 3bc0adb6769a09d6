import type { PushType } from '@/api/generated';
import { usePushStore } from '@/store/pushStore';
import { buildGroup, buildLocationCheck, buildNudge, GROUP_ID, MAYA, SAM } from '@/test/builders';
import { storeCheck } from '@/test/fakeCheckRoutes';
import { startApp } from '@/test/startApp';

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
