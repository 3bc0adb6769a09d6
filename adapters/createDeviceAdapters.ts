import AsyncStorage from '@react-native-async-storage/async-storage';

import { createAppStateAdapter } from './appState';
import { createCryptoAdapter } from './crypto';
import { createDeviceAdapter } from './device';
import { createHapticsAdapter } from './haptics';
import { createLauncherAdapter } from './launcher';
import { createLinksAdapter } from './links';
import { createLocationAdapter } from './location';
import { createMapAdapter } from './map';
import { createNetworkAdapter } from './network';
import { createNotificationsAdapter } from './notifications';
import { createPhotoAdapter } from './photo';
import { createSecureStorageAdapter } from './secureStorage';
import { createShareAdapter } from './share';
import type { Adapters } from './types';

/** Call once: some adapters configure their native module. */
export function createDeviceAdapters(): Adapters {
  return {
    appState: createAppStateAdapter(),
    crypto: createCryptoAdapter(),
    device: createDeviceAdapter(),
    haptics: createHapticsAdapter(),
    launcher: createLauncherAdapter(),
    links: createLinksAdapter(),
    location: createLocationAdapter(),
    map: createMapAdapter(),
    network: createNetworkAdapter(),
    notifications: createNotificationsAdapter(),
    photo: createPhotoAdapter(),
    secureStorage: createSecureStorageAdapter(),
    share: createShareAdapter(),
    storage: AsyncStorage,
  };
}
