import { screen } from '@testing-library/react-native';
import { isSignedIn } from '@/store/sessionStore';
import { buildFailure } from '@/test/fakeHttpServer';
import { enterText } from '@/test/enterText';
import { pressButton } from '@/test/pressButton';
import { renderScreen } from '@/test/renderScreen';
import { advanceTime, startApp } from '@/test/startApp';
import { MINUTE_MS, SECOND_MS } from '@/utils/time';
import { SignInCodeScreen } from './SignInCodeScreen';

async function renderCodeScreen() {
  const app = await startApp({ isSignedIn: false });
  await renderScreen(app, 'SignInCode', SignInCodeScreen, { email: 'sam@example.com' });
  return app;
}

test.each([
  '482913',
  '482 913',
  '٤٨٢٩١٣',
  'Your code is 482-913. It lasts 10 minutes.',
  '11 Jan 2027, 09:41\nYour code: 482913',
])('submits 482913 when "%s" is entered', async (text) => {
  const app = await renderCodeScreen();

  await enterText('Sign-in code', text);

  expect(app.server.listRequests('POST /auth/verify')).toMatchObject([
    { body: { verificationCode: '482913' } },
  ]);
});

test('submits nothing before the sixth digit', async () => {
  const app = await renderCodeScreen();

  await enterText('Sign-in code', '48291');

  expect(app.server.listRequests('POST /auth/verify')).toEqual([]);
});

test('spends no attempt on pasted text whose digits are not a code', async () => {
  const app = await renderCodeScreen();

  await enterText('Sign-in code', 'Sent on 11 Jan 2027');

  expect(app.server.listRequests('POST /auth/verify')).toEqual([]);
  expect(screen.getByRole('alert')).toHaveTextContent(/Enter the 6 digits/);
});

test('clears a wrong code and says how many tries are left', async () => {
  const app = await renderCodeScreen();
  const refusal = buildFailure(403, 'verification_code_incorrect', { attemptsRemaining: 4 });
  app.server.respond('POST /auth/verify', refusal);

  await enterText('Sign-in code', '111111');

  expect(screen.getByRole('alert')).toHaveTextContent(/isn’t right. 4 tries left/);
  expect(screen.getByLabelText('Sign-in code')).toHaveDisplayValue('');
});

test('says to ask for a new code after the last wrong try', async () => {
  const app = await renderCodeScreen();
  const refusal = buildFailure(403, 'verification_code_incorrect', { attemptsRemaining: 0 });
  app.server.respond('POST /auth/verify', refusal);

  await enterText('Sign-in code', '111111');

  expect(screen.getByRole('alert')).toHaveTextContent(/No tries left, so ask for a new one/);
});

test('retries the same code after a network error', async () => {
  const app = await renderCodeScreen();
  app.server.respondOnce('POST /auth/verify', 'networkError');
  await enterText('Sign-in code', '482913');

  await pressButton('Try again');

  expect(isSignedIn()).toBe(true);
});

test('offers a new code only after 30 seconds', async () => {
  const app = await renderCodeScreen();
  expect(screen.getByRole('button', { name: 'New code in 0:30' })).toBeDisabled();

  await advanceTime(31 * SECOND_MS);
  await pressButton('Send a new code');

  expect(app.server.listRequests('POST /auth/request-code')).toHaveLength(1);
});

test('says that the code has expired after 10 minutes', async () => {
  await renderCodeScreen();

  await advanceTime(10 * MINUTE_MS + SECOND_MS);

  expect(screen.getByText('This code has expired')).toBeOnTheScreen();
});
