import type { LocationCheck, TimeoutShareRequest } from '@/api/generated';

import { buildLocationCheck, buildTime } from './builders';
import { buildSuccess } from './fakeHttpServer';
import { advanceTime, runAndFlush, startApp, type AppOptions, type TestApp } from './startApp';

export const TIMEOUT_SHARE_ROUTE = 'POST /location-checks/:id/timeout-share';

/** The two bodies of that route: the fake phone's fix, and the report that there is none. */
export const SHARE = { lat: -34.9, lng: -56.16, accuracyM: 12 };
export const REPORT_WITHOUT_LOCATION = {};

/** Changes what the server's reads return, without an event. */
export function storeCheck(app: TestApp, check: LocationCheck): LocationCheck {
  app.server.data.groups = app.server.data.groups.map((group) => {
    if (group.id !== check.groupId) return group;
    const otherChecks = group.locationChecks.filter(({ id }) => id !== check.id);
    return { ...group, locationChecks: [...otherChecks, check] };
  });
  return check;
}

function findStoredCheck(app: TestApp, checkId: string | undefined): LocationCheck {
  const checks = app.server.data.groups.flatMap((group) => group.locationChecks);
  const check = checks.find(({ id }) => id === checkId);
  if (!check) throw new Error(`Check ${checkId} is not stored`);
  return check;
}

/** Stores a change to a check and sends its socket event. */
export async function publishCheck(app: TestApp, check: LocationCheck): Promise<LocationCheck> {
  await app.emitEvent('locationCheck', storeCheck(app, check));
  return check;
}

export function buildTimedOutCheck(
  check: LocationCheck,
  outcome: 'waiting' | 'location_shared' | 'no_location',
): LocationCheck {
  const resolvedAt = outcome === 'waiting' ? null : buildTime();
  return { ...check, state: 'timed_out', outcome, resolvedAt };
}

/**
 * Publishes Maya's check on Sam. As on the real server, reads report it as timed out from
 * `expiresAt` without any event, and a timeout share gives it its outcome.
 */
export function receiveCheck(app: TestApp, overrides: Partial<LocationCheck> = {}) {
  const check = buildLocationCheck(overrides);
  setTimeout(
    () => {
      const storedCheck = findStoredCheck(app, check.id);
      if (storedCheck.state === 'pending')
        storeCheck(app, buildTimedOutCheck(storedCheck, 'waiting'));
    },
    Date.parse(check.expiresAt) - app.server.clockOffsetMs - Date.now(),
  );
  app.server.respond<TimeoutShareRequest>(TIMEOUT_SHARE_ROUTE, ({ params, body }) => {
    const outcome = body.lat === undefined ? 'no_location' : 'location_shared';
    return buildSuccess(
      storeCheck(app, buildTimedOutCheck(findStoredCheck(app, params.id), outcome)),
    );
  });
  return publishCheck(app, check);
}

/** Starts the app with Maya's check on Sam showing its prompt. */
export async function startWithPrompt(options?: AppOptions) {
  const app = await startApp(options);
  const check = await receiveCheck(app);
  await runAndFlush(() => app.services.checks.setPromptFocused(true));
  return { app, check };
}

export function receiveWakeUp(app: TestApp, check: LocationCheck) {
  return app.receivePush({ type: 'locationCheck:expired', id: check.id }, { isSilent: true });
}

/** Advances the clock to `offsetMs` after the expiry of `check`. */
export function advanceToExpiry(check: LocationCheck, offsetMs = 0): Promise<void> {
  return advanceTime(Date.parse(check.expiresAt) + offsetMs - Date.now());
}

export function listTimeoutShares(app: TestApp): TimeoutShareRequest[] {
  return app.server.listRequests<TimeoutShareRequest>(TIMEOUT_SHARE_ROUTE).map(({ body }) => body);
}
