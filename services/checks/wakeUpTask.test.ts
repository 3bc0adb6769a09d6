import { defineBackgroundTasks, PUSH_TASK_NAME } from '@/adapters/defineBackgroundTasks';
import { createLocationAdapter } from '@/adapters/location';
import { createNotificationsAdapter } from '@/adapters/notifications';
import { buildFix } from '@/test/builders';
import { locationState, resetFakeLocation } from '@/test/expo/fakeLocation';
import {
  buildNotification,
  notificationsState,
  resetFakeNotifications,
} from '@/test/expo/fakeNotifications';
import { runTask } from '@/test/expo/fakeTaskManager';
import { createFakeAdapters } from '@/test/fakeAdapters';
import {
  advanceToExpiry,
  listTimeoutShares,
  receiveCheck,
  REPORT_WITHOUT_LOCATION,
  SHARE,
} from '@/test/fakeCheckRoutes';
import { runAndFlush, startApp } from '@/test/startApp';
import { MINUTE_MS, SECOND_MS } from '@/utils/time';

jest.mock('expo-location', () => jest.requireActual('@/test/expo/fakeLocation'));
jest.mock('expo-notifications', () => jest.requireActual('@/test/expo/fakeNotifications'));
jest.mock('expo-task-manager', () => jest.requireActual('@/test/expo/fakeTaskManager'));

/** The OS shows the check's notification without running the app, then starts it for the wake-up. */
async function runWakeUpTask({ shownBeforeExpiryMs }: { shownBeforeExpiryMs: number }) {
  resetFakeLocation();
  resetFakeNotifications();
  const adapters = createFakeAdapters();
  Object.assign(adapters.location, createLocationAdapter());
  Object.assign(adapters.notifications, createNotificationsAdapter());
  const app = await startApp({ adapters });
  await runAndFlush(() => app.services.checks.setLockedPhoneShareEnabled(true));
  await app.restart(() => adapters.appState.setOnScreen(false));

  const check = await receiveCheck(app);
  await advanceToExpiry(check, -shownBeforeExpiryMs);
  const content = { title: 'Maya', data: { type: 'locationCheck', id: check.id } };
  notificationsState.presentedByIdentifier.set(
    'push',
    buildNotification({ identifier: 'push', content }),
  );
  await advanceToExpiry(check);
  locationState.currentFix = buildFix();

  await app.restart();
  defineBackgroundTasks(app.services);
  const dataString = JSON.stringify({ type: 'locationCheck:expired', id: check.id });
  await runAndFlush(() =>
    runTask(PUSH_TASK_NAME, { data: { notification: null, data: { dataString } } }),
  );
  return app;
}

test('shares one fix, and starts no location updates', async () => {
  const app = await runWakeUpTask({ shownBeforeExpiryMs: 2 * MINUTE_MS });

  expect(listTimeoutShares(app)).toEqual([SHARE]);
  expect(locationState.optionsByTaskName.size).toBe(0);
});

test('replaces the check’s notification with the notice of the share', async () => {
  await runWakeUpTask({ shownBeforeExpiryMs: 2 * MINUTE_MS });

  expect([...notificationsState.presentedByIdentifier.values()]).toMatchObject([
    { request: { content: { title: 'Your location was shared once' } } },
  ]);
});

test('shares nothing when the notification arrived in the last fifth of the window', async () => {
  const app = await runWakeUpTask({ shownBeforeExpiryMs: 30 * SECOND_MS });

  expect(listTimeoutShares(app)).toEqual([REPORT_WITHOUT_LOCATION]);
});
