import { selectActiveAlerts, selectTrail, useAlertsStore } from '@/store/alertsStore';
import { findGroup } from '@/store/groupsStore';
import {
  buildConfig,
  buildGroup,
  buildMember,
  buildSosAlert,
  buildSosPoint,
  buildTime,
  GROUP_ID,
  MAYA,
} from '@/test/builders';
import { buildFailure, buildSuccess, createHeldResponse } from '@/test/fakeHttpServer';
import { runAndFlush } from '@/test/startApp';
import { buildOwnAlert, receiveAlert, startSosApp, type SosTestApp } from '@/test/startSosApp';
import { MINUTE_MS } from '@/utils/time';

const sosId = 'sos-1';

const listActiveIds = () => selectActiveAlerts(useAlertsStore.getState()).map((alert) => alert.id);
const listTrailNumbers = () =>
  selectTrail(useAlertsStore.getState(), sosId).map((point) => point.sequenceNumber);
const buildPoints = (...sequenceNumbers: number[]) =>
  sequenceNumbers.map((sequenceNumber) => buildSosPoint({ sequenceNumber }));

function emitPoint(app: SosTestApp, sequenceNumber: number, lat = -34.9) {
  return app.emitEvent('sos:point', { sosId, point: buildSosPoint({ sequenceNumber, lat }) });
}

test('an alert that arrives twice vibrates once and records no receipt', async () => {
  const app = await startSosApp();

  await receiveAlert(app);
  await app.emitEvent('sos:start', { sosId });

  expect(listActiveIds()).toEqual([sosId]);
  expect(app.adapters.haptics.playEffect.mock.calls).toEqual([['alarm']]);
  expect(app.listSosWrites()).toEqual([]);
});

test.each([
  { isPushEnabled: false, expectedTitles: ['Maya needs help'] },
  { isPushEnabled: true, expectedTitles: [] },
])('shows $expectedTitles locally when isPushEnabled is $isPushEnabled', async (example) => {
  const app = await startSosApp({ config: buildConfig({ isPushEnabled: example.isPushEnabled }) });

  await receiveAlert(app);

  expect(app.adapters.notifications.shown.map(({ title }) => title)).toEqual(
    example.expectedTitles,
  );
});

describe('while an earlier read hangs', () => {
  async function startWithHangingReads() {
    const app = await startSosApp();
    const alertsResponse = createHeldResponse();
    app.server.respondOnce('GET /sos', alertsResponse.responder);
    app.server.respondOnce('GET /groups/:id', 'timeout');
    await app.emitEvent('sos:receipt', { sosId: 'sos-earlier' });
    await app.emitEvent('group', { groupId: GROUP_ID });
    app.server.data.alerts = [buildSosAlert()];
    return { app, releaseAlerts: alertsResponse.release };
  }

  test.each<[string, (app: SosTestApp) => Promise<void>]>([
    ['an event', (app) => app.emitEvent('sos:start', { sosId })],
    [
      'a push',
      (app) => runAndFlush(() => void app.services.handlePush({ type: 'sos:start', id: sosId })),
    ],
    ['opening the app', (app) => app.setOnScreen(true)],
  ])('%s shows a new alert at once', async (_, announceAlert) => {
    const { app } = await startWithHangingReads();

    await announceAlert(app);

    expect(listActiveIds()).toEqual([sosId]);
  });

  test('an event shows the sender’s status in the group at once', async () => {
    const { app } = await startWithHangingReads();
    app.server.data.groups = [buildGroup({ members: [buildMember({ safetyStatus: 'sos' })] })];

    await app.emitEvent('sos:start', { sosId });

    expect(findGroup(GROUP_ID)?.members).toMatchObject([{ safetyStatus: 'sos' }]);
  });

  test('the older response does not overwrite the newer one', async () => {
    const { app, releaseAlerts } = await startWithHangingReads();
    await app.emitEvent('sos:start', { sosId });

    const earlierHold = buildSosAlert({ alertedAt: buildTime(-MINUTE_MS) });
    await runAndFlush(() => releaseAlerts(buildSuccess({ alerts: [earlierHold] })));

    expect(useAlertsStore.getState().alertsById[sosId]?.alertedAt).toBe(buildTime());
  });
});

