import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import { cancelSos, createSosReceipt, getSosAlert, startSos } from '@/api/generated';
import { SOS_HOLD_DURATION_MS } from '@/constants/sos';
import { offsetPosition, PLACES } from '@/dev/demo/places';
import { createAccount, createGroup, type Account } from '@/test/e2e/support/accounts';
import { expect, test } from '@/test/e2e/support/fixtures';
import { PHONE_SIZES } from '@/test/e2e/support/phone';
import { createFlatmatePair } from '@/test/e2e/support/flatmates';
import {
  cancelAsSafe,
  enterPin,
  getSosButton,
  holdSos,
  pressDown,
  raiseSos,
  readActiveAlert,
  setPin,
} from '@/test/e2e/support/sos';
import { captureScreen, expectNoAccessibilityViolation } from './captureScreen';
import { stallRequests } from './network';
import { scaleText } from './scaleText';

const LONG_NAME = 'Maximiliana Featherstonehaugh-Cholmondel';

async function markSeen({ client }: Account, id: string, replyType?: 'on_my_way') {
  const { data: alert } = await getSosAlert({ client, path: { id } });
  await createSosReceipt({ client, path: { id }, body: { alertedAt: alert.alertedAt, replyType } });
}

function waitForHeading(page: Page, name: string | RegExp) {
  return expect(page.getByRole('heading', { name })).toBeVisible();
}

// Each test captures several states, seven times each.
test.slow();

const HOLD_VARIANTS = {
  '390.light': { size: PHONE_SIZES.regular, fontScale: 1 },
  '430.light': { size: PHONE_SIZES.large, fontScale: 1 },
  '320.light': { size: PHONE_SIZES.small, fontScale: 1 },
  '390.dark': { size: PHONE_SIZES.regular, fontScale: 1 },
  '320.dark': { size: PHONE_SIZES.small, fontScale: 1 },
  '390.large-text': { size: PHONE_SIZES.regular, fontScale: 2 },
};

for (const [variant, { size, fontScale }] of Object.entries(HOLD_VARIANTS)) {
  test(`the hold, ${variant}`, async ({ openPhone }) => {
    const { ana } = await createFlatmatePair();
    const phone = await openPhone(ana);
    const { page } = phone;
    await phone.resize(size);
    await phone.setState({ fontScale });
    await page.emulateMedia({ colorScheme: variant.endsWith('dark') ? 'dark' : 'light' });
    await expect(page.getByText('Flat 4')).toBeVisible();
    // Pausing the page's clock keeps the hold from completing while it is captured.
    await page.clock.install();
    await getSosButton(page).hover();
    await page.clock.pauseAt(Date.now() + 5_000);
    await page.mouse.down();
    await page.clock.runFor(1_300);
    await page.evaluate(scaleText, fontScale);
    await page.screenshot({ path: `build/screenshots/sos-hold.${variant}.png` });
  });
}

// axe needs a running clock, so here only the timer that completes the hold is dropped.
test('the hold has no accessibility violation', async ({ openPhone }) => {
  const { ana } = await createFlatmatePair();
  const { page } = await openPhone(ana);
  await expect(page.getByText('Flat 4')).toBeVisible();
  await page.evaluate((holdDurationMs) => {
    window.setTimeout = new Proxy(window.setTimeout, {
      apply: (setTimer, _, args) =>
        args[1] === holdDurationMs ? 0 : Reflect.apply(setTimer, window, args),
    });
  }, SOS_HOLD_DURATION_MS);

  await pressDown(getSosButton(page));
  await page.waitForTimeout(SOS_HOLD_DURATION_MS);

  await expectNoAccessibilityViolation(page, 'sos-hold');
  await expect(page.getByText('Keep holding')).toBeVisible();
});

