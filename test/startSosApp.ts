import { createHash } from 'node:crypto';

import type { SosAlert, SosCancelRequest, SosPointsRequest, SosRequest } from '@/api/generated';
import { offsetPosition } from '@/dev/demo/places';

import { buildFix, buildSosAlert, buildTime, buildUser, MAYA, SAM } from './builders';
import { buildFailure, buildSuccess } from './fakeHttpServer';
import { listWrites } from './queueInspection';
import { advanceTime, runAndFlush, startApp, type AppOptions, type TestApp } from './startApp';

export const PIN = '4821';
export const PIN_SALT = '0123456789abcdef';
export const RESUMED_SEQUENCE_NUMBER = 1_000_007;

export function computePinDigest(pinSalt: string, pin: string): string {
  return createHash('sha256')
    .update(pinSalt + pin)
    .digest('hex');
}

export const buildUserWithPin = () => buildUser({ pinSalt: PIN_SALT });

/** Sam's alert, which Maya received. */
export function buildOwnAlert(overrides: Partial<SosAlert> = {}): SosAlert {
  return buildSosAlert({ ...SAM, id: 'sos-own', recipients: [MAYA], ...overrides });
}

/** Stores Maya's alert on the server and sends its socket event. */
export function receiveAlert(app: TestApp): Promise<void> {
  const alert = buildSosAlert();
  app.server.data.alerts = [...app.server.data.alerts.filter(({ id }) => id !== alert.id), alert];
  return app.emitEvent('sos:start', { sosId: alert.id });
}

/** Jumps the clock and runs only the last second's timers, not each frame of a pulsing pin. */
export function skipTime(durationMs: number): Promise<void> {
  jest.setSystemTime(Date.now() + durationMs - 1_000);
  return advanceTime(1_000);
}

/** `startApp`, with the SOS writes scripted to act on `server.data.alerts`. */
export async function startSosApp(options: AppOptions = {}) {
  const app = await startApp(options);
  const { server } = app;
  const findAlert = (id?: string) => server.data.alerts.find((alert) => alert.id === id);
  let stepCount = 0;

  server.respond<SosRequest>('POST /sos', ({ body: { id } }) => {
    const active = server.data.alerts.find(
      (alert) => alert.userId === SAM.userId && alert.state === 'active' && alert.id !== id,
    );
    if (active) return buildFailure(409, 'sos_active', { activeSosId: active.id });
    if (!findAlert(id)) server.data.alerts.push(buildOwnAlert({ id }));
    return buildSuccess(findAlert(id));
  });
  server.respond(
    'POST /sos/:id/resume',
    buildSuccess({ nextSequenceNumber: RESUMED_SEQUENCE_NUMBER }),
  );
  server.respond('POST /sos/:id/points', ({ params }) =>
    findAlert(params.id)?.state === 'active' ? buildSuccess() : buildFailure(409, 'sos_cancelled'),
  );
  server.respond('POST /sos/:id/receipts', buildSuccess());
  server.respond<SosCancelRequest>('POST /sos/:id/cancel', ({ params, body }) => {
    const { pinSalt } = server.data.user;
    if (pinSalt && body.pinDigest !== computePinDigest(pinSalt, PIN)) {
      return buildFailure(403, 'pin_incorrect', { attemptsRemaining: 4 });
    }
    Object.assign(findAlert(params.id) ?? {}, { state: 'cancelled', cancelledAt: buildTime() });
    return buildSuccess();
  });

  /** Returns a fix that is 25 m north of the previous one. */
  function buildNextFix(capturedAtMs = Date.now()) {
    stepCount += 1;
    return buildFix({ ...offsetPosition(buildFix(), stepCount * 25, 0), capturedAtMs });
  }

  return Object.assign(app, {
    buildNextFix,
    holdSos: () => runAndFlush(() => app.services.sos.startSos()),

    /** Runs the location task once a second, with a fix that makes a point. */
    async deliverFixes(pointCount: number) {
      for (let index = 0; index < pointCount; index += 1) {
        await advanceTime(1_000);
        await runAndFlush(() => app.services.handleLocationFixes([buildNextFix()]));
      }
    },

    /** Runs the location task once, with fixes that were taken a second apart. */
    async deliverFixesAtOnce(pointCount: number) {
      const fixes = Array.from({ length: pointCount }, (_, index) =>
        buildNextFix(Date.now() + (index + 1) * 1_000),
      );
      jest.setSystemTime(Date.now() + pointCount * 1_000);
      await runAndFlush(() => app.services.handleLocationFixes(fixes));
    },

    listUploadedPoints: () =>
      server
        .listRequests<SosPointsRequest>('POST /sos/:id/points')
        .flatMap(({ body }) => body.points),

    /** The SOS writes that reached the server, oldest first: "sos", "points", "cancel"… */
    listSosWrites: () => listWrites(app, '/sos'),

    /** Has the next refetch get a 401. */
    async expireSession() {
      server.respondOnce('GET /me', buildFailure(401, 'unauthorized'));
      await app.setOnScreen(false);
      await app.setOnScreen(true);
    },
  });
}

export type SosTestApp = Awaited<ReturnType<typeof startSosApp>>;
