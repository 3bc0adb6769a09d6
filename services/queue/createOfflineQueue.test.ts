import type { CheckInRequest, SosPointsRequest, SosRequest } from '@/api/generated';
import { useQueueStore } from '@/store/queueStore';
import { useSessionStore } from '@/store/sessionStore';
import { takeToasts } from '@/store/toastStore';
import { buildFix, buildSosAlert, GROUP_ID, MAYA } from '@/test/builders';
import {
  buildFailure,
  buildSuccess,
  CAPTIVE_PORTAL,
  createHeldResponse,
  type FakeResponse,
} from '@/test/fakeHttpServer';
import { advanceTime, runAndFlush } from '@/test/startApp';
import { startSosApp, type SosTestApp } from '@/test/startSosApp';
import { MINUTE_MS, SECOND_MS } from '@/utils/time';

let app: SosTestApp;
beforeEach(async () => {
  app = await startSosApp();
});

const checkIn = (placeLabel?: string) =>
  runAndFlush(() =>
    app.services.checkIns.checkIn({ groupIds: [GROUP_ID], isWithLocation: false, placeLabel }),
  );
const listQueuedTypes = () => useQueueStore.getState().entries.map(({ type }) => type);
const listStoredEntryKeys = () =>
  [...app.adapters.storage.items.keys()].filter((key) => key.includes('/queue/'));
const listLabels = () =>
  app.server.listRequests<CheckInRequest>('POST /checkins').map(({ body }) => body.placeLabel);
const listBatches = () =>
  app.server.listRequests<SosPointsRequest>('POST /sos/:id/points').map(({ body }) => body.points);
const listWrites = () =>
  app.server
    .listRequests()
    .filter(({ method, path }) => method === 'POST' && !path.startsWith('/auth'))
    .map(({ path }) => path.split('/').at(-1));

/** Delivers `count` fixes, taken a second apart, to one run of the location task. */
async function addPoints(count: number) {
  const fixes = Array.from({ length: count }, (_, index) =>
    app.buildNextFix(Date.now() + (index + 1) * SECOND_MS),
  );
  jest.setSystemTime(Date.now() + count * SECOND_MS);
  await runAndFlush(() => app.services.handleLocationFixes(fixes));
}

describe('durability', () => {
  test('stores an entry before sending it', async () => {
    let storedAtSendCount = 0;
    app.server.respondOnce('POST /checkins', () => {
      storedAtSendCount = listStoredEntryKeys().length;
      return 'timeout';
    });

    await checkIn();

    expect(storedAtSendCount).toBe(1);
  });

  test('removes an entry from storage once the server has answered', async () => {
    await checkIn();

    expect(listStoredEntryKeys()).toEqual([]);
  });

  test('sends entries in their original order after a restart', async () => {
    const labels = Array.from({ length: 12 }, (_, index) => `Stop ${index}`);
    await app.setOnline(false);
    for (const label of labels) await checkIn(label);

    await app.restart();
    await app.setOnline(true);

    expect(listLabels()).toEqual(labels);
  });

  test('skips a corrupt stored entry and sends the others', async () => {
    await app.setOnline(false);
    await checkIn('First');
    await checkIn('Second');
    const warn = jest.mocked(console.warn).mockImplementation(() => {});

    await app.restart(() =>
      app.adapters.storage.items.set(listStoredEntryKeys()[0] ?? '', '{"ver'),
    );
    await app.setOnline(true);

    expect(listLabels()).toEqual(['Second']);
    expect(warn).toHaveBeenCalledWith(expect.stringContaining('Reading "queue" failed'));
  });

  test('sends an SOS and its points when storage fails', async () => {
    app.adapters.storage.error = new Error('database or disk is full');

    await app.holdSos();
    await addPoints(1);

    expect(listWrites()).toEqual(['sos', 'points']);
  });
});

describe('retries', () => {
  test.each<[string, FakeResponse]>([
    ['a network error', 'networkError'],
    ['a timeout', 'timeout'],
    ['a 500', buildFailure(500, 'internal_error')],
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
    await checkIn();
    await advanceTime(MINUTE_MS);

    app.server.isReachable = true;
    await advanceTime(30 * SECOND_MS);

    expect(listLabels()).toHaveLength(1);
  });

  test('sends while NetInfo wrongly reports no connection', async () => {
    await runAndFlush(() => app.adapters.network.setConnected(false));

    await checkIn();

    expect(listLabels()).toHaveLength(1);
  });

  test('backs off between attempts', async () => {
    app.server.respond('POST /checkins', 'networkError');
    await checkIn();

    await advanceTime(20 * SECOND_MS);

    // After 1, 2, 4 and 8 s, each shortened by up to a quarter.
    expect(listLabels()).toHaveLength(5);
  });

  test('retries an SOS within 5 s however long it has failed', async () => {
    app.server.isReachable = false;
    await app.holdSos();
    await advanceTime(10 * MINUTE_MS);

    app.server.isReachable = true;
    await advanceTime(5 * SECOND_MS);

    expect(listWrites()).toEqual(['sos']);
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
    await checkIn();
    await advanceTime(10 * MINUTE_MS);
    expect(useSessionStore.getState().status).toBe('expired');

    await app.signIn();

    const tokens = app.server.listRequests('POST /checkins').map(({ token }) => token);
    expect(tokens).toEqual(['token-1', 'token-2']);
  });
});

