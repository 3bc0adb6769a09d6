import { SOS_LIVE_MAX_AGE_MS } from '@/constants/sos';
import { convertToMs, DAY_MS, formatTimeAgo, HOUR_MS } from '@/utils/time';

import type { MemberPin } from './types';

const OPACITY_STEPS = [
  { maxAgeMs: HOUR_MS, opacity: 1 },
  { maxAgeMs: 12 * HOUR_MS, opacity: 0.85 },
  { maxAgeMs: 3 * DAY_MS, opacity: 0.65 },
];
const MIN_OPACITY = 0.45;

export type PinAppearance = { ageLabel: string; opacity: number; isLive: boolean };

/** A pin fades with age, except during an SOS. */
export function getPinAppearance(
  { at, isSos = false, statusLabel }: MemberPin,
  nowMs: number,
): PinAppearance {
  const ageMs = nowMs - convertToMs(at);
  const isLive = isSos && !statusLabel && ageMs < SOS_LIVE_MAX_AGE_MS;
  const fadedOpacity =
    OPACITY_STEPS.find(({ maxAgeMs }) => ageMs < maxAgeMs)?.opacity ?? MIN_OPACITY;
  return {
    ageLabel: statusLabel ?? (isLive ? 'live' : formatTimeAgo(at, nowMs)),
    opacity: isSos ? 1 : fadedOpacity,
    isLive,
  };
}
