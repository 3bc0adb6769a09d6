import type { SosPointsRequest } from '@/api/generated';
import { findGroup } from '@/store/groupsStore';
import { isSosActive, useSosStore } from '@/store/sosStore';
import { buildFix, buildTime, GROUP_ID, SAM } from '@/test/builders';
import { buildFailure, buildSuccess, createHeldResponse } from '@/test/fakeHttpServer';
import { listQueuedTypes, listStoredEntryKeys } from '@/test/queueInspection';
import { advanceTime, runAndFlush } from '@/test/startApp';
import { RESUMED_SEQUENCE_NUMBER, startSosApp, type SosTestApp } from '@/test/startSosApp';
import { findMember } from '@/utils/members';
import { DAY_MS, SECOND_MS } from '@/utils/time';

const POINTS_ROUTE = 'POST /sos/:id/points';

let app: SosTestApp;
beforeEach(async () => {
  app = await startSosApp();
});

const listBatches = () =>
  app.server.listRequests<SosPointsRequest>(POINTS_ROUTE).map(({ body }) => body.points);

describe('point batches', () => {
  test('appends a point by rewriting only the last batch', async () => {
    await app.setOnline(false);
    await app.holdSos();
    await app.deliverFixesAtOnce(450);
    const setItem = jest.spyOn(app.adapters.storage, 'setItem');

    await app.deliverFixesAtOnce(1);

    const writtenEntryKeys = setItem.mock.calls
      .map(([key]) => key)
      .filter((key) => key.includes('/queue/'));
    expect(writtenEntryKeys).toEqual([listStoredEntryKeys(app).at(-1)]);
    expect(listQueuedTypes()).toEqual(['sosStart', 'sosPoints', 'sosPoints', 'sosPoints']);
  });

  test('does not append to the batch in flight', async () => {
    const heldResponse = createHeldResponse();
    app.server.respondOnce(POINTS_ROUTE, heldResponse.responder);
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
    await app.deliverFixesAtOnce(2000);

    await app.setOnline(true);

    expect(listBatches()).toHaveLength(10);
    expect(
      listBatches()
        .flat()
        .map(({ sequenceNumber }) => sequenceNumber),
    ).toEqual([...Array(2000).keys()]);
  });
});

test('the own pin follows a correct point after one stamped a year ahead', async () => {
  await app.holdSos();
  const futureFix = buildFix({ lat: 1, capturedAtMs: Date.now() + 365 * DAY_MS });
  await runAndFlush(() => app.services.handleLocationFixes([futureFix]));
  await advanceTime(SECOND_MS);

  await runAndFlush(() => app.services.handleLocationFixes([buildFix({ lat: 2 })]));

  expect(findMember(findGroup(GROUP_ID), SAM.userId)?.lastLocation).toMatchObject({
    lat: 2,
    at: buildTime(),
  });
});

test('a failed upload logs neither the coordinates nor the token', async () => {
  app.server.respond(POINTS_ROUTE, buildFailure(500, 'internal_error'));
  await app.holdSos();

  await app.deliverFixes(1);

  const log = JSON.stringify(jest.mocked(console.warn).mock.calls);
  expect(log).toContain('sosPoints');
  expect(log).not.toMatch(/56\.16|token-1/);
});

describe('a batch that keeps getting a 500', () => {
  let isFailing: boolean;
  let storedNumbers: Set<number>;

  /** Reconnects with a backlog of three batches, of which the server fails the first. */
  beforeEach(async () => {
    isFailing = true;
    storedNumbers = new Set();
    app.server.respond<SosPointsRequest>(POINTS_ROUTE, ({ body }) => {
      const numbers = body.points.map(({ sequenceNumber }) => sequenceNumber);
      if (isFailing && numbers.includes(0)) return buildFailure(500, 'internal_error');
      numbers.forEach((sequenceNumber) => storedNumbers.add(sequenceNumber));
      return buildSuccess();
    });
    await app.holdSos();
    await app.setOnline(false);
    await app.deliverFixesAtOnce(450);
    await app.setOnline(true);
  });

  test('does not hold back the newest point of the backlog', () => {
    expect([...storedNumbers]).toEqual([449]);
  });

  test('does not stop the live pin', async () => {
    await app.deliverFixes(2);

    expect([...storedNumbers]).toEqual([449, 450, 451]);
    expect(useSosStore.getState().uploadedPointAtMs).toBe(Date.now());
  });

  test('does not cause the newest point to be uploaded on every retry', async () => {
    await advanceTime(20 * SECOND_MS);

    expect(listBatches().filter((points) => points.length === 1)).toHaveLength(1);
  });

  test('is delivered with the batches behind it once the server recovers', async () => {
    isFailing = false;

    await advanceTime(5 * SECOND_MS);

    expect(storedNumbers.size).toBe(450);
  });

  test('does not make the location look old when it is finally delivered', async () => {
    const { uploadedPointAtMs } = useSosStore.getState();
    app.server.respond(POINTS_ROUTE, 'timeout');
    app.server.respondOnce(POINTS_ROUTE, buildSuccess());

    await advanceTime(5 * SECOND_MS);

    expect(useSosStore.getState().uploadedPointAtMs).toBe(uploadedPointAtMs);
  });

  test('does not block a new hold', async () => {
    await app.holdSos();

    expect(app.listSosWrites()).toContain('resume');
  });

  test('is not renumbered into a later hold, which may reach more groups', async () => {
    await app.holdSos();
    isFailing = false;

    await app.deliverFixes(1);
    await advanceTime(5 * SECOND_MS);

    expect([...storedNumbers]).toEqual([449, RESUMED_SEQUENCE_NUMBER + 450]);
  });

  test('is kept while a later hold is undelivered', async () => {
    app.server.respond('POST /sos', buildFailure(500, 'internal_error'));
    await app.holdSos();
    isFailing = false;

    await advanceTime(5 * SECOND_MS);

    expect(storedNumbers.size).toBe(450);
  });

  test('does not block the cancel', async () => {
    await runAndFlush(() => app.services.sos.cancelWithoutPin('safe'));

    expect(app.server.data.alerts).toMatchObject([{ state: 'cancelled' }]);
    expect(isSosActive()).toBe(false);
  });
});
