import type { SosRequest } from '@/api/generated';
import { getLocalSos, isSosActive } from '@/store/sosStore';
import { buildFix, buildTime } from '@/test/builders';
import { buildFailure, CAPTIVE_PORTAL } from '@/test/fakeHttpServer';
import { advanceTime, runAndFlush } from '@/test/startApp';
import { buildOwnAlert, RESUMED_SEQUENCE_NUMBER, startSosApp } from '@/test/startSosApp';

describe('a hold', () => {
  test('stores the SOS, then starts location updates, then sends', async () => {
    const app = await startSosApp();
    let stateAtStart;
    app.adapters.location.startUpdates.mockImplementationOnce(async () => {
      const isStored = app.adapters.storage.dumpContents().includes(getLocalSos()?.sosId ?? '?');
      stateAtStart = { isStored, writes: app.listSosWrites() };
    });

    await app.holdSos();

    expect(stateAtStart).toEqual({ isStored: true, writes: [] });
    expect(app.listSosWrites()).toEqual(['sos']);
  });

  test('is sent although the location call never returns', async () => {
    const app = await startSosApp();
    app.adapters.location.startUpdates.mockReturnValue(new Promise(() => {}));

    await app.holdSos();

    expect(app.listSosWrites()).toEqual(['sos']);
  });

  test('is sent although location updates cannot start', async () => {
    const app = await startSosApp();
    app.adapters.location.startUpdates.mockRejectedValue(new Error('Not authorized'));

    await app.holdSos();

    expect(app.listSosWrites()).toEqual(['sos']);
  });

  test('is sent with its points although storage fails', async () => {
    const app = await startSosApp();
    app.adapters.storage.error = new Error('Disk full');

    await app.holdSos();
    await app.deliverFixes(1);

    expect(app.listSosWrites()).toEqual(['sos', 'points']);
  });

  test('vibrates on delivery, and not before', async () => {
    const app = await startSosApp();
    await app.setOnline(false);
    await app.holdSos();
    expect(app.adapters.haptics.playEffect).not.toHaveBeenCalled();

    await app.setOnline(true);

    expect(app.adapters.haptics.playEffect.mock.calls).toEqual([['success']]);
  });

  test('stays unsent and is retried when a captive portal answers 200', async () => {
    const app = await startSosApp();
    app.server.respondOnce('POST /sos', CAPTIVE_PORTAL);
    await app.holdSos();
    expect(getLocalSos()?.deliveredAtMs).toBeNull();

    await advanceTime(5_000);

    expect(getLocalSos()?.deliveredAtMs).toEqual(expect.any(Number));
  });

  test('is repeated with the same id and capture time after a lost response', async () => {
    const app = await startSosApp();
    app.server.respondOnce('POST /sos', 'timeout');

    await app.holdSos();
    await advanceTime(15_000);

    const [first, second] = app.server
      .listRequests<SosRequest>('POST /sos')
      .map(({ body }) => body);
    expect(second).toMatchObject({ id: first?.id, capturedAt: first?.capturedAt });
    expect(second?.sentAt).not.toBe(first?.sentAt);
  });

  test('counts as delivered once the server lists it, although its response was lost', async () => {
    const app = await startSosApp();
    app.server.respond('POST /sos', 'timeout');
    await app.holdSos();
    const sosId = getLocalSos()?.sosId ?? '';
    app.server.data.alerts = [buildOwnAlert({ id: sosId })];

    await app.emitEvent('sos:start', { sosId });
    await app.deliverFixes(1);

    expect(app.listSosWrites()).toEqual(['sos', 'points']);
  });

  test('gets through by itself after requests fail for 60 s while the phone reports a network', async () => {
    const app = await startSosApp();
    app.server.isReachable = false;
    await app.holdSos();
    await advanceTime(60_000);

    app.server.isReachable = true;
    await advanceTime(5_000);

    expect(app.listSosWrites()).toEqual(['sos']);
  });

  test('does not start a second SOS while the first is unsent', async () => {
    const app = await startSosApp();
    await app.setOnline(false);
    await app.holdSos();
    await app.holdSos();

    await app.setOnline(true);

    expect(app.listSosWrites()).toEqual(['sos']);
  });

  test('uploads an approximate fix with its accuracy and the battery level', async () => {
    const app = await startSosApp();
    await app.holdSos();

    await runAndFlush(() => app.services.handleLocationFixes([buildFix({ accuracyM: 2_000 })]));

    expect(app.listUploadedPoints()).toMatchObject([{ accuracyM: 2_000, batteryPercent: 80 }]);
  });
});

describe('an alert from another phone', () => {
  test('counts as active without starting location updates here', async () => {
    const app = await startSosApp({ alerts: [buildOwnAlert()] });

    expect(isSosActive()).toBe(true);
    expect(app.adapters.location.startUpdates).not.toHaveBeenCalled();
  });

  test('is resumed by a hold that gets 409, and receives its queued points', async () => {
    const app = await startSosApp();
    await app.setOnline(false);
    await app.holdSos();
    await app.deliverFixes(2);
    app.server.data.alerts.push(buildOwnAlert());

    await app.setOnline(true);

    expect(app.server.listRequests('POST /sos/sos-own/resume')).toHaveLength(1);
    expect(app.server.listRequests('POST /sos/sos-own/points')).toHaveLength(1);
    expect(app.listUploadedPoints().map((point) => point.sequenceNumber)).toEqual([
      RESUMED_SEQUENCE_NUMBER,
      RESUMED_SEQUENCE_NUMBER + 1,
    ]);
  });

  test('is resumed with the same hold id after a lost response', async () => {
    const app = await startSosApp({ alerts: [buildOwnAlert()] });
    app.server.respondOnce('POST /sos/:id/resume', 'networkError');

    await app.holdSos();
    await advanceTime(5_000);

    const holdIds = app.server.listRequests('POST /sos/:id/resume').map(({ body }) => body.id);
    expect(holdIds).toEqual([getLocalSos()?.holdId, getLocalSos()?.holdId]);
  });

  test('gives way to a new alert if it ends just before the resume', async () => {
    const app = await startSosApp({ alerts: [buildOwnAlert()] });
    app.server.respond('POST /sos/:id/resume', () => {
      app.server.data.alerts = [buildOwnAlert({ state: 'cancelled' })];
      return buildFailure(409, 'sos_cancelled');
    });

    await app.holdSos();

    expect(app.listSosWrites()).toEqual(['sos', 'resume', 'sos']);
    expect(getLocalSos()).toMatchObject({ deliveredAtMs: expect.any(Number) });
  });
});

test('the end of an alert does not silence a newer hold that is still unsent', async () => {
  const app = await startSosApp();
  await app.holdSos();
  const sosId = getLocalSos()?.sosId ?? '';
  app.server.respondOnce('POST /sos', 'timeout');
  await app.holdSos();

  app.server.data.alerts = [buildOwnAlert({ id: sosId, state: 'cancelled' })];
  await app.emitEvent('sos:cancel', { sosId });
  await advanceTime(15_000);

  expect(app.server.data.alerts.map((alert) => alert.state)).toEqual(['cancelled', 'active']);
  expect(app.adapters.location.isUpdating).toBe(true);
});

test('a resume on another phone does not stop this phone’s updates', async () => {
  const app = await startSosApp();
  await app.holdSos();
  const sosId = getLocalSos()?.sosId ?? '';
  app.server.data.alerts = [buildOwnAlert({ id: sosId, alertedAt: buildTime(1_000) })];

  await app.emitEvent('sos:start', { sosId });

  expect(app.adapters.location.isUpdating).toBe(true);
});
