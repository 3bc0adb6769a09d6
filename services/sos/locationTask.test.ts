// Runs the phone's own location and notification adapters and task definitions on fake Expo modules.
import { defineBackgroundTasks } from '@/adapters/defineBackgroundTasks';
import { createLocationAdapter, SOS_LOCATION_TASK_NAME } from '@/adapters/location';
import { createNotificationsAdapter } from '@/adapters/notifications';
import { buildFix, buildLocationCheck, buildSosAlert, GROUP_ID } from '@/test/builders';
import {
  buildLocationObject,
  locationState,
  resetFakeLocation,
  startLocationUpdatesAsync,
} from '@/test/expo/fakeLocation';
import { runTask } from '@/test/expo/fakeTaskManager';
import { createFakeAdapters } from '@/test/fakeAdapters';
import { advanceTime, runAndFlush } from '@/test/startApp';
import { startSosApp, type SosTestApp } from '@/test/startSosApp';
import { MINUTE_MS } from '@/utils/time';

jest.mock('expo-location', () => jest.requireActual('@/test/expo/fakeLocation'));
jest.mock('expo-notifications', () => jest.requireActual('@/test/expo/fakeNotifications'));
jest.mock('expo-task-manager', () => jest.requireActual('@/test/expo/fakeTaskManager'));

function startWithPhoneAdapters() {
  resetFakeLocation();
  const adapters = Object.assign(createFakeAdapters(), {
    location: createLocationAdapter(),
    notifications: createNotificationsAdapter(),
  });
  return startSosApp({ adapters });
}

function deliverFix(app: SosTestApp) {
  defineBackgroundTasks(app.services);
  const data = { locations: [buildLocationObject(buildFix())] };
  return runAndFlush(() => runTask(SOS_LOCATION_TASK_NAME, { data }));
}

const isTaskRegistered = () => locationState.optionsByTaskName.has(SOS_LOCATION_TASK_NAME);
const restoreTaskByOs = () => locationState.optionsByTaskName.set(SOS_LOCATION_TASK_NAME, {});

test('a check-in, a timed-out check, a received SOS and a restart start no location updates', async () => {
  const app = await startWithPhoneAdapters();

  await runAndFlush(() =>
    app.services.checkIns.checkIn({ groupIds: [GROUP_ID], isWithLocation: true }),
  );
  await app.emitEvent('locationCheck', buildLocationCheck());
  await advanceTime(6 * MINUTE_MS);
  app.server.data.alerts.push(buildSosAlert());
  await app.emitEvent('sos:start', { sosId: 'sos-1' });
  await app.setOnScreen(false);
  await app.setOnScreen(true);
  await app.restart();

  expect(startLocationUpdatesAsync).not.toHaveBeenCalled();
});

test('an SOS starts updates with the OS indicator, and the task uploads its fixes', async () => {
  const app = await startWithPhoneAdapters();

  await app.holdSos();
  await deliverFix(app);

  expect(locationState.optionsByTaskName.get(SOS_LOCATION_TASK_NAME)).toMatchObject({
    showsBackgroundLocationIndicator: true,
    foregroundService: expect.any(Object),
  });
  expect(app.listUploadedPoints()).toMatchObject([{ sequenceNumber: 0, lat: -34.9, lng: -56.16 }]);
});

test('a hold asks for an undetermined permission and then starts updates', async () => {
  const app = await startWithPhoneAdapters();
  await app.restart(() => (locationState.permission = 'undetermined'));

  await app.holdSos();

  expect(isTaskRegistered()).toBe(true);
});

test('a task that the OS restored without an SOS stores nothing, sends nothing and stops itself', async () => {
  const app = await startWithPhoneAdapters();
  await app.restart(() => app.adapters.appState.setOnScreen(false));
  restoreTaskByOs();
  const storedBefore = app.adapters.storage.dumpContents();
  const requestCountBefore = app.server.listRequests().length;

  await deliverFix(app);

  expect(app.adapters.storage.dumpContents()).toBe(storedBefore);
  expect(app.server.listRequests()).toHaveLength(requestCountBefore);
  expect(isTaskRegistered()).toBe(false);
});

test('launch stops a restored task before it delivers anything', async () => {
  const app = await startWithPhoneAdapters();

  await app.restart(restoreTaskByOs);

  expect(isTaskRegistered()).toBe(false);
});

test('returning to the screen stops a task that runs without an SOS', async () => {
  const app = await startWithPhoneAdapters();
  await app.setOnScreen(false);
  restoreTaskByOs();

  await app.setOnScreen(true);

  expect(isTaskRegistered()).toBe(false);
});

test('a fix delivered after the cancel is neither stored nor sent', async () => {
  const app = await startWithPhoneAdapters();
  await app.holdSos();
  await runAndFlush(() => app.services.sos.cancelWithoutPin('safe'));

  await deliverFix(app);

  expect(app.listUploadedPoints()).toEqual([]);
  expect(app.adapters.storage.dumpContents()).not.toContain('-56.16');
  expect(isTaskRegistered()).toBe(false);
});
