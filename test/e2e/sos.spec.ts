import type { Page } from '@playwright/test';
import { PLACES } from '@/dev/demo/places';
import { readCodeFromMail } from '@/test/e2e/support/accounts';
import { expect, test } from '@/test/e2e/support/fixtures';
import type { Phone } from '@/test/e2e/support/phone';
import { createFlatmatePair } from '@/test/e2e/support/flatmates';
import {
  cancelAsSafe,
  enterPin,
  holdSos,
  pressDown,
  getSosButton,
  raiseSos,
  readActiveAlert,
} from '@/test/e2e/support/sos';

async function copyCoordinates(phone: Phone) {
  await phone.page.getByRole('button', { name: 'Copy coordinates' }).click();
  return (await phone.getState()).handoffs.at(-1)?.text;
}

async function openPinSettings(page: Page) {
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('button', { name: /PIN/ }).click();
}

test('one member walks during an SOS, another follows and replies, and the first cancels', async ({
  openPhone,
}) => {
  const { ana, leo } = await createFlatmatePair();
  const anaPhone = await openPhone(ana, { position: PLACES.park });
  const leoPhone = await openPhone(leo);

  await holdSos(anaPhone.page);
  await expect(leoPhone.page.getByLabel('Ana, live')).toBeVisible();
  expect(await copyCoordinates(leoPhone)).toBe('-34.91280, -56.16620');

  await anaPhone.setState({ position: PLACES.work });
  await expect.poll(() => copyCoordinates(leoPhone)).toBe('-34.90860, -56.16340');
  expect((await readActiveAlert(leo))?.points.at(0)).toMatchObject(PLACES.park);

  await leoPhone.page.getByRole('button', { name: 'I’m on my way' }).click();
  await expect(anaPhone.page.getByText('On my way')).toBeVisible();

  await anaPhone.page.getByRole('button', { name: 'Minimise' }).click();
  await anaPhone.page.getByRole('button', { name: /Sharing your location live/ }).click();
  await cancelAsSafe(anaPhone.page);
  await expect(anaPhone.page.getByRole('heading', { name: 'Your SOS has ended' })).toBeVisible();
  await expect(leoPhone.page.getByText('“I’m safe”')).toBeVisible();
  expect((await anaPhone.getState()).isUpdatingLocation).toBe(false);

  await anaPhone.page.getByRole('button', { name: 'Remove my pin and trail' }).click();
  await anaPhone.page.getByRole('button', { name: 'Remove', exact: true }).click();
  await expect(leoPhone.page.getByText('No location to show')).toBeVisible();
});

test('a hold completes although the thumb drifts off the button', async ({ openPhone }) => {
  const { ana } = await createFlatmatePair();
  const { page } = await openPhone(ana);

  await pressDown(getSosButton(page));
  await page.mouse.move(200, 600, { steps: 3 });

  await expect(page.getByRole('heading', { name: 'SOS is on' })).toBeVisible();
});

test('a second phone shows the SOS, resumes it with a hold and keeps it across a restart', async ({
  openPhone,
}) => {
  const { ana, leo } = await createFlatmatePair();
  const sosId = await raiseSos(ana);
  const phone = await openPhone(ana, { position: PLACES.school });
  const { page } = phone;
  await expect(page.getByText('This phone isn’t sharing its location.').last()).toBeVisible();
  expect((await phone.getState()).isUpdatingLocation).toBe(false);

  await pressDown(page.getByRole('button', { name: /Alert again from this phone/ }));
  await expect
    .poll(async () => (await readActiveAlert(leo))?.points.at(-1))
    .toMatchObject(PLACES.school);
  await page.mouse.up();
  await phone.restartApp();

  await expect(page.getByRole('heading', { name: 'SOS is on' })).toBeVisible();
  expect((await readActiveAlert(leo))?.id).toBe(sosId);
});

test('a PIN is set, cancels an SOS, and is removed with an emailed code', async ({ openPhone }) => {
  const { ana } = await createFlatmatePair();
  const { page } = await openPhone(ana);
  await openPinSettings(page);
  await page.getByRole('button', { name: 'Set a PIN' }).click();
  await enterPin(page, '4821');
  await enterPin(page, '4821');
  await expect(page.getByRole('heading', { name: 'Your PIN is on' })).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();

  await holdSos(page);
  await cancelAsSafe(page);
  await enterPin(page, '4821');
  await page.getByRole('button', { name: 'Done' }).click();
  expect(await readActiveAlert(ana)).toBeUndefined();

  await openPinSettings(page);
  const code = await readCodeFromMail(ana.email, () =>
    page.getByRole('button', { name: /^Forgot PIN/ }).click(),
  );
  await page.getByLabel('Code to remove your PIN').fill(code);
  await expect(page.getByRole('button', { name: 'Set a PIN' })).toBeVisible();
});
