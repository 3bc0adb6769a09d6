import { startSosApp } from '@/test/startSosApp';

test('queued points survive a launch at which the stored SOS is unreadable', async () => {
  const app = await startSosApp();
  await app.setOnline(false);
  await app.holdSos();
  await app.walk(2);
  const { storage } = app.adapters;
  const { getItem } = storage;
  storage.getItem = (key) =>
    key.endsWith('/sos') ? Promise.reject(new Error('Database is locked')) : getItem(key);
  await app.restart(() => (app.server.isReachable = true));
  storage.getItem = getItem;

  await app.walk(1);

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
