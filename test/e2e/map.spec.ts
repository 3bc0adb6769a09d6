import { PLACES } from '@/dev/demo/places';
import { checkIn } from '@/test/e2e/support/accounts';
import { expect, test } from '@/test/e2e/support/fixtures';
import { createFlatmates, startSosAt } from '@/test/e2e/support/flatmates';
import { getPin, openGroup } from '@/test/e2e/support/groupScreen';
import type { Phone } from '@/test/e2e/support/phone';

const NAMES = ['You', 'Leo', 'Priya', 'Sam'];

/** Each key press zooms out by one level. */
async function zoomOut({ page }: Phone, levelCount: number) {
  for (let level = 0; level < levelCount; level++) {
    await page.locator('canvas:visible').press('-');
    await page.locator('[data-map-state="idle"]:visible').waitFor();
  }
}

/** A trial click fails if another element would receive the tap. */
async function expectEveryPinTappable(phone: Phone) {
  for (const name of NAMES) await getPin(phone, name).click({ trial: true });
}

test('four flatmates at one position, one in an SOS, can each be tapped at every zoom', async ({
  openPhone,
}) => {
  const { maya, leo, priya, sam, group } = await createFlatmates();
  for (const account of [maya, leo, priya]) await checkIn(account, [group], PLACES.home);
  await startSosAt(sam, PLACES.home);
  const phone = await openPhone(maya);
  await phone.page.getByRole('button', { name: 'Go to group' }).click();
  await expectEveryPinTappable(phone);

  await zoomOut(phone, 3);
  await expectEveryPinTappable(phone);
  await zoomOut(phone, 9);
  await expect(
    phone.page.getByText('Natural Earth · GeoNames').filter({ visible: true }),
  ).toBeVisible();
  await expectEveryPinTappable(phone);

  for (const name of NAMES) {
    await getPin(phone, name).click();
    await expect(phone.page.getByRole('button', { name: `Details for ${name}` })).toBeInViewport();
  }
});

test('street tiles come from the server with the session token', async ({ openPhone }) => {
  const { maya, leo, group } = await createFlatmates();
  await checkIn(leo, [group], PLACES.home);
  const phone = await openPhone(maya);
  const tileResponse = phone.page.waitForResponse(
    (response) => response.url().includes('/tiles/15/') && response.request().method() === 'GET',
  );

  await openGroup(phone, 'Flat 4');

  expect((await tileResponse).status()).toBe(200);
});

test('a pin whose street tiles cannot be loaded is framed on the world map', async ({
  openPhone,
}) => {
  const { maya, leo, group } = await createFlatmates();
  await checkIn(leo, [group], PLACES.home);
  const phone = await openPhone(maya);
  await phone.page.route('**/tiles/**', (route) => route.abort());

  await openGroup(phone, 'Flat 4');

  await expect(getPin(phone, 'Leo')).toBeInViewport();
  await expect(phone.page.getByText('Natural Earth · GeoNames')).toBeVisible();
});
