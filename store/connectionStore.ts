import { create } from 'zustand';

import type { ServerConfig } from '@/api/generated';

type ConnectionState = {
  /** `online` means that the socket is connected and the refetch after it has succeeded. */
  status: 'connecting' | 'online' | 'offline';
  /** Server time minus the phone's time. */
  serverClockOffsetMs: number;
  /** The server time at which the cached groups were last known to be current. */
  cacheUpdatedAtMs: number | null;
  config: ServerConfig | null;
};

export const useConnectionStore = create<ConnectionState>()(() => ({
  status: 'connecting',
  serverClockOffsetMs: 0,
  cacheUpdatedAtMs: null,
  config: null,
}));

/** True until the server's settings say that it has no push relay. */
export function selectHasPushRelay({ config }: ConnectionState): boolean {
  return config?.isPushEnabled !== false;
}

export function getServerNowMs(): number {
  return Date.now() + useConnectionStore.getState().serverClockOffsetMs;
}
