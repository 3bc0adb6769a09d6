import { screen } from '@testing-library/react-native';
import { buildSession, buildSosAlert, SAM } from '@/test/builders';
import { buildSuccess } from '@/test/fakeHttpServer';
import { pressButton } from '@/test/pressButton';
import { renderScreen } from '@/test/renderScreen';
import { startApp, type AppOptions } from '@/test/startApp';
import { PhonesScreen } from './PhonesScreen';

const otherSession = buildSession({ id: 'session-2', deviceName: 'iPhone 13', isMainPhone: false });

async function startWithTwoPhones(options?: AppOptions) {
  const app = await startApp(options);
  app.server.respond(
    'GET /me/sessions',
    buildSuccess({ sessions: [otherSession, buildSession()] }),
  );
  return app;
}

test('shows the time of day of each sign-in', async () => {
  await renderScreen(await startWithTwoPhones(), 'Phones', PhonesScreen);

  expect(screen.getAllByText(/Signed in .+, \d+:\d\d/)).toHaveLength(2);
});

test('loads the list by itself once the phone is back online', async () => {
  const app = await startWithTwoPhones();
  await app.setOnline(false);
  await renderScreen(app, 'Phones', PhonesScreen);

  await app.setOnline(true);

  expect(screen.getByText('iPhone 13')).toBeOnTheScreen();
});

test('keeps the error on screen while a retry is in flight', async () => {
  const app = await startWithTwoPhones();
  app.server.respond('GET /me/sessions', 'networkError');
  await renderScreen(app, 'Phones', PhonesScreen);
  app.server.respond('GET /me/sessions', () => new Promise(() => {}));

  await pressButton('Try again');

  expect(screen.getByText('Couldn’t load your phones')).toBeOnTheScreen();
});

test('removes a phone from the list after signing it out', async () => {
  const app = await startWithTwoPhones();
  await renderScreen(app, 'Phones', PhonesScreen);
  app.server.respond('DELETE /me/sessions/session-2', buildSuccess());
  app.server.respond('GET /me/sessions', buildSuccess({ sessions: [buildSession()] }));

  await pressButton('Sign out iPhone 13');
  await pressButton('Sign out');

  expect(screen.queryByText('iPhone 13')).toBeNull();
});

test('signs out no other phone during an SOS', async () => {
  const app = await startWithTwoPhones({ alerts: [buildSosAlert(SAM)] });
  await renderScreen(app, 'Phones', PhonesScreen);

  await pressButton('Sign out iPhone 13');

  expect(screen.getByText(/while your SOS is active/)).toBeOnTheScreen();
  expect(screen.queryByText('Sign out iPhone 13?')).toBeNull();
  expect(app.server.listRequests('DELETE /me/sessions/:id')).toEqual([]);
});

test('makes another phone the main phone', async () => {
  const app = await startWithTwoPhones();
  app.server.respond('POST /me/sessions/:id/make-main', buildSuccess());
  await renderScreen(app, 'Phones', PhonesScreen);

  await pressButton('Make main: iPhone 13');

  expect(app.server.listRequests('POST /me/sessions/session-2/make-main')).toHaveLength(1);
});

test('offers a retry when the list fails to load', async () => {
  const app = await startWithTwoPhones();
  app.server.respondOnce('GET /me/sessions', 'networkError');
  await renderScreen(app, 'Phones', PhonesScreen);

  await pressButton('Try again');

  expect(screen.getByText('iPhone 13')).toBeOnTheScreen();
});

test('announces a sign-in on another phone', async () => {
  const app = await startWithTwoPhones();
  await renderScreen(app, 'Phones', PhonesScreen);

  await app.emitEvent('account', { newSession: otherSession });

  expect(screen.getByText(/New sign-in on iPhone 13/)).toBeOnTheScreen();
});
