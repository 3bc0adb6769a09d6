import * as Location from 'expo-location';

import type { LocationAccess, LocationAdapter, LocationFix } from './types';

export const SOS_LOCATION_TASK_NAME = 'sos-location';

const ANDROID_UPDATE_INTERVAL_MS = 5_000;

const SOS_UPDATE_OPTIONS: Location.LocationTaskOptions = {
  // Android can drop the interval options when it restores the task. This is the only accuracy
  // whose preset distance is 0 m, so a stationary phone still reports.
  accuracy: Location.Accuracy.BestForNavigation,
  timeInterval: ANDROID_UPDATE_INTERVAL_MS,
  // iOS pauses by default, although the typings say otherwise.
  pausesUpdatesAutomatically: false,
  showsBackgroundLocationIndicator: true,
  foregroundService: {
    notificationTitle: 'Your SOS is active',
    // The text cannot change during the SOS, so it must also be true while the phone is offline.
    notificationBody:
      'Sending your location to your groups. Tap to check that it’s getting through.',
    notificationColor: '#DC2626',
    killServiceOnDestroy: false,
  },
};

export function convertToLocationFix({ coords, timestamp }: Location.LocationObject): LocationFix {
  return {
    lat: coords.latitude,
    lng: coords.longitude,
    // iOS reports an unknown accuracy as a negative number.
    accuracyM: coords.accuracy !== null && coords.accuracy >= 0 ? coords.accuracy : null,
    capturedAtMs: Math.round(timestamp),
  };
}

async function getAccess(): Promise<LocationAccess> {
  const [foreground, background, areServicesEnabled] = await Promise.all([
    Location.getForegroundPermissionsAsync(),
    Location.getBackgroundPermissionsAsync(),
    Location.hasServicesEnabledAsync(),
  ]);
  const isPrecise =
    foreground.ios?.accuracy !== 'reduced' && foreground.android?.accuracy !== 'coarse';

  if (!foreground.granted) {
    const permission =
      foreground.status === Location.PermissionStatus.UNDETERMINED ? 'undetermined' : 'denied';
    return { permission, canAskAgain: foreground.canAskAgain, isPrecise, areServicesEnabled };
  }
  return {
    permission: background.granted ? 'always' : 'whileInUse',
    canAskAgain: background.canAskAgain,
    isPrecise,
    areServicesEnabled,
  };
}

export function createLocationAdapter(): LocationAdapter {
  return {
    getAccess,
    async requestForegroundPermission() {
      await Location.requestForegroundPermissionsAsync();
    },
    async requestBackgroundPermission() {
      await Location.requestBackgroundPermissionsAsync();
    },
    async getCurrentFix({ isInteractive }) {
      const location = await Location.getCurrentPositionAsync({
        accuracy: Location.Accuracy.High,
        mayShowUserSettingsDialog: isInteractive,
      });
      return convertToLocationFix(location);
    },
    startUpdates: () =>
      Location.startLocationUpdatesAsync(SOS_LOCATION_TASK_NAME, SOS_UPDATE_OPTIONS),
    async stopUpdates() {
      // stopLocationUpdatesAsync rejects for a task that is not registered.
      if (await Location.hasStartedLocationUpdatesAsync(SOS_LOCATION_TASK_NAME)) {
        await Location.stopLocationUpdatesAsync(SOS_LOCATION_TASK_NAME);
      }
    },
  };
}
