import { createAccount, createGroup } from '@/test/e2e/support/accounts';
import { expect, test } from '@/test/e2e/support/fixtures';
import { createFlatmatePair } from '@/test/e2e/support/flatmates';
import {
  cancelAsSafe,
  enterPin,
  getSosButton,
  holdSos,
  readActiveAlert,
  setPin,
} from '@/test/e2e/support/sos';

test('8. a tap on SOS sends nothing, and a 2 s hold alerts all groups', async ({ openPhone }) => {
  const { ana, leo } = await createFlatmatePair();
  const mum = await createAccount('Mum');
  const family = await createGroup('Family', [ana, mum]);
  const { page } = await openPhone(ana);
  const leoPhone = await openPhone(leo);

  await getSosButton(page).click();
  await expect(page.getByText('No SOS sent. Hold for 2 seconds.')).toBeVisible();
  expect(await readActiveAlert(ana)).toBeUndefined();

  await holdSos(page);
  await expect(page.getByRole('heading', { name: 'SOS is on' })).toBeVisible();
  await expect(leoPhone.page.getByRole('heading', { name: 'Ana needs help' })).toBeVisible();
  expect(await readActiveAlert(mum)).toMatchObject({ userId: ana.id, groupIds: [family.id] });
});

test('9. opening the alert lists the viewer with a time', async ({ openPhone }) => {
  const { ana, leo } = await createFlatmatePair();
  const { page } = await openPhone(ana);
  const leoPhone = await openPhone(leo, { isLocked: true });
  await holdSos(page);
  await expect(page.getByText('Not seen yet: Leo')).toBeVisible();

  await leoPhone.tapNotification('sos:start');

  await expect(leoPhone.page.getByText('Marked as seen.')).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Seen by 1 of 1' })).toBeVisible();
  await expect(page.getByText('Leo', { exact: true })).toBeVisible();
  await expect(page.getByText(/^Seen \d+:\d\d/)).toBeVisible();
});

test('10. five wrong PINs lock cancelling for 60 s, and the SOS stays active', async ({
  openPhone,
}) => {
  const { ana, leo } = await createFlatmatePair();
  await setPin(ana, '4821');
  const phone = await openPhone(ana);
  const { page } = phone;
  await holdSos(page);
  await cancelAsSafe(page);

  for (const triesLeft of ['4 tries', '3 tries', '2 tries', '1 try']) {
    await enterPin(page, '0000');
    await expect(page.getByText(`Wrong PIN. ${triesLeft} left.`)).toBeVisible();
  }
  await enterPin(page, '0000');

  await expect(
    page.getByText(/Too many wrong tries. Try\sagain\sin\s(1:00|0:[45]\d)/),
  ).toBeVisible();
  await expect(page.getByRole('button', { name: '4', exact: true })).toBeDisabled();
  expect(await readActiveAlert(leo)).toMatchObject({ state: 'active' });
  expect((await phone.getState()).isUpdatingLocation).toBe(true);
});

test('11. an offline SOS is queued, then arrives with its points in order', async ({
  openPhone,
}) => {
  const { ana, leo } = await createFlatmatePair();
  const phone = await openPhone(ana);
  const { page } = phone;
  const leoPhone = await openPhone(leo);
  await expect(page.getByText('Flat 4')).toBeVisible();
  await phone.setState({ isOffline: true, speedMps: 25 });

  await holdSos(page);
  await expect(
    page.getByRole('heading', { name: 'Sending… Nobody has been alerted yet' }),
  ).toBeVisible();
  await expect(page.getByRole('button', { name: 'Text my location' })).toBeVisible({
    timeout: 30_000,
  });
  expect(await readActiveAlert(leo)).toBeUndefined();

  await phone.setState({ speedMps: 0 });
  const reconnectedAtMs = Date.now();
  await phone.setState({ isOffline: false });
  await expect(page.getByRole('heading', { name: 'SOS is on' })).toBeVisible();
  await expect(leoPhone.page.getByLabel('Ana, live')).toBeVisible();
  await expect(page.getByLabel('You, live')).toBeVisible();

  const { points = [] } = (await readActiveAlert(leo)) ?? {};
  const times = points.map((point) => Date.parse(point.at));
  expect(times.filter((time) => time < reconnectedAtMs).length).toBeGreaterThanOrEqual(3);
  expect(points.map((point) => point.sequenceNumber)).toEqual([...points.keys()]);
  expect(times).toEqual([...times].sort((first, second) => first - second));
});
