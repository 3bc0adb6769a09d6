import type { MapAdapter } from './mapTypes';

export type * from './mapTypes';

export type Unsubscribe = () => void;

/** One position measurement. `capturedAtMs` is Unix time on the phone's clock. */
export type LocationFix = {
  lat: number;
  lng: number;
  accuracyM: number | null;
  capturedAtMs: number;
};

export type LocationAccess = {
  permission: 'undetermined' | 'denied' | 'whileInUse' | 'always';
  /** False when only the system settings can change `permission`. */
  canAskAgain: boolean;
  /** False for an approximate-location grant. */
  isPrecise: boolean;
  areServicesEnabled: boolean;
};

export type LocationAdapter = {
  getAccess(): Promise<LocationAccess>;
  requestForegroundPermission(): Promise<void>;
  requestBackgroundPermission(): Promise<void>;
  /** Has no timeout and may return an old fix. Shows no system dialog unless `isInteractive`. */
  getCurrentFix(options: { isInteractive: boolean }): Promise<LocationFix>;
  /**
   * Delivers fixes to `BackgroundTaskHandlers.handleLocationFixes`, with the OS indicator visible.
   * Rejects unless the app is on screen. A repeated call re-issues the request.
   */
  startUpdates(): Promise<void>;
  /** Resolves also when no updates are running. */
  stopUpdates(): Promise<void>;
};

export type NotificationAccess = {
  permission: 'undetermined' | 'denied' | 'granted';
  canAskAgain: boolean;
};

/** The data of a push or a local notification. `PushPayload` in the OpenAPI file lists the types. */
export type NotificationPayload = { type: string; id: string };

export type NotificationChannel = 'sos' | 'checks' | 'updates';

export type LocalNotification = {
  title: string;
  body: string;
  channel: NotificationChannel;
  payload: NotificationPayload;
};

export type PresentedNotification = { payload: NotificationPayload; presentedAtMs: number };

export type PushToken = { platform: 'ios' | 'android'; token: string };

export type NotificationsAdapter = {
  getAccess(): Promise<NotificationAccess>;
  requestPermission(): Promise<void>;
  /** Has no timeout. Rejects when the build has no push credentials. */
  getPushToken(): Promise<PushToken>;
  subscribeToPushToken(listener: (pushToken: PushToken) => void): Unsubscribe;
  showNotification(notification: LocalNotification): Promise<void>;
  listPresentedNotifications(): Promise<PresentedNotification[]>;
  /** Dismisses every notification, or only those whose payload has the given id and type. */
  dismissNotifications(payloadId?: string, payloadType?: string): Promise<void>;
  /** Reports each tap once, starting with the tap that launched the app. */
  subscribeToTaps(listener: (payload: NotificationPayload) => void): Unsubscribe;
};

/** `getItem` resolves to null for an absent key and rejects for an unreadable one. */
export type SecureStorageAdapter = {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
};

/** The subset of AsyncStorage that the app uses. */
export type StorageAdapter = SecureStorageAdapter & {
  getAllKeys(): Promise<readonly string[]>;
  multiGet(keys: readonly string[]): Promise<readonly (readonly [string, string | null])[]>;
  multiRemove(keys: readonly string[]): Promise<void>;
};

export type NetworkAdapter = {
  /** Reports the current state, then each change. A hint only: requests may fail or succeed in either state. */
  subscribeToConnectivity(listener: (isConnected: boolean) => void): Unsubscribe;
};

export type AppStateAdapter = {
  isOnScreen(): boolean;
  subscribeToVisibility(listener: (isOnScreen: boolean) => void): Unsubscribe;
};

export type ShareAdapter = {
  shareText(message: string): Promise<void>;
  shareFile(file: {
    name: string;
    mimeType: string;
    content: string;
    encoding: 'utf8' | 'base64';
  }): Promise<void>;
  /** Deletes the copies that `shareFile` left on the phone. */
  removeSharedFiles(): Promise<void>;
  copyText(text: string): Promise<void>;
};

/** Opens other apps on the phone. */
export type LauncherAdapter = {
  openSystemSettings(): Promise<void>;
  openDialler(phoneNumber: string): Promise<void>;
  openSmsComposer(message: string): Promise<void>;
  openMaps(destination: { lat: number; lng: number; label: string }): Promise<void>;
};

export type LinksAdapter = {
  /** Reports each URL that opens the app, starting with the URL that launched it. */
  subscribeToUrls(listener: (url: string) => void): Unsubscribe;
};

export type HapticEffect = 'light' | 'medium' | 'heavy' | 'success' | 'warning' | 'error' | 'alarm';

export type HapticsAdapter = { playEffect(effect: HapticEffect): void };

export type DeviceAdapter = {
  /** The model name, such as "Pixel 8". */
  getModelName(): string;
  /** The ISO 3166-1 alpha-2 code of the phone's region. */
  getRegionCode(): string | null;
  getBatteryPercent(): Promise<number | null>;
};

export type CryptoAdapter = {
  createUuid(): string;
  createRandomHex(byteCount: number): string;
  computeSha256Hex(text: string): Promise<string>;
};

export type PhotoAdapter = {
  /** Resolves to a small upright JPEG that `FormData.append` accepts, or null if the user cancels. */
  pickPhoto(): Promise<Blob | { uri: string; name: string; type: string } | null>;
};

/** What the OS runs with no UI. */
export type BackgroundTaskHandlers = {
  handleLocationFixes(fixes: LocationFix[]): Promise<void>;
  /** Called for each push, whether or not the app is on screen. A push can arrive more than once. */
  handlePush(payload: NotificationPayload): Promise<void>;
};

export type Adapters = {
  appState: AppStateAdapter;
  crypto: CryptoAdapter;
  device: DeviceAdapter;
  haptics: HapticsAdapter;
  launcher: LauncherAdapter;
  links: LinksAdapter;
  location: LocationAdapter;
  map: MapAdapter;
  network: NetworkAdapter;
  notifications: NotificationsAdapter;
  photo: PhotoAdapter;
  secureStorage: SecureStorageAdapter;
  share: ShareAdapter;
  storage: StorageAdapter;
};
