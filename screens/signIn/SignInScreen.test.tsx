import { screen } from '@testing-library/react-native';
import { getServerNowMs } from '@/store/connectionStore';
import { useSessionStore } from '@/store/sessionStore';
import { GROUP_ID } from '@/test/builders';
import { buildFailure } from '@/test/fakeHttpServer';
import { enterText } from '@/test/enterText';
import { pressButton } from '@/test/pressButton';
import { renderScreen } from '@/test/renderScreen';
import { runAndFlush, startApp, type AppOptions } from '@/test/startApp';
import { buildUserWithPin, startSosApp } from '@/test/startSosApp';
import { SECOND_MS } from '@/utils/time';
import { SignInScreen } from './SignInScreen';

async function renderSignedOut() {
  const app = await startApp({ isSignedIn: false });
  return { app, navigation: await renderScreen(app, 'SignIn', SignInScreen) };
}

async function submitEmail(email: string) {
  await enterText('Email address', email);
  await pressButton('Send me a code');
}

test('opens the code screen with the address trimmed and in lower case', async () => {
  const { navigation } = await renderSignedOut();

  await submitEmail(' Sam@Example.COM ');

  expect(navigation.getCurrentRoute()).toMatchObject({
    name: 'SignInCode',
    params: { email: 'sam@example.com' },
  });
});

test('explains a malformed address without a request', async () => {
  const { app } = await renderSignedOut();

  await submitEmail('sam@example');

  expect(screen.getByRole('alert')).toHaveTextContent(/name@example.com/);
  expect(app.server.listRequests('POST /auth/request-code')).toEqual([]);
});

test('keeps the address when the server is unreachable', async () => {
  const { app } = await renderSignedOut();
  await app.setOnline(false);

  await submitEmail('sam@example.com');

  expect(screen.getByRole('alert')).toHaveTextContent(/Can’t reach Porchlight/);
  expect(screen.getByDisplayValue('sam@example.com')).toBeOnTheScreen();
});

test('continues with the age of a code that was sent seconds ago', async () => {
  const { app, navigation } = await renderSignedOut();
  const refusal = buildFailure(429, 'verification_code_recent', { retryAfterSeconds: 20 });
  app.server.respond('POST /auth/request-code', refusal);

  await submitEmail('sam@example.com');

  expect(navigation.getCurrentRoute()).toMatchObject({
    name: 'SignInCode',
    params: { sentAtMs: getServerNowMs() - 10 * SECOND_MS },
  });
});

test('does not ask for a code that a rate limit about to end kept from being sent', async () => {
  const { app, navigation } = await renderSignedOut();
  const refusal = buildFailure(429, 'rate_limited', { retryAfterSeconds: 20 });
  app.server.respond('POST /auth/request-code', refusal);

  await submitEmail('sam@example.com');

  expect(navigation.getCurrentRoute()?.name).toBe('SignIn');
});

test('states the delay of a longer rate limit', async () => {
  const { app } = await renderSignedOut();
  const refusal = buildFailure(429, 'rate_limited', { retryAfterSeconds: 1800 });
  app.server.respond('POST /auth/request-code', refusal);

  await submitEmail('sam@example.com');

  expect(screen.getByRole('alert')).toHaveTextContent(/Try again in 30 min/);
});

test('does not fill in the address of an account that is still being signed out', async () => {
  const app = await startApp();
  useSessionStore.setState({ status: 'signedOut' });

  await renderScreen(app, 'SignIn', SignInScreen);

  expect(screen.getByLabelText('Email address')).toHaveDisplayValue('');
});

describe('after a 401', () => {
  async function renderExpiredWithCheckIn() {
    const app = await startApp();
    app.server.respond('POST /checkins', buildFailure(401, 'unauthorized'));
    await runAndFlush(() =>
      app.services.checkIns.checkIn({ groupIds: [GROUP_ID], isWithLocation: false }),
    );
    await renderScreen(app, 'SignIn', SignInScreen);
  }

  test('fills in the account’s address', async () => {
    await renderExpiredWithCheckIn();

    expect(screen.getByDisplayValue('sam@example.com')).toBeOnTheScreen();
  });

  test('shows what is waiting to be sent', async () => {
    await renderExpiredWithCheckIn();

    expect(screen.getByText('1 check-in not sent yet')).toBeOnTheScreen();
  });
});

describe('after a 401 during an SOS', () => {
  async function renderExpiredWithSos(options?: AppOptions) {
    const app = await startSosApp(options);
    await app.holdSos();
    await app.expireSession();
    await renderScreen(app, 'SignIn', SignInScreen);
  }

  test('shows the sharing banner and "Stop sharing"', async () => {
    await renderExpiredWithSos();

    expect(screen.getByText(/Your SOS is still on/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Stop sharing' })).toBeOnTheScreen();
  });

  test('says after "Stop sharing" that the groups have not been told', async () => {
    await renderExpiredWithSos();

    await pressButton('Stop sharing');

    expect(screen.getByText(/Sign in again to tell your groups/)).toBeOnTheScreen();
  });

  test('says that nobody has been alerted if the SOS is unsent', async () => {
    const app = await startSosApp();
    app.server.respond('POST /sos', buildFailure(401, 'unauthorized'));
    await app.holdSos();

    await renderScreen(app, 'SignIn', SignInScreen);

    expect(screen.getByText('Nobody has been alerted yet')).toBeOnTheScreen();
  });

  test('refuses another account while the SOS has a PIN', async () => {
    await renderExpiredWithSos({ user: buildUserWithPin() });

    await submitEmail('someone.else@example.com');

    expect(screen.getByRole('alert')).toHaveTextContent(/Sign in to the account that sent it/);
  });
});
