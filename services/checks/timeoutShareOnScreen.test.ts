import { useChecksStore } from '@/store/checksStore';
import { buildGroup, buildTime, buildUser } from '@/test/builders';
import { checkIn } from '@/test/checkIn';
import {
  advanceToExpiry,
  buildTimedOutCheck,
  listTimeoutShares,
  receiveCheck,
  receiveWakeUp,
  REPORT_WITHOUT_LOCATION,
  SHARE,
  startWithPrompt,
  storeCheck,
} from '@/test/fakeCheckRoutes';
import { holdFix } from '@/test/holdFix';
import { advanceTime, runAndFlush, startApp } from '@/test/startApp';
import { MINUTE_MS, SECOND_MS } from '@/utils/time';

test('reads no location before the expiry', async () => {
  const { app, check } = await startWithPrompt();

  await advanceToExpiry(check, -1);

  expect(app.adapters.location.getCurrentFix).not.toHaveBeenCalled();
});

test('shares once although the countdown, the event and the push all report the expiry', async () => {
  const { app, check } = await startWithPrompt();

  await advanceToExpiry(check);
  await app.emitEvent('locationCheck', buildTimedOutCheck(check, 'waiting'));
  await receiveWakeUp(app, check);

  expect(listTimeoutShares(app)).toEqual([SHARE]);
});

test('shares at the server’s expiry when the phone’s clock is 10 minutes slow', async () => {
  const app = await startApp();
  app.server.clockOffsetMs = 10 * MINUTE_MS;
  await runAndFlush(() => app.services.groups.refresh());
  await receiveCheck(app, {
    createdAt: buildTime(10 * MINUTE_MS),
    expiresAt: buildTime(15 * MINUTE_MS),
  });
  await runAndFlush(() => app.services.checks.setPromptFocused(true));

  await advanceTime(5 * MINUTE_MS);

  expect(listTimeoutShares(app)).toEqual([SHARE]);
});

test('shares when the prompt was shown for exactly the last fifth of the window', async () => {
  const app = await startApp();
  const check = await receiveCheck(app);
  await advanceToExpiry(check, -MINUTE_MS);
  await runAndFlush(() => app.services.checks.setPromptFocused(true));

  await advanceToExpiry(check);

  expect(listTimeoutShares(app)).toEqual([SHARE]);
});

test('reports no location when the prompt was shown for less than the last fifth', async () => {
  const app = await startApp();
  const check = await receiveCheck(app);
  await advanceToExpiry(check, -59 * SECOND_MS);
  await runAndFlush(() => app.services.checks.setPromptFocused(true));

  await advanceToExpiry(check);

  expect(listTimeoutShares(app)).toEqual([REPORT_WITHOUT_LOCATION]);
});

test('does not count a prompt that was focused while the phone was locked', async () => {
  const app = await startApp();
  await app.setOnScreen(false);
  const check = await receiveCheck(app);
  await runAndFlush(() => app.services.checks.setPromptFocused(true));
  await advanceToExpiry(check, -10 * SECOND_MS);
  await app.setOnScreen(true);

  await advanceToExpiry(check);

  expect(listTimeoutShares(app)).toEqual([REPORT_WITHOUT_LOCATION]);
});

test('remembers across a restart when the prompt was first shown', async () => {
  const { app, check } = await startWithPrompt();
  await advanceToExpiry(check, -10 * SECOND_MS);
  await app.restart();

  await advanceToExpiry(check);

  expect(listTimeoutShares(app)).toEqual([SHARE]);
});

test('reports no location, and reads none, when the group’s switch is off', async () => {
  const { app, check } = await startWithPrompt({
    groups: [buildGroup({ isTimeoutShareEnabled: false })],
  });

  await advanceToExpiry(check);

  expect(listTimeoutShares(app)).toEqual([REPORT_WITHOUT_LOCATION]);
  expect(app.adapters.location.getCurrentFix).not.toHaveBeenCalled();
});

test('reports no location when permission is denied', async () => {
  const { app, check } = await startWithPrompt();
  app.adapters.location.access.permission = 'denied';

  await advanceToExpiry(check);

  expect(listTimeoutShares(app)).toEqual([REPORT_WITHOUT_LOCATION]);
});

test('reports no location and removes the banner when no fix arrives', async () => {
  const { app, check } = await startWithPrompt();
  holdFix(app);

  await advanceToExpiry(check, 15 * SECOND_MS);

  expect(listTimeoutShares(app)).toEqual([REPORT_WITHOUT_LOCATION]);
  expect(useChecksStore.getState().shareNotices).toEqual([]);
});

test('sends nothing from a phone that is not the main phone', async () => {
  const { app, check } = await startWithPrompt({ user: buildUser({ isMainPhone: false }) });

  await advanceToExpiry(check);

  expect(listTimeoutShares(app)).toEqual([]);
});

test('reads no location when the check was cancelled and its event was lost', async () => {
  const { app, check } = await startWithPrompt();
  storeCheck(app, { ...check, state: 'cancelled' });

  await advanceToExpiry(check);

  expect(app.adapters.location.getCurrentFix).not.toHaveBeenCalled();
});

test('shares nothing when the user’s check-in is still queued', async () => {
  const { app, check } = await startWithPrompt();
  app.server.respond('POST /checkins', 'networkError');
  await advanceTime(SECOND_MS);
  await checkIn(app);

  await advanceToExpiry(check);
  await receiveWakeUp(app, check);

  expect(listTimeoutShares(app)).toEqual([REPORT_WITHOUT_LOCATION]);
});

test('shares nothing while the user’s own check-in waits for its fix', async () => {
  const { app, check } = await startWithPrompt();
  holdFix(app);
  await advanceToExpiry(check, -SECOND_MS);
  void app.services.checks.answerChecks([check], true);

  await advanceToExpiry(check);

  expect(listTimeoutShares(app)).toEqual([REPORT_WITHOUT_LOCATION]);
});

test('discards the fix when the user checks in while it is being taken', async () => {
  const { app, check } = await startWithPrompt();
  const deliverFix = holdFix(app);
  await advanceToExpiry(check);

  await runAndFlush(() => app.services.checks.answerChecks([check], false));
  await deliverFix();

  expect(listTimeoutShares(app)).not.toContainEqual(SHARE);
});

test('discards the fix when the app was suspended while taking it', async () => {
  const { app, check } = await startWithPrompt();
  const deliverFix = holdFix(app);
  await advanceToExpiry(check);

  jest.setSystemTime(Date.now() + MINUTE_MS);
  await deliverFix();

  expect(listTimeoutShares(app)).toEqual([REPORT_WITHOUT_LOCATION]);
});

test('does not share on reconnecting after an expiry while offline', async () => {
  const { app, check } = await startWithPrompt();
  await app.setOnline(false);
  await advanceToExpiry(check, 30 * SECOND_MS);

  await app.setOnline(true);

  expect(listTimeoutShares(app)).toEqual([REPORT_WITHOUT_LOCATION]);
});

test('shares nothing when the app is opened just after the expiry', async () => {
  const { app, check } = await startWithPrompt();
  await app.restart(() => app.adapters.appState.setOnScreen(false));
  jest.setSystemTime(Date.parse(check.expiresAt) + SECOND_MS);
  storeCheck(app, buildTimedOutCheck(check, 'waiting'));

  await app.setOnScreen(true);

  expect(listTimeoutShares(app)).toEqual([REPORT_WITHOUT_LOCATION]);
});
