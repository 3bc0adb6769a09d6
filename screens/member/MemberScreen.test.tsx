import { screen } from '@testing-library/react-native';

import type { LocationCheck, LocationCheckRequest, NudgeRequest } from '@/api/generated';
import {
  buildCheckIn,
  buildGroup,
  buildLastLocation,
  buildLocationCheck,
  buildMember,
  buildNudge,
  buildTime,
  GROUP_ID,
  MAYA,
  SAM,
} from '@/test/builders';
import {
  advanceToExpiry,
  buildTimedOutCheck,
  publishCheck,
  storeCheck,
} from '@/test/fakeCheckRoutes';
import { buildFailure, buildSuccess } from '@/test/fakeHttpServer';
import { pressButton } from '@/test/pressButton';
import { renderScreen } from '@/test/renderScreen';
import { advanceTime, type AppOptions, startApp, type TestApp } from '@/test/startApp';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@/utils/time';

import { MemberScreen } from './MemberScreen';

const HISTORY_ROUTE = 'GET /groups/:id/members/:userId/checkins';
const CANCEL_ROUTE = 'POST /location-checks/:id/cancel';

function buildOwnCheck(overrides: Partial<LocationCheck> = {}) {
  return buildLocationCheck({ requesterId: SAM.userId, targetId: MAYA.userId, ...overrides });
}

function renderMember(app: TestApp, userId = MAYA.userId) {
  return renderScreen(app, 'Member', MemberScreen, { groupId: GROUP_ID, userId });
}

async function openMaya(options?: AppOptions) {
  const app = await startApp(options);
  app.server.respond(HISTORY_ROUTE, buildSuccess({ checkIns: [] }));
  app.server.respond<LocationCheckRequest>('POST /location-checks', ({ body }) =>
    buildSuccess(storeCheck(app, buildOwnCheck(body))),
  );
  app.server.respond<NudgeRequest>('POST /nudges', ({ body }) =>
    buildSuccess(buildNudge({ ...body, fromId: SAM.userId })),
  );
  await renderMember(app);
  return app;
}

function buildGroupWithOldPin() {
  const at = buildTime(-3 * HOUR_MS);
  const maya = buildMember({
    lastCheckInAt: at,
    lastCheckInPlaceLabel: 'Home',
    lastLocation: buildLastLocation({ at }),
  });
  return buildGroup({ members: [buildMember(SAM), maya] });
}

describe('a location check', () => {
  test('warns, before the request, that a locked phone may not share', async () => {
    await openMaya();

    expect(
      screen.getByText(/Maya gets 5 minutes.*locked phone may not be able to share/),
    ).toBeVisible();
  });

  test('counts down in place of the request button', async () => {
    await openMaya();

    await pressButton('Request location check');
    await advanceTime(78 * SECOND_MS);

    expect(screen.getByText('3:42')).toBeVisible();
    expect(screen.queryByText('Request location check')).toBeNull();
  });

  test('cannot be requested while one is pending in another group', async () => {
    const check = buildOwnCheck({ groupId: 'family' });

    await openMaya({
      groups: [buildGroup(), buildGroup({ id: 'family', locationChecks: [check] })],
    });

    expect(screen.getByText('Waiting for Maya')).toBeVisible();
  });

  test('can be cancelled', async () => {
    const app = await openMaya();
    const check = await publishCheck(app, buildOwnCheck());
    app.server.respond(CANCEL_ROUTE, buildSuccess({ ...check, state: 'cancelled' }));

    await pressButton('Cancel check');

    expect(screen.getByText('Request location check')).toBeVisible();
  });

  test('says that it is still running when the cancel fails', async () => {
    const app = await openMaya();
    await publishCheck(app, buildOwnCheck());
    app.server.respond(CANCEL_ROUTE, 'networkError');

    await pressButton('Cancel check');

    expect(screen.getByText(/The check is still running/)).toBeVisible();
  });

  test('reads "Sending…" offline, and starts on reconnecting', async () => {
    const app = await openMaya();
    await app.setOnline(false);

    await pressButton('Request location check');
    expect(screen.getByText('This request hasn’t reached Maya yet.')).toBeVisible();
    await app.setOnline(true);

    expect(screen.getByText('Waiting for Maya')).toBeVisible();
  });

  test('is never sent after it was cancelled while queued', async () => {
    const app = await openMaya();
    await app.setOnline(false);
    await pressButton('Request location check');

    await pressButton('Cancel check');
    await app.setOnline(true);

    expect(app.server.data.groups[0]?.locationChecks).toEqual([]);
  });

  test('shows an answer without location', async () => {
    const app = await openMaya();

    await publishCheck(
      app,
      buildOwnCheck({ state: 'answered', outcome: 'no_location', resolvedAt: buildTime() }),
    );

    expect(screen.getByText('Checked in without location just now.')).toBeVisible();
  });

  test('reads "Waiting for location…" from the expiry, then "shared after timeout"', async () => {
    const app = await openMaya();
    const check = await publishCheck(app, buildOwnCheck());

    await advanceToExpiry(check, SECOND_MS);
    expect(screen.getByText('Waiting for location…')).toBeVisible();
    await publishCheck(app, buildTimedOutCheck(check, 'location_shared'));

    expect(screen.getByText('Location shared after timeout')).toBeVisible();
  });

  test('puts a location that it brought above the buttons', async () => {
    const app = await openMaya({ groups: [buildGroupWithOldPin()] });

    await publishCheck(app, buildTimedOutCheck(buildOwnCheck(), 'location_shared'));

    expect(screen.root).toHaveTextContent(/Last shared.*Request location check/);
  });

  test('gives "No location available" with the last check-in, although an old pin exists', async () => {
    const app = await openMaya({ groups: [buildGroupWithOldPin()] });
    const check = await publishCheck(app, buildOwnCheck());

    await advanceToExpiry(check, 2 * MINUTE_MS + SECOND_MS);

    expect(screen.getByText('No location available')).toBeVisible();
    expect(screen.getByText(/last check-in was 3 h ago at Home/)).toBeVisible();
    expect(screen.getByRole('button', { name: 'Nudge' })).toBeVisible();
  });

  test('offers the emergency dialler when no location is available', async () => {
    const app = await openMaya();
    await publishCheck(app, buildTimedOutCheck(buildOwnCheck(), 'no_location'));

    await pressButton('Call emergency services');

    expect(app.adapters.launcher.openDialler).toHaveBeenCalledWith('911');
  });

  test('reads "Result unknown" when it expires while the requester is offline', async () => {
    const app = await openMaya();
    const check = await publishCheck(app, buildOwnCheck());
    await app.setOnline(false);

    await advanceToExpiry(check, 3 * MINUTE_MS);

    expect(screen.getByText(/The check ended while you were offline/)).toBeVisible();
  });

  test('no longer shows a timeout once the member has checked in', async () => {
    const app = await openMaya();
    const check = await publishCheck(app, buildTimedOutCheck(buildOwnCheck(), 'no_location'));
    await advanceToExpiry(check, MINUTE_MS);

    await app.emitEvent('checkin', buildCheckIn());

    expect(screen.queryByText('No location available')).toBeNull();
  });
});

