import { screen } from '@testing-library/react-native';
import { buildUser } from '@/test/builders';
import { buildSuccess } from '@/test/fakeHttpServer';
import { enterText } from '@/test/enterText';
import { pressButton } from '@/test/pressButton';
import { renderScreen } from '@/test/renderScreen';
import { startApp } from '@/test/startApp';
import { DisplayNameScreen } from './DisplayNameScreen';

async function submitName(name: string) {
  const app = await startApp({ user: buildUser({ displayName: null }) });
  app.server.respond('PATCH /me', ({ body }) => buildSuccess(buildUser(body)));
  await renderScreen(app, 'DisplayName', DisplayNameScreen);
  await enterText('Display name', name);
  await pressButton('Continue');
  return app.server.listRequests('PATCH /me');
}

test('saves a name of 40 emoji', async () => {
  const displayName = '🌙'.repeat(40);

  expect(await submitName(displayName)).toMatchObject([{ body: { displayName } }]);
});

test.each([
  ['an empty name', '', /Enter your name/],
  ['an invisible name', '\u200B', /Enter your name/],
  ['41 emoji', '🌙'.repeat(41), /40 characters or fewer/],
])('refuses %s and says why', async (_, name, expectedMessage) => {
  expect(await submitName(name)).toEqual([]);
  expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
});
