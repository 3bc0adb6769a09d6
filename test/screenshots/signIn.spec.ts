import { signOut } from '@/api/generated';
import { createAccount, createEmail, createGroup } from '@/test/e2e/support/accounts';
import { test } from '@/test/e2e/support/fixtures';
import { requestCodeOnScreen } from '@/test/e2e/support/signIn';
import { holdSos } from '@/test/e2e/support/sos';
import { captureScreen } from './captureScreen';

test('sign-in and onboarding', async ({ openPhone }) => {
  const phone = await openPhone(null);
  const { page } = phone;
  await page.getByText('Sign in or sign up').waitFor();
  await captureScreen(phone, 'sign-in');

  await page.getByRole('button', { name: 'Send me a code' }).click();
  await captureScreen(phone, 'sign-in-error');

  const code = await requestCodeOnScreen(page, createEmail());
  await page.getByLabel('Sign-in code').fill(code.slice(0, 4));
  await captureScreen(phone, 'sign-in-code');

  await page.getByLabel('Sign-in code').fill(code === '111111' ? '222222' : '111111');
  await page.getByRole('alert').waitFor();
  await captureScreen(phone, 'sign-in-code-wrong');

  await page.getByLabel('Sign-in code').fill(code);
  await page.getByLabel('Display name').fill('Maya');
  await captureScreen(phone, 'onboarding-name');

  await page.getByRole('button', { name: 'Continue' }).click();
  await page.getByText('only three cases').waitFor();
  await captureScreen(phone, 'onboarding-permissions');

  await page.getByRole('button', { name: 'Continue' }).click();
  await page.getByRole('switch').waitFor();
  await captureScreen(phone, 'onboarding-locked-phone');
});

test('sign-in after a 401, with a check-in waiting', async ({ openPhone }) => {
  const maya = await createAccount('Maya');
  await createGroup('Flat 4', [maya]);
  const phone = await openPhone(maya);
  await phone.page.getByRole('button', { name: 'Check in', exact: true }).click();
  await phone.setState({ isOffline: true });
  await phone.page.getByRole('button', { name: 'With location' }).click();
  await phone.page.getByText('Sending…', { exact: true }).first().waitFor();

  await signOut({ client: maya.client });
  await phone.setState({ isOffline: false });

  await phone.page.getByText('Sign in again', { exact: true }).waitFor();
  await captureScreen(phone, 'sign-in-expired');
});

test('sign-in after a 401, with an SOS running', async ({ openPhone }) => {
  const [maya, leo] = await Promise.all([createAccount('Maya'), createAccount('Leo')]);
  await createGroup('Flat 4', [maya, leo]);
  const phone = await openPhone(maya);
  await phone.page.getByText('Flat 4').waitFor();
  await phone.setState({ isOffline: true });
  await holdSos(phone.page);

  await signOut({ client: maya.client });
  await phone.setState({ isOffline: false });

  await phone.page.getByRole('button', { name: 'Stop sharing' }).waitFor();
  await captureScreen(phone, 'sign-in-expired-sos');
});
