import { screen } from '@testing-library/react-native';
import { buildSession, buildSosAlert, buildTime, buildUser, SAM } from '@/test/builders';
import { createFakeAdapters } from '@/test/fakeAdapters';
import { buildSuccess } from '@/test/fakeHttpServer';
import { pressButton } from '@/test/pressButton';
import { renderElement } from '@/test/renderScreen';
import { startApp } from '@/test/startApp';
import { SettingsScreen } from './SettingsScreen';

test('shows that a PIN is set', async () => {
  const app = await startApp({ user: buildUser({ pinSalt: 'salt-salt' }) });

  await renderElement(app, <SettingsScreen />);

  expect(screen.getByRole('button', { name: /SOS-cancel PIN/ })).toHaveTextContent(/On/);
});

test('warns that alerts may be missed while notifications are denied', async () => {
  const adapters = createFakeAdapters();
  adapters.notifications.access = { permission: 'denied', canAskAgain: false };

  await renderElement(await startApp({ adapters }), <SettingsScreen />);

  expect(screen.getByText('Off: you may miss alerts')).toBeOnTheScreen();
});

test('updates the location status when the user returns from the system settings', async () => {
  const app = await startApp();
  await renderElement(app, <SettingsScreen />);

  await app.setOnScreen(false);
  app.adapters.location.access.permission = 'always';
  await app.setOnScreen(true);

  expect(screen.getByRole('button', { name: /Location/ })).toHaveTextContent(/Always/);
});

test('hands the export to the share sheet as a JSON file', async () => {
  const app = await startApp();
  const accountExport = { formatVersion: 1, exportedAt: buildTime(), records: { checkIns: [] } };
  app.server.respond('GET /me/export', buildSuccess(accountExport));
  await renderElement(app, <SettingsScreen />);

  await pressButton(/Download my data/);

  expect(app.adapters.share.shareFile).toHaveBeenCalledWith(
    expect.objectContaining({
      mimeType: 'application/json',
      content: JSON.stringify(accountExport, null, 2),
    }),
  );
});

test('signs out after a confirmation', async () => {
  const app = await startApp();
  await renderElement(app, <SettingsScreen />);

  await pressButton(/Sign out/);
  await pressButton('Sign out');

  expect(app.server.listRequests('POST /auth/sign-out')).toHaveLength(1);
});

test('refuses to sign out during an SOS', async () => {
  const app = await startApp({ alerts: [buildSosAlert(SAM)] });
  await renderElement(app, <SettingsScreen />);

  await pressButton(/Sign out/);

  expect(screen.getByText('You can’t do this while your SOS is active.')).toBeOnTheScreen();
});

test('counts a phone that signs in while the screen is open', async () => {
  const app = await startApp();
  await renderElement(app, <SettingsScreen />);
  const newSession = buildSession({ id: 'session-2' });
  app.server.respond('GET /me/sessions', buildSuccess({ sessions: [newSession, buildSession()] }));

  await app.emitEvent('account', { newSession });

  expect(screen.getByRole('button', { name: /Signed-in phones/ })).toHaveTextContent(/2/);
});
