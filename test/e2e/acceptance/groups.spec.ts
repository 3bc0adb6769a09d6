import type { Page } from '@playwright/test';
import { expect, test } from '@/test/e2e/support/fixtures';
import { getPin } from '@/test/e2e/support/groupScreen';
import { signUpOnScreen } from '@/test/e2e/support/signIn';

/** Creates "Flat 4" from the empty Groups screen, and resolves to the invite code on screen. */
async function createFlatOnScreen(page: Page): Promise<string> {
  await page.getByRole('button', { name: 'Create', exact: true }).click();
  await page.getByLabel('Group name').fill('Flat 4');
  await page.getByRole('button', { name: 'Create group' }).click();
  const codeText = await page.getByRole('img', { name: /^Invite code/ }).textContent();
  return codeText ?? '';
}

function locateMemberRows(page: Page) {
  return page.getByRole('button', { name: /^\w+\. No check-in yet/ });
}

test('1. creating a group shows an invite code and lists one member', async ({ openPhone }) => {
  const { page } = await openPhone(null);
  await signUpOnScreen(page, 'Ana');
  await expect(page.getByText('Create or join a group')).toBeVisible();

  const inviteCode = await createFlatOnScreen(page);
  await page.getByRole('button', { name: 'Go to group' }).click();

  expect(inviteCode).toMatch(/^[A-Z0-9]{6}$/);
  await expect(locateMemberRows(page)).toHaveText([/You/]);
});

test('2. after a join, both users see two members and no pin', async ({ openPhone }) => {
  const [anaPhone, leoPhone] = await Promise.all([openPhone(null), openPhone(null)]);
  const [anaPage, leoPage] = [anaPhone.page, leoPhone.page];
  await Promise.all([signUpOnScreen(anaPage, 'Ana'), signUpOnScreen(leoPage, 'Leo')]);
  const inviteCode = await createFlatOnScreen(anaPage);
  await anaPage.getByRole('button', { name: 'Go to group' }).click();

  await leoPage.getByRole('button', { name: 'Join', exact: true }).click();
  await leoPage.getByLabel('Invite code').fill(inviteCode);
  await leoPage.getByRole('button', { name: 'Join group' }).click();

  await expect(locateMemberRows(anaPage)).toHaveText([/Leo/, /You/]);
  await expect(locateMemberRows(leoPage)).toHaveText([/Ana/, /You/]);
  for (const phone of [anaPhone, leoPhone]) {
    await expect(phone.page.locator('[data-map-state="idle"]')).toBeVisible();
    await expect(getPin(phone, '(Ana|Leo|You)')).toHaveCount(0);
  }
});
