import type { BackgroundTaskHandlers, LocationAdapter, LocationFix } from '@/adapters/types';
import { phoneStore } from '@/dev/phone/phoneStore';

const FIX_INTERVAL_MS = 1000;

function isLocationAvailable(): boolean {
  const { locationPermission, areLocationServicesEnabled } = phoneStore.getState();
  return areLocationServicesEnabled && ['whileInUse', 'always'].includes(locationPermission);
}

function createFix(): LocationFix {
  const { position, accuracyM } = phoneStore.getState();
  return { ...position, accuracyM, capturedAtMs: Date.now() };
}

/** The simulated user accepts every permission prompt; `denied` shows no prompt. */
export const browserLocation: LocationAdapter = {
  async getAccess() {
    const { locationPermission, areLocationServicesEnabled } = phoneStore.getState();
    return {
      permission: locationPermission,
      canAskAgain: locationPermission !== 'denied',
      isPrecise: true,
      areServicesEnabled: areLocationServicesEnabled,
    };
  },
  async requestForegroundPermission() {
    if (phoneStore.getState().locationPermission === 'undetermined') {
      phoneStore.setState({ locationPermission: 'whileInUse' });
    }
  },
  async requestBackgroundPermission() {
    if (phoneStore.getState().locationPermission === 'whileInUse') {
      phoneStore.setState({ locationPermission: 'always' });
    }
  },
  async getCurrentFix() {
    const { isLocked, locationPermission, hasGpsSignal } = phoneStore.getState();
    if (!isLocationAvailable() || (isLocked && locationPermission !== 'always')) {
      throw new Error(
        `No location access: permission is ${locationPermission}, isLocked is ${isLocked}.`,
      );
    }
    return hasGpsSignal ? createFix() : new Promise(() => {});
  },
  async startUpdates() {
    if (!isLocationAvailable() || phoneStore.getState().isLocked) {
      throw new Error('Location updates need location access and the app on screen.');
    }
    phoneStore.setState({ isUpdatingLocation: true });
  },
  async stopUpdates() {
    phoneStore.setState({ isUpdatingLocation: false });
  },
};

/** Delivers a fix each second while updates run. Like the OS, it carries on after an app restart. */
export function defineLocationTask({ handleLocationFixes }: BackgroundTaskHandlers): void {
  setInterval(() => {
    const { isUpdatingLocation, hasGpsSignal } = phoneStore.getState();
    if (isUpdatingLocation && hasGpsSignal && isLocationAvailable())
      void handleLocationFixes([createFix()]);
  }, FIX_INTERVAL_MS);
}
