import {
  getCurrentPositionAsync,
  locationState,
  resetFakeLocation,
} from '@/test/expo/fakeLocation';

import { createLocationAdapter, SOS_LOCATION_TASK_NAME } from './location';

jest.mock('expo-location', () => jest.requireActual('@/test/expo/fakeLocation'));

const location = createLocationAdapter();

beforeEach(resetFakeLocation);

test.each(['undetermined', 'denied', 'whileInUse', 'always'] as const)(
  'reports the permission %s',
  async (permission) => {
    locationState.permission = permission;

    expect(await location.getAccess()).toMatchObject({ permission });
  },
);

test('reports an approximate grant as granted but not precise', async () => {
  locationState.isPrecise = false;

  expect(await location.getAccess()).toMatchObject({ permission: 'whileInUse', isPrecise: false });
});

test('reports that location services are off', async () => {
  locationState.areServicesEnabled = false;

  expect(await location.getAccess()).toMatchObject({ areServicesEnabled: false });
});

test('returns a fix with the timestamp that the provider gave it', async () => {
  locationState.currentFix = { lat: 51.48, lng: 0, accuracyM: 2000, capturedAtMs: 1_000 };

  expect(await location.getCurrentFix({ isInteractive: true })).toEqual(locationState.currentFix);
});

test('maps a negative accuracy to null', async () => {
  locationState.currentFix.accuracyM = -1;

  expect(await location.getCurrentFix({ isInteractive: true })).toMatchObject({ accuracyM: null });
});

test('suppresses the system dialog for a non-interactive fix', async () => {
  await location.getCurrentFix({ isInteractive: false });

  expect(getCurrentPositionAsync).toHaveBeenCalledWith(
    expect.objectContaining({ mayShowUserSettingsDialog: false }),
  );
});

test('starts no location updates for a single fix or for background permission', async () => {
  await location.requestBackgroundPermission();
  await location.getCurrentFix({ isInteractive: false });

  expect(locationState.optionsByTaskName.size).toBe(0);
});

test('starts updates with the OS indicator visible', async () => {
  await location.startUpdates();

  expect(locationState.optionsByTaskName.get(SOS_LOCATION_TASK_NAME)).toMatchObject({
    showsBackgroundLocationIndicator: true,
    foregroundService: { notificationTitle: 'Your SOS is active' },
  });
});

test('starts updates that continue while the phone is stationary', async () => {
  await location.startUpdates();

  const options = locationState.optionsByTaskName.get(SOS_LOCATION_TASK_NAME);
  expect(options?.pausesUpdatesAutomatically).toBe(false);
  expect(options?.distanceInterval).toBeUndefined();
});

test('stops running updates', async () => {
  await location.startUpdates();

  await location.stopUpdates();

  expect(locationState.optionsByTaskName.size).toBe(0);
});

test('resolves stopUpdates when no updates are running', async () => {
  await expect(location.stopUpdates()).resolves.toBeUndefined();
});
