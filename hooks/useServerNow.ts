import { useSyncExternalStore } from 'react';

import { getServerNowMs, useConnectionStore } from '@/store/connectionStore';
import { SECOND_MS } from '@/utils/time';

const DEFAULT_INTERVAL_MS = 10 * SECOND_MS;

const listeners = new Set<() => void>();
const samplesByIntervalMs = new Map<number, number>();
let tickTimer: ReturnType<typeof setInterval> | undefined;

/** Calls `listener` each second, and whenever the clock offset may have changed. */
function subscribeToClock(listener: () => void) {
  if (listeners.size === 0) {
    tickTimer = setInterval(() => listeners.forEach((each) => each()), SECOND_MS);
  }
  listeners.add(listener);
  const unsubscribeFromOffset = useConnectionStore.subscribe(listener);
  return () => {
    unsubscribeFromOffset();
    listeners.delete(listener);
    if (listeners.size > 0) return;
    clearInterval(tickTimer);
    samplesByIntervalMs.clear();
  };
}

/** All callers get one sample per interval, so two ages of the same event agree. */
function getSampleMs(intervalMs: number): number {
  const nowMs = getServerNowMs();
  const sampleMs = samplesByIntervalMs.get(intervalMs);
  const getIntervalIndex = (timeMs: number) => Math.floor(timeMs / intervalMs);
  if (sampleMs !== undefined && getIntervalIndex(sampleMs) === getIntervalIndex(nowMs)) {
    return sampleMs;
  }
  samplesByIntervalMs.set(intervalMs, nowMs);
  return nowMs;
}

/** Returns server time in Unix milliseconds, and re-renders once per `intervalMs` (1 s at least). */
export function useServerNow(intervalMs = DEFAULT_INTERVAL_MS): number {
  return useSyncExternalStore(subscribeToClock, () => getSampleMs(intervalMs));
}