test('a point reveals an alert whose first read failed', async () => {
  const app = await startSosApp();
  app.server.respondOnce('GET /sos', 'networkError');
  await receiveAlert(app);

  await emitPoint(app, 0);

  expect(listActiveIds()).toEqual([sosId]);
});

test('points 3, 1, 2 give the trail 1, 2, 3 and put the group’s pin on 3', async () => {
  const app = await startSosApp({ alerts: [buildSosAlert()] });

  for (const sequenceNumber of [3, 1, 2]) await emitPoint(app, sequenceNumber, sequenceNumber);

  const maya = findGroup(GROUP_ID)?.members.find((member) => member.userId === MAYA.userId);
  expect(listTrailNumbers()).toEqual([1, 2, 3]);
  expect(maya?.lastLocation).toMatchObject({ lat: 3, source: 'sos' });
});

test('a point that arrives before its alert is read still moves the group’s pin', async () => {
  const app = await startSosApp();
  app.server.data.alerts = [buildSosAlert()];

  await emitPoint(app, 0, 7);

  const maya = findGroup(GROUP_ID)?.members.find((member) => member.userId === MAYA.userId);
  expect(maya?.lastLocation).toMatchObject({ lat: 7, source: 'sos' });
});

test('a gap in a watched trail is filled by a refetch', async () => {
  const app = await startSosApp({ alerts: [buildSosAlert({ points: buildPoints(0) })] });
  app.services.alerts.watchAlert(sosId);
  app.server.data.alerts = [buildSosAlert({ points: buildPoints(0, 1, 2, 3) })];

  await emitPoint(app, 3);

  expect(listTrailNumbers()).toEqual([0, 1, 2, 3]);
});

test('consecutive points cause no refetch', async () => {
  const app = await startSosApp({ alerts: [buildSosAlert({ points: buildPoints(0) })] });
  app.services.alerts.watchAlert(sosId);

  await emitPoint(app, 1);

  expect(app.server.listRequests('GET /sos/:id')).toEqual([]);
});

test('a point that arrives during a refetch survives it', async () => {
  const app = await startSosApp({ alerts: [buildSosAlert({ points: buildPoints(0) })] });
  const response = createHeldResponse();
  app.server.respondOnce('GET /sos/:id', response.responder);
  await runAndFlush(() => void app.services.alerts.refreshAlert(sosId));

  await emitPoint(app, 1);
  await runAndFlush(() =>
    response.release(buildSuccess(buildSosAlert({ points: buildPoints(0) }))),
  );

  expect(listTrailNumbers()).toEqual([0, 1]);
});

test('a response from before the cancel does not revive the alert', async () => {
  const app = await startSosApp({ alerts: [buildSosAlert()] });

  await app.emitEvent('sos:cancel', { sosId });

  expect(listActiveIds()).toEqual([]);
});

test('an alert that ended while the phone was offline is ended on reconnecting', async () => {
  const app = await startSosApp({ alerts: [buildSosAlert()] });
  await app.setOnline(false);
  app.server.data.alerts = [buildSosAlert({ state: 'cancelled' })];

  await app.setOnline(true);

  expect(useAlertsStore.getState().alertsById[sosId]?.state).toBe('cancelled');
});

test('a push that arrives after the cancel raises no alarm', async () => {
  const app = await startSosApp({ alerts: [buildSosAlert({ state: 'cancelled' })] });

  await app.receivePush({ type: 'sos:start', id: sosId });

  expect(listActiveIds()).toEqual([]);
  expect(app.adapters.haptics.playEffect).not.toHaveBeenCalled();
});

test('an alert and its newest point are there on a cold start with no network', async () => {
  const app = await startSosApp({ alerts: [buildSosAlert()] });
  await emitPoint(app, 7);
  await app.setOnline(false);

  await app.restart();

  expect(listActiveIds()).toEqual([sosId]);
  expect(listTrailNumbers()).toEqual([7]);
});

