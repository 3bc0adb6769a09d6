import type { LocationFix } from '@/adapters/types';
import { SOS_POINT_DISTANCE_M, SOS_POINT_INTERVAL_MS } from '@/constants/sos';
import type { PointCursor, UnsentPoint } from '@/store/sosStore';
import { isValidFix } from '@/utils/coordinates';
import { MINUTE_MS, SECOND_MS } from '@/utils/time';

const EARTH_RADIUS_M = 6_371_000;
/** The OS may open with a cached fix from before the hold, which the user did not agree to share. */
const MAX_FIRST_FIX_AGE_MS = 30 * SECOND_MS;
/** A fix that precedes the last one by more than this is a clock change, not a late delivery. */
const MAX_DELIVERY_DELAY_MS = 2 * MINUTE_MS;

const convertToRadians = (degrees: number) => (degrees * Math.PI) / 180;

function getDistanceM(from: LocationFix, to: LocationFix): number {
  const haversine =
    Math.sin(convertToRadians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(convertToRadians(from.lat)) *
      Math.cos(convertToRadians(to.lat)) *
      Math.sin(convertToRadians(to.lng - from.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(Math.min(1, haversine)));
}

function isPointDue(lastFix: LocationFix, fix: LocationFix, nowMs: number): boolean {
  const elapsedMs = fix.capturedAtMs - lastFix.capturedAtMs;
  if (elapsedMs <= 0) {
    const isLastFixInFuture = lastFix.capturedAtMs > nowMs;
    return isLastFixInFuture && -elapsedMs > MAX_DELIVERY_DELAY_MS;
  }
  return elapsedMs >= SOS_POINT_INTERVAL_MS || getDistanceM(lastFix, fix) >= SOS_POINT_DISTANCE_M;
}

/**
 * Applies "15 s or 20 m" to `fixes`, which may be in any order, and numbers the points from
 * `cursor`. No OS option can express this rule: Android requires both conditions and iOS reads one.
 */
export function filterFixes(
  cursor: PointCursor,
  fixes: LocationFix[],
  { heldAtMs, nowMs }: { heldAtMs: number; nowMs: number },
): { cursor: PointCursor; points: UnsentPoint[] } {
  const sortedFixes = fixes
    .filter(isValidFix)
    .sort((first, second) => first.capturedAtMs - second.capturedAtMs);
  const points: UnsentPoint[] = [];
  let { lastFix } = cursor;

  for (const fix of sortedFixes) {
    if (lastFix && !isPointDue(lastFix, fix, nowMs)) continue;
    // Only the first fix is tested against the hold. Satellite time can differ from the phone's
    // clock, and testing every fix would then discard them all.
    const isCached = !lastFix && heldAtMs - fix.capturedAtMs > MAX_FIRST_FIX_AGE_MS;
    if (!isCached) points.push({ ...fix, sequenceNumber: cursor.nextIndex + points.length });
    lastFix = fix;
  }
  return { cursor: { nextIndex: cursor.nextIndex + points.length, lastFix }, points };
}
