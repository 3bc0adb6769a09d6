import { getGroup } from '@/api/generated';
import { PLACES } from '@/dev/demo/places';
import { checkIn, createAccount, createGroup } from '@/test/e2e/support/accounts';
import { expect, test } from '@/test/e2e/support/fixtures';
import { checkInFromSheet, getMemberRow, getPin, openGroup } from '@/test/e2e/support/groupScreen';

test('3. a check-in with location shows the other member a pin labelled "just now"', async ({
  openPhone,
}) => {
  const [ana, leo] = await Promise.all([createAccount('Ana'), createAccount('Leo')]);
  await createGroup('Flat 4', [ana, leo]);
  const anaPhone = await openPhone(ana, { position: PLACES.home });
  const leoPhone = await openPhone(leo);
  await openGroup(leoPhone, 'Flat 4');
  await expect(leoPhone.page.getByText('No pins yet')).toBeVisible();

  await checkInFromSheet(anaPhone, 'With location');

  await expect(getPin(leoPhone, 'Ana')).toContainText('just now');
  await expect(getPin(leoPhone, 'Ana')).toBeInViewport();
});

test('4. a check-in without location updates the status and leaves the pin where it was', async ({
  openPhone,
}) => {
  const [ana, leo] = await Promise.all([createAccount('Ana'), createAccount('Leo')]);
  const group = await createGroup('Flat 4', [ana, leo]);
  await checkIn(ana, [group], { ...PLACES.home, minutesAgo: 130 });
  const anaPhone = await openPhone(ana, { position: PLACES.work });
  const leoPhone = await openPhone(leo);
  await openGroup(leoPhone, 'Flat 4');
  await expect(getMemberRow(leoPhone, 'Ana')).toContainText('Checked in 2 h ago');

  await checkInFromSheet(anaPhone, 'Without location');

  await expect(getMemberRow(leoPhone, 'Ana')).toContainText('Checked in just now · no location');
  await expect(getPin(leoPhone, 'Ana')).toContainText('2 h ago');
  const { data } = await getGroup({ client: leo.client, path: { id: group.id } });
  expect(data.members.find(({ userId }) => userId === ana.id)?.lastLocation).toMatchObject(
    PLACES.home,
  );
});
