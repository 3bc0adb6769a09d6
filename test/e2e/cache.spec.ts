import { deleteMe, leaveGroup } from '@/api/generated';
import { PLACES } from '@/dev/demo/places';

import { checkIn, type Account } from './support/accounts';
import { expect, test } from './support/fixtures';
import { createFlatmates } from './support/flatmates';
import { getMemberRow, getPin, openGroup } from './support/groupScreen';

const DEPARTURES: Record<string, (account: Account, groupId: string) => Promise<unknown>> = {
  leaves: ({ client }, id) => leaveGroup({ client, path: { id } }),
  'deletes their account': ({ client }) => deleteMe({ client }),
};

for (const [departure, depart] of Object.entries(DEPARTURES)) {
  test(`a member who ${departure} disappears from a fellow member’s screen and storage`, async ({
    openPhone,
  }) => {
    const { maya, leo, group } = await createFlatmates();
    await checkIn(leo, [group], PLACES.park);
    const phone = await openPhone(maya);
    await openGroup(phone, 'Flat 4');
    await expect(getPin(phone, 'Leo')).toBeVisible();
    expect(await phone.readStorage()).toContain(String(PLACES.park.lat));

    await depart(leo, group.id);

    await expect(getPin(phone, 'Leo')).toBeHidden();
    await expect(getMemberRow(phone, 'Leo')).toBeHidden();
    await expect.poll(phone.readStorage).not.toContain(leo.id);
    expect(await phone.readStorage()).not.toContain(String(PLACES.park.lat));
  });
}

test('a cold start without a network shows the cached groups with their age, then catches up', async ({
  openPhone,
}) => {
  const { maya, leo, priya, group } = await createFlatmates();
  await checkIn(leo, [group], PLACES.park);
  const phone = await openPhone(maya);
  await expect.poll(phone.readStorage).toContain('groupsUpdatedAtMs');
  await phone.setState({ isOffline: true });
  await checkIn(priya, [group], PLACES.work);

  await phone.restartApp();

  await expect(phone.page.getByText('You’re offline · last synced')).toBeVisible();
  await openGroup(phone, 'Flat 4');
  await expect(getPin(phone, 'Leo')).toBeVisible();
  await expect(getPin(phone, 'Priya')).toBeHidden();

  await phone.setState({ isOffline: false });
  await expect(getPin(phone, 'Priya')).toBeAttached();
});
