import type { LocationFix } from '@/adapters/types';
import type { LocationCheck } from '@/api/generated';
import { useChecksStore } from '@/store/checksStore';
import { buildFix, buildGroup, buildTime, buildUser, GROUP_ID } from '@/test/builders';
import {
  advanceToExpiry,
  buildTimedOutCheck,
  listTimeoutShares,
  publishCheck,
  receiveCheck,
  storeCheck,
  TIMEOUT_SHARE_ROUTE,
} from '@/test/fakeCheckRoutes';
import { buildFailure } from '@/test/fakeHttpServer';
import { advanceTime, type AppOptions, runAndFlush, startApp, type TestApp } from '@/test/startApp';
import { MINUTE_MS, SECOND_MS } from '@/utils/time';

const SHARE = { lat: -34.9, lng: -56.16, accuracyM: 12 };
const REPORT_WITHOUT_LOCATION = {};

const listNotices = () => useChecksStore.getState().shareNotices;

async function startWithPrompt(options?: AppOptions) {
  const app = await startApp(options);
  const check = await receiveCheck(app);
  await runAndFlush(() => app.services.checks.setPromptFocused(true));
  return { app, check };
}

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

function receiveWakeUp(app: TestApp, check: LocationCheck) {
  return app.receivePush({ type: 'locationCheck:expired', id: check.id }, { isSilent: true });
}

/** Returns a function that delivers the fix. */
function holdFix(app: TestApp) {
  let resolveFix = (_fix: LocationFix) => {};
  app.adapters.location.getCurrentFix.mockReturnValueOnce(
    new Promise((resolve) => (resolveFix = resolve)),
  );
  return () => runAndFlush(() => resolveFix(buildFix()));
}

describe('with the app on screen', () => {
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
    expect(listNotices()).toEqual([]);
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
    await runAndFlush(() =>
      app.services.checkIns.checkIn({ groupIds: [GROUP_ID], isWithLocation: false }),
    );

    await advanceToExpiry(check);
    await receiveWakeUp(app, check);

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
});

describe('with the phone locked', () => {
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
});

describe('after a share', () => {
  test('posts a notification that names the group and the requester', async () => {
    const { app, check } = await startWithPrompt();

    await advanceToExpiry(check);

    expect(app.adapters.notifications.shown).toMatchObject([
      { title: 'Your location was shared once', body: 'with Flat 4, after Maya’s check timed out' },
    ]);
  });

  test('keeps the banner across a restart, after the check has left the cache', async () => {
    const { app, check } = await startWithPrompt();
    await advanceToExpiry(check);
    app.server.data.groups = [buildGroup()];

    await app.restart();

    expect(listNotices()).toMatchObject([{ phase: 'confirmed', groupName: 'Flat 4' }]);
  });

  test('does not bring a dismissed banner back', async () => {
    const { app, check } = await startWithPrompt();
    await advanceToExpiry(check);

    await runAndFlush(() => app.services.checks.dismissShareNotices([check.id]));
    await app.restart();

    expect(listNotices()).toEqual([]);
  });

  test('tells the user, and does not retry, when the response is lost', async () => {
    const { app, check } = await startWithPrompt();
    app.server.respond(TIMEOUT_SHARE_ROUTE, 'timeout');

    await advanceToExpiry(check, MINUTE_MS);

    expect(listTimeoutShares(app)).toEqual([SHARE]);
    expect(listNotices()).toMatchObject([{ phase: 'unconfirmed' }]);
    expect(app.adapters.notifications.shown).toMatchObject([
      { title: 'Your location may have been shared once' },
    ]);
  });

  test.each([
    ['location_shared', ['confirmed']],
    ['no_location', []],
  ] as const)('settles a lost response from the outcome %s', async (outcome, expectedPhases) => {
    const { app, check } = await startWithPrompt();
    app.server.respond(TIMEOUT_SHARE_ROUTE, 'networkError');
    await advanceToExpiry(check);

    await publishCheck(app, buildTimedOutCheck(check, outcome));

    expect(listNotices().map(({ phase }) => phase)).toEqual(expectedPhases);
  });

  test('shows the banner after the app was killed during the request', async () => {
    const { app, check } = await startWithPrompt();
    app.server.respond(TIMEOUT_SHARE_ROUTE, 'timeout');
    await advanceToExpiry(check);

    await app.restart();

    expect(listNotices()).toMatchObject([{ phase: 'unconfirmed' }]);
    expect(listTimeoutShares(app)).toEqual([SHARE]);
  });

  test('claims no share that the server refused', async () => {
    const { app, check } = await startWithPrompt();
    app.server.respond(TIMEOUT_SHARE_ROUTE, buildFailure(409, 'not_main_phone'));

    await advanceToExpiry(check);

    expect(listNotices()).toEqual([]);
    expect(app.adapters.notifications.shown).toEqual([]);
  });

  test('shows the banner on the account’s other phones', async () => {
    const { app, check } = await startWithPrompt({ user: buildUser({ isMainPhone: false }) });

    await publishCheck(app, buildTimedOutCheck(check, 'location_shared'));

    expect(listNotices()).toMatchObject([{ phase: 'confirmed' }]);
  });

  test('forgets the banner and the opt-in at sign-out', async () => {
    const { app, check } = await startWithPrompt();
    await runAndFlush(() => app.services.checks.setLockedPhoneShareEnabled(true));
    await advanceToExpiry(check);

    await runAndFlush(() => app.services.session.signOut());

    expect(useChecksStore.getState()).toMatchObject({
      shareNotices: [],
      isLockedPhoneShareEnabled: false,
    });
  });
});
