import { SECOND_MS } from './time';

const INITIAL_DELAY_MS = SECOND_MS;

/** Doubles from 1 s up to `maxDelayMs`, less up to 25% so that phones do not retry in step. */
export function getBackoffDelayMs(failureCount: number, maxDelayMs: number): number {
  const delayMs = Math.min(INITIAL_DELAY_MS * 2 ** (failureCount - 1), maxDelayMs);
  return delayMs * (1 - Math.random() / 4);
}
