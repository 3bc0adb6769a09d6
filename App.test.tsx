import { render, screen } from '@testing-library/react-native';
import { requestConfirmation } from '@/components/ui/ConfirmDialog';
import { navigationRef } from '@/navigation/navigationRef';
import { buildSosAlert, buildUser } from '@/test/builders';
import { buildFailure, buildSuccess } from '@/test/fakeHttpServer';
import { enterText } from '@/test/enterText';
import { pressButton } from '@/test/pressButton';
import { runAndFlush, startApp, type AppOptions } from '@/test/startApp';
import { App } from './App';

const INVITE_URL = 'porchlight://join/K7M2QX';

async function renderApp(options?: AppOptions) {
  const app = await startApp(options);
  render(<App services={app.services} />);
  await runAndFlush();
  return app;
}

const getRouteName = () => navigationRef.getCurrentRoute()?.name;

test('a new user passes the code, name and permission screens on the way to Groups', async () => {
  const user = buildUser({ displayName: null });
  const app = await renderApp({ isSignedIn: false, user, groups: [] });
  app.server.respond('PATCH /me', ({ body }) => buildSuccess(Object.assign(user, body)));

  await enterText('Email address', user.email);
  await pressButton('Send me a code');
  await enterText('Sign-in code', '482913');
  await enterText('Display name', 'Sam');
  await pressButton('Continue');
  await pressButton('Not now');

  expect(screen.getByText('Create or join a group')).toBeOnTheScreen();
});

test('cached groups show on a launch with no network', async () => {
  const app = await startApp();
  await app.setOnline(false);
  await app.restart();

  render(<App services={app.services} />);
  await runAndFlush();

  expect(screen.getByText('Flat 4')).toBeOnTheScreen();
});

test('a user with no group still has the SOS button', async () => {
  await renderApp({ groups: [] });

  expect(screen.getByRole('button', { name: /SOS/ })).toBeOnTheScreen();
});

test('a revoked session returns to sign-in', async () => {
  const app = await renderApp();

  app.server.respond('GET /me', buildFailure(401, 'unauthorized'));
  await runAndFlush(() => app.socket.revoke());

  expect(screen.getByText('Sign in again')).toBeOnTheScreen();
});

test('an invite link opened before sign-in fills in Join afterwards', async () => {
  const app = await renderApp({ isSignedIn: false });
  await runAndFlush(() => app.adapters.links.openUrl(INVITE_URL));

  await app.signIn();
  await pressButton('Not now');

  expect(screen.getByLabelText('Invite code')).toHaveDisplayValue('K7M2QX');
});

test('an invite link waits until the user leaves an SOS alert', async () => {
  const app = await renderApp({ alerts: [buildSosAlert()] });

  await runAndFlush(() => app.adapters.links.openUrl(INVITE_URL));
  expect(getRouteName()).toBe('SosAlert');

  await runAndFlush(() => navigationRef.goBack());
  expect(getRouteName()).toBe('JoinGroup');
});

test('an incoming SOS closes an open dialog', async () => {
  const app = await renderApp();
  await runAndFlush(
    () => void requestConfirmation({ title: 'Leave Flat 4?', confirmLabel: 'Leave' }),
  );

  app.server.data.alerts = [buildSosAlert()];
  await app.emitEvent('sos:start', { sosId: 'sos-1' });

  expect(screen.queryByText('Leave Flat 4?')).not.toBeOnTheScreen();
});
