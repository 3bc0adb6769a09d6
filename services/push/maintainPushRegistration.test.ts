import type { PushRegistration } from '@/api/generated';
import { buildUser } from '@/test/builders';
import { createFakeAdapters } from '@/test/fakeAdapters';
import { advanceTime, runAndFlush, startApp, type TestApp } from '@/test/startApp';
import { MINUTE_MS } from '@/utils/time';

const REGISTER_ROUTE = 'PUT /me/push-registration';

function listRegistrations(app: TestApp) {
  return app.server.listRequests<PushRegistration>(REGISTER_ROUTE).map(({ body }) => body);
}

async function returnToApp(app: TestApp) {
  await app.setOnScreen(false);
  await app.setOnScreen(true);
}

test('sends the token and the capability once, however often the app refetches', async () => {
  const app = await startApp();

  await returnToApp(app);

  expect(listRegistrations(app)).toEqual([
    { platform: 'ios', token: 'push-token', timeoutShareCapability: 'foreground' },
  ]);
});

test('reports `background` after the locked-phone opt-in', async () => {
  const app = await startApp();

  await runAndFlush(() => app.services.checks.setLockedPhoneShareEnabled(true));

  expect(listRegistrations(app).at(-1)?.timeoutShareCapability).toBe('background');
});

test('reports `none` when the user returns from denying location', async () => {
  const app = await startApp();
  app.adapters.location.access.permission = 'denied';

  await returnToApp(app);

  expect(listRegistrations(app).at(-1)?.timeoutShareCapability).toBe('none');
});

test('sends a token that the OS has replaced', async () => {
  const app = await startApp();

  await runAndFlush(() =>
    app.adapters.notifications.firePushToken({ platform: 'ios', token: 'new' }),
  );

  expect(listRegistrations(app).at(-1)?.token).toBe('new');
});

test('removes the token when notifications are denied', async () => {
  const app = await startApp();
  app.adapters.notifications.access.permission = 'denied';

  await returnToApp(app);

  expect(app.server.listRequests('DELETE /me/push-registration')).toHaveLength(1);
});

test('repeats a failed registration without any action by the user', async () => {
  const app = await startApp({ isSignedIn: false });
  app.server.respond(REGISTER_ROUTE, 'networkError');
  await app.signIn();
  const failedCount = listRegistrations(app).length;

  await advanceTime(MINUTE_MS);

  expect(listRegistrations(app).length).toBeGreaterThan(failedCount);
});

test('registers again for a new session', async () => {
  const app = await startApp();
  await runAndFlush(() => app.services.session.signOut());
  app.server.data.user = buildUser({ sessionId: 'session-2' });

  await app.signIn();

  expect(listRegistrations(app)).toHaveLength(2);
});

test('registers nothing in a build without push credentials', async () => {
  const adapters = createFakeAdapters();
  adapters.notifications.getPushToken.mockRejectedValue(new Error('E_REGISTRATION_FAILED'));

  const app = await startApp({ adapters });

  expect(listRegistrations(app)).toEqual([]);
});