test('the sender, with receipts and a PIN', async ({ openPhone }) => {
  const [maya, leo, mum] = await Promise.all([
    createAccount('Maya'),
    createAccount('Leo'),
    createAccount('Mum'),
  ]);
  const others = await Promise.all(['Priya', 'Sam', 'Dad', 'Ana'].map(createAccount));
  await createGroup('Flat 4', [maya, leo, ...others]);
  await createGroup('Family', [maya, mum]);
  await setPin(maya, '4821');
  const phone = await openPhone(maya);
  const { page } = phone;
  await holdSos(page);
  for (const [northM, eastM] of [
    [0, 0],
    [90, 80],
    [70, 190],
    [170, 270],
    [280, 250],
  ] as const) {
    const position = offsetPosition(PLACES.park, northM, eastM);
    await phone.setState({ position });
    await expect
      .poll(async () => (await readActiveAlert(leo))?.points.at(-1)?.lat)
      .toBeCloseTo(position.lat, 5);
  }
  const { id = '' } = (await readActiveAlert(leo)) ?? {};
  await markSeen(leo, id, 'on_my_way');
  await markSeen(mum, id);
  await waitForHeading(page, 'Seen by 2 of 6');
  await captureScreen(phone, 'sos-active');

  await page.getByRole('button', { name: 'Cancel SOS' }).click();
  await captureScreen(phone, 'sos-cancel-reason');
  await page.getByRole('button', { name: 'I’m safe' }).click();
  for (let attemptCount = 0; attemptCount < 5; attemptCount += 1) await enterPin(page, '0000');
  await expect(page.getByText(/Too many wrong tries/)).toBeVisible();
  await captureScreen(phone, 'sos-cancel-locked');
  await page.getByRole('button', { name: 'Can’t cancel?' }).click();
  await captureScreen(phone, 'sos-cancel-help');

  await page.getByRole('button', { name: 'Keep SOS on' }).click();
  await page.getByRole('button', { name: 'Minimise' }).click();
  await captureScreen(phone, 'sos-minimised-live');
});

test('the sender, when it is not getting out', async ({ openPhone }) => {
  const { ana } = await createFlatmatePair();
  const phone = await openPhone(ana);
  const { page } = phone;
  await expect(page.getByText('Flat 4')).toBeVisible();
  await phone.setState({ isOffline: true, speedMps: 12 });
  await holdSos(page);
  await page.getByRole('button', { name: 'Text my location' }).waitFor({ timeout: 30_000 });
  await phone.setState({ speedMps: 0 });
  await captureScreen(phone, 'sos-sending');

  await cancelAsSafe(page);
  await waitForHeading(page, 'Sharing has stopped');
  await captureScreen(phone, 'sos-ended-offline');
  await phone.setState({ isOffline: false });
  await waitForHeading(page, 'Your SOS has ended');
  await captureScreen(phone, 'sos-ended');
});

test('the sender, without location permission', async ({ openPhone }) => {
  const { ana } = await createFlatmatePair();
  const phone = await openPhone(ana, { locationPermission: 'denied' });
  await holdSos(phone.page);
  await waitForHeading(phone.page, 'SOS is on');
  await captureScreen(phone, 'sos-permission-denied');
});

test('the sender, on another phone and on other screens', async ({ openPhone }) => {
  const { ana } = await createFlatmatePair();
  // The phone shares this session, so it would get no event for points that are added later.
  await raiseSos(ana);
  const phone = await openPhone(ana);
  const { page } = phone;
  await page.getByText('Your SOS is on from another phone').last().waitFor();
  await captureScreen(phone, 'sos-other-phone');

  await page.getByRole('button', { name: 'Minimise' }).click();
  await expect(page.getByText('pin is visible to 1 group')).toBeVisible();
  await captureScreen(phone, 'sos-minimised');
});

test('the SOS button, with nobody to alert', async ({ openPhone }) => {
  const phone = await openPhone(await createAccount('Ana'));
  await phone.page.getByRole('button', { name: 'SOS, nobody would be alerted' }).click();
  await captureScreen(phone, 'sos-nobody');
});

