import { screen } from '@testing-library/react-native';

import { buildCheckIn, buildLastLocation, GROUP_ID, MAYA } from '@/test/builders';
import { buildSuccess } from '@/test/fakeHttpServer';
import { renderScreen } from '@/test/renderScreen';
import { startApp, type TestApp } from '@/test/startApp';

import { MemberScreen } from './MemberScreen';

const HISTORY_ROUTE = 'GET /groups/:id/members/:userId/checkins';

const renderMaya = (app: TestApp) =>
  renderScreen(app, 'Member', MemberScreen, { groupId: GROUP_ID, userId: MAYA.userId });

async function openMaya() {
  const app = await startApp();
  const checkIn = buildCheckIn({ placeLabel: 'Park', lat: -34.9, lng: -56.16 });
  app.server.respond(HISTORY_ROUTE, buildSuccess({ checkIns: [checkIn] }));
  await app.emitEvent('lastLocation', buildLastLocation());
  await renderMaya(app);
  return app;
}

test('shows what an earlier visit loaded when it is reopened offline', async () => {
  const app = await openMaya();
  screen.unmount();
  await app.setOnline(false);

  await renderMaya(app);

  expect(screen.getByText('Checked in at Park')).toBeVisible();
  expect(screen.getByText('This history may be out of date')).toBeVisible();
});

test('drops the locations of a member who removes their pins, although the reload fails', async () => {
  const app = await openMaya();
  app.server.respond(HISTORY_ROUTE, 'networkError');

  await app.emitEvent('group', { groupId: GROUP_ID });

  expect(screen.queryByText('Checked in at Park')).toBeNull();
});
