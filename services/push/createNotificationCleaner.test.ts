import type { LocationCheck } from '@/api/generated';
import {
  buildCheckIn,
  buildConfig,
  buildNudge,
  buildSosAlert,
  buildTime,
  SAM,
} from '@/test/builders';
import { checkIn } from '@/test/checkIn';
import { buildTimedOutCheck, publishCheck, receiveCheck, storeCheck } from '@/test/fakeCheckRoutes';
import { advanceTime, startApp, type TestApp } from '@/test/startApp';
import { receiveAlert } from '@/test/startSosApp';
import { SECOND_MS } from '@/utils/time';

const listPresentedTypes = (app: TestApp) =>
  app.adapters.notifications.presented.map(({ payload }) => payload.type);

describe('a check’s notification', () => {
  async function startWithCheck() {
    const app = await startApp();
    const check = await receiveCheck(app);
    await app.receivePush({ type: 'locationCheck', id: check.id });
    await advanceTime(SECOND_MS);
    const resolveCheck = (state: LocationCheck['state']) => ({
      ...check,
      state,
      resolvedAt: buildTime(),
    });
    return { app, check, resolveCheck };
  }

  describe.each(['answered', 'cancelled'] as const)('is dismissed once it is %s', (state) => {
    test('by its event', async () => {
      const { app, resolveCheck } = await startWithCheck();

      await publishCheck(app, resolveCheck(state));

      expect(listPresentedTypes(app)).toEqual([]);
    });

    test('by a refetch, if its event was lost', async () => {
      const { app, resolveCheck } = await startWithCheck();
      await app.setOnline(false);
      storeCheck(app, resolveCheck(state));

      await app.setOnline(true);

      expect(listPresentedTypes(app)).toEqual([]);
    });
  });

  test('is dismissed by a check-in that is still queued', async () => {
    const { app } = await startWithCheck();
    await app.setOnline(false);

    await checkIn(app);

    expect(listPresentedTypes(app)).toEqual([]);
  });

  test('is dismissed if it arrives after the answer', async () => {
    const { app, check, resolveCheck } = await startWithCheck();
    await publishCheck(app, resolveCheck('answered'));

    await app.receivePush({ type: 'locationCheck', id: check.id });

    expect(listPresentedTypes(app)).toEqual([]);
  });

  test('stays after a timeout, since it leads to the missed check', async () => {
    const { app, check } = await startWithCheck();

    await publishCheck(app, buildTimedOutCheck(check, 'no_location'));

    expect(listPresentedTypes(app)).toEqual(['locationCheck']);
  });

  test('stays if it is the push that announces the cancellation', async () => {
    const { app, check, resolveCheck } = await startWithCheck();
    await publishCheck(app, resolveCheck('cancelled'));
    await advanceTime(SECOND_MS);

    await app.receivePush({ type: 'locationCheck', id: check.id });

    expect(listPresentedTypes(app)).toEqual(['locationCheck']);
  });
});

describe('an alert’s notification', () => {
  const payload = { type: 'sos:start', id: 'sos-1' };

  test('gives way to the notification that the SOS has ended', async () => {
    const app = await startApp({ config: buildConfig({ isPushEnabled: false }) });
    await receiveAlert(app);

    await app.emitEvent('sos:cancel', { sosId: payload.id });

    expect(listPresentedTypes(app)).toEqual(['sos:cancel']);
  });

  test('is dismissed if it arrives after the cancel', async () => {
    const app = await startApp({ alerts: [buildSosAlert({ state: 'cancelled' })] });

    await app.receivePush(payload);

    expect(listPresentedTypes(app)).toEqual([]);
  });

  test.each([
    ['is dismissed at launch if the SOS has ended', [{ state: 'cancelled' } as const], []],
    ['is dismissed at launch if the SOS is no longer shared', [], []],
    ['stays at launch while the SOS is active', [{}], ['sos:start']],
  ])('%s', async (_, storedAlerts, expectedTypes) => {
    const app = await startApp();

    await app.restart(() => {
      app.adapters.notifications.presented.push({ payload, presentedAtMs: Date.now() });
      app.server.data.alerts = storedAlerts.map((fields) => buildSosAlert(fields));
    });

    expect(listPresentedTypes(app)).toEqual(expectedTypes);
  });
});

test('a nudge’s notification is dismissed by a check-in on another phone', async () => {
  const app = await startApp({ config: buildConfig({ isPushEnabled: false }) });
  await app.emitEvent('nudge', buildNudge());
  expect(listPresentedTypes(app)).toEqual(['nudge']);

  await app.emitEvent('checkin', buildCheckIn({ userId: SAM.userId, createdAt: buildTime(1) }));

  expect(listPresentedTypes(app)).toEqual([]);
});