describe('a nudge', () => {
  const buildOwnNudge = (ageMs: number) =>
    buildNudge({ fromId: SAM.userId, toId: MAYA.userId, createdAt: buildTime(-ageMs) });

  test('is blocked with its age on a second tap', async () => {
    const app = await openMaya();
    await pressButton('Nudge');
    await advanceTime(3 * MINUTE_MS + 10 * SECOND_MS);

    await pressButton('Nudged 3 min ago');

    expect(screen.getByText('Nudged 3 min ago. You can nudge again in 7 min.')).toBeOnTheScreen();
    expect(app.server.listRequests('POST /nudges')).toHaveLength(1);
  });

  test('is blocked by a nudge in another group', async () => {
    const nudges = [{ ...buildOwnNudge(4.5 * MINUTE_MS), groupId: 'family' }];

    await openMaya({ groups: [buildGroup(), buildGroup({ id: 'family', nudges })] });

    expect(screen.getByRole('button', { name: 'Nudged 4 min ago' })).toBeVisible();
  });

  test('is possible again after 10 minutes', async () => {
    await openMaya({ groups: [buildGroup({ nudges: [buildOwnNudge(10 * MINUTE_MS)] })] });

    expect(screen.getByRole('button', { name: 'Nudge' })).toBeVisible();
  });

  test('shows the age that the server’s refusal implies', async () => {
    const app = await openMaya();
    app.server.respond(
      'POST /nudges',
      buildFailure(429, 'nudge_rate_limited', { retryAfterSeconds: 420 }),
    );

    await pressButton('Nudge');

    expect(screen.getByText(/Nudged 3 min ago/)).toBeOnTheScreen();
  });

  test('does not read "Nudged" while it is queued', async () => {
    const app = await openMaya();
    await app.setOnline(false);

    await pressButton('Nudge');

    expect(screen.getByRole('button', { name: 'Sending…' })).toBeDisabled();
  });
});

test('offers oneself a check-in, and neither a check nor a nudge', async () => {
  await renderMember(await startApp(), SAM.userId);

  expect(screen.getByRole('button', { name: 'Check in' })).toBeVisible();
  expect(screen.queryByRole('button', { name: /Nudge|Request location check/ })).toBeNull();
});

test('drops a member’s details when they leave', async () => {
  const app = await openMaya({ groups: [buildGroupWithOldPin()] });
  app.server.data.groups = [buildGroup({ members: [buildMember(SAM)] })];

  await app.emitEvent('group', { groupId: GROUP_ID });

  expect(screen.getByText('They’re no longer in this group')).toBeVisible();
  expect(screen.queryByText(/Maya/)).toBeNull();
});
