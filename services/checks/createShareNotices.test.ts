import { useChecksStore } from '@/store/checksStore';
import { buildGroup, buildUser } from '@/test/builders';
import {
  advanceToExpiry,
  buildTimedOutCheck,
  listTimeoutShares,
  publishCheck,
  SHARE,
  startWithPrompt,
  TIMEOUT_SHARE_ROUTE,
} from '@/test/fakeCheckRoutes';
import { buildFailure } from '@/test/fakeHttpServer';
import { runAndFlush } from '@/test/startApp';
import { MINUTE_MS } from '@/utils/time';

const listNotices = () => useChecksStore.getState().shareNotices;

test('posts a notification that names the group and the requester', async () => {
  const { app, check } = await startWithPrompt();

  await advanceToExpiry(check);

  expect(app.adapters.notifications.shown).toMatchObject([
    { title: 'Your location was shared once', body: 'with Flat 4, after Maya’s check timed out' },
  ]);
});

test('keeps the banner across a restart, after the check has left the cache', async () => {
  const { app, check } = await startWithPrompt();
  await advanceToExpiry(check);
  app.server.data.groups = [buildGroup()];

  await app.restart();

  expect(listNotices()).toMatchObject([{ phase: 'confirmed', groupName: 'Flat 4' }]);
});

test('does not bring a dismissed banner back', async () => {
  const { app, check } = await startWithPrompt();
  await advanceToExpiry(check);

  await runAndFlush(() => app.services.checks.dismissShareNotices([check.id]));
  await app.restart();

  expect(listNotices()).toEqual([]);
});

test('tells the user, and does not retry, when the response is lost', async () => {
  const { app, check } = await startWithPrompt();
  app.server.respond(TIMEOUT_SHARE_ROUTE, 'timeout');

  await advanceToExpiry(check, MINUTE_MS);

  expect(listTimeoutShares(app)).toEqual([SHARE]);
  expect(listNotices()).toMatchObject([{ phase: 'unconfirmed' }]);
  expect(app.adapters.notifications.shown).toMatchObject([
    { title: 'Your location may have been shared once' },
  ]);
});

test.each([
  ['location_shared', ['confirmed']],
  ['no_location', []],
] as const)('settles a lost response from the outcome %s', async (outcome, expectedPhases) => {
  const { app, check } = await startWithPrompt();
  app.server.respond(TIMEOUT_SHARE_ROUTE, 'networkError');
  await advanceToExpiry(check);

  await publishCheck(app, buildTimedOutCheck(check, outcome));

  expect(listNotices().map(({ phase }) => phase)).toEqual(expectedPhases);
});

test('shows the banner after the app was killed during the request', async () => {
  const { app, check } = await startWithPrompt();
  app.server.respond(TIMEOUT_SHARE_ROUTE, 'timeout');
  await advanceToExpiry(check);

  await app.restart();

  expect(listNotices()).toMatchObject([{ phase: 'unconfirmed' }]);
  expect(listTimeoutShares(app)).toEqual([SHARE]);
});

test('claims no share that the server refused', async () => {
  const { app, check } = await startWithPrompt();
  app.server.respond(TIMEOUT_SHARE_ROUTE, buildFailure(409, 'not_main_phone'));

  await advanceToExpiry(check);

  expect(listNotices()).toEqual([]);
  expect(app.adapters.notifications.shown).toEqual([]);
});

test('shows the banner on the account’s other phones', async () => {
  const { app, check } = await startWithPrompt({ user: buildUser({ isMainPhone: false }) });

  await publishCheck(app, buildTimedOutCheck(check, 'location_shared'));

  expect(listNotices()).toMatchObject([{ phase: 'confirmed' }]);
});

test('forgets the banner and the opt-in at sign-out', async () => {
  const { app, check } = await startWithPrompt();
  await runAndFlush(() => app.services.checks.setLockedPhoneShareEnabled(true));
  await advanceToExpiry(check);

  await runAndFlush(() => app.services.session.signOut());

  expect(useChecksStore.getState()).toMatchObject({
    shareNotices: [],
    isLockedPhoneShareEnabled: false,
  });
});
