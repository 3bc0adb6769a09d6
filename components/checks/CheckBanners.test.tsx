import { screen } from '@testing-library/react-native';

import type { CheckInRequest } from '@/api/generated';
import { StatusBanners } from '@/components/banners/StatusBanners';
import {
  buildCheckIn,
  buildGroup,
  buildLocationCheck,
  buildNudge,
  GROUP_ID,
  MAYA,
  SAM,
} from '@/test/builders';
import { buildTimedOutCheck, publishCheck } from '@/test/fakeCheckRoutes';
import { pressButton } from '@/test/pressButton';
import { renderElement } from '@/test/renderScreen';
import { advanceTime, type AppOptions, startApp } from '@/test/startApp';
import { HOUR_MS, SECOND_MS } from '@/utils/time';

async function renderBanners(options?: AppOptions) {
  const app = await startApp(options);
  return { app, navigation: await renderElement(app, <StatusBanners />) };
}

test('a timeout share stays until it is dismissed', async () => {
  const { app } = await renderBanners();
  await publishCheck(app, buildTimedOutCheck(buildLocationCheck(), 'location_shared'));

  await advanceTime(HOUR_MS);
  expect(screen.getByText('with Flat 4, after Maya’s check timed out')).toBeVisible();
  await pressButton('Dismiss');

  expect(screen.queryByText('Your location was shared once')).toBeNull();
});

test('a nudge is answered with one tap, in its group and without location', async () => {
  const { app } = await renderBanners({ groups: [buildGroup(), buildGroup({ id: 'family' })] });
  await app.emitEvent('nudge', buildNudge());

  await pressButton('I’m OK');

  const [request] = app.server.listRequests<CheckInRequest>('POST /checkins');
  expect(request?.body.groupIds).toEqual([GROUP_ID]);
  expect(request?.body.lat).toBeUndefined();
  expect(screen.queryByText('Maya nudged you')).toBeNull();
});

test('a nudge disappears after any check-in to its group', async () => {
  const { app } = await renderBanners({ groups: [buildGroup({ nudges: [buildNudge()] })] });
  expect(screen.getByText('Maya nudged you')).toBeVisible();
  await advanceTime(SECOND_MS);

  await app.emitEvent('checkin', buildCheckIn({ userId: SAM.userId }));

  expect(screen.queryByText('Maya nudged you')).toBeNull();
});

test('a dismissed nudge stays dismissed after a restart', async () => {
  const { app } = await renderBanners({ groups: [buildGroup({ nudges: [buildNudge()] })] });
  await pressButton('Dismiss');
  screen.unmount();

  await app.restart();
  await renderElement(app, <StatusBanners />);

  expect(screen.queryByText('Maya nudged you')).toBeNull();
});

test('an outcome leads its requester to the member', async () => {
  const { app, navigation } = await renderBanners();
  const check = buildLocationCheck({ requesterId: SAM.userId, targetId: MAYA.userId });
  await publishCheck(app, buildTimedOutCheck(check, 'no_location'));

  await pressButton(/Maya didn’t answer your check/);

  expect(navigation.getCurrentRoute()).toMatchObject({
    name: 'Member',
    params: { groupId: GROUP_ID, userId: MAYA.userId },
  });
});

test('the outcome of another member’s check is not shown', async () => {
  const { app } = await renderBanners();
  const check = buildLocationCheck({ requesterId: 'user-leo', targetId: MAYA.userId });

  await publishCheck(app, buildTimedOutCheck(check, 'no_location'));

  expect(screen.queryByText('No location available')).toBeNull();
});
