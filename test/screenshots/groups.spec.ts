import { randomUUID } from 'node:crypto';
import { createLocationCheck, startSos } from '@/api/generated';
import { PLACES } from '@/dev/demo/places';
import { checkIn, createAccount, createGroup } from '@/test/e2e/support/accounts';
import { expect, test } from '@/test/e2e/support/fixtures';
import { openGroup } from '@/test/e2e/support/groupScreen';
import { captureScreen } from './captureScreen';
import { replaceGroups, stallRequests } from './network';

test('Groups with activity, an SOS and no connection', async ({ openPhone }) => {
  const [maya, leo, ana, mum] = await Promise.all([
    createAccount('Maya'),
    createAccount('Leo'),
    createAccount('Ana'),
    createAccount('Mum'),
  ]);
  const flat = await createGroup('Flat 4', [maya, leo, ana]);
  const family = await createGroup('Family', [maya, mum]);
  const hikers = await createGroup('Sunday hikers', [maya, ana, leo]);
  await checkIn(maya, [flat, family, hikers], PLACES.library);
  await checkIn(mum, [family], { placeLabel: 'Home' });
  await checkIn(ana, [flat, hikers]);
  await checkIn(leo, [flat, hikers]);
  await createLocationCheck({
    client: maya.client,
    body: { id: randomUUID(), groupId: flat.id, targetId: ana.id },
  });
  const phone = await openPhone(maya);
  await phone.page.getByText('Sunday hikers').waitFor();
  await captureScreen(phone, 'groups');

  const now = new Date().toISOString();
  await startSos({ client: mum.client, body: { id: randomUUID(), capturedAt: now, sentAt: now } });
  await phone.page.getByRole('button', { name: 'Go to group' }).click();
  await phone.page.getByRole('button', { name: 'Back' }).click();
  await captureScreen(phone, 'groups-sos');

  await phone.setState({ isOffline: true });
  await phone.page.getByRole('button', { name: 'Check in', exact: true }).click();
  await phone.page.getByRole('button', { name: 'With location' }).click();
  await phone.page.getByText('Sending…', { exact: true }).first().waitFor();
  await captureScreen(phone, 'groups-offline-sending');
});

test('Groups with long, emoji and right-to-left names, and notifications off', async ({
  openPhone,
}) => {
  const maya = await createAccount('Maya');
  const names = ['🌙 Luna', 'ليلى', 'נועה', 'Maximiliana Featherstonehaugh-Wolkenberg'];
  const others = await Promise.all(names.map(createAccount));
  await createGroup('The Thursday evening cold-water swimming society 2', [maya, ...others]);
  await createGroup('العائلة', [maya]);
  const phone = await openPhone(maya, { notificationPermission: 'denied' });
  await phone.page.getByText('5 members').waitFor();
  await captureScreen(phone, 'groups-long-names');
});

test('Groups while loading and after a failure', async ({ openPhone }) => {
  const phone = await openPhone(null);
  const maya = await createAccount('Maya');
  await stallRequests(phone.page, '/groups');
  await phone.signIn(maya);
  await phone.page.getByLabel('Loading your groups').waitFor();
  await captureScreen(phone, 'groups-loading');

  await phone.page.route('**/groups', (route) => route.abort());
  await phone.restartApp();
  await phone.page.getByText('Couldn’t load your groups').waitFor();
  await captureScreen(phone, 'groups-error');
});

test('creating a group and inviting to it', async ({ openPhone }) => {
  const phone = await openPhone(await createAccount('Maya'));
  const { page } = phone;
  await page.getByText('Create or join a group').waitFor();
  await captureScreen(phone, 'groups-empty');

  await page.getByRole('button', { name: 'Create', exact: true }).click();
  await page.getByLabel('Group name').fill('Flat 4');
  await captureScreen(phone, 'create-group');

  await page.getByRole('button', { name: 'Create group' }).click();
  await page.getByText('Flat 4 is ready').waitFor();
  await captureScreen(phone, 'invite');

  await page.getByRole('button', { name: 'Replace code' }).click();
  await captureScreen(phone, 'invite-replace');
});

test('joining with a link whose code is not found', async ({ openPhone }) => {
  const phone = await openPhone(await createAccount('Maya'));
  await phone.openUrl('porchlight://join/K7M4QX');
  await phone.page.getByLabel('Invite code').waitFor();
  await captureScreen(phone, 'join-group');

  await phone.page.getByRole('button', { name: 'Join group' }).click();
  await phone.page.getByText('Code not found').waitFor();
  await captureScreen(phone, 'join-group-not-found');
});

test('joining a group twice', async ({ openPhone }) => {
  const maya = await createAccount('Maya');
  const { inviteCode } = await createGroup('Flat 4', [maya]);
  const phone = await openPhone(maya);
  await phone.openUrl(`porchlight://join/${inviteCode}`);
  await phone.page.getByRole('button', { name: 'Join group' }).click();
  await phone.page.getByText('Already a member').waitFor();
  await captureScreen(phone, 'join-group-already-member');
});

test('inviting to an existing group, and renewing its code', async ({ openPhone }) => {
  const maya = await createAccount('Maya');
  await createGroup('Flat 4', [maya]);
  const phone = await openPhone(maya);
  const { page } = phone;
  async function openInvite() {
    await openGroup(phone, 'Flat 4');
    await page.getByRole('button', { name: /^Invite your people/ }).click();
  }
  await openInvite();
  await page.getByText('Invite to Flat 4').waitFor();
  await captureScreen(phone, 'invite-existing-group');

  await replaceGroups(page, (group) => [
    { ...group, inviteCodeExpiresAt: new Date(0).toISOString() },
  ]);
  await phone.restartApp();
  await stallRequests(page, '/invite-code/renew');
  await openInvite();
  await page.getByLabel('Getting a new code').waitFor();
  await captureScreen(phone, 'invite-renewing');

  await page.route('**/invite-code/renew', (route) => route.abort());
  await phone.restartApp();
  await openInvite();
  await page.getByText('Couldn’t get a new code').waitFor();
  await captureScreen(phone, 'invite-renewal-failed');
});

test('100 groups', async ({ openPhone }) => {
  const [maya, leo] = await Promise.all([createAccount('Maya'), createAccount('Leo')]);
  await createGroup('Flat 4', [maya, leo]);
  const phone = await openPhone(null);
  const { page } = phone;
  await replaceGroups(page, (group) =>
    Array.from({ length: 100 }, (_, index) => ({
      ...group,
      id: randomUUID(),
      name: `Class ${index + 1}`,
    })),
  );
  await phone.signIn(maya);
  await expect(page.getByText('2 members').first()).toBeVisible();
  await captureScreen(phone, 'groups-hundred');

  await page.getByRole('button', { name: 'Check in', exact: true }).click();
  await page.getByRole('switch', { name: 'All my groups' }).click();
  await captureScreen(phone, 'check-in-hundred-groups');
});
