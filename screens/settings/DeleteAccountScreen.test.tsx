import { screen } from '@testing-library/react-native';
import { buildSosAlert, SAM } from '@/test/builders';
import { buildSuccess } from '@/test/fakeHttpServer';
import { pressButton } from '@/test/pressButton';
import { renderScreen } from '@/test/renderScreen';
import { startApp, type AppOptions } from '@/test/startApp';
import { DeleteAccountScreen } from './DeleteAccountScreen';

async function openConfirmation(options?: AppOptions) {
  const app = await startApp(options);
  app.server.respond('DELETE /me', buildSuccess());
  await renderScreen(app, 'DeleteAccount', DeleteAccountScreen);
  await pressButton('Delete my account');
  return app;
}

test('deletes nothing when the confirmation is cancelled', async () => {
  const app = await openConfirmation();

  await pressButton('Cancel');

  expect(app.server.listRequests('DELETE /me')).toEqual([]);
});

test('refuses during an SOS without asking for confirmation', async () => {
  await openConfirmation({ alerts: [buildSosAlert(SAM)] });

  expect(screen.getByText(/while your SOS is active/)).toBeOnTheScreen();
  expect(screen.queryByText('Delete your account for good?')).toBeNull();
});

test('leaves nothing of the account on the phone', async () => {
  const app = await openConfirmation();

  await pressButton('Delete everything');

  expect(app.adapters.storage.dumpContents()).not.toMatch(/sam|Flat 4/i);
  expect(app.adapters.secureStorage.items.size).toBe(0);
});
