import { readFileSync } from 'node:fs';
import { json } from 'node:stream/consumers';
import { PLACES } from '@/dev/demo/places';
import { checkIn, createAccount, createGroup } from '@/test/e2e/support/accounts';
import { expect, test } from '@/test/e2e/support/fixtures';
import { choosePhoto, openSetting } from '@/test/e2e/support/settings';

const PNG_BYTES = readFileSync('assets/images/icon.png');

test('a new name and photo appear on a fellow member’s screen', async ({ openPhone }) => {
  const [ana, leo] = await Promise.all([createAccount('Ana'), createAccount('Leo')]);
  await createGroup('Flat 4', [ana, leo]);
  const [{ page: anaPage }, { page: leoPage }] = await Promise.all([
    openPhone(ana),
    openPhone(leo),
  ]);
  await leoPage.getByRole('button', { name: /Flat 4/ }).click();

  await openSetting(anaPage, /Profile/);
  await anaPage.getByLabel('Display name').fill('Ana María');
  await anaPage.getByRole('button', { name: 'Save name' }).click();
  await choosePhoto(anaPage, 'photo.png', PNG_BYTES);

  const anaRow = leoPage.getByRole('button', { name: /^Ana María/ });
  await expect(anaRow.locator('img')).toHaveJSProperty('complete', true);
});

const REFUSED_PHOTOS = [
  { title: 'not an image', bytes: Buffer.from('text'), expectedMessage: /couldn’t be read/ },
  { title: 'truncated', bytes: PNG_BYTES.subarray(0, 2000), expectedMessage: /couldn’t be read/ },
  { title: 'too large', bytes: Buffer.alloc(6_000_000), expectedMessage: /too large/ },
];

for (const { title, bytes, expectedMessage } of REFUSED_PHOTOS) {
  test(`a photo that is ${title} gets a clear message`, async ({ openPhone }) => {
    const { page } = await openPhone(await createAccount('Ana'));
    await openSetting(page, /Profile/);

    await choosePhoto(page, 'photo.png', bytes);

    await expect(page.getByText(expectedMessage)).toBeVisible();
  });
}

test('the downloaded data holds the user’s own check-in', async ({ openPhone }) => {
  const ana = await createAccount('Ana');
  await checkIn(ana, [await createGroup('Flat 4', [ana])], PLACES.home);
  const { page } = await openPhone(ana);

  const download = page.waitForEvent('download');
  await openSetting(page, /Download my data/);

  expect(await json(await (await download).createReadStream())).toMatchObject({
    records: { checkIns: [PLACES.home] },
  });
});

test('deleting the account returns to sign-in and leaves nothing on the phone', async ({
  openPhone,
}) => {
  const ana = await createAccount('Ana');
  await createGroup('Flat 4', [ana]);
  const phone = await openPhone(ana);

  await openSetting(phone.page, /Delete account/);
  await phone.page.getByRole('button', { name: 'Delete my account' }).click();
  await phone.page.getByRole('button', { name: 'Delete everything' }).click();

  await expect(phone.page.getByText('Sign in or sign up')).toBeVisible();
  await expect.poll(phone.readStorage).not.toContain(ana.id);
});
