import { createAccount, createGroup } from '@/test/e2e/support/accounts';
import { expect, test } from '@/test/e2e/support/fixtures';
import { openSetting } from '@/test/e2e/support/settings';
import { captureScreen } from './captureScreen';
import { stallRequests } from './network';

const LONG_NAME = 'Maximiliana Featherstonehaugh-Oyelaran 🌻';

async function createMemberOfTwoGroups(name: string) {
  const account = await createAccount(name);
  await createGroup('Flat 4', [account]);
  await createGroup('Sunday hikers', [account]);
  return account;
}

const PAGES = {
  'settings-profile': /Profile/,
  'settings-location': /Location/,
  'settings-notifications': /Notifications/,
  'settings-leave': /Leave a group/,
  'settings-phones': /Signed-in phones/,
  'settings-delete': /Delete account/,
  'settings-how-sharing-works': /How sharing works/,
};

test('settings', async ({ openPhone }) => {
  test.slow();
  const phone = await openPhone(await createMemberOfTwoGroups('Maya'));
  await phone.page.getByRole('tab', { name: 'Settings' }).click();
  await captureScreen(phone, 'settings');

  for (const [name, rowName] of Object.entries(PAGES)) {
    await openSetting(phone.page, rowName);
    await captureScreen(phone, name);
    await phone.page.getByRole('button', { name: 'Back' }).click();
  }
  await openSetting(phone.page, /Sign out/);
  await captureScreen(phone, 'settings-sign-out');
});

test('settings with a long name, no group and denied permissions', async ({ openPhone }) => {
  const phone = await openPhone(await createAccount(LONG_NAME), {
    locationPermission: 'denied',
    notificationPermission: 'denied',
  });
  await phone.page.getByRole('tab', { name: 'Settings' }).click();
  await captureScreen(phone, 'settings-denied');

  for (const name of ['settings-location', 'settings-leave'] as const) {
    await openSetting(phone.page, PAGES[name]);
    await captureScreen(phone, `${name}-denied`);
    await phone.page.getByRole('button', { name: 'Back' }).click();
  }
});

test('signed-in phones while loading and offline', async ({ openPhone }) => {
  const phone = await openPhone(await createAccount('Maya'));
  await stallRequests(phone.page, '/me/sessions');
  await openSetting(phone.page, PAGES['settings-phones']);
  await captureScreen(phone, 'settings-phones-loading');

  await phone.setState({ isOffline: true });
  await phone.restartApp();
  await openSetting(phone.page, PAGES['settings-phones']);
  await expect(phone.page.getByText('Couldn’t load your phones')).toBeVisible();
  await captureScreen(phone, 'settings-phones-offline');
});
