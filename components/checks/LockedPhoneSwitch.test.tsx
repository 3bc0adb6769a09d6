import { fireEvent, screen } from '@testing-library/react-native';

import { buildConfig } from '@/test/builders';
import { pressButton } from '@/test/pressButton';
import { renderElement } from '@/test/renderScreen';
import { type AppOptions, runAndFlush, startApp } from '@/test/startApp';

import { LockedPhoneSwitch } from './LockedPhoneSwitch';

const getSwitch = () => screen.getByRole('switch', { name: 'Share while locked' });
const pressSwitch = () => runAndFlush(() => void fireEvent.press(getSwitch()));

async function renderSwitch(options?: AppOptions) {
  const app = await startApp(options);
  await renderElement(app, <LockedPhoneSwitch />);
  return app;
}

test('is off by default', async () => {
  await renderSwitch();

  expect(getSwitch()).not.toBeChecked();
});

test('asks for "Always" permission when it is turned on', async () => {
  const app = await renderSwitch();

  await pressSwitch();

  expect(app.adapters.location.access.permission).toBe('always');
  expect(getSwitch()).toBeChecked();
});

test('turns off again when the user declines "Always" permission', async () => {
  const app = await renderSwitch();
  app.adapters.location.requestBackgroundPermission.mockResolvedValue();
  await pressSwitch();

  await pressButton('Not now');

  expect(getSwitch()).not.toBeChecked();
});

test('says that it is not working once the permission is withdrawn', async () => {
  const app = await renderSwitch();
  await pressSwitch();
  app.adapters.location.access.permission = 'whileInUse';

  await runAndFlush(() => app.services.permissions.refresh());

  expect(screen.getByText(/Not working yet: set location access to “Always”/)).toBeVisible();
});

test('is disabled when the server has no push relay', async () => {
  await renderSwitch({ config: buildConfig({ isPushEnabled: false }) });

  expect(getSwitch()).toBeDisabled();
});
