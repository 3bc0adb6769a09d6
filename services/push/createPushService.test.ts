import { useChecksStore } from '@/store/checksStore';
import { buildLocationCheck } from '@/test/builders';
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
