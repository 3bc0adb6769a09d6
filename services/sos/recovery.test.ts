import { useSessionStore } from '@/store/sessionStore';
import { isSosActive } from '@/store/sosStore';
import { buildTime, buildUser } from '@/test/builders';
import { runAndFlush } from '@/test/startApp';
import { buildUserWithPin, startSosApp, type SosTestApp } from '@/test/startSosApp';

const listSequenceNumbers = (app: SosTestApp) =>
  app.listUploadedPoints().map((point) => point.sequenceNumber);

describe('after a kill', () => {
  test('an offline SOS and its three points arrive in order, with their own times', async () => {
    const app = await startSosApp();
    await app.setOnline(false);
    await app.holdSos();
    const expectedTimes = [1_000, 2_000, 3_000].map(buildTime);
    await app.deliverFixes(3);

    await app.restart(() => (app.server.isReachable = true));

    expect(app.listSosWrites()).toEqual(['sos', 'points']);
    expect(app.listUploadedPoints().map((point) => point.at)).toEqual(expectedTimes);
  });

  test('launch starts location updates again', async () => {
    const app = await startSosApp();
    await app.holdSos();

    await app.restart(() => (app.adapters.location.isUpdating = false));

    expect(app.adapters.location.isUpdating).toBe(true);
  });

  test('a task with no UI continues the numbering from storage', async () => {
    const app = await startSosApp();
    await app.holdSos();
    await app.deliverFixes(2);

    await app.restart(() => app.adapters.appState.setOnScreen(false));
    await app.deliverFixes(1);

    expect(listSequenceNumbers(app)).toEqual([0, 1, 2]);
  });

  test('a hold that was stored but not yet queued is sent', async () => {
    const app = await startSosApp();
    await app.setOnline(false);
    await app.holdSos();
    const { items } = app.adapters.storage;

    await app.restart(() => {
      items.forEach((value, key) => value.includes('sosStart') && items.delete(key));
      app.server.isReachable = true;
    });

    expect(app.listSosWrites()).toEqual(['sos']);
  });

  test('unreadable secure storage signs nobody out and loses no point', async () => {
    const app = await startSosApp();
    await app.holdSos();
    await app.restart(() => {
      app.adapters.appState.setOnScreen(false);
      app.adapters.secureStorage.error = new Error('Keychain is locked');
    });
    await app.deliverFixes(2);

    app.adapters.secureStorage.error = null;
    await app.deliverFixes(1);

    expect(useSessionStore.getState().status).toBe('signedIn');
    expect(listSequenceNumbers(app)).toEqual([0, 1, 2]);
  });

  test('storage that is unreadable at launch is not taken for "no SOS"', async () => {
    const app = await startSosApp();
    await app.holdSos();

    await app.restart(() => (app.adapters.storage.error = new Error('Storage is locked')));

    expect(app.adapters.location.isUpdating).toBe(true);
  });
});

test('queued points survive a launch at which the stored SOS is unreadable', async () => {
  const app = await startSosApp();
  await app.setOnline(false);
  await app.holdSos();
  await app.deliverFixes(2);
  const { storage } = app.adapters;
  const { getItem } = storage;
  storage.getItem = (key) =>
    key.endsWith('/sos') ? Promise.reject(new Error('Database is locked')) : getItem(key);
  await app.restart(() => (app.server.isReachable = true));
  storage.getItem = getItem;

  await app.deliverFixes(1);

  expect(app.listUploadedPoints().map((point) => point.sequenceNumber)).toEqual([0, 1, 2]);
});

test('a push sends a waiting SOS, since timers do not run in the background', async () => {
  const app = await startSosApp();
  app.server.respondOnce('POST /sos', 'networkError');
  await app.holdSos();
  await app.setOnScreen(false);

  await app.receivePush({ type: 'nudge', id: 'nudge-1' });

  expect(app.listSosWrites()).toEqual(['sos', 'sos']);
});

test('overlapping task invocations give each point its own number', async () => {
  const app = await startSosApp();
  await app.holdSos();
  const fixes = [1, 2, 3].map((offsetMs) => app.buildNextFix(Date.now() + offsetMs));

  await runAndFlush(() => Promise.all(fixes.map((fix) => app.services.handleLocationFixes([fix]))));

  expect(listSequenceNumbers(app)).toEqual([0, 1, 2]);
});

test('returning from system settings with permission starts the updates', async () => {
  const app = await startSosApp();
  app.adapters.location.startUpdates.mockRejectedValueOnce(new Error('Not authorized'));
  await app.holdSos();

  await app.setOnScreen(false);
  await app.setOnScreen(true);

  expect(app.adapters.location.isUpdating).toBe(true);
});

describe('after a 401', () => {
  test('points are kept, and sent once the same account signs in', async () => {
    const app = await startSosApp();
    await app.holdSos();
    await app.expireSession();
    await app.deliverFixes(2);
    expect(listSequenceNumbers(app)).toEqual([]);

    await app.signIn();

    expect(listSequenceNumbers(app)).toEqual([0, 1]);
  });

  test('another account’s sign-in stops updates and sends nothing of the SOS', async () => {
    const app = await startSosApp();
    await app.holdSos();
    await app.expireSession();
    await app.deliverFixes(2);
    app.server.data.user = buildUser({ id: 'user-carla', email: 'carla@example.com' });
    app.server.data.alerts = [];

    await app.signIn();

    expect(app.adapters.location.isUpdating).toBe(false);
    expect(isSosActive()).toBe(false);
    expect(listSequenceNumbers(app)).toEqual([]);
  });

  test('an SOS with a PIN lets only its own account sign in', async () => {
    const app = await startSosApp({ user: buildUserWithPin() });
    await app.holdSos();
    await app.expireSession();

    await expect(app.services.session.requestCode('carla@example.com')).rejects.toThrow(
      'Sign in to the account that sent it',
    );
  });
});
