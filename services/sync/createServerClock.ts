import { z } from 'zod';

import type { Storage } from '@/services/storage/createStorage';
import { getServerNowMs, useConnectionStore } from '@/store/connectionStore';
import { runDetached } from '@/utils/errors';
import { MINUTE_MS } from '@/utils/time';

const WRITE_INTERVAL_MS = MINUTE_MS;

const CLOCK_FORMAT = {
  key: 'clock',
  version: 1,
  schema: z.object({ offsetMs: z.number(), lastServerTimeMs: z.number() }),
};

export const capturedTimeSchema = z.object({
  /** On the phone's clock. */
  capturedAt: z.iso.datetime(),
  /** The last server time seen before the capture, if any. */
  lastServerTime: z.iso.datetime().optional(),
});

export type ServerClock = {
  getServerNowMs(): number;
  /** Returns the time fields of a write made now. Stamp `sentAt` on each attempt. */
  captureTime(): z.infer<typeof capturedTimeSchema>;
};

export function createServerClock(deviceStorage: Storage) {
  const storedClock = deviceStorage.defineValue(CLOCK_FORMAT);
  let lastServerTimeMs: number | null = null;
  let lastWriteAtMs = 0;

  return {
    getServerNowMs,

    captureTime: () => ({
      capturedAt: new Date().toISOString(),
      lastServerTime:
        lastServerTimeMs === null ? undefined : new Date(lastServerTimeMs).toISOString(),
    }),

    /** The offset lags by the response's transit time, so a countdown never ends early. */
    recordServerTime(serverTimeMs: number) {
      const offsetMs = serverTimeMs - Date.now();
      lastServerTimeMs = serverTimeMs;
      useConnectionStore.setState({ serverClockOffsetMs: offsetMs });
      if (Math.abs(Date.now() - lastWriteAtMs) < WRITE_INTERVAL_MS) return;
      lastWriteAtMs = Date.now();
      runDetached('Storing the clock offset', storedClock.write({ offsetMs, lastServerTimeMs }));
    },

    async restore() {
      const stored = await storedClock.read();
      if (!stored || lastServerTimeMs !== null) return;
      lastServerTimeMs = stored.lastServerTimeMs;
      useConnectionStore.setState({ serverClockOffsetMs: stored.offsetMs });
    },
  };
}