test('an alert is dropped from the store and from storage once it is no longer shared', async () => {
  const app = await startSosApp({ alerts: [buildSosAlert({ points: buildPoints(0) })] });
  app.server.data.alerts = [];

  await app.emitEvent('group', { groupId: GROUP_ID });

  expect(useAlertsStore.getState().alertsById).toEqual({});
  expect(app.adapters.storage.dumpContents()).not.toContain(sosId);
});

test('an ended trail is kept only while its screen is open', async () => {
  const app = await startSosApp({ alerts: [buildSosAlert({ points: buildPoints(0) })] });
  const stopWatching = app.services.alerts.watchAlert(sosId);
  await app.emitEvent('sos:cancel', { sosId });
  expect(listTrailNumbers()).toEqual([0]);

  await runAndFlush(stopWatching);

  expect(listTrailNumbers()).toEqual([]);
});

test('a 401 drops received alerts from storage', async () => {
  const app = await startSosApp({ alerts: [buildSosAlert()] });
  await app.holdSos();

  await app.expireSession();

  expect(app.adapters.storage.dumpContents()).not.toContain(sosId);
});

test('an offline receipt is queued once, and its reply carries no location', async () => {
  const alert = buildSosAlert();
  const app = await startSosApp({ alerts: [alert] });
  await app.setOnline(false);
  await runAndFlush(() => app.services.alerts.recordReceipt(sosId));
  await runAndFlush(() => app.services.alerts.recordReceipt(sosId));
  await runAndFlush(() => app.services.alerts.replyOnMyWay(sosId));

  await app.setOnline(true);

  const bodies = app.server.listRequests('POST /sos/:id/receipts').map(({ body }) => body);
  const { alertedAt } = alert;
  expect(bodies).toEqual([{ alertedAt }, { alertedAt, replyType: 'on_my_way' }]);
});

describe('with a receipt from before a resume still in the queue', () => {
  const firstAlert = buildSosAlert({ alertedAt: buildTime(-MINUTE_MS) });
  const resumedAlert = buildSosAlert();

  async function resumeBehindQueuedReceipt() {
    const app = await startSosApp({ alerts: [firstAlert] });
    const response = createHeldResponse();
    app.server.respondOnce('POST /sos/:id/receipts', response.responder);
    await runAndFlush(() => app.services.alerts.recordReceipt(sosId));
    app.server.data.alerts = [resumedAlert];
    await app.emitEvent('sos:start', { sosId });
    return { app, deliverReceipt: () => runAndFlush(() => response.release(buildSuccess())) };
  }

  test('its delivery does not mark the resumed alert as seen', async () => {
    const { deliverReceipt } = await resumeBehindQueuedReceipt();

    await deliverReceipt();

    expect(useAlertsStore.getState().alertsById[sosId]?.receipts).toEqual([]);
  });

  test('seeing the resumed alert sends a receipt of its own', async () => {
    const { app, deliverReceipt } = await resumeBehindQueuedReceipt();

    await runAndFlush(() => app.services.alerts.recordReceipt(sosId));
    await deliverReceipt();

    expect(app.server.listRequests('POST /sos/:id/receipts').map(({ body }) => body)).toEqual([
      { alertedAt: firstAlert.alertedAt },
      { alertedAt: resumedAlert.alertedAt },
    ]);
  });
});

test('the sender’s phone vibrates for the first receipt only', async () => {
  const app = await startSosApp({ alerts: [buildOwnAlert()] });

  for (const viewerId of ['user-maya', 'user-leo']) {
    app.server.data.alerts[0]?.receipts.push({ sosId: 'sos-own', viewerId, seenAt: buildTime() });
    await app.emitEvent('sos:receipt', { sosId: 'sos-own' });
  }

  expect(app.adapters.haptics.playEffect.mock.calls).toEqual([['success']]);
});

test('a test alert plays on the phone itself when it cannot be pushed', async () => {
  const app = await startSosApp();
  app.server.respond('POST /me/test-alert', buildFailure(409, 'push_unavailable'));

  await expect(app.services.alerts.sendTestAlert()).resolves.toBe('local');

  expect(app.adapters.notifications.shown).toMatchObject([{ channel: 'sos' }]);
});
