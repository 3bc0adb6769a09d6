import { randomUUID } from 'node:crypto';
import { createLocationCheck, startSos } from '@/api/generated';
import { PLACES } from '@/dev/demo/places';
import { checkIn, createAccount, createGroup } from '@/test/e2e/support/accounts';
import { test } from '@/test/e2e/support/fixtures';
import { captureScreen } from './captureScreen';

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
    body: { id: randomUUID(), groupId: flat.id, targetId: leo.id },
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
  await phone.page.route('**/groups', () => {});
  await phone.signIn(maya);
  await phone.page.getByLabel('Loading your groups').waitFor();
  await captureScreen(phone, 'groups-loading');

  await phone.page.getByText('Can’t load your groups').waitFor();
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
