import { useSessionStore } from '@/store/sessionStore';
import { runAndFlush, startApp } from '@/test/startApp';

test('leaves the renderer alone until a map is needed', async () => {
  const app = await startApp();

  expect(app.adapters.map.tileToken).toBeNull();
});

test('authorizes tiles with the session token, and with its replacement', async () => {
  const app = await startApp();

  await app.services.map.loadSourceUrls();
  expect(app.adapters.map.tileToken).toBe(useSessionStore.getState().token);

  useSessionStore.setState({ token: 'renewed-token' });
  expect(app.adapters.map.tileToken).toBe('renewed-token');
});

test('signing out withdraws the token and clears the cached tiles', async () => {
  const app = await startApp();
  await app.services.map.loadSourceUrls();

  await runAndFlush(() => app.services.session.signOut());

  expect(app.adapters.map).toMatchObject({ tileToken: null, clearCacheCount: 1 });
});

test('prepares the bundled assets once', async () => {
  const app = await startApp();
  const loadAssetUrls = jest.spyOn(app.adapters.map, 'loadAssetUrls');

  await Promise.all([app.services.map.loadSourceUrls(), app.services.map.loadSourceUrls()]);

  expect(loadAssetUrls).toHaveBeenCalledTimes(1);
});
