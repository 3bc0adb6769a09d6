import { randomUUID } from 'node:crypto';

import { cancelSos, createLocationCheck, createNudge } from '@/api/generated';
import { PLACES } from '@/dev/demo/places';
import { checkIn, createAccount, createGroup } from '@/test/e2e/support/accounts';
import { expect, test } from '@/test/e2e/support/fixtures';
import { createFlatmates, startSosAt } from '@/test/e2e/support/flatmates';
import type { Phone } from '@/test/e2e/support/phone';
import { readActiveAlert } from '@/test/e2e/support/sos';

import { captureScreen } from './captureScreen';
import { stallRequests } from './network';

const MINUTES_PER_DAY = 24 * 60;

async function captureTab(phone: Phone, tabName: string, expectedText: string, name: string) {
  await phone.page.getByRole('tab', { name: tabName }).click();
  await expect(phone.page.getByText(expectedText).first()).toBeVisible();
  await captureScreen(phone, name);
}

test('activity of a busy week', async ({ openPhone }) => {
  const { maya, leo, priya, group } = await createFlatmates();
  const mum = await createAccount('Maximiliana Wolfeschlegelsteinhausen 🌻🌻🌻');
  const family = await createGroup('Family', [mum, maya]);
  await checkIn(maya, [group], {
    ...PLACES.work,
    placeLabel: 'Work',
    minutesAgo: 3 * MINUTES_PER_DAY,
  });
  await checkIn(maya, [group, family], {
    ...PLACES.library,
    placeLabel: 'Library',
    minutesAgo: MINUTES_PER_DAY,
  });
  await startSosAt(maya, PLACES.park);
  const alert = await readActiveAlert(maya);
  await cancelSos({
    client: maya.client,
    path: { id: alert?.id ?? '' },
    body: { cancelReason: 'safe' },
  });
  await createLocationCheck({
    client: mum.client,
    body: { id: randomUUID(), groupId: family.id, targetId: maya.id },
  });
  await checkIn(maya, [family], PLACES.home);
  await createNudge({
    client: maya.client,
    body: { id: randomUUID(), groupId: group.id, toId: priya.id },
  });
  await checkIn(leo, [group], { ...PLACES.home, placeLabel: 'Home' });
  const phone = await openPhone(maya);

  await captureTab(phone, 'Activity', 'You nudged Priya', 'activity-everything');
  await captureTab(phone, 'My location', 'You sent an SOS', 'activity-my-location');

  await phone.page.getByRole('button', { name: 'Remove', exact: true }).click();
  await captureScreen(phone, 'activity-remove-pin');
  await phone.page.getByRole('button', { name: 'Cancel' }).click();

  await phone.setState({ isOffline: true });
  await captureTab(phone, 'Everything', 'You’re offline', 'activity-offline');
});

test('activity that is loading, failed or empty', async ({ openPhone }) => {
  const phone = await openPhone(await createAccount('Maya'));
  const { page } = phone;
  await stallRequests(page, '/activity');
  await page.getByRole('tab', { name: 'Activity' }).click();
  await captureScreen(phone, 'activity-loading');

  await page.route('**/me/location-shares', (route) => route.abort());
  await captureTab(phone, 'My location', 'Couldn’t load your activity', 'activity-failed');

  await page.unroute('**/me/location-shares');
  await page.getByRole('button', { name: 'Try again' }).click();
  await captureTab(phone, 'My location', 'You haven’t shared your location', 'activity-empty');

  await phone.restartApp();
  await page.getByRole('tab', { name: 'Activity' }).click();
  await captureTab(phone, 'Everything', 'Nothing yet', 'activity-everything-empty');
});
