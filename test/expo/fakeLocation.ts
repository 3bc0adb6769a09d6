/**
 * A stateful fake of expo-location. Install it with
 * `jest.mock('expo-location', () => jest.requireActual('@/test/expo/fakeLocation'))`.
 */
import type { LocationObject, LocationTaskOptions } from 'expo-location';
import { Platform } from 'react-native';

import type { LocationAccess, LocationFix } from '@/adapters/types';

export const Accuracy = { High: 4, BestForNavigation: 6 };
export const PermissionStatus = { UNDETERMINED: 'undetermined' };

type FakeLocationState = LocationAccess & {
  currentFix: LocationFix;
  /** The OS keeps these registrations when the app is killed. */
  optionsByTaskName: Map<string, LocationTaskOptions>;
};

function createInitialState(): FakeLocationState {
  return {
    permission: 'whileInUse',
    canAskAgain: true,
    isPrecise: true,
    areServicesEnabled: true,
    currentFix: { lat: -34.9, lng: -56.16, accuracyM: 12, capturedAtMs: Date.now() },
    optionsByTaskName: new Map(),
  };
}

export const locationState = createInitialState();

export function resetFakeLocation(): void {
  Object.assign(locationState, createInitialState());
  getCurrentPositionAsync.mockClear();
  startLocationUpdatesAsync.mockClear();
}

export function buildLocationObject(fix: LocationFix): LocationObject {
  return {
    timestamp: fix.capturedAtMs,
    coords: {
      latitude: fix.lat,
      longitude: fix.lng,
      accuracy: fix.accuracyM,
      altitude: null,
      altitudeAccuracy: null,
      heading: null,
      speed: null,
    },
  };
}

function isForegroundGranted(): boolean {
  return locationState.permission === 'whileInUse' || locationState.permission === 'always';
}

function requireForegroundPermission(): void {
  if (!isForegroundGranted()) throw new Error('Not authorized to use location services');
}

export async function getForegroundPermissionsAsync() {
  const { permission, canAskAgain, isPrecise } = locationState;
  const granted = isForegroundGranted();
  const details =
    Platform.OS === 'ios'
      ? { ios: { accuracy: isPrecise ? 'full' : 'reduced' } }
      : { android: { accuracy: isPrecise ? 'fine' : 'coarse' } };
  return { status: granted ? 'granted' : permission, granted, canAskAgain, ...details };
}

export async function getBackgroundPermissionsAsync() {
  return { granted: locationState.permission === 'always', canAskAgain: locationState.canAskAgain };
}

export async function requestForegroundPermissionsAsync() {
  if (locationState.permission === 'undetermined') locationState.permission = 'whileInUse';
}

export async function requestBackgroundPermissionsAsync() {
  if (locationState.permission === 'whileInUse') locationState.permission = 'always';
}

export async function hasServicesEnabledAsync() {
  return locationState.areServicesEnabled;
}

export const getCurrentPositionAsync = jest.fn(async () => {
  requireForegroundPermission();
  return buildLocationObject(locationState.currentFix);
});

export const startLocationUpdatesAsync = jest.fn(
  async (taskName: string, options: LocationTaskOptions) => {
    requireForegroundPermission();
    locationState.optionsByTaskName.set(taskName, options);
  },
);

export async function hasStartedLocationUpdatesAsync(taskName: string) {
  return locationState.optionsByTaskName.has(taskName);
}

export async function stopLocationUpdatesAsync(taskName: string) {
  if (!locationState.optionsByTaskName.delete(taskName)) {
    throw new Error(`Task '${taskName}' not found`);
  }
}
