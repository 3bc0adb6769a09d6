import { usePermissionsStore } from '@/store/permissionsStore';
import { createFakeAdapters } from '@/test/fakeAdapters';
import { startApp } from '@/test/startApp';

test('shows changes made in system settings when the app returns to the screen', async () => {
  const app = await startApp();
  await app.setOnScreen(false);
  app.adapters.location.access.permission = 'denied';
  app.adapters.notifications.access.permission = 'denied';

  await app.setOnScreen(true);

  expect(usePermissionsStore.getState()).toMatchObject({
    location: { permission: 'denied' },
    notifications: { permission: 'denied' },
  });
});

test('requests nothing and reads no location at launch', async () => {
  const adapters = createFakeAdapters();
  adapters.location.access.permission = 'undetermined';

  await startApp({ adapters });

  expect(usePermissionsStore.getState().location?.permission).toBe('undetermined');
  expect(adapters.location.getCurrentFix).not.toHaveBeenCalled();
});

test('shows the answer to a request', async () => {
  const app = await startApp();

  await app.services.permissions.requestBackgroundLocation();

  expect(usePermissionsStore.getState().location?.permission).toBe('always');
});
