import { screen } from '@testing-library/react-native';

import type { CheckIn } from '@/api/generated';
import { buildCheckIn, buildLastLocation, buildTime, GROUP_ID, MAYA, SAM } from '@/test/builders';
import { buildSuccess } from '@/test/fakeHttpServer';
import { pressButton } from '@/test/pressButton';
import { renderScreen } from '@/test/renderScreen';
import { startApp, type TestApp } from '@/test/startApp';
import { HOUR_MS, SECOND_MS } from '@/utils/time';

import { MemberScreen } from './MemberScreen';

const HISTORY_ROUTE = 'GET /groups/:id/members/:userId/checkins';
const POSITION = { lat: -34.91, lng: -56.17, accuracyM: 20 };

const buildParkCheckIn = () => buildCheckIn({ ...POSITION, placeLabel: 'Park' });

const renderMaya = (app: TestApp) =>
  renderScreen(app, 'Member', MemberScreen, { groupId: GROUP_ID, userId: MAYA.userId });

/** Opens the details of Maya, who has a pin and the history `checkIns`. */
async function openMaya(checkIns: CheckIn[]) {
  const app = await startApp();
  app.server.respond(HISTORY_ROUTE, buildSuccess({ checkIns }));
  await app.emitEvent('lastLocation', buildLastLocation());
  await renderMaya(app);
  return app;
}

test('names each kind of event', async () => {
  await openMaya([
    buildCheckIn({ id: '1', placeLabel: 'Work' }),
    buildCheckIn({ id: '2', kind: 'check_response', requesterId: SAM.userId }),
    buildCheckIn({ id: '3', kind: 'check_response', requesterId: null }),
    buildCheckIn({ id: '4', kind: 'timeout_share', ...POSITION }),
  ]);

  expect(screen.getByText('Checked in at Work')).toBeVisible();
  expect(screen.getByText('Answered your check')).toBeVisible();
  expect(screen.getByText('Answered a check')).toBeVisible();
  expect(screen.getByText('Location shared after timeout')).toBeVisible();
});

test('selects a located event for the map', async () => {
  await openMaya([
    buildCheckIn({ ...POSITION, placeLabel: 'Work', createdAt: buildTime(-5.5 * HOUR_MS) }),
  ]);

  await pressButton(/^Checked in at Work/);

  expect(screen.getByRole('button', { name: /shown on the map$/ })).toBeVisible();
  expect(screen.getByRole('button', { name: 'Show latest' })).toBeVisible();
});

test('a new pin replaces a selected event on the map', async () => {
  const app = await openMaya([buildParkCheckIn()]);
  await pressButton(/^Checked in at Park/);

  await app.emitEvent('lastLocation', buildLastLocation({ at: buildTime(SECOND_MS) }));

  expect(screen.queryByRole('button', { name: 'Show latest' })).toBeNull();
});

test('adds a check-in that arrives while it is open', async () => {
  const app = await openMaya([]);
  const checkIn = buildCheckIn({ placeLabel: 'Park' });
  app.server.respond(HISTORY_ROUTE, buildSuccess({ checkIns: [checkIn] }));

  await app.emitEvent('checkin', checkIn);

  expect(screen.getByText('Checked in at Park')).toBeVisible();
});

test('loads on a retry after a failure', async () => {
  const app = await startApp();
  app.server.respondOnce(HISTORY_ROUTE, 'networkError');
  await renderMaya(app);

  await pressButton('Try again');

  expect(screen.getByText('No check-ins yet')).toBeVisible();
});

test('shows what an earlier visit loaded when it is reopened offline', async () => {
  const app = await openMaya([buildParkCheckIn()]);
  screen.unmount();
  await app.setOnline(false);

  await renderMaya(app);

  expect(screen.getByText('Checked in at Park')).toBeVisible();
  expect(screen.getByText('This history may be out of date')).toBeVisible();
});

test('drops the locations of a member who removes their pins, although the reload fails', async () => {
  const app = await openMaya([buildParkCheckIn()]);
  app.server.respond(HISTORY_ROUTE, 'networkError');

  await app.emitEvent('group', { groupId: GROUP_ID });

  expect(screen.queryByText('Checked in at Park')).toBeNull();
});
