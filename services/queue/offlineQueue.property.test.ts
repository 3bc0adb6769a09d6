import * as fc from 'fast-check';

import type { CheckInRequest, SosPointsRequest, SosRequest } from '@/api/generated';
import { useQueueStore } from '@/store/queueStore';
import { useSessionStore } from '@/store/sessionStore';
import { buildFix, buildSosAlert, GROUP_ID, SAM } from '@/test/builders';
import {
  buildFailure,
  buildSuccess,
  CAPTIVE_PORTAL,
  type FakeRequest,
  type FakeResponse,
} from '@/test/fakeHttpServer';
import { advanceTime, runAndFlush, startApp, type TestApp } from '@/test/startApp';
import { SECOND_MS } from '@/utils/time';

const SEED = 20270110;
const RUN_COUNT = 100;
const TEST_TIMEOUT_MS = 300 * SECOND_MS;
/** More than the promise steps between a write and the removal of its entry. */
const MAX_KILL_DELAY_STEP_COUNT = 200;

type Fault = { isCommitted: boolean; response: FakeResponse | null };

const faultArbitrary = fc.constantFrom<Fault>(
  { isCommitted: true, response: null },
  { isCommitted: true, response: 'timeout' },
  { isCommitted: true, response: 'networkError' },
  { isCommitted: true, response: buildFailure(500, 'internal_error') },
  { isCommitted: false, response: 'networkError' },
  { isCommitted: false, response: CAPTIVE_PORTAL },
  { isCommitted: false, response: buildFailure(503, 'service_unavailable') },
  { isCommitted: false, response: buildFailure(401, 'unauthorized') },
);

const stepArbitrary = fc.record({
  action: fc.constantFrom('checkIn', 'addPoint', 'addPoint', 'toggleNetwork', 'signIn', 'wait'),
  killDelayStepCount: fc.option(fc.nat(MAX_KILL_DELAY_STEP_COUNT), { freq: 2 }),
});

type Step = typeof stepArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

/** Stores writes idempotently, as the server does, and injects `faults` in order. */
function installFaultyServer({ server }: TestApp, faults: Fault[]) {
  const stored = {
    labelsByCheckInId: new Map<string, string | null | undefined>(),
    sosIds: new Set<string>(),
    latitudesBySequenceNumber: new Map<number, number>(),
  };
  const injectFaults =
    <Body>(commit: (request: FakeRequest<Body>) => FakeResponse) =>
    (request: FakeRequest<Body>) => {
      const fault = faults.shift();
      const response = fault?.isCommitted === false ? null : commit(request);
      return fault?.response ?? response ?? 'networkError';
    };

  server.respond(
    'POST /checkins',
    injectFaults<CheckInRequest>(({ body }) => {
      stored.labelsByCheckInId.set(body.id, body.placeLabel);
      return buildSuccess({ checkIns: [] });
    }),
  );
  server.respond(
    'POST /sos',
    injectFaults<SosRequest>(({ body }) => {
      stored.sosIds.add(body.id);
      server.data.alerts = [buildSosAlert({ ...SAM, id: body.id })];
      return buildSuccess(server.data.alerts[0]);
    }),
  );
  server.respond(
    'POST /sos/:id/points',
    injectFaults<SosPointsRequest>(({ body, params }) => {
      if (!stored.sosIds.has(params.id ?? '')) return buildFailure(404, 'not_found');
      for (const { sequenceNumber, lat } of body.points) {
        if (!stored.latitudesBySequenceNumber.has(sequenceNumber)) {
          stored.latitudesBySequenceNumber.set(sequenceNumber, lat);
        }
      }
      return buildSuccess();
    }),
  );
  return stored;
}

/** Runs `steps` during an SOS. Returns the writes that must arrive: all but those killed unstored. */
async function runSteps(app: TestApp, steps: Step[]) {
  const expected = { labels: [] as string[], latitudes: [] as number[] };
  await runAndFlush(() => app.services.sos.startSos());

  for (const [index, { action, killDelayStepCount }] of steps.entries()) {
    await advanceTime(action === 'wait' ? 11 * SECOND_MS : SECOND_MS);
    const label = `Stop ${index}`;
    const lat = 10.125 + index;
    if (action === 'toggleNetwork') await app.setOnline(!app.server.isReachable);
    if (action === 'signIn' && app.server.isReachable) await signInIfExpired(app);
    if (action === 'addPoint') void app.services.handleLocationFixes([buildFix({ lat })]);
    if (action === 'checkIn') {
      void app.services.checkIns.checkIn({
        groupIds: [GROUP_ID],
        isWithLocation: false,
        placeLabel: label,
      });
    }

    let wasStored = false;
    const stepCount = killDelayStepCount ?? 0;
    for (let stepIndex = 0; stepIndex < stepCount; stepIndex += 1) {
      await Promise.resolve();
      const storedEntries = [...app.adapters.storage.items]
        .filter(([key]) => key.includes('/queue/'))
        .join();
      wasStored ||= storedEntries.includes(`"${label}"`) || storedEntries.includes(`,${lat},`);
    }
    await (killDelayStepCount === null ? runAndFlush() : app.restart());

    if (killDelayStepCount !== null && !wasStored) continue;
    if (action === 'checkIn') expected.labels.push(label);
    if (action === 'addPoint') expected.latitudes.push(lat);
  }
  return expected;
}

async function signInIfExpired(app: TestApp) {
  if (useSessionStore.getState().status === 'expired') await app.signIn();
}

async function drainQueue(app: TestApp, faults: Fault[]) {
  await app.setOnline(true);
  for (let roundCount = faults.length + 2; roundCount > 0; roundCount -= 1) {
    await signInIfExpired(app);
    await advanceTime(40 * SECOND_MS);
  }
}

test(
  'delivers every stored entry once and SOS points in order, whatever fails',
  async () => {
    const property = fc.asyncProperty(
      fc.array(stepArbitrary, { minLength: 4, maxLength: 20, size: 'max' }),
      fc.array(faultArbitrary, { maxLength: 12 }),
      async (steps, faultPlan) => {
        const app = await startApp();
        const faults = [...faultPlan];
        const stored = installFaultyServer(app, faults);

        const expected = await runSteps(app, steps);
        await drainQueue(app, faults);

        const labels = [...stored.labelsByCheckInId.values()];
        const sequenceNumbers = [...stored.latitudesBySequenceNumber.keys()];
        const latitudes = [...stored.latitudesBySequenceNumber.values()];
        const sortUnique = (values: number[]) =>
          [...new Set(values)].sort((first, second) => first - second);
        expect(stored.sosIds.size).toBe(1);
        expect(labels).toEqual([...new Set(labels)]);
        expect(labels).toEqual(expect.arrayContaining(expected.labels));
        expect(latitudes).toEqual(expect.arrayContaining(expected.latitudes));
        expect(latitudes).toEqual(sortUnique(latitudes));
        expect(sequenceNumbers).toEqual(sortUnique(sequenceNumbers));
        expect(useQueueStore.getState().entries).toEqual([]);
        expect(app.adapters.storage.dumpContents()).not.toContain('/queue/');
      },
    );
    // Backoff jitter is the only other source of randomness.
    jest.spyOn(Math, 'random').mockReturnValue(0);

    await fc.assert(property, { seed: SEED, numRuns: RUN_COUNT });
  },
  TEST_TIMEOUT_MS,
);
