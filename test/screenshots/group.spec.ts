import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';

import { createLocationCheck, leaveGroup, setPhoto } from '@/api/generated';
import { PLACES } from '@/dev/demo/places';
import { checkIn, createAccount, createGroup } from '@/test/e2e/support/accounts';
import { expect, test } from '@/test/e2e/support/fixtures';
import { createFlatmates, startSosAt } from '@/test/e2e/support/flatmates';
import { checkInFromSheet, getMemberRow, getPin, openGroup } from '@/test/e2e/support/groupScreen';
import { PHONE_SIZES } from '@/test/e2e/support/phone';

import { captureScreen, resizePhone, SHEET_SPRING_DURATION_MS } from './captureScreen';
import { replaceGroups, stallRequests } from './network';

const LONG_GROUP_NAME = 'Everyone who went to the lake house in summer 2026';
const UNUSUAL_NAMES = ['Maximiliana Featherstonehaugh-Villalobos', '🦊 Fox', 'ليلى حداد'];

async function createLivedInFlat() {
  const { maya, leo, priya, sam, group } = await createFlatmates();
  await createGroup('Family', [maya, sam]);
  await createGroup('Sunday hikers', [maya, leo]);
  await checkIn(priya, [group], { ...PLACES.work, minutesAgo: 190 });
  await checkIn(maya, [group], { ...PLACES.park, minutesAgo: 130, placeLabel: 'Library' });
  await checkIn(sam, [group], { minutesAgo: 25 });
  await checkIn(leo, [group], { ...PLACES.home, accuracyM: 90, placeLabel: 'Home' });
  await createLocationCheck({
    client: leo.client,
    body: { id: randomUUID(), groupId: group.id, targetId: priya.id },
  });
  return maya;
}

test('group', async ({ openPhone }) => {
  const phone = await openPhone(await createLivedInFlat());
  await openGroup(phone, 'Flat 4');
  await getPin(phone, 'Leo').waitFor();
  await captureScreen(phone, 'group');

  await getPin(phone, 'Leo').click();
  await captureScreen(phone, 'group-selection');

  await phone.page.getByRole('button', { name: 'Show everyone' }).click();
  await phone.setState({ isOffline: true });
  await checkInFromSheet(phone, 'With location');
  await phone.page.getByText('Waiting for a connection', { exact: true }).waitFor();
  await captureScreen(phone, 'group-offline');
});

test('group with its list dragged down', async ({ openPhone }) => {
  const phone = await openPhone(await createLivedInFlat());
  await openGroup(phone, 'Flat 4');
  await getPin(phone, 'Leo').waitFor();
  const sheetHandle = phone.page.getByRole('button', { name: 'Expand or shrink the member list' });
  await sheetHandle.hover();
  await phone.page.mouse.down();
  await phone.page.mouse.move(195, 700, { steps: 10 });
  await phone.page.mouse.up();
  await expect(getMemberRow(phone, 'You')).not.toBeInViewport();
  await phone.page.waitForTimeout(SHEET_SPRING_DURATION_MS);
  await captureScreen(phone, 'group-collapsed-list');

  await sheetHandle.click();
  await expect(getMemberRow(phone, 'You')).toBeInViewport();
});

test('group menu and settings', async ({ openPhone }) => {
  const phone = await openPhone(await createLivedInFlat());
  await openGroup(phone, 'Flat 4');
  await phone.page.getByRole('button', { name: 'group menu' }).click();
  await captureScreen(phone, 'group-menu');

  await phone.page.getByRole('button', { name: 'Group settings' }).click();
  await captureScreen(phone, 'group-settings');

  await phone.page.getByLabel('Group name').fill(' ');
  await phone.page.getByRole('button', { name: 'Save name' }).click();
  await captureScreen(phone, 'group-settings-invalid-name');

  await phone.page.getByLabel('Group name').fill('Flat 4');
  await phone.page.getByRole('button', { name: 'Leave group' }).click();
  await captureScreen(phone, 'group-settings-leave');
});

test('check-in sheet', async ({ openPhone }) => {
  const phone = await openPhone(await createLivedInFlat(), { hasGpsSignal: false });
  const { page } = phone;
  await openGroup(phone, 'Flat 4');
  await page.getByRole('button', { name: 'Check in', exact: true }).click();
  await captureScreen(phone, 'check-in');

  await page.getByRole('button', { name: 'With location', exact: true }).click();
  await page.getByRole('button', { name: 'Try again with location' }).waitFor();
  await captureScreen(phone, 'check-in-failed-fix');
});

test('check-in sheet from the home screen', async ({ openPhone }) => {
  const phone = await openPhone(await createLivedInFlat(), { locationPermission: 'denied' });
  const { page } = phone;
  await page.getByRole('button', { name: 'Check in', exact: true }).click();
  await captureScreen(phone, 'check-in-denied');

  // The sheet must grow to the full height of a small phone.
  await resizePhone(phone, PHONE_SIZES.small);
  await phone.setState({ locationPermission: 'whileInUse' });
  await page.getByRole('checkbox', { name: 'Other' }).click();
  await page.getByLabel('Where are you?').fill('Library');
  await page.getByRole('switch', { name: 'All my groups' }).click();
  await page.getByRole('checkbox', { name: 'Family' }).click();
  await captureScreen(phone, 'check-in-chosen-groups');
});

test('group of one', async ({ openPhone }) => {
  const maya = await createAccount('Maya');
  await createGroup('Flat 4', [maya]);
  const phone = await openPhone(maya);
  await openGroup(phone, 'Flat 4');
  await captureScreen(phone, 'group-empty');
});

