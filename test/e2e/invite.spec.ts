import { createAccount, createGroup } from './support/accounts';
import { expect, test } from './support/fixtures';
import { getMemberRow, openGroup } from './support/groupScreen';
import { signUpOnScreen } from './support/signIn';

test('an invite link survives a restart and sign-up, and joins with one tap', async ({
  openPhone,
}) => {
  const { inviteCode } = await createGroup('Flat 4', [await createAccount('Ana')]);
  const phone = await openPhone(null);
  await phone.openUrl(`porchlight://join/${inviteCode}`);
  await phone.page.getByText('Sign in to open your invite').waitFor();
  await phone.restartApp();

  await signUpOnScreen(phone.page, 'Leo');
  await phone.page.getByRole('button', { name: 'Join group' }).click();

  await expect(getMemberRow(phone, 'Ana')).toBeVisible();
});

test('the invite screen hands the QR picture to the share sheet', async ({ openPhone }) => {
  const ana = await createAccount('Ana');
  await createGroup('Flat 4', [ana]);
  const phone = await openPhone(ana);
  await openGroup(phone, 'Flat 4');
  await phone.page
    .getByRole('button', { name: /^Invite/ })
    .first()
    .click();

  await phone.page.getByRole('button', { name: 'Share picture' }).click();

  await expect
    .poll(async () => (await phone.getState()).handoffs)
    .toMatchObject([{ type: 'file', text: expect.stringContaining('porchlight-invite.png') }]);
});
