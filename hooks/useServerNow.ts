import { useEffect, useState } from 'react';

import { getServerNowMs, useConnectionStore } from '@/store/connectionStore';
import { SECOND_MS } from '@/utils/time';

const DEFAULT_INTERVAL_MS = 10 * SECOND_MS;

const tickListeners = new Set<() => void>();
let tickTimer: ReturnType<typeof setInterval> | undefined;

function subscribeToTicks(listener: () => void) {
  if (tickListeners.size === 0) {
    tickTimer = setInterval(() => tickListeners.forEach((each) => each()), SECOND_MS);
  }
  tickListeners.add(listener);
  return () => {
    tickListeners.delete(listener);
    if (tickListeners.size === 0) clearInterval(tickTimer);
  };
}

/** Returns server time in Unix milliseconds, and re-renders once per `intervalMs` (1 s at least). */
export function useServerNow(intervalMs = DEFAULT_INTERVAL_MS): number {
  const [nowMs, setNowMs] = useState(getServerNowMs);

  useEffect(() => {
    let renderedIntervalIndex = Math.floor(getServerNowMs() / intervalMs);
    function updateWhenDue() {
      const currentMs = getServerNowMs();
      const intervalIndex = Math.floor(currentMs / intervalMs);
      if (intervalIndex === renderedIntervalIndex) return;
      renderedIntervalIndex = intervalIndex;
      setNowMs(currentMs);
    }
    const unsubscribeFromTicks = subscribeToTicks(updateWhenDue);
    const unsubscribeFromOffset = useConnectionStore.subscribe(updateWhenDue);
    return () => {
      unsubscribeFromTicks();
      unsubscribeFromOffset();
    };
  }, [intervalMs]);

  return nowMs;
}
