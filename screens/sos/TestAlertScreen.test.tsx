import { screen } from '@testing-library/react-native';

import { buildSuccess } from '@/test/fakeHttpServer';
import { pressButton } from '@/test/pressButton';
import { renderScreen } from '@/test/renderScreen';
import { startSosApp } from '@/test/startSosApp';

import { TestAlertScreen } from './TestAlertScreen';

test('sends a test to this phone without raising an SOS', async () => {
  const app = await startSosApp();
  app.server.respond('POST /me/test-alert', buildSuccess());
  await renderScreen(app, 'TestAlert', TestAlertScreen);

  await pressButton('Send a test alert');

  expect(screen.getByText('Test alert sent')).toBeOnTheScreen();
  expect(app.listSosWrites()).toEqual([]);
});

test('with notifications denied, leads to system settings', async () => {
  const app = await startSosApp();
  await app.restart(() => {
    app.adapters.notifications.access = { permission: 'denied', canAskAgain: false };
  });
  await renderScreen(app, 'TestAlert', TestAlertScreen);

  await pressButton('Allow notifications first');

  expect(app.adapters.launcher.openSystemSettings).toHaveBeenCalled();
});
