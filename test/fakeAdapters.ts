import { createHash, randomBytes, randomUUID } from 'node:crypto';

import { matchesPayload } from '@/adapters/notificationPayload';
import type {
  Adapters,
  LocalNotification,
  LocationAccess,
  NotificationAccess,
  NotificationPayload,
  PresentedNotification,
  PushToken,
} from '@/adapters/types';
import { createChannel } from '@/dev/phone/channel';

import { buildFix } from './builders';
import { createFakeMapAdapter } from './fakeMapAdapter';

function createListeners<Value>() {
  const listeners = new Set<(value: Value) => void>();
  return {
    subscribe(listener: (value: Value) => void) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    notify: (value: Value) => listeners.forEach((listener) => listener(value)),
  };
}

const createAsyncMock = <Argument = void>() => jest.fn(async (_argument: Argument) => {});

/** Set `error` to make every call reject. */
function createFakeStorage() {
  const items = new Map<string, string>();
  async function runOperation<Result>(operation: () => Result) {
    if (storage.error) throw storage.error;
    return operation();
  }
  const storage = {
    items,
    error: null as Error | null,
    getItem: (key: string): Promise<string | null> => runOperation(() => items.get(key) ?? null),
    setItem: (key: string, value: string): Promise<void> =>
      runOperation(() => void items.set(key, value)),
    removeItem: (key: string): Promise<void> => runOperation(() => void items.delete(key)),
    getAllKeys: (): Promise<string[]> => runOperation(() => [...items.keys()].sort()),
    multiGet: (keys: readonly string[]): Promise<[string, string | null][]> =>
      runOperation(() => keys.map((key) => [key, items.get(key) ?? null])),
    multiRemove: (keys: readonly string[]): Promise<void> =>
      runOperation(() => keys.forEach((key) => items.delete(key))),
    /** Returns every key and value as one string. */
    dumpContents: () => [...items].flat().join('\n'),
  };
  return storage;
}

function createFakeLocation() {
  const access: LocationAccess = {
    permission: 'whileInUse',
    canAskAgain: true,
    isPrecise: true,
    areServicesEnabled: true,
  };
  const location = {
    access,
    isUpdating: false,
    getAccess: async (): Promise<LocationAccess> => ({ ...location.access }),
    requestForegroundPermission: jest.fn(async (): Promise<void> => {
      if (location.access.permission === 'undetermined') location.access.permission = 'whileInUse';
    }),
    requestBackgroundPermission: jest.fn(async (): Promise<void> => {
      if (location.access.permission === 'whileInUse') location.access.permission = 'always';
    }),
    getCurrentFix: jest.fn(async (_options: { isInteractive: boolean }) => buildFix()),
    startUpdates: jest.fn(async (): Promise<void> => {
      location.isUpdating = true;
    }),
    stopUpdates: jest.fn(async (): Promise<void> => {
      location.isUpdating = false;
    }),
  };
  return location;
}

function createFakeNotifications() {
  const taps = createChannel<NotificationPayload>();
  const pushTokens = createListeners<PushToken>();
  const notifications = {
    access: { permission: 'granted', canAskAgain: true } as NotificationAccess,
    /** Every local notification that the app has shown. */
    shown: [] as LocalNotification[],
    /** What the notification centre holds now. */
    presented: [] as PresentedNotification[],
    fireTap: taps.emit,
    firePushToken: pushTokens.notify,
    subscribeToTaps: taps.subscribe,
    subscribeToPushToken: pushTokens.subscribe,
    getAccess: async (): Promise<NotificationAccess> => ({ ...notifications.access }),
    requestPermission: jest.fn(async (): Promise<void> => {
      if (notifications.access.permission === 'undetermined')
        notifications.access.permission = 'granted';
    }),
    getPushToken: jest.fn(async (): Promise<PushToken> => ({
      platform: 'ios',
      token: 'push-token',
    })),
    listPresentedNotifications: async (): Promise<PresentedNotification[]> => [
      ...notifications.presented,
    ],
    async showNotification(notification: LocalNotification): Promise<void> {
      if (notifications.access.permission !== 'granted') return;
      notifications.shown.push(notification);
      notifications.presented.push({ payload: notification.payload, presentedAtMs: Date.now() });
    },
    async dismissNotifications(payloadId?: string, payloadType?: string): Promise<void> {
      notifications.presented = notifications.presented.filter(
        ({ payload }) => !matchesPayload(payload, payloadId, payloadType),
      );
    },
  };
  return notifications;
}

function createFakeAppState() {
  const listeners = createListeners<boolean>();
  let isOnScreen = true;
  return {
    isOnScreen: () => isOnScreen,
    subscribeToVisibility: listeners.subscribe,
    setOnScreen(nextIsOnScreen: boolean) {
      isOnScreen = nextIsOnScreen;
      listeners.notify(isOnScreen);
    },
  };
}

function createFakeNetwork() {
  const listeners = createListeners<boolean>();
  let isConnected = true;
  return {
    subscribeToConnectivity(listener: (isConnected: boolean) => void) {
      listener(isConnected);
      return listeners.subscribe(listener);
    },
    setConnected(nextIsConnected: boolean) {
      isConnected = nextIsConnected;
      listeners.notify(isConnected);
    },
  };
}

/** A phone that is on screen and connected, with location and notifications granted. */
export function createFakeAdapters() {
  const urls = createChannel<string>();
  const links = { subscribeToUrls: urls.subscribe, openUrl: urls.emit };
  return {
    appState: createFakeAppState(),
    crypto: {
      createUuid: (): string => randomUUID(),
      createRandomHex: (byteCount: number) => randomBytes(byteCount).toString('hex'),
      computeSha256Hex: async (text: string) => createHash('sha256').update(text).digest('hex'),
    },
    device: {
      getModelName: () => 'Pixel 8',
      getRegionCode: jest.fn((): string | null => 'US'),
      getBatteryPercent: jest.fn(async (): Promise<number | null> => 80),
    },
    haptics: { playEffect: jest.fn() },
    launcher: {
      openSystemSettings: createAsyncMock(),
      openDialler: createAsyncMock<string>(),
      openSmsComposer: createAsyncMock<string>(),
      openMaps: createAsyncMock<unknown>(),
    },
    links,
    location: createFakeLocation(),
    map: createFakeMapAdapter(),
    network: createFakeNetwork(),
    notifications: createFakeNotifications(),
    photo: { pickPhoto: jest.fn<ReturnType<Adapters['photo']['pickPhoto']>, []>(async () => null) },
    secureStorage: createFakeStorage(),
    share: {
      shareText: createAsyncMock<string>(),
      shareFile: createAsyncMock<unknown>(),
      removeSharedFiles: createAsyncMock(),
      copyText: createAsyncMock<string>(),
    },
    storage: createFakeStorage(),
  } satisfies Adapters;
}

export type FakeAdapters = ReturnType<typeof createFakeAdapters>;
