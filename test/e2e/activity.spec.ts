import { PLACES } from '@/dev/demo/places';

import { checkIn } from './support/accounts';
import { expect, test } from './support/fixtures';
import { createFlatmates } from './support/flatmates';
import { getPin, openGroup } from './support/groupScreen';

test('Activity follows check-ins live, lists the own share and removes the pin from other maps', async ({
  openPhone,
}) => {
  const { maya, leo, group } = await createFlatmates();
  const { page } = await openPhone(maya);
  const leoPhone = await openPhone(leo);
  await openGroup(leoPhone, 'Flat 4');
  await page.getByRole('tab', { name: 'Activity' }).click();
  await expect(page.getByText('Leo joined', { exact: true })).toBeVisible();

  await checkIn(leo, [group], { placeLabel: 'Work' });
  await expect(page.getByText('Leo checked in at Work', { exact: true })).toBeVisible();

  await page.getByRole('tab', { name: 'My location' }).click();
  await checkIn(maya, [group], { ...PLACES.library, placeLabel: 'Library' });
  await expect(page.getByText('Shared once with Flat 4')).toBeVisible();
  await expect(getPin(leoPhone, 'Maya')).toBeVisible();

  await page.getByRole('button', { name: 'Remove', exact: true }).click();
  await page.getByRole('button', { name: 'Remove my pin' }).click();

  await expect(page.getByText('Your pin isn’t on any map')).toBeVisible();
  await expect(page.getByText('Shared once with Flat 4')).toBeVisible();
  await expect(getPin(leoPhone, 'Maya')).toBeHidden();
});

test('scrolling Activity loads older pages', async ({ openPhone }) => {
  const { maya, leo, group } = await createFlatmates();
  for (let index = 0; index < 35; index += 1)
    await checkIn(leo, [group], { placeLabel: `Stop ${index}` });
  const { page } = await openPhone(maya);
  await page.getByRole('tab', { name: 'Activity' }).click();
  await page.getByText('Leo checked in at Stop 34', { exact: true }).hover();

  await expect(async () => {
    await page.mouse.wheel(0, 1000);
    await expect(page.getByText('You joined', { exact: true })).toBeInViewport({ timeout: 500 });
  }).toPass();
});
