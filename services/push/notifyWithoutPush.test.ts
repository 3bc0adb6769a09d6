import {
  buildConfig,
  buildGroup,
  buildLocationCheck,
  buildNudge,
  buildSosAlert,
  buildUser,
  MAYA,
  SAM,
} from '@/test/builders';
import { createFakeAdapters } from '@/test/fakeAdapters';
import { buildTimedOutCheck, publishCheck, receiveCheck } from '@/test/fakeCheckRoutes';
import { runAndFlush, startApp, type TestApp } from '@/test/startApp';
import { receiveAlert, startSosApp } from '@/test/startSosApp';

describe('with a relay, a local notification', () => {
  const REGISTER_ROUTE = 'PUT /me/push-registration';
  const TITLES = ['Maya needs help', 'Maya is checking that you’re OK'];

  async function listTitlesAfterAlertAndCheck(app: TestApp) {
    await receiveAlert(app);
    await receiveCheck(app);
    return app.adapters.notifications.shown.map(({ title }) => title);
  }

  test('is not shown on a registered phone', async () => {
    const app = await startApp();

    expect(await listTitlesAfterAlertAndCheck(app)).toEqual([]);
  });

  test('is shown on a phone without a push token', async () => {
    const adapters = createFakeAdapters();
    adapters.notifications.getPushToken.mockRejectedValue(new Error('E_REGISTRATION_FAILED'));
    const app = await startApp({ adapters });

    expect(await listTitlesAfterAlertAndCheck(app)).toEqual(TITLES);
  });

  test('is shown while the server holds only a token that the OS has replaced', async () => {
    const app = await startApp();
    app.server.respond(REGISTER_ROUTE, 'networkError');

    await runAndFlush(() =>
      app.adapters.notifications.firePushToken({ platform: 'ios', token: 'new' }),
    );

    expect(await listTitlesAfterAlertAndCheck(app)).toEqual(TITLES);
  });

  test('is shown until a new session has registered the token', async () => {
    const app = await startSosApp();
    await app.holdSos();
    await app.expireSession();
    app.server.data.user = buildUser({ sessionId: 'session-2' });
    app.server.respond(REGISTER_ROUTE, 'networkError');

    await app.signIn();

    expect(await listTitlesAfterAlertAndCheck(app)).toEqual(TITLES);
  });

  test('does not repeat the push that launched the app', async () => {
    const app = await startApp();
    await app.restart(() => app.adapters.appState.setOnScreen(false));
    app.server.data.alerts = [buildSosAlert()];

    await app.receivePush({ type: 'sos:start', id: 'sos-1' });

    expect(app.adapters.notifications.shown).toEqual([]);
  });
});

describe('without a relay, a local notification', () => {
  const config = buildConfig({ isPushEnabled: false });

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
