import {
  advanceToExpiry,
  buildTimedOutCheck,
  listTimeoutShares,
  receiveCheck,
  receiveWakeUp,
  REPORT_WITHOUT_LOCATION,
  SHARE,
  storeCheck,
} from '@/test/fakeCheckRoutes';
import { runAndFlush, startApp } from '@/test/startApp';
import { MINUTE_MS, SECOND_MS } from '@/utils/time';

async function startLockedWithNotification({ isOptedIn }: { isOptedIn: boolean }) {
  const app = await startApp();
  app.adapters.location.access.permission = 'always';
  await runAndFlush(() => app.services.checks.setLockedPhoneShareEnabled(isOptedIn));
  await app.setOnScreen(false);
  app.socket.drop();
  const check = await receiveCheck(app);
  await app.receivePush({ type: 'locationCheck', id: check.id });
  return { app, check };
}

test('shares one fix on the wake-up push after the opt-in, without starting updates', async () => {
  const { app, check } = await startLockedWithNotification({ isOptedIn: true });
  await advanceToExpiry(check);

  await receiveWakeUp(app, check);

  expect(listTimeoutShares(app)).toEqual([SHARE]);
  expect(app.adapters.location.getCurrentFix.mock.calls).toEqual([[{ isInteractive: false }]]);
  expect(app.adapters.location.startUpdates).not.toHaveBeenCalled();
});

test('shares from a process that the wake-up push started', async () => {
  const { app, check } = await startLockedWithNotification({ isOptedIn: true });
  await advanceToExpiry(check);
  await app.restart();

  await receiveWakeUp(app, check);

  expect(listTimeoutShares(app)).toEqual([SHARE]);
});

test('does not share on the countdown alone', async () => {
  const { app, check } = await startLockedWithNotification({ isOptedIn: true });

  await advanceToExpiry(check, MINUTE_MS);

  expect(listTimeoutShares(app)).toEqual([]);
});

test('reports no location without the opt-in, even with "Always" permission', async () => {
  const { app, check } = await startLockedWithNotification({ isOptedIn: false });
  await advanceToExpiry(check);

  await receiveWakeUp(app, check);

  expect(listTimeoutShares(app)).toEqual([REPORT_WITHOUT_LOCATION]);
});

test('reports no location once "Always" permission was withdrawn', async () => {
  const { app, check } = await startLockedWithNotification({ isOptedIn: true });
  app.adapters.location.access.permission = 'whileInUse';
  await advanceToExpiry(check);

  await receiveWakeUp(app, check);

  expect(listTimeoutShares(app)).toEqual([REPORT_WITHOUT_LOCATION]);
});

test('reports no location for a check whose notification was never shown', async () => {
  const { app } = await startLockedWithNotification({ isOptedIn: true });
  const unseenCheck = await receiveCheck(app, { id: 'check-2' });
  await advanceToExpiry(unseenCheck);

  await receiveWakeUp(app, unseenCheck);

  expect(listTimeoutShares(app)).toEqual([REPORT_WITHOUT_LOCATION]);
});

test('shares nothing when the app is opened between the expiry and the wake-up push', async () => {
  const { app, check } = await startLockedWithNotification({ isOptedIn: true });
  await advanceToExpiry(check, SECOND_MS);

  await app.setOnScreen(true);
  await receiveWakeUp(app, check);

  expect(listTimeoutShares(app)).toEqual([REPORT_WITHOUT_LOCATION]);
});

test('sends nothing for a wake-up push that arrives 20 minutes late', async () => {
  const { app, check } = await startLockedWithNotification({ isOptedIn: true });
  await advanceToExpiry(check, 20 * MINUTE_MS);
  storeCheck(app, buildTimedOutCheck(check, 'no_location'));

  await receiveWakeUp(app, check);

  expect(listTimeoutShares(app)).toEqual([]);
});
