import { setImmediate } from 'node:timers';
import { act } from 'react';

import type { NotificationPayload, StorageAdapter } from '@/adapters/types';
import type { SocketEvents } from '@/api/generated';
import { createServices } from '@/services/createServices';

import { buildConfig, buildGroup, buildUser } from './builders';
import { createFakeAdapters, type FakeAdapters } from './fakeAdapters';
import { createFakeApi, type FakeApi, type ServerData } from './fakeApi';
import { createFakeSocket } from './fakeSocket';
import './frozenClock';
import { resetStores } from './storeRegistry';

export const API_URL = 'https://porchlight.test';

export type AppOptions = Partial<ServerData> & {
  isSignedIn?: boolean;
  adapters?: FakeAdapters;
  /** Connects the real Socket.IO client to a `startSocketServer()`. */
  socketServerUrl?: string;
};

let killActiveProcess = () => {};

/** Runs `action` inside React's `act`, then every promise that does not wait for a timer. */
export async function runAndFlush(action?: () => unknown): Promise<void> {
  await act(async () => {
    await action?.();
    await new Promise(setImmediate);
  });
}

/** Advances the fake clock, running the timers that become due. */
export function advanceTime(durationMs: number): Promise<void> {
  return runAndFlush(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Starts one run of the app. After a kill its storage and network calls never return. */
function startProcess(
  adapters: FakeAdapters,
  server: FakeApi,
  options: Parameters<typeof createServices>[1],
) {
  let isKilled = false;
  const neverSettle = () => new Promise<never>(() => {});
  const guard = <Result>(call: () => Promise<Result>) =>
    isKilled ? neverSettle() : call().finally(() => isKilled && neverSettle());
  const guardStorage = (storage: StorageAdapter): StorageAdapter => ({
    getItem: (key) => guard(() => storage.getItem(key)),
    setItem: (key, value) => guard(() => storage.setItem(key, value)),
    removeItem: (key) => guard(() => storage.removeItem(key)),
    getAllKeys: () => guard(() => storage.getAllKeys()),
    multiGet: (keys) => guard(() => storage.multiGet(keys)),
    multiRemove: (keys) => guard(() => storage.multiRemove(keys)),
  });

  const services = createServices(
    {
      ...adapters,
      storage: guardStorage(adapters.storage),
      secureStorage: guardStorage(adapters.secureStorage),
    },
    { ...options, httpAdapter: (config) => guard(() => server.httpAdapter(config)) },
  );
  killActiveProcess = () => {
    isKilled = true;
    services.dispose();
  };
  return services;
}

/**
 * Starts the real services on fake adapters and a fake clock. By default Sam is signed in and
 * onboarded, shares "Flat 4" with Maya, and the first refetch has finished.
 */
export async function startApp(options: AppOptions = {}) {
  const { isSignedIn = true, adapters = createFakeAdapters(), socketServerUrl, ...data } = options;
  const server = createFakeApi({
    user: buildUser(),
    groups: [buildGroup()],
    alerts: [],
    config: buildConfig(),
    ...data,
  });
  const socket = createFakeSocket(() => server.isReachable);
  const serviceOptions = socketServerUrl
    ? { apiUrl: socketServerUrl }
    : { apiUrl: API_URL, openSocket: socket.openSocket };

  function launch() {
    killActiveProcess();
    resetStores();
    return startProcess(adapters, server, serviceOptions);
  }

  const app = {
    adapters,
    server,
    socket,
    /** Replaced by `restart`. */
    services: launch(),

    /** Signs in as `server.data.user`. */
    signIn: () =>
      runAndFlush(() => app.services.session.verifyCode(server.data.user.email, '123456')),

    /** Kills the app and launches it again. Storage and the server keep their state. */
    restart: (whileKilled?: () => void): Promise<void> =>
      runAndFlush(async () => {
        killActiveProcess();
        // The killed run shares the stores, so its remaining promises run before they are reset.
        await new Promise(setImmediate);
        whileKilled?.();
        app.services = launch();
      }),

    /** Switches airplane mode: requests, the socket and the reported connectivity. */
    setOnline: (isOnline: boolean) =>
      runAndFlush(() => {
        server.isReachable = isOnline;
        if (!isOnline) socket.drop();
        adapters.network.setConnected(isOnline);
      }),

    setOnScreen: (isOnScreen: boolean) =>
      runAndFlush(() => adapters.appState.setOnScreen(isOnScreen)),

    emitEvent: <Name extends keyof SocketEvents>(name: Name, payload: SocketEvents[Name]) =>
      runAndFlush(() => socket.emit(name, payload)),

    /** Runs the push task, after the OS has presented the notification unless `isSilent`. */
    receivePush: (payload: NotificationPayload, { isSilent = false } = {}): Promise<void> =>
      runAndFlush(() => {
        if (!isSilent)
          adapters.notifications.presented.push({ payload, presentedAtMs: Date.now() });
        return app.services.handlePush(payload);
      }),

    tapNotification: (payload: NotificationPayload) =>
      runAndFlush(() => adapters.notifications.fireTap(payload)),
  };

  await runAndFlush();
  if (isSignedIn) {
    await app.signIn();
    await app.services.session.completeOnboarding();
  }
  return app;
}

export type TestApp = Awaited<ReturnType<typeof startApp>>;

const EXPECTED_WARNINGS = [
  // Services log the failures that tests inject.
  / failed: (ApiError|Error): /,
  // The test renderer gives a sheet's list no native handle.
  /^Couldn't find the scrollable node handle id/,
];
const printWarning = console.warn;

beforeEach(() => {
  jest.spyOn(console, 'warn').mockImplementation((...parts: unknown[]) => {
    if (!EXPECTED_WARNINGS.some((pattern) => pattern.test(String(parts[0]))))
      printWarning(...parts);
  });
});

afterEach(() => {
  act(killActiveProcess);
  jest.useRealTimers();
});