describe('order', () => {
  test('sends one entry at a time', async () => {
    app.server.respond('POST /checkins', createHeldResponse().responder);

    await checkIn('First');
    await checkIn('Second');

    expect(listLabels()).toEqual(['First']);
  });

  test('sends an SOS and its points before an earlier check-in, whose refusal blocks nothing', async () => {
    app.server.respondOnce('POST /checkins', buildFailure(404, 'not_found'));
    await app.setOnline(false);
    await checkIn('Left group');
    await app.holdSos();
    await addPoints(2);
    await checkIn('Later');

    await app.setOnline(true);

    expect(listWrites()).toEqual(['sos', 'points', 'checkins', 'checkins']);
    expect(takeToasts().map(({ tone }) => tone)).toEqual(['error', 'success']);
    expect(listQueuedTypes()).toEqual([]);
  });

  test('does not make an SOS wait for a hanging check-in', async () => {
    app.server.respondOnce('POST /checkins', 'timeout');
    await checkIn();

    await app.holdSos();

    expect(listWrites()).toEqual(['checkins', 'sos', 'checkins']);
  });

  test('does not make a cancel wait for the hanging start that it removed', async () => {
    app.server.respondOnce('POST /sos', 'timeout');
    await app.holdSos();

    await runAndFlush(() => app.services.sos.cancelWithoutPin('mistake'));

    expect(listWrites()).toEqual(['sos', 'cancel']);
  });
});

describe('an entry that keeps failing', () => {
  const SERVER_ERROR = buildFailure(500, 'internal_error');

  async function recordReceipt(response: FakeResponse) {
    app.server.data.alerts.push(buildSosAlert());
    await app.emitEvent('sos:start', { sosId: 'sos-1' });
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
    await checkIn('Failing');

    await checkIn('Later');

    expect(listLabels()).toContain('Later');
  });

  test('with a 500 is still retried with backoff', async () => {
    failCheckInsLabelled('Failing');
    await checkIn('Failing');

    await advanceTime(20 * SECOND_MS);

    expect(listLabels()).toHaveLength(5);
  });

  test('is not overtaken by its points if it is an SOS start', async () => {
    app.server.respond('POST /sos', SERVER_ERROR);
    await app.holdSos();

    await addPoints(1);

    expect(listBatches()).toEqual([]);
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

describe('point batches', () => {
  test('appends a point by rewriting only the last batch', async () => {
    await app.setOnline(false);
    await app.holdSos();
    await addPoints(450);
    const setItem = jest.spyOn(app.adapters.storage, 'setItem');

    await addPoints(1);

    const writtenEntryKeys = setItem.mock.calls
      .map(([key]) => key)
      .filter((key) => key.includes('/queue/'));
    expect(writtenEntryKeys).toEqual([listStoredEntryKeys().at(-1)]);
    expect(listQueuedTypes()).toEqual(['sosStart', 'sosPoints', 'sosPoints', 'sosPoints']);
  });

  test('does not append to the batch in flight', async () => {
    const heldResponse = createHeldResponse();
    app.server.respondOnce('POST /sos/:id/points', heldResponse.responder);
    await app.holdSos();
    for (const lat of [-34.91, -34.92]) {
      await advanceTime(SECOND_MS);
      await runAndFlush(() => void app.services.handleLocationFixes([buildFix({ lat })]));
    }

    await runAndFlush(() => heldResponse.release(buildSuccess()));

    expect(listBatches()).toMatchObject([[{ sequenceNumber: 0 }], [{ sequenceNumber: 1 }]]);
  });

  test('delivers a backlog of 2,000 points in order on reconnecting, with no delay', async () => {
    await app.setOnline(false);
    await app.holdSos();
    await addPoints(2000);

    await app.setOnline(true);

    expect(listBatches()).toHaveLength(10);
    expect(
      listBatches()
        .flat()
        .map(({ sequenceNumber }) => sequenceNumber),
    ).toEqual([...Array(2000).keys()]);
  });
});

describe('expiry', () => {
  async function queueNudge() {
    await app.setOnline(false);
    await runAndFlush(() => app.services.nudges.sendNudge(GROUP_ID, MAYA.userId));
    takeToasts();
  }

  test('removes a nudge with a message after 5 minutes, even behind a failing entry', async () => {
    await app.setOnline(false);
    await checkIn();
    await queueNudge();

    await advanceTime(5 * MINUTE_MS - 1);
    expect(listQueuedTypes()).toEqual(['checkIn', 'nudge']);
    await advanceTime(30 * SECOND_MS);

    expect(listQueuedTypes()).toEqual(['checkIn']);
    expect(takeToasts()).toMatchObject([
      { tone: 'error', message: expect.stringContaining('Maya') },
    ]);
  });

  test('does not send a nudge that expired while the app was closed', async () => {
    await queueNudge();

    await app.restart(() => jest.setSystemTime(Date.now() + 6 * MINUTE_MS));
    await app.setOnline(true);

    expect(listWrites()).toEqual([]);
  });
});
