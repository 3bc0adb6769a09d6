import { randomUUID } from 'node:crypto';

import { createLocationCheck, createNudge, leaveGroup } from '@/api/generated';
import { PLACES } from '@/dev/demo/places';
import { type Account, checkIn, createAccount, createGroup } from '@/test/e2e/support/accounts';
import { expect, test } from '@/test/e2e/support/fixtures';
import { openGroup } from '@/test/e2e/support/groupScreen';
import { createFlatmatePair } from '@/test/e2e/support/flatmates';
import { getVisibleText, openFlatmate, requestCheck } from '@/test/e2e/support/locationChecks';
import { PHONE_SIZES, type Phone } from '@/test/e2e/support/phone';

import { captureScreen, resizePhone } from './captureScreen';
import { stallRequests } from './network';

const HISTORY_URL = '**/members/*/checkins';
const LONG_NAME = 'Maximiliana Wolfeschlegelsteinhausen 🌻🌻🌻';

async function captureWhenVisible(phone: Phone, text: string, name: string) {
  await expect(getVisibleText(phone, text).first()).toBeVisible({ timeout: 60_000 });
  await captureScreen(phone, name);
  await expect(getVisibleText(phone, text).first()).toBeVisible();
}

/** Scrolls to the history, which is below the first viewport of a small phone. */
async function captureHistory(phone: Phone, text: string, name: string) {
  await resizePhone(phone, PHONE_SIZES.small);
  await getVisibleText(phone, text).evaluate((element) => element.scrollIntoView());
  await captureWhenVisible(phone, text, name);
}

function sendCheck(requester: Account, groupId: string, target: Account) {
  const body = { id: randomUUID(), groupId, targetId: target.id };
  return createLocationCheck({ client: requester.client, body });
}

test('member detail, from request to answer', async ({ openPhone }) => {
  const { ana, leo, group } = await createFlatmatePair();
  await checkIn(leo, [group], { minutesAgo: 3 * 24 * 60 });
  await checkIn(leo, [group], {
    ...PLACES.work,
    accuracyM: 20,
    placeLabel: 'Work',
    minutesAgo: 26 * 60,
  });
  await checkIn(leo, [group], {
    ...PLACES.home,
    accuracyM: 12,
    placeLabel: 'Home',
    minutesAgo: 40,
  });
  const phone = await openPhone(ana);
  await openFlatmate(phone, 'Leo');
  await captureWhenVisible(phone, 'Checked in at Work', 'member');

  await phone.page.getByRole('button', { name: 'Nudge', exact: true }).click();
  await requestCheck(phone);
  await captureWhenVisible(phone, 'Waiting for Leo', 'member-check-pending');

  await checkIn(leo, [group]);
  await captureWhenVisible(phone, 'Leo answered', 'member-check-answered');

  await phone.page.getByRole('button', { name: /^Checked in at Work/ }).click();
  await captureWhenVisible(phone, 'Show latest', 'member-history-selected');
});

test('member detail without data', async ({ openPhone }) => {
  const [ana, max] = await Promise.all([createAccount('Ana'), createAccount(LONG_NAME)]);
  const group = await createGroup('Flat 4', [ana, max]);
  const phone = await openPhone(ana);
  await phone.page.route(HISTORY_URL, (route) => route.abort());
  await openFlatmate(phone, LONG_NAME);
  await captureHistory(phone, 'Couldn’t load the history', 'member-history-error');

  await phone.page.unroute(HISTORY_URL);
  await phone.page.getByRole('button', { name: 'Try again' }).click();
  await captureHistory(phone, 'No check-ins yet', 'member-empty');

  await leaveGroup({ client: max.client, path: { id: group.id } });
  await captureWhenVisible(phone, 'no longer in this group', 'member-left');
});

test('member detail while its history loads', async ({ openPhone }) => {
  const { ana } = await createFlatmatePair();
  const phone = await openPhone(ana);
  await stallRequests(phone.page, '/checkins');
  await openFlatmate(phone, 'Leo');
  await phone.page.getByLabel('Loading check-in history').waitFor();
  await captureScreen(phone, 'member-loading');
});

