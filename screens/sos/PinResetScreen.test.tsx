import { fireEvent, screen } from '@testing-library/react-native';

import { useSessionStore } from '@/store/sessionStore';
import { buildSuccess } from '@/test/fakeHttpServer';
import { renderScreen } from '@/test/renderScreen';
import { runAndFlush } from '@/test/startApp';
import { buildUserWithPin, startSosApp } from '@/test/startSosApp';

import { PinResetScreen } from './PinResetScreen';

test('a pasted email code removes the PIN and closes the screen', async () => {
  const app = await startSosApp({ user: buildUserWithPin() });
  app.server.respond('POST /me/pin/reset', buildSuccess());
  const navigation = await renderScreen(app, 'PinReset', PinResetScreen, { sentAtMs: Date.now() });

  await runAndFlush(() =>
    fireEvent.changeText(screen.getByLabelText('Code to remove your PIN'), '482 913'),
  );

  expect(app.server.listRequests('POST /me/pin/reset')).toMatchObject([
    { body: { verificationCode: '482913' } },
  ]);
  expect(useSessionStore.getState().user?.pinSalt).toBeNull();
  expect(navigation.getCurrentRoute()?.name).toBe('Tabs');
});
