import type { Adapters } from '@/adapters/types';
import { getLocalSos, useSosStore } from '@/store/sosStore';
import { logError } from '@/utils/errors';

async function startLocationUpdates({ appState, location }: Adapters): Promise<void> {
  // Both systems refuse a start from the background. Updates that already run continue there.
  if (!appState.isOnScreen()) return;
  try {
    await location.startUpdates();
    useSosStore.setState({ hasLocationStartFailed: false });
  } catch (error) {
    logError('Starting location updates', error);
    useSosStore.setState({ hasLocationStartFailed: getLocalSos() !== null });
  }
}

/**
 * Runs location updates if this phone has an SOS, and stops them otherwise. This is the app's only
 * caller of `startUpdates`. It can take indefinitely long, so sending never awaits it.
 */
export async function reconcileLocationUpdates(adapters: Adapters): Promise<void> {
  const isActive = getLocalSos() !== null;
  await (isActive ? startLocationUpdates(adapters) : adapters.location.stopUpdates());

  const hasChangedMeanwhile = isActive !== (getLocalSos() !== null);
  if (hasChangedMeanwhile) await reconcileLocationUpdates(adapters);
}