test('own member detail', async ({ openPhone }) => {
  const { ana, group } = await createFlatmatePair();
  await checkIn(ana, [group], {
    ...PLACES.library,
    accuracyM: 35,
    placeLabel: 'Library',
    minutesAgo: 130,
  });
  const phone = await openPhone(ana);
  await openFlatmate(phone, 'You');
  await captureWhenVisible(phone, 'Checked in at Library', 'member-self');
});

test('a check without a reachable phone', async ({ openPhone }) => {
  const { ana, leo, group } = await createFlatmatePair();
  await checkIn(leo, [group], {
    ...PLACES.home,
    accuracyM: 12,
    placeLabel: 'Home',
    minutesAgo: 180,
  });
  const phone = await openPhone(ana, { hasShortCheckTimeout: true });
  await openFlatmate(phone, 'Leo');
  await requestCheck(phone);
  await captureWhenVisible(phone, 'Waiting for location…', 'member-check-waiting');

  await phone.setState({ isOffline: true });
  await captureWhenVisible(phone, 'Location not known yet', 'member-check-unknown');

  await requestCheck(phone);
  await captureWhenVisible(phone, 'This request hasn’t reached', 'member-check-sending');
});

test('a check that times out with a share', async ({ openPhone }) => {
  const { ana, leo } = await createFlatmatePair();
  const anaPhone = await openPhone(ana);
  const leoPhone = await openPhone(leo, { hasShortCheckTimeout: true });
  await openFlatmate(leoPhone, 'Ana');
  await requestCheck(leoPhone);
  await captureWhenVisible(leoPhone, 'shared its location once', 'member-check-shared');
  await captureWhenVisible(anaPhone, 'Your location was shared once', 'check-missed-shared');

  await anaPhone.page.getByRole('button', { name: 'Not now' }).click();
  await openGroup(anaPhone, 'Flat 4');
  await captureWhenVisible(anaPhone, 'Your location was shared once', 'group-timeout-share-banner');
});

test('a check that times out without a share', async ({ openPhone }) => {
  const { ana, leo, group } = await createFlatmatePair();
  await checkIn(ana, [group], { placeLabel: 'Work', minutesAgo: 180 });
  const anaPhone = await openPhone(ana, { locationPermission: 'denied' });
  const leoPhone = await openPhone(leo, { hasShortCheckTimeout: true });
  await openFlatmate(leoPhone, 'Ana');
  await requestCheck(leoPhone);
  await leoPhone.page.getByRole('button', { name: 'Back', exact: true }).click();
  await captureWhenVisible(leoPhone, 'Ana didn’t answer your check', 'check-outcome-banner');

  await leoPhone.page.getByRole('button', { name: /^Ana didn’t answer/ }).click();
  await captureWhenVisible(leoPhone, 'Call emergency services', 'member-check-no-location');
  await captureWhenVisible(anaPhone, 'You missed a check', 'check-missed');
});

test('the nudge and the prompt', async ({ openPhone }) => {
  const { ana, leo, group } = await createFlatmatePair();
  const max = await createAccount(LONG_NAME);
  const family = await createGroup('Family', [ana, max]);
  const phone = await openPhone(ana);
  await createNudge({
    client: leo.client,
    body: { id: randomUUID(), groupId: group.id, toId: ana.id },
  });
  await captureWhenVisible(phone, 'Leo nudged you', 'check-nudge-banner');

  await sendCheck(leo, group.id, ana);
  await captureWhenVisible(phone, 'shared once with Flat 4', 'check-prompt');

  await phone.setState({ locationPermission: 'denied' });
  await captureWhenVisible(phone, 'won’t share your location', 'check-prompt-denied');

  await phone.setState({ locationPermission: 'whileInUse' });
  await sendCheck(max, family.id, ana);
  await captureWhenVisible(phone, 'Flat 4 and Family', 'check-prompt-several');
});
