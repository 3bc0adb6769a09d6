import { useQueueStore } from '@/store/queueStore';
import { getLocalSos, isSosActive } from '@/store/sosStore';
import { takeToasts } from '@/store/toastStore';
import { buildUser } from '@/test/builders';
import { buildFailure } from '@/test/fakeHttpServer';
import { runAndFlush } from '@/test/startApp';
import {
  buildOwnAlert,
  buildUserWithPin,
  computePinDigest,
  PIN,
  PIN_SALT,
  startSosApp,
  type SosTestApp,
} from '@/test/startSosApp';

const cancelWithoutPin = (app: SosTestApp) =>
  runAndFlush(() => app.services.sos.cancelWithoutPin('safe'));

describe('without a PIN', () => {
  test('cancelling sends the reason and stops location updates', async () => {
    const app = await startSosApp();
    await app.holdSos();

    await cancelWithoutPin(app);

    expect(app.server.listRequests('POST /sos/:id/cancel')).toMatchObject([
      { body: { cancelReason: 'safe' } },
    ]);
    expect(app.adapters.location.isUpdating).toBe(false);
  });

  test('cancelling offline stops updates at once and deletes the unsent coordinates', async () => {
    const app = await startSosApp();
    await app.setOnline(false);
    await app.holdSos();
    await app.deliverFixes(3);

    await cancelWithoutPin(app);

    expect(app.adapters.location.isUpdating).toBe(false);
    expect(app.adapters.storage.dumpContents()).not.toContain('-56.16');
  });

  test('only the cancel is sent for a start that timed out and may still be in flight', async () => {
    const app = await startSosApp();
    app.server.respondOnce('POST /sos', 'timeout');
    await app.holdSos();
    const sosId = getLocalSos()?.sosId;

    await cancelWithoutPin(app);

    expect(app.listSosWrites()).toEqual(['sos', 'cancel']);
    expect(app.server.listRequests(`POST /sos/${sosId}/cancel`)).toHaveLength(1);
  });

  test('a queued cancel keeps the SOS ended across a restart', async () => {
    const app = await startSosApp();
    await app.holdSos();
    await app.setOnline(false);
    await cancelWithoutPin(app);

    await app.restart();

    expect(isSosActive()).toBe(false);
  });

  test('a refused cancel brings the SOS back and continues its numbering', async () => {
    const app = await startSosApp();
    await app.holdSos();
    await app.deliverFixes(1);
    app.server.data.user = buildUserWithPin();

    await cancelWithoutPin(app);
    await app.deliverFixes(1);

    expect(takeToasts()).toMatchObject([{ message: expect.stringContaining('still on') }]);
    expect(app.adapters.location.isUpdating).toBe(true);
    expect(app.listUploadedPoints().map((point) => point.sequenceNumber)).toEqual([0, 1]);
  });

  test('a cancel that keeps getting a 500 does not silence a new hold', async () => {
    const app = await startSosApp();
    await app.holdSos();
    app.server.respond('POST /sos/:id/cancel', buildFailure(500, 'internal_error'));
    await cancelWithoutPin(app);

    await app.holdSos();

    expect(app.listSosWrites().slice(-2)).toEqual(['sos', 'resume']);
    expect(useQueueStore.getState().entries).toEqual([]);
  });

  test('an alert from another phone can be cancelled here', async () => {
    const app = await startSosApp({ alerts: [buildOwnAlert()] });

    await cancelWithoutPin(app);

    expect(app.server.listRequests('POST /sos/sos-own/cancel')).toHaveLength(1);
    expect(isSosActive()).toBe(false);
  });

  test('updates that finish starting after the cancel are stopped again', async () => {
    const app = await startSosApp();
    const { location } = app.adapters;
    let finishStart = () => {};
    location.startUpdates.mockImplementationOnce(async () => {
      await new Promise<void>((resolve) => (finishStart = resolve));
      location.isUpdating = true;
    });
    await app.holdSos();
    await cancelWithoutPin(app);

    await runAndFlush(finishStart);

    expect(location.isUpdating).toBe(false);
  });
});

describe('with a PIN', () => {
  async function startProtectedSos() {
    const app = await startSosApp({ user: buildUserWithPin() });
    await app.holdSos();
    return app;
  }

  test('the right PIN ends the SOS, and only its salted digest is sent', async () => {
    const app = await startProtectedSos();

    await runAndFlush(() => app.services.sos.cancelWithPin(PIN, 'mistake'));

    expect(app.server.listRequests('POST /sos/:id/cancel')[0]?.body).toEqual({
      pinDigest: computePinDigest(PIN_SALT, PIN),
      cancelReason: 'mistake',
    });
    expect(app.adapters.location.isUpdating).toBe(false);
  });

  test('a wrong PIN leaves the SOS running', async () => {
    const app = await startProtectedSos();

    await expect(app.services.sos.cancelWithPin('0000', 'safe')).rejects.toMatchObject({
      code: 'pin_incorrect',
    });

    expect(app.adapters.location.isUpdating).toBe(true);
  });

  test('cancelling offline fails and queues nothing', async () => {
    const app = await startProtectedSos();
    await app.setOnline(false);

    await expect(app.services.sos.cancelWithPin(PIN, 'safe')).rejects.toMatchObject({
      kind: 'retryable',
    });

    expect(useQueueStore.getState().entries).toEqual([]);
    expect(app.adapters.location.isUpdating).toBe(true);
  });

  test('cancelling without it is refused on the phone', async () => {
    const app = await startProtectedSos();

    await expect(app.services.sos.cancelWithoutPin()).rejects.toThrow('needs your PIN');
  });

  test('the right PIN works after another phone changed the salt', async () => {
    const app = await startProtectedSos();
    app.server.data.user = buildUser({ pinSalt: 'another-salt' });

    await runAndFlush(() => app.services.sos.cancelWithPin(PIN, 'safe'));

    expect(isSosActive()).toBe(false);
  });
});

test('409 sos_cancelled ends the SOS and deletes its queued points', async () => {
  const app = await startSosApp();
  await app.holdSos();
  app.server.isReachable = false;
  await app.deliverFixes(3);
  app.server.data.alerts = [buildOwnAlert({ id: getLocalSos()?.sosId, state: 'cancelled' })];
  app.server.isReachable = true;

  await app.deliverFixes(1);

  expect(app.adapters.location.isUpdating).toBe(false);
  expect(useQueueStore.getState().entries).toEqual([]);
  expect(isSosActive()).toBe(false);
});
