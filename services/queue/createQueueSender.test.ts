import type { CheckInRequest, SosRequest } from '@/api/generated';
import { useSessionStore } from '@/store/sessionStore';
import { checkIn } from '@/test/checkIn';
import {
  buildFailure,
  buildSuccess,
  CAPTIVE_PORTAL,
  type FakeResponse,
} from '@/test/fakeHttpServer';
import { listQueuedTypes, listSentPlaceLabels, listWrites } from '@/test/queueInspection';
import { advanceTime, runAndFlush } from '@/test/startApp';
import { receiveAlert, startSosApp, type SosTestApp } from '@/test/startSosApp';
import { MINUTE_MS, SECOND_MS } from '@/utils/time';

const SERVER_ERROR = buildFailure(500, 'internal_error');

let app: SosTestApp;
beforeEach(async () => {
  app = await startSosApp();
});

describe('retries', () => {
  test.each<[string, FakeResponse]>([
    ['a network error', 'networkError'],
    ['a timeout', 'timeout'],
    ['a 500', SERVER_ERROR],
    ['a 503', buildFailure(503, 'service_unavailable')],
    ['a captive portal’s 200', CAPTIVE_PORTAL],
    ['a proxy’s 404', { ...CAPTIVE_PORTAL, status: 404 }],
    ['a proxy’s 401', { ...CAPTIVE_PORTAL, status: 401 }],
    ['a truncated body', { status: 201, body: '{"id":' }],
  ])('keeps an SOS start after %s, and repeats it with the same id', async (_, response) => {
    app.server.respondOnce('POST /sos', response);
    await app.holdSos();
    expect(listQueuedTypes()).toEqual(['sosStart']);

    await advanceTime(11 * SECOND_MS);

    const [first, ...repeats] = app.server.listRequests<SosRequest>('POST /sos');
    expect(repeats).toMatchObject([{ body: { id: first?.body.id } }]);
    expect(listQueuedTypes()).toEqual([]);
  });

  test('resumes by itself after 60 s of failures that NetInfo does not report', async () => {
    app.server.isReachable = false;
    await checkIn(app);
    await advanceTime(MINUTE_MS);

    app.server.isReachable = true;
    await advanceTime(30 * SECOND_MS);

    expect(listSentPlaceLabels(app)).toHaveLength(1);
  });

  test('sends while NetInfo wrongly reports no connection', async () => {
    await runAndFlush(() => app.adapters.network.setConnected(false));

    await checkIn(app);

    expect(listSentPlaceLabels(app)).toHaveLength(1);
  });

  test('backs off between attempts', async () => {
    app.server.respond('POST /checkins', 'networkError');
    await checkIn(app);

    await advanceTime(20 * SECOND_MS);

    // After 1, 2, 4 and 8 s, each shortened by up to a quarter.
    expect(listSentPlaceLabels(app)).toHaveLength(5);
  });

  test('retries an SOS within 5 s however long it has failed', async () => {
    app.server.isReachable = false;
    await app.holdSos();
    await advanceTime(10 * MINUTE_MS);

    app.server.isReachable = true;
    await advanceTime(5 * SECOND_MS);

    expect(listWrites(app)).toEqual(['sos']);
  });

  test('abandons a hanging attempt when the network returns', async () => {
    await runAndFlush(() => app.adapters.network.setConnected(false));
    app.server.respondOnce('POST /sos', 'timeout');
    await app.holdSos();

    await app.setOnline(true);

    expect(listQueuedTypes()).toEqual([]);
  });

  test('pauses after a 401, and continues with the new token after sign-in', async () => {
    app.server.respondOnce('POST /checkins', buildFailure(401, 'unauthorized'));
    await checkIn(app);
    await advanceTime(10 * MINUTE_MS);
    expect(useSessionStore.getState().status).toBe('expired');

    await app.signIn();

    const tokens = app.server.listRequests('POST /checkins').map(({ token }) => token);
    expect(tokens).toEqual(['token-1', 'token-2']);
  });
});

describe('an entry that keeps failing', () => {
  async function recordReceipt(response: FakeResponse) {
    await receiveAlert(app);
    app.server.respond('POST /sos/:id/receipts', response);
    await runAndFlush(() => app.services.alerts.recordReceipt('sos-1'));
  }

  function failCheckInsLabelled(failingLabel: string) {
    app.server.respond<CheckInRequest>('POST /checkins', ({ body }) =>
      body.placeLabel === failingLabel ? SERVER_ERROR : buildSuccess({ checkIns: [] }),
    );
  }

  test('with a 500 does not block the entries behind it', async () => {
    failCheckInsLabelled('Failing');
    await checkIn(app, { placeLabel: 'Failing' });

    await checkIn(app, { placeLabel: 'Later' });

    expect(listSentPlaceLabels(app)).toContain('Later');
  });

  test('with a 500 is still retried with backoff', async () => {
    failCheckInsLabelled('Failing');
    await checkIn(app, { placeLabel: 'Failing' });

    await advanceTime(20 * SECOND_MS);

    expect(listSentPlaceLabels(app)).toHaveLength(5);
  });

  test.each<[string, FakeResponse]>([
    ['gets a 500', SERVER_ERROR],
    ['hangs', 'timeout'],
  ])('does not delay the user’s own SOS if it is a receipt that %s', async (_, response) => {
    await recordReceipt(response);

    await app.holdSos();

    expect(app.server.listRequests('POST /sos')).toHaveLength(1);
  });
});

describe('an SOS start that keeps getting a 500', () => {
  beforeEach(async () => {
    app.server.respond('POST /sos', SERVER_ERROR);
    await app.holdSos();
  });

  test('is not overtaken by its points', async () => {
    await app.deliverFixes(1);

    expect(app.listUploadedPoints()).toEqual([]);
  });

  test('does not block a check-in', async () => {
    await checkIn(app);

    expect(listQueuedTypes()).toEqual(['sosStart']);
  });

  test('does not block a receipt', async () => {
    await receiveAlert(app);

    await runAndFlush(() => app.services.alerts.recordReceipt('sos-1'));

    expect(listWrites(app)).toContain('receipts');
  });

  test('is retried within 5 s although the check-in behind it hangs', async () => {
    app.server.respond('POST /checkins', 'timeout');
    await checkIn(app);
    const attemptCount = app.server.listRequests('POST /sos').length;

    await advanceTime(5 * SECOND_MS);

    expect(app.server.listRequests('POST /sos')).toHaveLength(attemptCount + 1);
  });
});