test('group at one position, with an SOS', async ({ openPhone }) => {
  const { maya, leo, priya, sam, group } = await createFlatmates();
  await checkIn(maya, [group], { ...PLACES.home, minutesAgo: 25 });
  await checkIn(leo, [group], { ...PLACES.home, minutesAgo: 300 });
  await checkIn(priya, [group], { ...PLACES.home, minutesAgo: 4 * 24 * 60 });
  await startSosAt(sam, PLACES.home);
  const phone = await openPhone(maya);
  await phone.page.getByRole('button', { name: 'Go to group' }).click();
  await captureScreen(phone, 'group-household-sos');
});

test('group outside the street map', async ({ openPhone }) => {
  const { maya, leo, group } = await createFlatmates();
  await checkIn(maya, [group], { lat: 45.76, lng: 4.84, placeLabel: 'Work' });
  await checkIn(leo, [group], { lat: 44.41, lng: 8.93, placeLabel: 'Hotel' });
  const phone = await openPhone(maya);
  await openGroup(phone, 'Flat 4');
  await expect(getPin(phone, 'Leo')).toBeInViewport();
  await captureScreen(phone, 'group-world-map');
});

test('group across the antimeridian', async ({ openPhone }) => {
  const { maya, leo, group } = await createFlatmates();
  await checkIn(maya, [group], { lat: -18.14, lng: 178.44, placeLabel: 'Suva' });
  await checkIn(leo, [group], { lat: -13.83, lng: -171.76, placeLabel: 'Apia' });
  const phone = await openPhone(maya);
  await openGroup(phone, 'Flat 4');
  await expect(getPin(phone, 'Leo')).toBeInViewport();
  await captureScreen(phone, 'group-antimeridian');
});

test('group of 200 with long names', async ({ openPhone }) => {
  const maya = await createAccount('Maya');
  const group = await createGroup(LONG_GROUP_NAME, [maya]);
  await checkIn(maya, [group], PLACES.park);
  const phone = await openPhone(maya);
  await replaceGroups(phone.page, (each) => [
    {
      ...each,
      members: each.members.flatMap((member) => [
        member,
        ...Array.from({ length: 199 }, (_, index) => ({
          ...member,
          userId: randomUUID(),
          displayName: UNUSUAL_NAMES[index] ?? `Guest ${index}`,
          lastLocation: member.lastLocation && {
            ...member.lastLocation,
            lat: PLACES.library.lat + 0.01 + 0.012 * Math.sin(index * 7),
            lng: PLACES.library.lng + 0.025 * Math.sin(index * 11),
          },
        })),
      ]),
    },
  ]);
  await phone.restartApp();
  await phone.page.getByText('200 members').waitFor();
  await openGroup(phone, LONG_GROUP_NAME);
  await captureScreen(phone, 'group-large');

  await phone.page.getByRole('button', { name: 'Expand or shrink the member list' }).click();
  await phone.page.waitForTimeout(2 * SHEET_SPRING_DURATION_MS);
  await captureScreen(phone, 'group-large-list');
});

test('group while loading, after a failure and after leaving', async ({ openPhone }) => {
  const { maya, sam, group } = await createFlatmates();
  await startSosAt(sam, PLACES.home);
  const phone = await openPhone(null);
  const { page } = phone;
  const goToGroupButton = page.getByRole('button', { name: 'Go to group' });
  await stallRequests(page, '/groups');
  await phone.signIn(maya);
  await goToGroupButton.click();
  await page.getByLabel('Loading the group').waitFor();
  await captureScreen(phone, 'group-loading');

  await page.route('**/groups', (route) => route.abort());
  await phone.restartApp();
  await page.getByRole('button', { name: /^Sam needs help/ }).click();
  await goToGroupButton.click();
  await page.getByText('Couldn’t load this group').waitFor();
  await captureScreen(phone, 'group-error');

  await leaveGroup({ client: maya.client, path: { id: group.id } });
  await page.unroute('**/groups');
  await phone.setState({ isOffline: true });
  await phone.setState({ isOffline: false });
  await page.getByText('You’re no longer in this group').waitFor();
  await captureScreen(phone, 'group-left');
});

test('group with a photo and a right-to-left name, after a check-in', async ({ openPhone }) => {
  const [maya, leo, layla] = await Promise.all([
    createAccount('Maya'),
    createAccount('Leo'),
    createAccount('ليلى حداد'),
  ]);
  const group = await createGroup('Flat 4', [maya, leo, layla]);
  const photo = new Blob([await readFile('assets/images/icon.png')]);
  await setPhoto({ client: leo.client, body: { photo } });
  await checkIn(leo, [group], { ...PLACES.home, minutesAgo: 12, placeLabel: 'Home' });
  await checkIn(layla, [group], { ...PLACES.work, minutesAgo: 50, placeLabel: 'العمل' });
  const phone = await openPhone(maya);
  await openGroup(phone, 'Flat 4');
  await expect(getMemberRow(phone, 'Leo').locator('img')).toBeAttached();
  await captureScreen(phone, 'group-photo');

  // The banner ends 5 s after delivery, which is less time than a capture takes.
  await stallRequests(phone.page, '/checkins');
  await checkInFromSheet(phone, 'With location');
  await phone.page.getByText('Your check-in is on its way').waitFor();
  await expect(phone.page.getByRole('dialog')).toBeHidden();
  await captureScreen(phone, 'group-check-in-banner');
});
