// Leaving and deleting skip the queue, so each must show its failure and work on a second press.
import { screen } from '@testing-library/react-native';

import { useSessionStore } from '@/store/sessionStore';
import { buildSuccess } from '@/test/fakeHttpServer';
import { pressButton } from '@/test/pressButton';
import { renderScreen } from '@/test/renderScreen';
import { startApp } from '@/test/startApp';

import { DeleteAccountScreen } from './DeleteAccountScreen';
import { LeaveGroupScreen } from './LeaveGroupScreen';

async function pressAndConfirm(buttonName: string, confirmationName: string) {
  await pressButton(buttonName);
  await pressButton(confirmationName);
}

test('leaving a group can be repeated after a network error', async () => {
  const app = await startApp();
  app.server.respond('POST /groups/:id/leave', buildSuccess());
  app.server.respondOnce('POST /groups/:id/leave', 'networkError');
  await renderScreen(app, 'LeaveGroup', LeaveGroupScreen);
  await pressAndConfirm('Leave Flat 4', 'Leave');
  expect(screen.getByText(/Can’t reach Porchlight/)).toBeOnTheScreen();

  await pressAndConfirm('Leave Flat 4', 'Leave');

  expect(screen.getByText('You’re not in any group')).toBeOnTheScreen();
});

test('deleting the account can be repeated after a network error', async () => {
  const app = await startApp();
  app.server.respond('DELETE /me', buildSuccess());
  app.server.respondOnce('DELETE /me', 'networkError');
  await renderScreen(app, 'DeleteAccount', DeleteAccountScreen);
  await pressAndConfirm('Delete my account', 'Delete everything');
  expect(screen.getByText(/Can’t reach Porchlight/)).toBeOnTheScreen();

  await pressAndConfirm('Delete my account', 'Delete everything');

  expect(useSessionStore.getState().status).toBe('signedOut');
});
