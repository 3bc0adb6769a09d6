import { createCryptoAdapter } from '@/adapters/crypto';
import type { Adapters } from '@/adapters/types';
import { createChannel } from '@/dev/phone/channel';
import { phoneStore, recordHandoff } from '@/dev/phone/phoneStore';
import { browserLocation } from './browserLocation';
import { createBrowserMapAdapter } from './browserMap';
import { browserNotifications } from './browserNotifications';
import { browserPhoto } from './browserPhoto';
import { createBrowserStorage } from './browserStorage';

export const openedUrls = createChannel<string>();

export function createBrowserAdapters(): Adapters {
  return {
    appState: {
      isOnScreen: () => !phoneStore.getState().isLocked,
      subscribeToVisibility: (listener) =>
        phoneStore.subscribe(
          ({ isLocked }) => !isLocked,
          (isOnScreen) => listener(isOnScreen),
        ),
    },
    crypto: createCryptoAdapter(),
    device: {
      getModelName: () => 'Preview phone',
      getRegionCode: () => 'UY',
      getBatteryPercent: async () => phoneStore.getState().batteryPercent,
    },
    // A desktop browser has nothing to vibrate.
    haptics: { playEffect: () => {} },
    launcher: {
      openSystemSettings: async () => recordHandoff('settings', 'Porchlight'),
      openDialler: async (phoneNumber) => recordHandoff('dialler', phoneNumber),
      openSmsComposer: async (message) => recordHandoff('sms', message),
      openMaps: async ({ lat, lng }) => recordHandoff('maps', `${lat}, ${lng}`),
    },
    links: { subscribeToUrls: openedUrls.subscribe },
    location: browserLocation,
    map: createBrowserMapAdapter(),
    network: {
      subscribeToConnectivity: (listener) =>
        phoneStore.subscribe(
          ({ isOffline }) => !isOffline,
          (isConnected) => listener(isConnected),
          { fireImmediately: true },
        ),
    },
    notifications: browserNotifications,
    photo: browserPhoto,
    secureStorage: createBrowserStorage('secure:'),
    share: {
      shareText: async (message) => recordHandoff('share', message),
      async shareFile({ name, mimeType, content, encoding }) {
        const href =
          encoding === 'base64'
            ? `data:${mimeType};base64,${content}`
            : URL.createObjectURL(new Blob([content]));
        Object.assign(document.createElement('a'), { href, download: name }).click();
        recordHandoff('file', name);
      },
      // A download belongs to the browser, and the app keeps no copy.
      removeSharedFiles: async () => {},
      async copyText(text) {
        recordHandoff('clipboard', text);
        await navigator.clipboard.writeText(text);
      },
    },
    storage: createBrowserStorage('app:'),
  };
}
