import { expect, test } from '@/test/e2e/support/fixtures';
import { createFlatmatePair } from '@/test/e2e/support/flatmates';
import { getVisibleText, openFlatmate, requestCheck } from '@/test/e2e/support/locationChecks';

const EXPIRY_TIMEOUT = { timeout: 60_000 };

test('a prompt returns after a restart, and closes when the requester cancels', async ({
  openPhone,
}) => {
  const { ana, leo } = await createFlatmatePair();
  const anaPhone = await openPhone(ana);
  const leoPhone = await openPhone(leo);
  await openFlatmate(leoPhone, 'Ana');
  await requestCheck(leoPhone);
  await expect(anaPhone.page.getByRole('timer')).toBeVisible();

  await anaPhone.restartApp();
  await expect(anaPhone.page.getByRole('timer')).toBeVisible();

  await leoPhone.page.getByRole('button', { name: 'Cancel check' }).click();
  await expect(anaPhone.page.getByRole('heading', { name: 'Groups', exact: true })).toBeVisible();
});

test('a locked phone without the opt-in shares nothing, and then shows the missed check', async ({
  openPhone,
}) => {
  const { ana, leo } = await createFlatmatePair();
  const anaPhone = await openPhone(ana, { locationPermission: 'always' });
  const leoPhone = await openPhone(leo, { hasShortCheckTimeout: true });
  await anaPhone.setState({ isLocked: true });
  await openFlatmate(leoPhone, 'Ana');

  await requestCheck(leoPhone);
  await expect(getVisibleText(leoPhone, 'No location available')).toBeVisible(EXPIRY_TIMEOUT);

  await anaPhone.tapNotification('locationCheck');
  await expect(getVisibleText(anaPhone, 'You missed a check')).toBeVisible();
  await anaPhone.page.getByRole('button', { name: 'Check in with location' }).click();
  await expect(getVisibleText(leoPhone, 'OK · checked in just now')).toBeVisible();
});

test('a locked phone with the opt-in shares on the wake-up push, and says so', async ({
  openPhone,
}) => {
  const { ana, leo } = await createFlatmatePair();
  const anaPhone = await openPhone(ana, { locationPermission: 'always' });
  const leoPhone = await openPhone(leo, { hasShortCheckTimeout: true });
  await anaPhone.page.getByRole('tab', { name: 'Settings' }).click();
  await anaPhone.page.getByRole('button', { name: /^Location/ }).click();
  await anaPhone.page.getByRole('switch', { name: 'Share while locked' }).click();
  await anaPhone.setState({ isLocked: true });
  await openFlatmate(leoPhone, 'Ana');

  await requestCheck(leoPhone);

  await expect(getVisibleText(leoPhone, 'shared after timeout').first()).toBeVisible(
    EXPIRY_TIMEOUT,
  );
  await expect
    .poll(async () => (await anaPhone.getState()).notifications.map(({ title }) => title))
    .toEqual(['Your location was shared once']);
});

test('a nudge’s notification leads to a one-tap check-in', async ({ openPhone }) => {
  const { ana, leo } = await createFlatmatePair();
  const anaPhone = await openPhone(ana);
  const leoPhone = await openPhone(leo);
  await anaPhone.setState({ isLocked: true });
  await openFlatmate(leoPhone, 'Ana');
  await leoPhone.page.getByRole('button', { name: 'Nudge', exact: true }).click();

  await anaPhone.tapNotification('nudge');
  await anaPhone.page.getByRole('button', { name: 'Flat 4, group menu' }).waitFor();
  await anaPhone.page.getByRole('button', { name: 'I’m OK' }).click();

  await expect(getVisibleText(leoPhone, 'just now · no location').last()).toBeVisible();
});