test('the receiver', async ({ openPhone }) => {
  const [ana, leo, maya] = await Promise.all([
    createAccount('Ana'),
    createAccount('Leo'),
    createAccount('Maya'),
  ]);
  await createGroup('Sunday hikers', [ana, leo, maya]);
  const phone = await openPhone(maya);
  const id = await raiseSos(ana);
  await markSeen(leo, id, 'on_my_way');
  await expect(phone.page.getByText('Marked as seen. Leo is on the way.')).toBeVisible();
  await captureScreen(phone, 'sos-alert');

  await cancelSos({ client: ana.client, path: { id }, body: { cancelReason: 'safe' } });
  await waitForHeading(phone.page, 'Ana’s SOS has ended');
  await captureScreen(phone, 'sos-alert-ended');
});

test('the receiver, with several alerts and no news', async ({ openPhone }) => {
  const [sender, leo, maya] = await Promise.all([
    createAccount(LONG_NAME),
    createAccount('ليلى 🌙'),
    createAccount('Maya'),
  ]);
  await createGroup('Sunday hikers', [sender, leo, maya]);
  await raiseSos(leo, { pointCount: 0 });
  await raiseSos(sender, { ageSeconds: 200 });
  const phone = await openPhone(maya);
  const { page } = phone;
  await page.getByRole('button', { name: 'I’m on my way' }).click();
  await expect(page.getByText('You said you’re on your way')).toBeVisible();
  await expect(page.getByLabel(/, \d+ min ago$/)).toBeVisible();
  await captureScreen(phone, 'sos-alert-stale');

  await page.getByRole('button', { name: /ليلى 🌙 needs help/ }).click();
  await expect(page.getByText('Marked as seen.')).toBeVisible();
  await phone.setState({ isOffline: true });
  await captureScreen(phone, 'sos-alert-no-location');
});

test('the receiver, while the alert loads', async ({ openPhone }) => {
  const { ana, leo } = await createFlatmatePair();
  const phone = await openPhone(leo, { isLocked: true });
  await stallRequests(phone.page, '/sos');
  const id = randomUUID();
  await stallRequests(phone.page, `/sos/${id}`);
  const now = new Date().toISOString();
  await startSos({ client: ana.client, body: { id, capturedAt: now, sentAt: now } });
  await phone.tapNotification('sos:start');
  await phone.page.getByLabel('Loading the SOS').waitFor();
  await captureScreen(phone, 'sos-alert-loading');
});

test('the receiver, while the alert cannot be read', async ({ openPhone }) => {
  const { ana, leo } = await createFlatmatePair();
  const phone = await openPhone(leo, { isLocked: true });
  await phone.page.route(/\/sos(\/[^/]+)?$/, (route) => route.abort());
  await raiseSos(ana);
  await phone.tapNotification('sos:start');
  await waitForHeading(phone.page, 'Couldn’t load this SOS');
  await captureScreen(phone, 'sos-alert-error');
});

test('the PIN and the test alert', async ({ openPhone }) => {
  const phone = await openPhone(await createAccount('Ana'));
  const { page } = phone;
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('button', { name: /PIN/ }).click();
  await captureScreen(phone, 'pin-off');
  await page.getByRole('button', { name: 'Set a PIN' }).click();
  await enterPin(page, '4821');
  for (const name of '4821') await page.getByRole('button', { name, exact: true }).click();
  await captureScreen(phone, 'pin-keypad');
  await page.getByRole('button', { name: 'Confirm PIN' }).click();
  await waitForHeading(page, 'Your PIN is on');
  await captureScreen(phone, 'pin-on');
  await page.getByRole('button', { name: /Forgot PIN/ }).click();
  await waitForHeading(page, 'Remove your PIN');
  await captureScreen(phone, 'pin-reset');
  await page.getByRole('button', { name: 'Back' }).click();

  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: /Test my alert/ }).click();
  await page.getByRole('button', { name: 'Send a test alert' }).click();
  await expect(page.getByText('Test alert sent')).toBeVisible();
  await captureScreen(phone, 'test-alert');
});
