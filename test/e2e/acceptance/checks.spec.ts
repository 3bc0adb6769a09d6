import { listMemberCheckIns } from '@/api/generated';
import { PLACES } from '@/dev/demo/places';
import { expect, test } from '@/test/e2e/support/fixtures';
import { createFlatmatePair } from '@/test/e2e/support/flatmates';
import { getVisibleText, openFlatmate, requestCheck } from '@/test/e2e/support/locationChecks';

const EXPIRY_TIMEOUT = { timeout: 60_000 };

test('5. answering a check without location shares no coordinates', async ({ openPhone }) => {
  const { ana, leo, group } = await createFlatmatePair();
  const anaPhone = await openPhone(ana);
  const leoPhone = await openPhone(leo);
  await openFlatmate(leoPhone, 'Ana');
  await requestCheck(leoPhone);
  await expect(getVisibleText(anaPhone, 'Leo is checking that you’re OK')).toBeVisible();

  await anaPhone.page.getByRole('button', { name: 'Check in without location' }).click();

  await expect(getVisibleText(leoPhone, 'Ana answered')).toBeVisible();
  await expect(anaPhone.page.getByRole('timer')).toBeHidden();
  const { data } = await listMemberCheckIns({
    client: leo.client,
    path: { id: group.id, userId: ana.id },
  });
  expect(data.checkIns).toMatchObject([{ kind: 'check_response', lat: null, lng: null }]);
});

test('6. an ignored check shares the location once, after the timeout', async ({ openPhone }) => {
  const { ana, leo, group } = await createFlatmatePair();
  const anaPhone = await openPhone(ana, { position: PLACES.library });
  const leoPhone = await openPhone(leo, { hasShortCheckTimeout: true });
  await openFlatmate(leoPhone, 'Ana');

  await requestCheck(leoPhone);

  await expect(getVisibleText(anaPhone, 'shared once with Flat 4')).toBeVisible();
  await expect(getVisibleText(leoPhone, 'shared after timeout').first()).toBeVisible(
    EXPIRY_TIMEOUT,
  );
  await expect(getVisibleText(anaPhone, 'Your location was shared once')).toBeVisible();
  const { data } = await listMemberCheckIns({
    client: leo.client,
    path: { id: group.id, userId: ana.id },
  });
  expect(data.checkIns).toMatchObject([{ kind: 'timeout_share', ...PLACES.library }]);
});

test('7. a second nudge is blocked with its time-ago label', async ({ openPhone }) => {
  const { ana, leo } = await createFlatmatePair();
  const anaPhone = await openPhone(ana);
  const leoPhone = await openPhone(leo);
  let nudgeRequestCount = 0;
  leoPhone.page.on('request', (request) => {
    if (request.method() === 'POST' && request.url().endsWith('/nudges')) nudgeRequestCount += 1;
  });
  await openFlatmate(leoPhone, 'Ana');
  await leoPhone.page.getByRole('button', { name: 'Nudge', exact: true }).click();
  await expect(getVisibleText(anaPhone, 'Leo nudged you')).toBeVisible();

  await leoPhone.page.getByRole('button', { name: /^Nudged (just now|1 min ago)$/ }).click();

  await expect(getVisibleText(leoPhone, /You can nudge again in \d+\smin/)).toBeVisible();
  expect(nudgeRequestCount).toBe(1);
});
